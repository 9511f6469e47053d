import type { Layer, Range } from '@/lib/plot/layers';
import { drawable, union } from '@/lib/plot/ranges';
import { tabulateLine, type Steps } from '@/lib/plot/sampling';

import { FAMILIES, wordCall, type Distribution, type Shade } from './families';

const CURVE_STEPS = 120;
const MOST_BARS = 60;

/** The picture of a distribution, waiting for its heights. */
interface Sketch {
  readonly range: Range;
  /** Nothing that is shaded or marked falls within the range. */
  readonly missesShading: boolean;
  /** The line that gives the heights. */
  readonly line: string;
  readonly layers: (heights: readonly number[]) => Layer[];
}

/** The bulk, widened to show the ends of the shading unless that would squash the curve. */
function widened(bulk: Range, ends: readonly number[]): Range {
  const span = bulk.max - bulk.min;
  const distance = (end: number): number => Math.max(bulk.min - end, end - bulk.max);
  const near = ends.filter((end) => distance(end) > 0 && distance(end) < span);
  return union([bulk, ...near.map((end) => ({ min: end - span / 20, max: end + span / 20 }))]);
}

/** A wide distribution skips counts, but never the one asked about. */
function wholeSteps({ min, max }: Range, asked: number = Math.ceil(min)): Steps {
  const step = Math.ceil((max - min) / MOST_BARS);
  const from = asked - step * Math.floor((asked - min) / step);
  return { from, step, count: Math.floor((max - from) / step) + 1 };
}

export function sketchOf({ family, parameters }: Distribution, shades: readonly Shade[]): Sketch {
  const { bulk, discrete } = FAMILIES[family];
  const ends = shades.flatMap(({ from = NaN, to = NaN }) => [from, to]);
  const { min, max } = widened(drawable(bulk(parameters[0], parameters[1])), ends);
  const endsInView = ends.filter((x) => x >= min && x <= max);
  const steps = discrete
    ? wholeSteps({ min, max }, endsInView[0])
    : { from: min, step: (max - min) / CURVE_STEPS, count: CURVE_STEPS + 1 };
  const margin = discrete ? 0.6 * steps.step : 0;

  function layers(ys: readonly number[]): Layer[] {
    const xs = ys.map((_, at) => steps.from + at * steps.step);
    if (discrete) return [{ kind: 'bars', xs, ys, width: steps.step, ...shades[0] }];
    return [
      ...shades.map((shade): Layer => ({ kind: 'area', xs, ys, ...shade })),
      { kind: 'curve', xs, ys },
      ...endsInView.map((x): Layer => ({ kind: 'guide', x })),
    ];
  }

  return {
    range: { min: min - margin, max: max + margin },
    missesShading: shades.every(({ from = min, to = max }) => from > max || to < min),
    line: tabulateLine(wordCall(family, 'pdf', ['x', ...parameters]), 'x', steps),
    layers,
  };
}
