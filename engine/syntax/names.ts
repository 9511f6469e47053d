import { MAX_NAME_LENGTH } from '../core/limits';

/** Why a text can't be a name, if it can't. */
export function spellingProblem(name: string): string | undefined {
  if (name === '') return 'Enter a name';
  if (/\W/.test(name)) return 'A name holds only the letters A to Z, digits and _';
  if (/^\d/.test(name)) return 'A name starts with a letter or _';
  return name.length > MAX_NAME_LENGTH ? `A name holds at most ${MAX_NAME_LENGTH} characters` : undefined;
}

/** Whether one character added, dropped, changed or swapped with its neighbour turns `a` into `b`. */
function isOneSlipApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restAgrees = (inA: number, inB: number): boolean => a.slice(at + inA) === b.slice(at + inB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return restAgrees(1, 0) || restAgrees(0, 1) || restAgrees(1, 1) || (swapped && restAgrees(2, 2));
}

/** Below this length nearly every name is one slip from some other. */
const SHORTEST_WITH_SLIP = 3;

/** The known name that was most likely meant: one that differs in case, or else by one slip. */
export function nearMatch(name: string, known: readonly string[]): string | undefined {
  const lower = name.toLowerCase();
  const sameLetters = known.find((other) => other.length === name.length && other.toLowerCase() === lower);
  if (sameLetters || name.length < SHORTEST_WITH_SLIP) return sameLetters;
  return known.find((other) => isOneSlipApart(lower, other.toLowerCase()));
}
