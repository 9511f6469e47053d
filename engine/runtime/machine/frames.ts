import { MAX_CALL_DEPTH } from '../../core/limits';
import { Refusal, type Span } from '../../core/refusal';
import type { Value } from '../../core/value';
import type { Machine, Step } from './machine';
import { recall, remember, type Argument, type Memo, type MemoEntry } from './memo';
import { costOf, type Cell, type Operand } from './operand';

// A function has one set of cells, however many of its calls are open. So a call that may come back round to
// its caller saves the caller's cells in a frame, and its return puts them back. Frames are linked on the heap,
// which is why users' recursion never grows the native stack. Everything here is a linked list, because Hermes
// follows a link faster than it indexes an array.

/** A user's function as steps. */
export interface Procedure {
  readonly params: readonly Cell<Value>[];
  entry: Step;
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

/** An argument on its way to a parameter. It waits in `v`, since later arguments may read that parameter. */
interface Transfer extends Argument {
  readonly run: () => Value;
  readonly param: Cell<Value>;
}

const CALL_COST = 4;

function createFrame(site: CallSite): Frame {
  let saved: Saved | null = null;
  for (let cell = site.live; cell; cell = cell.below) saved = { cell, v: 0, more: saved };
  return { caller: null, depth: 0, site, saved, entry: undefined };
}

function linkTransfers(args: readonly Operand[], params: readonly Cell<Value>[]): Transfer | null {
  return args.reduceRight<Transfer | null>(
    (more, arg, at) => ({ v: 0, run: arg.run ?? (() => arg.v), param: params[at], more }),
    null,
  );
}

function tooDeep(): Refusal {
  return new Refusal('limit', 'Recursion limit reached', {
    hint: 'Calls go at most 1,000 deep. Check that the function reaches a case that stops it.',
  });
}

/** Works out the arguments and goes to the procedure, or straight on where the result is remembered. */
export function callStep(
  machine: Machine,
  procedure: Procedure,
  args: readonly Operand[],
  site: CallSite,
): Step {
  const { memo } = procedure;
  const transfers = linkTransfers(args, procedure.params);
  let cost = costOf(args) + CALL_COST;
  for (let cell = site.live; cell; cell = cell.below) cost++;
  return () => {
    machine.fuel -= cost;
    for (let arg = transfers; arg; arg = arg.more) arg.v = arg.run();
    const entry = memo && --memo.rest < 0 ? recall(machine, memo, transfers) : undefined;
    if (entry && entry.result !== null) {
      site.result.v = entry.result;
      return site.next;
    }

    const caller = machine.frame;
    const frame = site.spare || createFrame(site);
    if ((frame.depth = caller ? caller.depth + 1 : 1) > MAX_CALL_DEPTH) throw tooDeep();
    site.spare = frame.caller;
    frame.caller = caller;
    frame.entry = entry;
    machine.frame = frame;
    for (let saved = frame.saved; saved; saved = saved.more) saved.v = saved.cell.v;
    for (let arg = transfers; arg; arg = arg.more) arg.param.v = arg.v;
    return procedure.entry;
  };
}

/** Ends the innermost call, and gives the caller its cells back. */
export function closeFrame(machine: Machine): Frame {
  const frame = machine.frame as Frame;
  const { site } = frame;
  machine.frame = frame.caller;
  frame.caller = site.spare;
  site.spare = frame;
  for (let saved = frame.saved; saved; saved = saved.more) saved.cell.v = saved.v;
  return frame;
}

export function returnStep(machine: Machine, result: Operand): Step {
  const { run, cost } = result;
  return () => {
    machine.fuel -= cost;
    const value = run ? run() : result.v;
    const { site, entry } = closeFrame(machine);
    if (entry) remember(machine, entry, value);
    site.result.v = value;
    return site.next;
  };
}

/** The call in the line that led to whatever is running. */
export function outermostPlace(machine: Machine): Span | undefined {
  let { frame } = machine;
  while (frame?.caller) frame = frame.caller;
  return frame?.site.place;
}
