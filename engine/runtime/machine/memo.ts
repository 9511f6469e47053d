import { cellCount } from '../../builtins/cellwise';
import { valueToText } from '../../core/text/exact';
import type { Value } from '../../core/value';
import type { Machine } from './machine';

export interface Argument {
  value: Value;
  readonly following: this | null;
}

/** Stands for a list of arguments. Long lists match by identity, and anything else by value. */
export interface MemoEntry {
  /** The entries for these arguments with one more after them. */
  longer: Map<Value | string, MemoEntry> | null;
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

const MOST_CELLS_COMPARED = 256;
const FUEL_PER_CELL = 16;

function createEntry(): MemoEntry {
  return { longer: null, result: null, mutedWarnings: 0 };
}

export function createMemo(): Memo {
  return { root: createEntry(), missesInARow: 0, rest: 0 };
}

/** Each `n - 1` of `fib([10, 20, 40])` is a new list, which only its text shows to have been met before. */
function entryByText(machine: Machine, entries: Map<Value | string, MemoEntry>, arg: Value): MemoEntry {
  if (cellCount(arg) > MOST_CELLS_COMPARED) return createEntry();
  machine.spend(cellCount(arg) * FUEL_PER_CELL);
  const text = valueToText(arg);
  const entry = entries.get(text) ?? createEntry();
  entries.set(text, entry);
  return entry;
}

/** The entry for a call, which has a result if the call was made before. */
export function recall(machine: Machine, memo: Memo, first: Argument | null): MemoEntry | undefined {
  if (++memo.missesInARow % MISSES_BEFORE_REST === 0) memo.rest = CALLS_OF_REST;
  let entry = memo.root;
  for (let argument = first; argument; argument = argument.following) {
    const arg = argument.value;
    const longer = (entry.longer ??= new Map<Value | string, MemoEntry>());
    const known = longer.get(arg);
    if (known) entry = known;
    // A list takes the room of as many calls as it has values, so memory stays bounded.
    else if ((machine.memoRoom -= cellCount(arg)) < 0) return undefined;
    else
      longer.set(arg, (entry = typeof arg === 'number' ? createEntry() : entryByText(machine, longer, arg)));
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
