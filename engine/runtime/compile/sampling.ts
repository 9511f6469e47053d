import type { SamplingWord } from '../../builtins/word';
import { Refusal } from '../../core/refusal';
import type { Answer } from '../../core/value';
import { OVERFLOW } from '../../core/warnings';
import type { Sampler } from '../../core/work';
import { withoutBrackets, type CallNode, type Node } from '../../syntax/tree';
import { insist, type Step } from '../machine/machine';
import { costOf, failing, read, readInto, type Operand } from '../machine/operand';
import { placeOf, type Compiler } from './compiler';
import type { Delivery } from './details';
import { compileSample, compileTerm, termMentions } from './loops';
import { compileAll, linkSteps, liveCell, liveState, stepAt } from './steps';

/** One run of a method. */
interface Search {
  readonly sampler: Sampler<Answer>;
  readonly overflowsBefore: number;
  /** The machine's count of overflows after the last sample; Infinity once a sample has had none. */
  overflowsSeen: number;
}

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
  return new Refusal('usage', "solve takes one equation, with one '=' and no other comparison", {
    hint: 'After a factorial, leave a space: x! = 120.',
  });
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
  const search = liveState<Search>(compiler);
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
    const finish = (answer: Answer): Step => {
      // Stray overflows are forgotten; one in every sample, as in x^200/200!, spoils the answer.
      machine.overflows = search.v.overflowsBefore;
      if (search.v.overflowsSeen < Infinity) machine.warn(OVERFLOW);
      target.v = delivery.take(answer);
      return next;
    };
    const send = (sample: number): Step => {
      machine.fuel -= result.cost + METHOD_COST;
      const run = search.v;
      run.overflowsSeen = machine.overflows > run.overflowsSeen ? machine.overflows : Infinity;
      // At 0, `1/ln(x)` comes to 0 only by way of Infinity, which makes no root.
      const isLimit = sample === 0 && word.takesEquation && machine.mutedAtPole === machine.muted + 1;
      machine.mutedAtPole = 0;
      const request = run.sampler.next(isLimit ? NaN : sample);
      if (request.done) return finish(request.value);
      index.v = request.value;
      return body;
    };
    const body: Step = linkSteps(
      links,
      stepAt(place, () => send(read(result) as number)),
    );
    return stepAt(place, () => {
      machine.fuel -= costOf(args);
      search.v = {
        sampler: word.run(readInto([], args), machine, () => termMentions(node, node.binds as string)),
        overflowsBefore: machine.overflows,
        overflowsSeen: -1,
      };
      // A generator ignores the first value that it is sent.
      return send(NaN);
    });
  });
  return target;
}
