import { CONSTANTS } from '../builtins/constants';
import { WORDS } from '../builtins/table';
import type { Arity } from '../builtins/word';
import { spellingProblem } from '../syntax/names';
import { KEYWORDS } from '../syntax/tokens';
import type { CallNode } from '../syntax/tree';

/** The built-ins that choose when and how to evaluate their arguments, so the evaluator holds their meaning. */
const FORM_ARITIES: ReadonlyMap<string, Arity> = new Map([
  ['if', [3, 3]],
  ['mod', [2, 2]],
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

/** Whether a built-in, given lists, makes each cell of its result from the same cell of each. */
export function goesCellByCell({ name, operands }: CallNode): boolean {
  const word = WORDS.get(name);
  if (word?.kind === 'plain') return word.maps === true;
  if (word?.kind === 'sliced') return word.maps === true && operands.length > 1;
  return word?.kind === 'scalar' || name === 'if' || name === 'mod';
}

/** Whether a built-in gives one number whatever its arguments. */
export function givesOneNumber({ name, binds }: CallNode): boolean {
  const word = WORDS.get(name);
  return word?.kind === 'sampling' || (!binds && word?.kind !== 'scalar' && word?.givesScalar === true);
}

/** Whether a built-in may give a list or a matrix although its arguments are numbers. */
export function mayGiveList({ name }: CallNode): boolean {
  const word = WORDS.get(name);
  if (word?.kind === 'plain') return !word.maps && !word.givesScalar;
  if (word?.kind === 'sliced') return !word.quick && !word.givesScalar;
  return name === 'seq' || name === 'tabulate';
}

/** Whether the second of this many arguments names an index or an unknown. */
export function builtInBinds(name: string, argumentCount: number): boolean {
  if (name === 'sum' || name === 'prod') return argumentCount === SERIES_ARGUMENTS;
  return name === 'seq' || name === 'tabulate' || WORDS.get(name)?.kind === 'sampling';
}
