import { assemble, checkItem } from '../../builtins/collections';
import { sequenceRange } from '../../builtins/ranges';
import type { Value } from '../../core/value';
import type { CallNode } from '../../syntax/tree';
import type { Operand } from '../machine/operand';
import { applyToScalar } from './closures';
import type { Compiler } from './compiler';
import { compileCountedLoop, type Collector, type Pass } from './counted-loop';
import type { Delivery } from './details';
import { compileSample } from './loops';

function createSequence(): Collector {
  const items: Value[] = [];
  return {
    add: (item) => {
      const count = items.push(item);
      if (typeof item !== 'number' || typeof items[0] !== 'number') checkItem(item, items[0], count - 1);
      return false;
    },
    finish: () => ({ value: assemble(items) }),
  };
}

function compileTableEntry(compiler: Compiler, node: CallNode): Operand {
  const sample = compileSample(compiler, node.operands[0]);
  return applyToScalar(compiler, sample, node, (y) => (Number.isFinite(y) ? y : NaN));
}

/** `seq(term, k, from, to, [step])` and `tabulate`. */
export function compileSequence(compiler: Compiler, node: CallNode, delivery: Delivery): Operand {
  return compileCountedLoop<Pass>(compiler, node, delivery, {
    begin: (args) => ({
      range: sequenceRange(args[0], args[1], args[2]),
      collector: createSequence(),
      done: 0,
    }),
    term: () =>
      node.name === 'seq' ? compiler.compile(compiler, node.operands[0]) : compileTableEntry(compiler, node),
    end: (pass) => pass.collector.finish(),
    givesScalar: () => false,
  });
}
