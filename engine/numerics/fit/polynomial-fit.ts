import { Refusal } from '../../core/refusal';
import type { Work } from '../../core/work';
import { unitScale } from '../real/error-free';
import { inStrides } from '../strides';
import { extentOf, roundMiddle } from './extent';
import { addPoints, emptyTriangle, meanOfY, spreadOf, zeros, type Frame, type Triangle } from './givens';
import { expand, refine, type WideList } from './refine';
import { measureScatter } from './scatter';

export interface Fit {
  /** Highest power first; for a model with two parameters, [a, b]. */
  readonly coefficients: number[];
  /** The same curve with x measured from `centre`. It loses no digits where x is years or timestamps. */
  readonly centred: number[];
  readonly centre: number;
  readonly r2: number;
  readonly residuals: number[];
  /** Absent where the curve has as many coefficients as there are points. */
  readonly standardErrors?: number[];
}

interface PolynomialFit extends Fit {
  /** The size of the terms in powers of x, over the size of y: what their sum loses to cancellation. */
  readonly cancellation: number;
  /** The standard error of the fitted value at an x. */
  readonly errorAt: (x: number) => number;
}

function* requireDistinct(xs: readonly number[], needed: number): Work<void> {
  const seen = new Set<number>();
  const collect = (from: number, to: number): void => {
    for (let at = from; at < to && seen.size < needed; at++) seen.add(xs[at]);
  };
  yield* inStrides(xs.length, collect, 2);
  if (seen.size === needed) return;
  const points = needed === 1 ? 'point' : 'points';
  throw new Refusal(
    'domain',
    `Need at least ${needed} ${points}${xs.length < needed ? '' : ' with different x values'}`,
  );
}

/** How far each coefficient of the powers of (t + shift) moves for each unit of scatter in y. */
function spreads(triangle: Triangle, shift: number): number[] {
  return triangle.weights.map((_, power) => {
    const mix = zeros(triangle.weights.length);
    mix[power] = 1;
    for (let from = power + 1; from < mix.length; from++)
      mix[from] = (mix[from - 1] * -shift * from) / (from - power);
    return spreadOf(triangle, mix);
  });
}

/**
 * Whether the rounding of y explains a coefficient, whose power reaches `reach` over the data. The line
 * through (1, 0.1), (2, 0.2), (3, 0.3) has intercept 0, not 2e-17.
 */
function isOnlyRounding(coefficient: number, reach: number, spread: number): boolean {
  const size = Math.abs(coefficient);
  return size * reach < 1e-16 || (size * reach < 1e-12 && size < 2 * Number.EPSILON * spread);
}

/** From the frame's scale, lowest power first, to the data's own, highest first. */
function unscaled(coefficients: readonly number[], { xScale, yScale }: Frame): number[] {
  return coefficients
    .map((coefficient, power) => {
      let value = coefficient / yScale;
      for (let times = 0; times < power; times++) value *= xScale;
      if (coefficient === 0 || (Math.abs(value) > 1e-307 && Number.isFinite(value))) return value;
      throw new Refusal('method', 'A coefficient of this fit is too large or too small for a number', {
        hint: 'Give x or y in other units.',
      });
    })
    .reverse();
}

/** Rids the centred coefficients of noise in place, and gives those of the powers of x, as clean. */
function cleanedAndExpanded(centred: WideList, triangle: Triangle, shift: number, reach: number): number[] {
  spreads(triangle, 0).forEach((spread, power) => {
    if (isOnlyRounding(centred.high[power], 1, spread)) centred.high[power] = centred.low[power] = 0;
  });
  const spread = spreads(triangle, shift);
  return expand(centred, shift).map((each, power) =>
    isOnlyRounding(each, reach ** power, spread[power]) ? 0 : each,
  );
}

/** Least squares by QR, on centred and scaled x. */
export function* fitPolynomial(
  xs: readonly number[],
  ys: readonly number[],
  degree: number,
): Work<PolynomialFit> {
  const terms = degree + 1;
  yield* requireDistinct(xs, terms);
  const across = yield* extentOf(xs);
  const up = yield* extentOf(ys);
  const centre = roundMiddle(across);
  const xScale = unitScale(Math.max(across.max - centre, centre - across.min));
  const frame = { xs, ys, centre, xScale, yScale: unitScale(Math.max(up.max, -up.min)) };

  const triangle = emptyTriangle(terms);
  yield* inStrides(xs.length, (from, to) => addPoints(triangle, frame, from, to), terms * (terms + 3));
  const refined = yield* refine(frame, triangle);

  const shift = centre * xScale;
  const reach = Math.max(across.max, -across.min) * xScale;
  const expanded = cleanedAndExpanded(refined.coefficients, triangle, shift, reach);

  const { r2, sumOfSquares } = yield* measureScatter(frame, refined, meanOfY(triangle));
  const scatter = Math.sqrt(sumOfSquares / (xs.length - terms));
  const errors = spreads(triangle, shift).map((spread) => spread * scatter);
  const powersAt = (x: number): number[] => expanded.map((_, power) => ((x - centre) * xScale) ** power);
  return {
    coefficients: unscaled(expanded, frame),
    centred: unscaled(refined.coefficients.high, frame),
    centre,
    r2,
    residuals: refined.residuals,
    standardErrors: xs.length > terms ? unscaled(errors, frame) : undefined,
    errorAt: (x) => (spreadOf(triangle, powersAt(x)) * scatter) / frame.yScale,
    cancellation: expanded.reduceRight((total, coefficient) => total * reach + Math.abs(coefficient), 0),
  };
}
