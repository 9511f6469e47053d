import type { Span } from '../core/refusal';
import type { Unit } from '../numerics/units/categories';

/** `+%` and `-%` add or take a percentage of the left side, as in `200 + 10%`. */
type ArithmeticSymbol = '+' | '-' | '+%' | '-%' | '*' | '/' | 'mod' | '^';
export type BinarySymbol = ArithmeticSymbol | '==' | '!=' | '<' | '<=' | '>' | '>=' | 'and';
export type UnarySymbol = '-' | '√' | 'not' | '!' | '!!' | '%' | '°';

interface NumberNode extends Span {
  readonly kind: 'number';
  readonly value: number;
}

export interface NameNode extends Span {
  readonly kind: 'name';
  readonly name: string;
}

/** Brackets stay in the tree, because `200 + (10%)` isn't `200 + 10%`. */
interface GroupNode extends Span {
  readonly kind: 'group';
  readonly operand: Node;
}

interface ListNode extends Span {
  readonly kind: 'list';
  readonly operands: readonly Node[];
}

export interface UnaryNode extends Span {
  readonly kind: 'unary';
  readonly symbol: UnarySymbol;
  readonly operand: Node;
}

/** Operators of one level, kept flat so that a long `1+1+…` doesn't make a deep tree. */
export interface ChainNode extends Span {
  readonly kind: 'arithmetic' | 'comparison';
  readonly operands: readonly Node[];
  /** `symbols[n]` stands between `operands[n]` and `operands[n + 1]`. */
  readonly symbols: readonly BinarySymbol[];
}

export interface LogicNode extends Span {
  readonly kind: 'and' | 'or';
  readonly operands: readonly Node[];
}

export interface PowerNode extends Span {
  readonly kind: 'power';
  readonly operands: readonly [base: Node, exponent: Node];
  readonly superscript: boolean;
}

export interface CallNode extends Span {
  readonly kind: 'call';
  readonly name: string;
  readonly operands: readonly Node[];
  /** The index or unknown that the second argument names for the first. */
  readonly binds: string | undefined;
  /** The line ended before the closing bracket. */
  readonly open: boolean;
}

interface IndexNode extends Span {
  readonly kind: 'index';
  /** The list or matrix, then its indices. */
  readonly operands: readonly Node[];
}

/** `const.c`, `run.x` or `ttest(d, 5).p`. */
export interface MemberNode extends Span {
  readonly kind: 'member';
  readonly operand: NameNode | CallNode;
  readonly name: string;
}

export interface ConversionNode extends Span {
  readonly kind: 'conversion';
  /** The added terms, each with its sign; `units[n]` is the unit of `operands[n]`. */
  readonly operands: readonly Node[];
  readonly units: readonly Unit[];
  readonly target: Unit;
}

interface FormNode extends Span {
  readonly kind: 'form';
  readonly operand: Node;
  readonly form: string;
}

export type Node =
  | NumberNode
  | NameNode
  | GroupNode
  | ListNode
  | UnaryNode
  | ChainNode
  | LogicNode
  | PowerNode
  | CallNode
  | IndexNode
  | MemberNode
  | ConversionNode
  | FormNode;

/** What stands before the `=` of a definition. A variable has no `params`. */
export interface Heading extends Span {
  readonly name: string;
  readonly params?: readonly string[];
}

export interface Statement {
  readonly heading: Heading | undefined;
  readonly body: Node;
  readonly isLast: boolean;
}

export function withoutBrackets(node: Node): Node {
  let inner = node;
  while (inner.kind === 'group') inner = inner.operand;
  return inner;
}
