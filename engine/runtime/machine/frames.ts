import { MAX_CALL_DEPTH } from '../../core/limits';
import { Refusal, type Span } from '../../core/refusal';
import type { Value } from '../../core/value';
import type { Machine, Step } from './machine';
import { recall, remember, type Argument, type Memo, type MemoEntry } from './memo';
import { constant, costOf, type Cell, type Operand } from './operand';

// A function has one set of cells, however many of its calls are open. So a call that may come back round to
// its caller saves the caller's cells in a frame, and its return puts them back. Frames are linked on the heap,
// which is why users' recursion never grows the native stack. Everything here is a linked list, because Hermes
// follows a link faster than it indexes an array; and no two of these types share a field's name, because it
// caches one layout for each name in a function.

/** A user's function as steps. */
export interface Procedure {
  readonly params: readonly Cell<Value>[];
  firstStep: Step;
  /** Absent where the function reaches `rand`. */
  readonly memo: Memo | undefined;
}

interface CallSite {
  /** The caller's cells that the call could overwrite. */
  readonly live: Cell | undefined;
  readonly target: Cell<Value>;
  readonly next: Step;
  readonly place: Span | undefined;
  /** Frames of calls from here that have ended. Using one again is much cheaper than making one. */
  spare: Frame | null;
}

interface Saved {
  readonly cell: Cell;
  content: unknown;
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

/** An argument on its way to a parameter. It waits in `value`, since later arguments may read that parameter. */
interface Transfer extends Argument {
  readonly run: () => Value;
  readonly param: Cell<Value>;
}

const CALL_COST = 4;

function createFrame(site: CallSite): Frame {
  let saved: Saved | null = null;
  for (let cell = site.live; cell; cell = cell.below) saved = { cell, content: 0, more: saved };
  return { caller: null, depth: 0, site, saved, entry: undefined };
}

function linkTransfers(args: readonly Operand[], params: readonly Cell<Value>[]): Transfer | null {
  return args.reduceRight<Transfer | null>(
    (following, arg, at) => ({ value: 0, run: arg.run ?? (() => arg.v), param: params[at], following }),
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
    for (let arg = transfers; arg; arg = arg.following) arg.value = arg.run();
    const entry = memo && --memo.rest < 0 ? recall(machine, memo, transfers) : undefined;
    if (entry && entry.result !== null) {
      site.target.v = entry.result;
      return site.next;
    }

    const caller = machine.frame;
    const frame = site.spare || createFrame(site);
    if ((frame.depth = caller ? caller.depth + 1 : 1) > MAX_CALL_DEPTH) throw tooDeep();
    site.spare = frame.caller;
    frame.caller = caller;
    frame.entry = entry;
    machine.frame = frame;
    for (let saved = frame.saved; saved; saved = saved.more) saved.content = saved.cell.v;
    for (let arg = transfers; arg; arg = arg.following) arg.param.v = arg.value;
    return procedure.firstStep;
  };
}

/** Ends the innermost call: gives the caller its cells back, and the result. */
export function returnStep(machine: Machine, result: Operand): Step {
  const { run, cost } = result;
  return () => {
    machine.fuel -= cost;
    const value = run ? run() : result.v;
    const frame = machine.frame as Frame;
    const { site, entry } = frame;
    machine.frame = frame.caller;
    frame.caller = site.spare;
    site.spare = frame;
    for (let saved = frame.saved; saved; saved = saved.more) saved.cell.v = saved.content;
    if (entry) remember(machine, entry, value);
    site.target.v = value;
    return site.next;
  };
}

/** Ends every call made since `frame` was the innermost, and remembers none of them. */
export function abandonCalls(machine: Machine, frame: Frame | null): void {
  const abandon = returnStep(machine, constant(NaN));
  while (machine.frame && machine.frame !== frame) {
    machine.frame.entry = undefined;
    abandon();
  }
}

/** The call in the line that led to whatever is running. */
export function outermostPlace(machine: Machine): Span | undefined {
  let { frame } = machine;
  while (frame?.caller) frame = frame.caller;
  return frame?.site.place;
}
