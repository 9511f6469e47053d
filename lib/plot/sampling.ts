import { isList, type Outcome } from '@/engine';

import type { Points, Range } from './layers';
import { drawable } from './ranges';
import { roundStep, snap } from './ticks';

export interface CurveRequest {
  /** Checked already, and safe as one argument of a call. */
  readonly expression: string;
  readonly variable: string;
  readonly range: Range;
}

/** Evenly spaced values of a variable. */
export interface Steps {
  readonly from: number;
  readonly step: number;
  readonly count: number;
}

/** With a round step this gives 320 to 800 samples: one a pixel or more on a phone. */
const MOST_SAMPLES = 800;
/** Steps towards a pole grow at least as a logarithm's do, by 1.7; towards a cusp like √|x| they grow less. */
const POLE_GROWTH = 1.65;
const JUMP_RATIO = 12;
/** Samples that differ by less than this share of their size are equal but for rounding. */
export const NOISE = 1e-13;

/** Round steps land on 0, 1 and the other places where a domain is likely to end. */
function stepsOver(range: Range): Steps {
  const { min, max } = drawable(range);
  const step = roundStep((max - min) / MOST_SAMPLES);
  const from = snap(min, step, Math.floor);
  return { from, step, count: Math.ceil((max - from) / step) + 1 };
}

export function tabulateLine(expression: string, variable: string, { from, step, count }: Steps): string {
  // Half a step past the last value, so that rounding can neither add one nor drop one.
  return `tabulate(${expression}, ${variable}, ${from}, ${from + (count - 0.5) * step}, ${step})`;
}

/** The values that a `tabulate` line gave; none if it was refused. */
export function tabulated(outcome: Outcome): readonly number[] {
  const value = outcome.ok ? outcome.value : undefined;
  return value !== undefined && isList(value) ? (value as readonly number[]) : [];
}

/** The one line that samples a whole curve. */
export function curveLine({ expression, variable, range }: CurveRequest): string {
  return tabulateLine(expression, variable, stepsOver(range));
}

/** Whether a pole or a jump lies between this sample and the next. */
function breaksAfter(ys: readonly number[], at: number): boolean {
  const across = ys[at + 1] - ys[at];
  const before = ys[at] - ys[at - 1];
  const after = ys[at + 2] - ys[at + 1];
  if (Number.isNaN(across) || Math.abs(across) + Math.abs(before) <= NOISE * Math.abs(ys[at])) return false;
  if (Math.abs(across) > JUMP_RATIO * (Math.abs(before) + Math.abs(after))) return true;
  if (!(before / across < 0 || after / across < 0)) return false;
  const leftGrowth = before / (ys[at - 1] - ys[at - 2]);
  const rightGrowth = after / (ys[at + 3] - ys[at + 2]);
  // At either end of the samples, one side has to tell.
  return (at < 2 || leftGrowth > POLE_GROWTH) && (at + 3 >= ys.length || rightGrowth > POLE_GROWTH);
}

/** The points of a curve from the samples that its line gave, with a NaN put in at each pole and jump. */
export function curvePoints(range: Range, samples: readonly number[]): Points {
  const { from, step } = stepsOver(range);
  const xs: number[] = [];
  const ys: number[] = [];
  for (let at = 0; at < samples.length; at++) {
    xs.push(from + at * step);
    ys.push(samples[at]);
    if (!breaksAfter(samples, at)) continue;
    xs.push(from + (at + 0.5) * step);
    ys.push(NaN);
  }
  return { xs, ys };
}
