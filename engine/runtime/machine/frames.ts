import { MAX_CALL_DEPTH } from '../../core/limits';
import { Refusal, type Span } from '../../core/refusal';
import type { Value } from '../../core/value';
import type { Machine, Step } from './machine';
import { remember, type Memo, type MemoEntry } from './memo';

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
  /** Frames of calls from here that have ended. Using one again is much cheaper than making one. */
  spare: Frame | null;
}

interface Saved {
  readonly cell: Cell;
  v: unknown;
  readonly more: Saved | null;
}

export interface Frame {
  /** The frame of the call that made this one; in a spare frame, the next spare. */
  caller: Frame | null;
  depth: number;
  readonly site: CallSite;
  readonly saved: Saved | null;
  /** Where to remember the result, if anywhere. */
  entry: MemoEntry | undefined;
}

function createFrame(site: CallSite): Frame {
  let saved: Saved | null = null;
  for (let cell = site.live; cell; cell = cell.below) saved = { cell, v: 0, more: saved };
  return { caller: null, depth: 0, site, saved, entry: undefined };
}

function tooDeep(): Refusal {
  return new Refusal('limit', 'Recursion limit reached', {
    hint: 'Calls go at most 1,000 deep. Check that the function reaches a case that stops it.',
  });
}

export function openCall(machine: Machine, site: CallSite, entry: MemoEntry | undefined): void {
  const caller = machine.frame;
  const depth = caller ? caller.depth + 1 : 1;
  if (depth > MAX_CALL_DEPTH) throw tooDeep();
  const frame = site.spare || createFrame(site);
  site.spare = frame.caller;
  frame.caller = caller;
  frame.depth = depth;
  frame.entry = entry;
  for (let saved = frame.saved; saved; saved = saved.more) saved.v = saved.cell.v;
  machine.frame = frame;
}

/** Ends the innermost call: with its value, or with none where the call is abandoned. */
export function closeCall(machine: Machine, value: Value | undefined): Step {
  const frame = machine.frame as Frame;
  const { site, entry } = frame;
  machine.frame = frame.caller;
  frame.caller = site.spare;
  site.spare = frame;
  for (let saved = frame.saved; saved; saved = saved.more) saved.cell.v = saved.v;
  if (value !== undefined) {
    site.result.v = value;
    if (entry) remember(machine, entry, value);
  }
  return site.next;
}

/** The call in the line that led to whatever is running. */
export function outermostPlace(machine: Machine): Span | undefined {
  let { frame } = machine;
  while (frame?.caller) frame = frame.caller;
  return frame?.site.place;
}
