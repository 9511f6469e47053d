import { applyCellwise, OPERATOR_STRETCH } from '../../builtins/cellwise';
import { mapBinary, type BinaryRule } from '../../builtins/mapping';
import { isList, isScalar, type Value } from '../../core/value';
import { withoutSigns } from '../../syntax/readings';
import type { Node } from '../../syntax/tree';
import type { Operand } from '../machine/operand';
import { givesOneNumber, goesCellByCell } from '../vocabulary';
import type { Compiler } from './compiler';
import { hold } from './steps';
import { perform } from './tasks';

// What keeps `if(v > 0, gamma(v), 0)` lazy. A branch runs on whole lists, so in each list that it reads, the cells
// that chose the other branch are overwritten by the first that chose this one. They then only repeat work that is
// wanted, and can't warn, be refused or keep a recursion going.

/**
 * Collects the values that a branch works through cell by cell: the first `v` of `v/mean(v)`, not the second.
 * False where a cell of the result may depend on other cells of those.
 */
function collectInputs(compiler: Compiler, node: Node, inputs: Node[]): boolean {
  const isInput =
    node.kind === 'name' ||
    (node.kind === 'member' && node.operand.kind === 'name') ||
    (node.kind === 'list' && node.operands.every((item) => withoutSigns(item).kind === 'number'));
  if (isInput) inputs.push(node);
  if (isInput || node.kind === 'number' || node.kind === 'index') return true;
  if (node.kind === 'list') return false;
  if (node.kind === 'call') {
    const user = compiler.workspace.functions?.get(node.name);
    if (user?.mixesCells || user?.reachesLists) return false;
    if (!user && !goesCellByCell(node)) return givesOneNumber(node);
  }
  const parts = 'operand' in node ? [node.operand] : node.operands;
  return parts.every((part) => collectInputs(compiler, part, inputs));
}

/** The first cell with this truth, or -1 where the inputs don't pair off with the cells. */
function firstWanted(truth: number, [truths, ...inputs]: readonly Value[]): number {
  if (!isList(truths)) return -1;
  const pairOff = inputs.every(
    (input) => isScalar(input) || (isList(input) && input.length === truths.length),
  );
  return pairOff ? truths.indexOf(truth) : -1;
}

function narrow(compiler: Compiler, truth: number, operands: readonly Operand[], node: Node): Operand {
  return perform(compiler, operands, node, false, ([truths, first, input]) => {
    if (first === -1 || !isList(input)) return input;
    const wanted = input[first as number];
    const pick: BinaryRule = (own, cell) => (own === truth ? cell : wanted);
    const pickEach = (parts: readonly Value[]): Value =>
      mapBinary(parts[0], parts[1], pick, pick, compiler.machine);
    return applyCellwise(pickEach, [truths, input], OPERATOR_STRETCH);
  });
}

/** Compiles a branch whose value is only wanted in the cells where `truths` holds `truth`. */
export function compileNarrowed(compiler: Compiler, branch: Node, truths: Operand, truth: number): Operand {
  const inputs: Node[] = [];
  if (!collectInputs(compiler, branch, inputs)) return compiler.compile(compiler, branch);
  const lists = new Map<Node, Operand>();
  for (const input of inputs) {
    const operand = compiler.compile(compiler, input);
    if (!operand.scalar) lists.set(input, operand);
  }
  if (lists.size === 0) return compiler.compile(compiler, branch);

  const first = perform(compiler, [truths, ...lists.values()], branch, true, (args) =>
    firstWanted(truth, args),
  );
  // However often a list is mentioned, it is copied once.
  const copies = new Map<Value | Operand, Operand>();
  for (const [input, list] of lists) {
    const source = list.constant ? list.v : list;
    const copy = copies.get(source) ?? hold(compiler, narrow(compiler, truth, [truths, first, list], input));
    copies.set(source, copy);
    lists.set(input, copy);
  }
  const outer = compiler.narrowed;
  compiler.narrowed = lists;
  const result = compiler.compile(compiler, branch);
  compiler.narrowed = outer;
  return result;
}
