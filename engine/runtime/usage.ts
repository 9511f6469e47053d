import type { Arity } from '../builtins/word';
import { Refusal } from '../core/refusal';
import type { CallNode } from '../syntax/tree';
import { builtInBinds } from './vocabulary';

function describeArity(least: number, most: number): string {
  if (most === 0) return 'no arguments';
  const noun = (most === Infinity ? least : most) === 1 ? 'argument' : 'arguments';
  if (most === Infinity) return `at least ${least} ${noun}`;
  if (least === most) return `${least} ${noun}`;
  return `${least} ${most === least + 1 ? 'or' : 'to'} ${most} ${noun}`;
}

export function countProblem(node: CallNode, least: number, most: number): Refusal | undefined {
  const count = node.operands.length;
  if (count >= least && count <= most) return undefined;
  const kind = node.open && count < least ? 'unfinished' : 'usage';
  return new Refusal(kind, `${node.name} takes ${describeArity(least, most)}, not ${count}`);
}

/** What is wrong with how a built-in is called, whatever the values of its arguments. */
export function usageProblem(node: CallNode, arity: Arity): Refusal | undefined {
  const { name, operands } = node;
  const problem = countProblem(node, arity[0], arity[1]);
  if (problem || node.binds || operands.length < 3 || name === 'sum' || name === 'prod') return problem;
  if (!builtInBinds(name, operands.length)) return undefined;
  return new Refusal('usage', `The second argument of ${name} must be a name, such as x`);
}
