import type { Span } from '../../core/refusal';
import type { Node } from '../../syntax/tree';
import type { UserFunction } from '../functions';
import type { Machine, Step } from '../machine/machine';
import type { Cell, Operand } from '../machine/operand';
import type { Workspace } from '../workspace';

/** A step that doesn't know its successor yet. Steps are written first to last, and linked last to first. */
export interface Link {
  (next: Step): Step;
  /** A branch that ends a block needn't put its value in `target`: each arm can hand it over itself. */
  branch?: { readonly target: Operand; readonly linkArms: (handOver: HandOver) => Step };
}

/** Makes the step that takes a block's result where it belongs. */
export type HandOver = (result: Operand) => Step;

/** A parameter or an index, and those around it. */
export interface Binding {
  readonly name: string;
  readonly operand: Operand;
  readonly outer: Binding | undefined;
}

/** Where the text being compiled comes from, if not from the line. */
interface Origin {
  readonly user: UserFunction;
  /** The call in the line that the function was inlined at, if it was. */
  readonly place: Span | undefined;
}

/** A thousand calls to a large function mustn't become a thousand copies of it. */
const MOST_INLINED_NODES = 2_000;
const MOST_FOLDED_RULES = 64;

/** The state of compiling one statement or one function. */
export interface Compiler {
  readonly machine: Machine;
  readonly workspace: Workspace;
  /** Compiles any node. It is handed in, so that the files for each kind of node needn't import one another. */
  readonly compile: (compiler: Compiler, node: Node) => Operand;
  /** The steps that have to run before the operand being built can be read. */
  links: Link[];
  /** The newest of the cells that hold something at this point. */
  live: Cell | undefined;
  scope: Binding | undefined;
  /** In a branch that only some cells take, what stands for the lists that it reads. */
  narrowed: ReadonlyMap<Node, Operand> | undefined;
  origin: Origin | undefined;
  /** What is being compiled may run many times. */
  repeats: boolean;
  inlineRoom: number;
  foldRoom: number;
  /** What has been compiled so far, for the warnings about degrees and hidden variables. */
  angularCalls: number;
  degreeSigns: number;
  readonly called: UserFunction[];
}

export function createCompiler(
  machine: Machine,
  workspace: Workspace,
  compile: Compiler['compile'],
): Compiler {
  return {
    machine,
    workspace,
    compile,
    links: [],
    live: undefined,
    scope: undefined,
    narrowed: undefined,
    origin: undefined,
    repeats: false,
    inlineRoom: MOST_INLINED_NODES,
    foldRoom: MOST_FOLDED_RULES,
    angularCalls: 0,
    degreeSigns: 0,
    called: [],
  };
}

/** The place in the line to mark for a node. A function's body isn't in the line, so its call is marked. */
export function placeOf(compiler: Compiler, node: Span): Span | undefined {
  return compiler.origin ? compiler.origin.place : node;
}

export function findBinding(compiler: Compiler, name: string): Operand | undefined {
  let binding = compiler.scope;
  while (binding && binding.name !== name) binding = binding.outer;
  return binding?.operand;
}
