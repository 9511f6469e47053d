import type { Sampler } from '../../core/work';
import type { Step } from './richardson';
import { FINEST_STAIR } from './runs';

const SHORT_DIGITS = 11;
const HEIGHT_BLUR = 1e-15;
/** `floor` and `round` forgive rounding, so they step a little early. */
const EDGE_BLUR = 1e-14;

function isShortDecimal(x: number, blur: number): boolean {
  return Math.abs(Number(x.toPrecision(SHORT_DIGITS)) - x) <= blur * Math.abs(x);
}

/** Where f leaves a height, between a point that has it and one that hasn't. */
function* edgeBetween(on: number, off: number, height: number): Sampler<number> {
  for (let x = (on + off) / 2; x !== on && x !== off; x = (on + off) / 2) {
    if ((yield x) === height) on = x;
    else off = x;
  }
  return off;
}

/**
 * The stairs that rounding makes, as in `1 - cos(x)` at 1e-4, are at long decimals. Real ones, however small
 * beside x, have short ones for their heights, as in `round(3x)`, or for their edges, as in `floor(x)/3`.
 */
export function* hasRealStairs(x: number, f: number, steps: readonly Step[]): Sampler<boolean> {
  const stair = steps.findLast(({ rise }) => rise !== 0);
  if (!stair || stair.rise < FINEST_STAIR * Math.abs(f)) return false;
  if ([f - stair.behind, f, f + stair.ahead].every((y) => isShortDecimal(y, HEIGHT_BLUR))) return true;
  const { ahead, behind } = steps[steps.length - 1];
  const before = steps.findLast((step) => step.behind !== 0);
  const after = steps.findLast((step) => step.ahead !== 0);
  if ((ahead !== 0 && behind !== 0) || !before || !after) return false;
  return (
    isShortDecimal(yield* edgeBetween(x, x - before.h, f), EDGE_BLUR) &&
    isShortDecimal(yield* edgeBetween(x, x + after.h, f), EDGE_BLUR)
  );
}
