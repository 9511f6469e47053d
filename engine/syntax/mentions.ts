import type { CallNode, NameNode, Node } from './tree';

/** What an expression refers to, found without evaluating it. */
interface Mentions {
  /** Each use of a name that is no parameter or index, in the order written. */
  readonly uses: (NameNode | CallNode)[];
  nodeCount: number;
  hasList: boolean;
  hasIndex: boolean;
}

function visit(node: Node, bound: readonly string[], found: Mentions): void {
  found.nodeCount++;
  if (node.kind === 'list') found.hasList = true;
  if (node.kind === 'index') found.hasIndex = true;
  if (node.kind === 'call' || (node.kind === 'name' && !bound.includes(node.name))) found.uses.push(node);
  if ('operand' in node) visit(node.operand, bound, found);
  if (!('operands' in node)) return;
  const inner = node.kind === 'call' && node.binds ? [...bound, node.binds] : bound;
  for (let at = 0; at < node.operands.length; at++) visit(node.operands[at], at < 2 ? inner : bound, found);
}

export function mentionsOf(node: Node, bound: readonly string[]): Mentions {
  const found: Mentions = { uses: [], nodeCount: 0, hasList: false, hasIndex: false };
  visit(node, bound, found);
  return found;
}
