import type { Work } from '../../core/work';
import { inStrides } from '../strides';
import type { Frame } from './givens';
import type { Refined } from './refine';

interface Sums {
  /** Of the squared residuals. */
  unexplained: number;
  /** Of the fitted values' distances from the mean, and of their squares. */
  drift: number;
  explained: number;
}

/** In the frame's scale, the rounding of x and y alone leaves residuals up to this. */
const ROUNDING = 5e-16;

function settleResiduals(
  frame: Frame,
  fit: Refined,
  mean: number,
  sums: Sums,
  from: number,
  to: number,
): void {
  const { xs, ys, centre, xScale, yScale } = frame;
  const { residuals, lastCorrection } = fit;
  const degree = lastCorrection.length - 1;
  let unexplained = 0;
  let drift = 0;
  let explained = 0;
  for (let at = from; at < to; at++) {
    const t = (xs[at] - centre) * xScale;
    let correction = 0;
    for (let power = degree; power >= 0; power--) correction = correction * t + lastCorrection[power];
    let residual = residuals[at] - correction;
    if (residual < ROUNDING && residual > -ROUNDING) residual = 0;
    const fitted = ys[at] * yScale - mean - residual;
    residuals[at] = residual / yScale;
    unexplained += residual * residual;
    drift += fitted;
    explained += fitted * fitted;
  }
  sums.unexplained += unexplained;
  sums.drift += drift;
  sums.explained += explained;
}

/** Brings the residuals up to date and into the data's own scale. The sum of squares stays in the frame's. */
export function* measureScatter(
  frame: Frame,
  fit: Refined,
  mean: number,
): Work<{ r2: number; sumOfSquares: number }> {
  const count = frame.xs.length;
  const sums = { unexplained: 0, drift: 0, explained: 0 };
  const settle = (from: number, to: number): void => settleResiduals(frame, fit, mean, sums, from, to);
  yield* inStrides(count, settle, 4 + fit.lastCorrection.length);
  const isFlat = fit.coefficients.high.every((coefficient, power) => power === 0 || coefficient === 0);
  const explained = isFlat ? 0 : Math.max(0, sums.explained - sums.drift ** 2 / count);
  // Not 1 − unexplained/total, which cancels to a few digits where the fit is weak.
  const r2 = sums.unexplained === 0 ? 1 : explained / (explained + sums.unexplained);
  return { r2, sumOfSquares: sums.unexplained };
}
