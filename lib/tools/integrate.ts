import type { Range } from '@/lib/plot/layers';
import { drawable } from '@/lib/plot/ranges';
import { tabulateLine, type Steps } from '@/lib/plot/sampling';
import { FieldProblem, type FieldReader, type ToolRequest } from '@/lib/tools/form';

import { constantWarning, withoutDifferential, withoutLeftSide } from './textbook';

export interface IntegralForm {
  readonly integrand: string;
  readonly lower: string;
  readonly upper: string;
  readonly tolerance: string;
}

export interface IntegralRequest extends ToolRequest {
  readonly expression: string;
  /** In ascending order, whichever way they were given. */
  readonly bounds: Range;
}

export const BLANK_INTEGRAL_FORM: IntegralForm = { integrand: '', lower: '', upper: '', tolerance: '1e-10' };

const DECADES = 36;
const PROBES_A_DECADE = 8;
const VISIBLE_SHARE = 0.01;

export async function prepareIntegral(form: IntegralForm, read: FieldReader): Promise<IntegralRequest> {
  const integrand = withoutDifferential(withoutLeftSide(form.integrand));
  const expression = read.formula('integrand', integrand, { bound: ['x'] });
  const lower = await read.number('lower', form.lower, { infinite: true });
  const upper = await read.number('upper', form.upper, { infinite: true });
  const tolerance = await read.number('tolerance', form.tolerance.trim() || BLANK_INTEGRAL_FORM.tolerance);
  if (tolerance.value <= 0 || tolerance.value >= 1)
    throw new FieldProblem('tolerance', 'Must be above 0 and below 1');
  const option = tolerance.value === Number(BLANK_INTEGRAL_FORM.tolerance) ? '' : `, ${tolerance.text}`;
  return {
    line: `integrate(${expression}, x, ${lower.text}, ${upper.text}${option})`,
    warning: constantWarning(expression, 'x'),
    expression,
    bounds: { min: Math.min(lower.value, upper.value), max: Math.max(lower.value, upper.value) },
  };
}

export function isBounded({ bounds }: IntegralRequest): boolean {
  return Number.isFinite(bounds.min) && Number.isFinite(bounds.max);
}

// An infinite range is plotted only where its area is. Probe u stands at origin ± 10^(|u| − DECADES).

function originOf({ min, max }: Range): number {
  return [min, max].find(Number.isFinite) ?? 0;
}

function probeSteps({ min, max }: Range): Steps {
  const from = min === -Infinity ? -2 * DECADES : 0;
  const to = max === Infinity ? 2 * DECADES : 0;
  return { from, step: 1 / PROBES_A_DECADE, count: (to - from) * PROBES_A_DECADE + 1 };
}

/** The line that samples the integrand at every scale. */
export function probeLine({ expression, bounds }: IntegralRequest): string {
  const place = `${originOf(bounds)} + sign(x)*10^(abs(x) - ${DECADES})`;
  return tabulateLine(`tabulate(${expression}, x, ${place}, ${place})[1]`, 'x', probeSteps(bounds));
}

/** What to plot: the finite bounds, and as much of the rest as the probes show to be visibly above 0. */
export function integralRange(bounds: Range, probes: readonly number[]): Range {
  const { from, step } = probeSteps(bounds);
  const samples = probes.map((y, at) => {
    const u = from + at * step;
    const offset = Math.sign(u) * 10 ** (Math.abs(u) - DECADES);
    return { offset, height: Math.abs(y), area: Math.abs(y * offset) };
  });
  const bulk = samples.reduce((most, sample) => (sample.area > most.area ? sample : most), {
    offset: 0,
    height: Infinity,
    area: 0,
  });
  const visible = samples.filter(({ height }) => height > VISIBLE_SHARE * bulk.height);
  // The curve fades somewhere before the next probe.
  const offsets = visible.flatMap(({ offset }) => [offset / 1.25, offset * 1.25]);
  const places = [bounds.min, bounds.max, ...offsets.map((offset) => originOf(bounds) + offset)].filter(
    Number.isFinite,
  );
  return drawable({ min: Math.min(...places), max: Math.max(...places) });
}
