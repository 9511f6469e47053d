import type { SamplingWord } from '../../builtins/word';
import { Refusal } from '../../core/refusal';
import type { Answer } from '../../core/value';
import type { Sampler } from '../../core/work';
import { withoutBrackets, type CallNode, type Node } from '../../syntax/tree';
import { insist, type Step } from '../machine/machine';
import { costOf, failing, read, readInto, type Operand } from '../machine/operand';
import { placeOf, type Compiler } from './compiler';
import type { Delivery } from './details';
import { compileSample, compileTerm } from './loops';
import { compileAll, linkSteps, liveCell, liveState, stepAt } from './steps';

/** What a method does between two samples. */
const METHOD_COST = 16;

/** `left = right` becomes `left - right`. Any other comparison is no equation, and gives nothing. */
function residualOf(node: Node): Node | undefined {
  const inner = withoutBrackets(node);
  if (inner.kind !== 'comparison') return inner.kind === 'and' || inner.kind === 'or' ? undefined : node;
  const isEquation = inner.symbols.length === 1 && inner.symbols[0] === '==';
  return isEquation ? { ...inner, kind: 'arithmetic', symbols: ['-'] } : undefined;
}

function notAnEquation(): Refusal {
  return new Refusal('usage', "solve takes one equation, with one '=' and no other comparison");
}

/** `solve`, `integrate` and `diff`: a loop in which the method picks each value of the unknown. */
export function compileSampling(
  compiler: Compiler,
  word: SamplingWord,
  node: CallNode,
  delivery: Delivery,
): Operand {
  const { machine } = compiler;
  const place = placeOf(compiler, node);
  const expression = word.takesEquation ? residualOf(node.operands[0]) : node.operands[0];
  if (!expression) return failing(notAnEquation, placeOf(compiler, node.operands[0]));

  const args = compileAll(compiler, node.operands.slice(2));
  const { live, angularCalls } = compiler;
  const sampler = liveState<Sampler<Answer>>(compiler);
  const { index, links, result } = compileTerm(compiler, node, () => compileSample(compiler, expression));
  if (word.warnsInDegrees && machine.angleUnit === 'deg' && compiler.angularCalls > angularCalls) {
    insist(
      machine,
      `Angles are in degrees here, so ${word.name} differs from the textbook's result in radians`,
    );
  }
  compiler.live = live;
  const target = liveCell(compiler, true);

  compiler.links.push((next) => {
    const send = (sample: number): Step => {
      machine.fuel -= result.cost + METHOD_COST;
      const request = sampler.v.next(sample);
      if (request.done) target.v = delivery.take(request.value);
      else index.v = request.value;
      return request.done ? next : body;
    };
    const body: Step = linkSteps(
      links,
      stepAt(place, () => send(read(result) as number)),
    );
    return stepAt(place, () => {
      machine.fuel -= costOf(args);
      sampler.v = word.run(readInto([], args), machine);
      // A generator ignores the first value that it is sent.
      return send(NaN);
    });
  });
  return target;
}
