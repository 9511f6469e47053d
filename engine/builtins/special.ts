import { checked } from '../core/warnings';
import { combinations, permutations } from '../numerics/special/counting';
import { erf, erfc } from '../numerics/special/error-function';
import { gamma } from '../numerics/special/gamma';
import { logGamma } from '../numerics/special/log-gamma';
import { countArgument } from './parameters';
import type { PlainWord, Word } from './word';

/** A product of more factors than this has overflowed and stopped. */
const MOST_FACTORS = 520;

function countingWord(name: string, count: (n: number, r: number) => number): PlainWord {
  const [nName, rName] = [`In ${name}, n`, `In ${name}, r`];
  return {
    kind: 'plain',
    name,
    arity: [2, 2],
    maps: true,
    run(args, env) {
      const n = countArgument(args[0], nName);
      const r = countArgument(args[1], rName);
      env.spend(r < MOST_FACTORS ? r : MOST_FACTORS);
      return checked(count(n, r), env, n);
    },
  };
}

export const SPECIAL_WORDS: readonly Word[] = [
  { kind: 'scalar', name: 'gamma', real: (x, env) => checked(gamma(x), env, x) },
  { kind: 'scalar', name: 'lgamma', real: (x, env) => checked(logGamma(x), env, x) },
  { kind: 'scalar', name: 'erf', real: erf },
  { kind: 'scalar', name: 'erfc', real: erfc },
  countingWord('nCr', combinations),
  countingWord('nPr', permutations),
];
