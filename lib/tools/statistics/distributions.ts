import { FieldProblem, type FieldReader, type ToolRequest } from '@/lib/tools/form';
import { roughFigure } from '@/lib/tools/rough-figure';

import {
  DEFAULT_PARAMETERS,
  FAMILIES,
  wordCall,
  type Distribution,
  type FamilyStem,
  type ParameterField,
  type Shade,
} from './families';

export type Question = 'lower' | 'upper' | 'between' | 'density' | 'inverse';

export interface DistributionForm extends Readonly<
  Record<ParameterField | 'x' | 'from' | 'to' | 'p', string>
> {
  readonly family: FamilyStem;
  readonly question: Question;
}

interface Finding extends ToolRequest {
  /** What the line finds: "P(X ≤ 1.96)". */
  readonly title: string;
  /** An inverse has none until its answer is known. */
  readonly shade?: Shade;
  readonly figures?: readonly { readonly label: string; readonly value: number }[];
}

export interface DistributionRequest extends Finding {
  readonly distribution: Distribution;
}

export const BLANK_DISTRIBUTION_FORM: DistributionForm = {
  ...DEFAULT_PARAMETERS,
  family: 'norm',
  question: 'lower',
  x: '',
  from: '',
  to: '',
  p: '',
};

/** Where two tails differ by less than this share, subtracting them would lose digits. */
const NARROW = 1e-4;

interface Chosen extends Distribution {
  /** One of the family's words at a point, with the parameters as they were typed. */
  readonly call: (word: 'pdf' | 'cdf' | 'inv', at: string) => string;
}

function shown(x: number): string {
  // A typed decimal is shown whole, and the likes of pi/2 rounded.
  return roughFigure(x, Number(x.toPrecision(14)) === x ? 14 : 6).replace('Infinity', '∞');
}

async function readDistribution(form: DistributionForm, read: FieldReader): Promise<Chosen> {
  const { family } = form;
  const { fields } = FAMILIES[family];
  const texts = fields.map((field) => DEFAULT_PARAMETERS[field]);
  const parameters: number[] = [];
  for (const field of fields) {
    const { text, value } = await read.number(field, form[field], { infinite: true });
    texts[parameters.length] = text;
    parameters.push(value);
    // The engine knows each parameter's range. Tried one at a time, its refusal lands under the right field.
    await read.number(field, wordCall(family, 'cdf', ['inf', ...texts]));
  }
  return { family, parameters, call: (word, at) => wordCall(family, word, [at, ...texts]) };
}

async function atPoint(
  form: DistributionForm,
  { family, call }: Chosen,
  read: FieldReader,
): Promise<Finding> {
  const { discrete } = FAMILIES[family];
  const { text, value: x } = await read.number('x', form.x, { whole: discrete, infinite: !discrete });
  const at = shown(x);
  const density = {
    title: discrete ? `PMF, P(X = ${at})` : `PDF at ${at}`,
    line: call('pdf', text),
    shade: { from: x, to: x },
  };
  const lower = { title: `CDF, P(X ≤ ${at})`, line: call('cdf', text), shade: { to: x } };
  const beyond = { title: `P(X > ${at})`, line: `${lower.line}.upper`, shade: { from: x } };
  const upper = discrete
    ? { ...beyond, title: `P(X ≥ ${at})`, line: `${call('cdf', `${x - 1}`)}.upper` }
    : beyond;
  const asked = form.question === 'density' ? density : form.question === 'upper' ? upper : lower;

  const figures = [];
  for (const other of new Set<Finding>([density, lower, upper, beyond])) {
    if (other === asked) continue;
    figures.push({
      label: other.title,
      value: (await read.number('x', other.line, { infinite: true })).value,
    });
  }
  return { ...asked, figures };
}

function describeInterval(from: number, to: number): string {
  if (from === -Infinity) return `X ≤ ${shown(to)}`;
  return to === Infinity ? `X ≥ ${shown(from)}` : `${shown(from)} ≤ X ≤ ${shown(to)}`;
}

async function between(form: DistributionForm, chosen: Chosen, read: FieldReader): Promise<Finding> {
  const { family, parameters, call } = chosen;
  const { discrete } = FAMILIES[family];
  const from = await read.number('from', form.from, { whole: discrete, infinite: true });
  const to = await read.number('to', form.to, { whole: discrete, infinite: true });
  if (to.value < from.value) throw new FieldProblem('to', 'Must not be less than the lower bound');
  const finding = {
    title: `P(${describeInterval(from.value, to.value)})`,
    shade: { from: from.value, to: to.value },
  };

  const start = call('cdf', discrete ? `${from.value - 1}` : from.text);
  const end = call('cdf', to.text);
  // Of the two tails, the smaller keeps more digits.
  const fromAbove = (await read.number('from', start)).value > 0.5;
  const [whole, part] = fromAbove ? [`${start}.upper`, `${end}.upper`] : [end, start];
  const cancels =
    !discrete && (await read.number('to', `${whole} - ${part} < ${NARROW}*${whole}`)).value === 1;
  // Measured from the lower bound, because the language subtracts typed decimals without their rounding.
  const density = wordCall(family, 'pdf', [`${from.value} + x`, ...parameters]);
  const integral = `integrate(${density}, x, 0, ${to.value} - (${from.value}))`;
  return { ...finding, line: cancels ? integral : `${whole} - ${part}` };
}

async function inverse(form: DistributionForm, { call }: Chosen, read: FieldReader): Promise<Finding> {
  const { text, value: p } = await read.number('p', form.p);
  if (p < 0 || p > 1) throw new FieldProblem('p', 'Must be from 0 to 1');
  return { title: `x where P(X ≤ x) = ${shown(p)}`, line: call('inv', text) };
}

const FINDERS = { lower: atPoint, upper: atPoint, density: atPoint, between, inverse };

export async function prepareDistribution(
  form: DistributionForm,
  read: FieldReader,
): Promise<DistributionRequest> {
  const distribution = await readDistribution(form, read);
  return { ...(await FINDERS[form.question](form, distribution, read)), distribution };
}
