import type { BarLayer } from '@/lib/plot/layers';
import { drawable, isTooNarrow } from '@/lib/plot/ranges';
import { roundStep, snap } from '@/lib/plot/ticks';
import { eachRange, type Sliced } from '@/lib/slices';

import type { SummaryFigures } from './summary';

const MOST_BINS = 40;

type Extent = Pick<SummaryFigures, 'min' | 'max'>;

function* allWhole(values: readonly number[]): Sliced<boolean> {
  let whole = true;
  yield* eachRange(values.length, (from, to) => {
    for (let at = from; whole && at < to; at++) whole = values[at] % 1 === 0;
  });
  return whole;
}

/** Bins of a round width, their count growing with the cube root of n. A value on an edge is in the bin above. */
export function* histogram(values: readonly number[], extent: Extent): Sliced<BarLayer> {
  const { min, max } = drawable(extent);
  if (isTooNarrow(extent))
    return { kind: 'bars', xs: [extent.min], ys: [values.length], width: (max - min) / 4 };

  const whole = yield* allWhole(values);
  const wanted = (max - min) / Math.min(4 * Math.cbrt(values.length), MOST_BINS);
  const width = roundStep(whole ? Math.max(wanted, 1) : wanted);
  const first = snap(min, width, Math.floor);
  const edges = Array.from({ length: Math.floor((max - first) / width) + 2 }, (_, bin) =>
    snap(first + bin * width, width),
  );
  const counts = edges.map(() => 0);
  const last = edges.length - 1;
  yield* eachRange(values.length, (from, to) => {
    for (let at = from; at < to; at++) {
      // Dividing alone would put 0.3 in the bin below its edge.
      const nearest = Math.min(Math.max(Math.round((values[at] - first) / width), 1), last);
      counts[values[at] < edges[nearest] ? nearest - 1 : nearest]++;
    }
  });
  // Rolls of a die stand on their numbers, not beside them.
  const inset = whole && width === 1 ? 0 : width / 2;
  const filled = (_: number, bin: number): boolean => counts[bin] > 0;
  return {
    kind: 'bars',
    xs: edges.map((edge) => edge + inset).filter(filled),
    ys: counts.filter(filled),
    width,
  };
}
