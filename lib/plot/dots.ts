import { eachRange, type Sliced } from '@/lib/slices';

import { leftOf, topOf, type Canvas, type Shape } from './canvas';
import type { DotLayer, Points } from './layers';

const MOST_DOTS = 600;
const FEW_DOTS = 60;
const MARK_SIZE = 12;

/** Keeps one point in each square of the canvas, so that outliers stay however large the data. */
function* thin(canvas: Canvas, { xs, ys }: Points, square: number): Sliced<Points> {
  const { width, height } = canvas;
  const columns = Math.floor(width / square) + 1;
  const taken = new Uint8Array(columns * (Math.floor(height / square) + 1));
  const kept = { xs: [] as number[], ys: [] as number[] };
  yield* eachRange(xs.length, (from, to) => {
    for (let at = from; at < to; at++) {
      const left = leftOf(canvas, xs[at]);
      const top = topOf(canvas, ys[at]);
      if (!(left >= 0 && left <= width && top >= 0 && top <= height)) continue;
      const cell = ((top / square) | 0) * columns + ((left / square) | 0);
      if (taken[cell]) continue;
      taken[cell] = 1;
      kept.xs.push(xs[at]);
      kept.ys.push(ys[at]);
    }
  });
  return kept.xs.length > MOST_DOTS ? yield* thin(canvas, kept, square + 1) : kept;
}

export function* dotShapes(canvas: Canvas, layer: DotLayer): Sliced<Shape[]> {
  const { xs, ys } = yield* thin(canvas, layer, layer.xs.length > MOST_DOTS ? 3 : 1);
  const look = layer.kind === 'marks' ? 'mark' : 'dot';
  const size = look === 'mark' ? MARK_SIZE : xs.length > FEW_DOTS ? 5 : 8;
  return xs.map((x, at) => ({
    look,
    left: leftOf(canvas, x) - size / 2,
    top: topOf(canvas, ys[at]) - size / 2,
    width: size,
    height: size,
  }));
}
