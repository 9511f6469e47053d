import { applyCellwise, WORD_STRETCH } from '../../builtins/cellwise';
import { collect, elementAt } from '../../builtins/collections';
import { convertTerms } from '../../builtins/conversion';
import { WORDS } from '../../builtins/table';
import type { Value } from '../../core/value';
import type { CallNode, ConversionNode, MemberNode, Node } from '../../syntax/tree';
import { allAre, constant, failing, QUICK_COST, type Operand } from '../machine/operand';
import { countProblem, usageProblem } from '../usage';
import { builtInArity } from '../vocabulary';
import { compileIf, compileLogic } from './branches';
import { compileUserCall } from './calls';
import { applyQuickly, type QuickRule } from './closures';
import { placeOf, type Compiler } from './compiler';
import { pickingDetail, showingDetails, VALUE_ONLY, type Delivery } from './details';
import { compileMemberOfName, compileName, unknownName } from './names';
import { compileArithmetic, compileComparison, compileModulo, compilePower, compileUnary } from './operators';
import { compileSampling } from './sampling';
import { compileSequence } from './sequence';
import { compileSeries, miscountedSeries } from './series';
import { compileAll, hold } from './steps';
import { perform } from './tasks';
import { compilePlainWord, compileScalarWord, compileSlicedWord } from './words';

/** For a call that has no details, so that picking one is refused like any other. */
function withNoDetails(compiler: Compiler, operand: Operand, node: CallNode, delivery: Delivery): Operand {
  if (!delivery.picks) return operand;
  return applyQuickly(compiler, [operand], node, operand.scalar, (args) => delivery.take({ value: args[0] }));
}

function compileBuiltInCall(compiler: Compiler, node: CallNode, delivery: Delivery): Operand {
  if (node.name === 'if') return withNoDetails(compiler, compileIf(compiler, node), node, delivery);
  if (node.name === 'mod') {
    return withNoDetails(
      compiler,
      compileModulo(compiler, node.operands[0], node.operands[1], node),
      node,
      delivery,
    );
  }
  const word = WORDS.get(node.name);
  if (!word) return compileSequence(compiler, node, delivery);
  if (word.kind === 'sampling') return compileSampling(compiler, word, node, delivery);
  if (node.binds) return compileSeries(compiler, node, delivery);
  if (word.kind === 'plain') return compilePlainWord(compiler, word, node, delivery);
  if (word.kind === 'sliced') return compileSlicedWord(compiler, word, node, delivery);
  return withNoDetails(compiler, compileScalarWord(compiler, word, node), node, delivery);
}

function compileCall(compiler: Compiler, node: CallNode, delivery: Delivery): Operand {
  const user = compiler.workspace.functions?.get(node.name);
  const arity = builtInArity(node.name);
  const paramCount = user?.definition.params.length ?? 0;
  const problem = user
    ? countProblem(node, paramCount, paramCount)
    : arity && (usageProblem(node, arity) ?? miscountedSeries(compiler, node));
  if (problem) return failing(() => problem, placeOf(compiler, node));
  if (user) return withNoDetails(compiler, compileUserCall(compiler, user, node), node, delivery);
  return arity ? compileBuiltInCall(compiler, node, delivery) : unknownName(compiler, node);
}

function compileMember(compiler: Compiler, node: MemberNode): Operand {
  const { operand } = node;
  if (operand.kind === 'name') return compileMemberOfName(compiler, operand, node);
  return compileCall(compiler, { ...operand, end: node.end }, pickingDetail(operand.name, node.name));
}

function compileConversion(compiler: Compiler, node: ConversionNode): Operand {
  const terms = compileAll(compiler, node.operands);
  const convert: QuickRule = (values, env) =>
    convertTerms(
      values.map((value, at) => ({ value, unit: node.units[at] })),
      node.target,
      env,
    );
  if (allAre(terms, 'scalar')) return applyQuickly(compiler, terms, node, true, convert);
  const convertStretch = (values: readonly Value[]): Value => convert(values, compiler.machine);
  return perform(compiler, terms, node, false, (values) =>
    applyCellwise(convertStretch, values, WORD_STRETCH),
  );
}

function compileByKind(compiler: Compiler, node: Node): Operand {
  switch (node.kind) {
    case 'number':
      return constant(node.value);
    case 'arithmetic':
      return compileArithmetic(compiler, node);
    case 'name':
      return compileName(compiler, node);
    case 'call':
      return compileCall(compiler, node, VALUE_ONLY);
    case 'power':
      return compilePower(compiler, node);
    case 'group':
    case 'form':
      return compileExpression(compiler, node.operand);
    case 'unary':
      return compileUnary(compiler, node);
    case 'comparison':
      return compileComparison(compiler, node);
    case 'and':
    case 'or':
      return compileLogic(compiler, node);
    case 'list':
      return applyQuickly(compiler, compileAll(compiler, node.operands), node, false, collect);
    case 'index':
      return applyQuickly(compiler, compileAll(compiler, node.operands), node, true, elementAt);
    case 'member':
      return compileMember(compiler, node);
    case 'conversion':
      return compileConversion(compiler, node);
  }
}

/** Compiles any node. The steps that it needs go to `compiler.links`, and what is returned is quick to read. */
export function compileExpression(compiler: Compiler, node: Node): Operand {
  const operand = compiler.narrowed?.get(node) ?? compileByKind(compiler, node);
  if (operand.constant && operand.scalar && typeof operand.v !== 'number')
    compiler.machine.expectsComplex = true;
  return operand.cost > QUICK_COST ? hold(compiler, operand) : operand;
}

/** Compiles the line's result. Where that is a call, its details are kept to be shown. */
export function compileResult(compiler: Compiler, node: Node): Operand {
  if (node.kind === 'group' || node.kind === 'form') return compileResult(compiler, node.operand);
  if (node.kind !== 'call') return compileExpression(compiler, node);
  return compileCall(compiler, node, showingDetails(compiler.machine));
}
