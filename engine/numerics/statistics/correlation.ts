import { Refusal } from '../../core/refusal';
import type { Work } from '../../core/work';
import { centre, isConstant, sumOfProducts } from './moments';

const ROUNDING = 2 * Number.EPSILON;

/** Pearson's r, for lists of equal length. */
export function* correlation(xs: readonly number[], ys: readonly number[]): Work<number> {
  const x = yield* centre(xs);
  const y = yield* centre(ys);
  if (isConstant(x) || isConstant(y)) {
    const which = isConstant(x) ? 'first' : 'second';
    throw new Refusal('domain', `The ${which} list is constant, so there is no correlation to measure`);
  }
  const squares = (yield* sumOfProducts(x, x)) * (yield* sumOfProducts(y, y));
  const r = (yield* sumOfProducts(x, y)) / Math.sqrt(squares);
  const whole = Math.round(r) + 0;
  return Math.abs(r) > 1 || Math.abs(r - whole) < ROUNDING ? whole : r;
}
