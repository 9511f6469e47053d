import type { CurveLayer, Range } from '@/lib/plot/layers';
import { curveLine, curvePoints, NOISE, tabulated, tabulateLine } from '@/lib/plot/sampling';
import { describeError, FieldProblem } from '@/lib/tools/form';
import { withoutLeftSide } from '@/lib/tools/textbook';

import { checked, curveName, type Calculator, type Checked } from './form';

export interface Curve extends CurveLayer {
  readonly series: number;
  readonly expression: string;
  /** As `ys`, without the gaps put in, so the samples of all curves line up. */
  readonly samples: readonly number[];
  readonly warnings: readonly string[];
}

export interface Drawing extends Pick<Checked<never>, 'errors'> {
  readonly range: Range;
  readonly curves: readonly Curve[];
}

const PROBES = 12;

async function sampleCurve(
  typed: string,
  series: number,
  range: Range,
  { read, evaluate }: Calculator,
): Promise<Curve> {
  const field = curveName(series);
  const expression = read.formula(field, withoutLeftSide(typed), { bound: ['x'] });
  const outcome = await evaluate(curveLine({ expression, variable: 'x', range }));
  if (!outcome.ok) throw new FieldProblem(field, describeError(outcome.error));
  const samples = tabulated(outcome);
  const warnings = samples.every(Number.isNaN) ? ['No real values in this range of x'] : outcome.warnings;
  return { kind: 'curve', series, expression, samples, warnings, ...curvePoints(range, samples) };
}

/** One evaluation a curve. A function at fault gets a message, and the others are still drawn. */
export async function drawCurves(
  functions: readonly string[],
  range: Range,
  calculator: Calculator,
): Promise<Drawing> {
  const curves: Curve[] = [];
  const errors = {};
  for (const [series, typed] of functions.entries()) {
    if (typed.trim() === '') continue;
    const curve = await checked(sampleCurve(typed, series, range, calculator));
    if (curve.value) curves.push(curve.value);
    Object.assign(errors, curve.errors);
  }
  return { range, curves, errors };
}

/** NaN where the formula has no real value. */
export async function heightAt(expression: string, x: number, { evaluate }: Calculator): Promise<number> {
  const [y = NaN] = tabulated(await evaluate(tabulateLine(expression, 'x', { from: x, step: 1, count: 1 })));
  return y;
}

/** Whether the curve strays from its drawing between samples: sampled every 0.05, sin(120πx) is a flat line. */
export async function isTooFine(
  { expression, xs, ys }: Curve,
  range: Range,
  { evaluate }: Calculator,
): Promise<boolean> {
  // An irrational share of the range, so that no probe falls on a sample.
  const step = (range.max - range.min) / (PROBES + Math.SQRT1_2);
  const steps = { from: range.min + step, step, count: PROBES };
  const pairs = tabulated(await evaluate(tabulateLine(expression, 'x', steps)))
    .map((y, probe) => {
      const x = steps.from + probe * step;
      const at = xs.findIndex((sampled) => sampled > x);
      return [y, ys[at] - (ys[at] - ys[at - 1]) * ((xs[at] - x) / (xs[at] - xs[at - 1]))];
    })
    .filter((pair) => pair.every(Number.isFinite));
  const highest = Math.max(...pairs.flat());
  const allowed = (highest - Math.min(...pairs.flat())) / 10 + NOISE * Math.abs(highest);
  return pairs.filter(([y, drawn]) => Math.abs(y - drawn) > allowed).length >= PROBES / 4;
}
