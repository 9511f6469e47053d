import { cellCount } from '../../builtins/cellwise';
import type { Value } from '../../core/value';
import type { Machine } from './machine';

export interface Argument {
  value: Value;
  readonly following: this | null;
}

/** Stands for a list of arguments. Numbers match by value, and anything else by identity. */
export interface MemoEntry {
  /** The entries for these arguments with one more after them. */
  longer: Map<Value, MemoEntry> | null;
  result: Value | null;
  /** The machine's count when the call began. */
  mutedWarnings: number;
}

/** A function's results within one evaluation, which is what makes `fib(90)` instant. */
export interface Memo {
  readonly root: MemoEntry;
  missesInARow: number;
  /** How many more calls are to go by without a look-up. */
  rest: number;
}

// Remembering costs as much as a call does, so a function that isn't repeating its arguments is given a rest.
const MISSES_BEFORE_REST = 2_048;
const CALLS_OF_REST = 100_000;

function createEntry(): MemoEntry {
  return { longer: null, result: null, mutedWarnings: 0 };
}

export function createMemo(): Memo {
  return { root: createEntry(), missesInARow: 0, rest: 0 };
}

/** The entry for a call, which has a result if the call was made before. */
export function recall(machine: Machine, memo: Memo, first: Argument | null): MemoEntry | undefined {
  if (++memo.missesInARow % MISSES_BEFORE_REST === 0) memo.rest = CALLS_OF_REST;
  let entry = memo.root;
  for (let argument = first; argument; argument = argument.following) {
    const arg = argument.value;
    const longer = (entry.longer ??= new Map<Value, MemoEntry>());
    const known = longer.get(arg);
    if (known) entry = known;
    // A list takes the room of as many calls as it has values, so memory stays bounded.
    else if ((machine.memoRoom -= cellCount(arg)) < 0) return undefined;
    else longer.set(arg, (entry = createEntry()));
  }
  if (entry.result === null) entry.mutedWarnings = machine.mutedWarnings;
  else memo.missesInARow = 0;
  return entry;
}

export function remember(machine: Machine, entry: MemoEntry, result: Value): void {
  // A call whose warning was muted has to run again, in case the next one isn't.
  if (entry.mutedWarnings !== machine.mutedWarnings) return;
  if (typeof result === 'number' || (machine.memoRoom -= cellCount(result)) >= 0) entry.result = result;
}
