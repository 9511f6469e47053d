import { MAX_CALL_DEPTH } from '../../core/limits';
import { Refusal, type Span } from '../../core/refusal';
import type { Value } from '../../core/value';
import type { Machine, Step } from './machine';
import { memoFor, remember, type Memo } from './memo';

// A function has one set of cells, however many of its calls are open. So a call that may come back round to
// its caller saves the caller's cells in a frame, and its return puts them back. Frames are linked on the heap,
// which is why users' recursion never grows the native stack.

/** Holds a parameter, an index, a result or a loop's progress. The cells in use are linked through `below`. */
export interface Cell<Content = unknown> {
  v: Content;
  readonly below: Cell | undefined;
}

/** A user's function, compiled to steps. */
export interface Procedure {
  readonly params: readonly Cell<Value>[];
  readonly entry: Step;
  /** Absent where the function reaches `rand`. */
  readonly memo: Memo | undefined;
}

export interface CallSite {
  /** The caller's cells that the call could overwrite. */
  readonly live: Cell | undefined;
  readonly result: Cell<Value>;
  readonly next: Step;
  readonly place: Span | undefined;
}

interface Saved {
  readonly cell: Cell;
  readonly v: unknown;
  readonly more: Saved | undefined;
}

export interface Frame {
  readonly caller: Frame | undefined;
  readonly site: CallSite;
  readonly saved: Saved | undefined;
  /** Where to remember the result, and under which last argument. */
  readonly memo: Memo | undefined;
  readonly key: Value;
  readonly mutedWarnings: number;
}

function tooDeep(): Refusal {
  return new Refusal('limit', 'Recursion limit reached', {
    hint: 'Calls go at most 1,000 deep. Check that the function reaches a case that stops it.',
  });
}

/** Starts a call, or skips it where its result is remembered. */
export function enter(machine: Machine, procedure: Procedure, args: readonly Value[], site: CallSite): Step {
  const count = args.length;
  const key = count > 0 ? args[count - 1] : 0;
  let { memo } = procedure;
  if (memo && count > 1) memo = memoFor(machine, memo, args);
  const known = memo && (memo.get(key) as Value | undefined);
  if (known !== undefined) {
    site.result.v = known;
    return site.next;
  }
  if (machine.depth >= MAX_CALL_DEPTH) throw tooDeep();

  let saved: Saved | undefined;
  for (let cell = site.live; cell; cell = cell.below) saved = { cell, v: cell.v, more: saved };
  machine.frame = { caller: machine.frame, site, saved, memo, key, mutedWarnings: machine.mutedWarnings };
  machine.depth++;
  const { params } = procedure;
  for (let at = 0; at < count; at++) params[at].v = args[at];
  return procedure.entry;
}

/** Ends the innermost call: with its value, or with none where the call is abandoned. */
export function leave(machine: Machine, value: Value | undefined): Step {
  const frame = machine.frame as Frame;
  const { site, memo } = frame;
  machine.frame = frame.caller;
  machine.depth--;
  for (let saved = frame.saved; saved; saved = saved.more) saved.cell.v = saved.v;
  if (value !== undefined) {
    site.result.v = value;
    // A call whose warning was muted has to run again, in case the next one isn't.
    if (memo && frame.mutedWarnings === machine.mutedWarnings) remember(machine, memo, frame.key, value);
  }
  return site.next;
}

/** The call in the line that led to whatever is running. */
export function outermostPlace(machine: Machine): Span | undefined {
  let { frame } = machine;
  while (frame?.caller) frame = frame.caller;
  return frame?.site.place;
}
