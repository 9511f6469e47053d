import { CONSTANTS } from '../builtins/constants';
import { WORDS } from '../builtins/table';
import type { Arity } from '../builtins/word';
import { spellingProblem } from '../syntax/names';
import { KEYWORDS } from '../syntax/tokens';

/** The built-ins that choose when to evaluate their arguments, so the evaluator holds their meaning. */
const FORM_ARITIES: ReadonlyMap<string, Arity> = new Map([
  ['if', [3, 3]],
  ['seq', [4, 5]],
  ['tabulate', [4, 5]],
]);

const ONE_ARGUMENT: Arity = [1, 1];
export const SERIES_ARGUMENTS = 4;

export const BUILT_IN_KINDS = new Map<string, 'value' | 'function'>();
for (const name of [...WORDS.keys(), ...FORM_ARITIES.keys()]) BUILT_IN_KINDS.set(name, 'function');
for (const name of [...CONSTANTS.keys(), 'ans', 'const']) BUILT_IN_KINDS.set(name, 'value');

export const RESERVED_WORDS: readonly string[] = Array.from(new Set([...BUILT_IN_KINDS.keys(), ...KEYWORDS]));

/** Why a name can't be defined, if it breaks the name rule or is reserved. */
export function checkName(name: string): string | undefined {
  return BUILT_IN_KINDS.has(name) || KEYWORDS.includes(name)
    ? `'${name}' is reserved`
    : spellingProblem(name);
}

export function builtInArity(name: string): Arity | undefined {
  const word = WORDS.get(name);
  if (!word) return FORM_ARITIES.get(name);
  return word.kind === 'scalar' ? ONE_ARGUMENT : word.arity;
}

/** Whether the second of this many arguments names an index or an unknown. */
export function builtInBinds(name: string, argumentCount: number): boolean {
  if (name === 'sum' || name === 'prod') return argumentCount === SERIES_ARGUMENTS;
  return name === 'seq' || name === 'tabulate' || WORDS.get(name)?.kind === 'sampling';
}
