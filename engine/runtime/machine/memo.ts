import { cellCount } from '../../builtins/cellwise';
import type { Value } from '../../core/value';
import type { Machine } from './machine';

export interface Argument {
  v: Value;
  readonly more: this | null;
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
  callsSinceHit: number;
}

// Remembering costs as much as a call does. So a function that never repeats its arguments is only looked up
// for a trial at the start of each period; any hit starts a new trial.
const TRIAL_CALLS = 4_096;
const PERIOD_CALLS = 131_072;

function createEntry(): MemoEntry {
  return { longer: null, result: null, mutedWarnings: 0 };
}

export function createMemo(): Memo {
  return { root: createEntry(), callsSinceHit: 0 };
}

/** The entry for a call, which has a result if the call was made before. */
export function recall(machine: Machine, memo: Memo, first: Argument | null): MemoEntry | undefined {
  if (memo.callsSinceHit++ % PERIOD_CALLS >= TRIAL_CALLS) return undefined;
  let entry = memo.root;
  for (let argument = first; argument; argument = argument.more) {
    const arg = argument.v;
    const longer = (entry.longer ??= new Map<Value, MemoEntry>());
    const known = longer.get(arg);
    if (known) entry = known;
    // A list takes the room of as many calls as it has values, so memory stays bounded.
    else if ((machine.memoRoom -= cellCount(arg)) < 0) return undefined;
    else longer.set(arg, (entry = createEntry()));
  }
  if (entry.result === null) entry.mutedWarnings = machine.mutedWarnings;
  else memo.callsSinceHit = 0;
  return entry;
}

export function remember(machine: Machine, entry: MemoEntry, result: Value): void {
  // A call whose warning was muted has to run again, in case the next one isn't.
  if (entry.mutedWarnings !== machine.mutedWarnings) return;
  if (typeof result === 'number' || (machine.memoRoom -= cellCount(result)) >= 0) entry.result = result;
}
