import { errorTails } from '../special/error-function';
import { SQRT_TWO_PI } from '../special/stirling';
import type { Tails } from '../special/tails';
import { symmetricQuantile, unfoldTails } from './symmetric';

const { exp, log, PI, sqrt } = Math;

const FOLDED_PEAK = 2 / SQRT_TWO_PI;
/** Up to the last node, the first term left out of a strip is below 1e-16 of the tail. */
const NODES_PER_UNIT = 32;
const LAST_NODE = 8;
/** Beyond this, the first guess at a quantile is too rough for a series. */
const FAR_TAIL = 1e-6;

/** Each is worked out when first needed. */
const tailsAtNodes = new Array<Tails | undefined>(LAST_NODE * NODES_PER_UNIT + 1).fill(undefined);

function standardise(x: number, mean: number, sd: number): number {
  const gap = x - mean;
  return gap - gap === 0 ? gap / sd : ((x / 2 - mean / 2) / sd) * 2;
}

export function normalDensity(x: number, mean: number, sd: number): number {
  const z = standardise(x, mean, sd);
  // In two halves, because a tiny sd can bring back what the whole exponential would lose to underflow.
  const half = exp((z * z) / -4);
  return (half / SQRT_TWO_PI / sd) * half;
}

/** A tail of |Z|: that at the nearest node, and the strip between by its Taylor series about the middle. */
function foldedTail(z: number, side: keyof Tails): number {
  const size = z < 0 ? -z : z;
  if (!(size < LAST_NODE)) return errorTails(size, 0.5)[side];
  const index = (size * NODES_PER_UNIT + 0.5) | 0;
  const node = index / NODES_PER_UNIT;
  const known = (tailsAtNodes[index] ??= errorTails(node, 0.5));
  const width = size - node;
  const middle = node + width / 2;
  const s = middle * middle;
  const w = width * width;
  // The density's even derivatives bring in the Hermite polynomials of degree 2, 4 and 6.
  const series =
    1 + (w / 24) * (s - 1 + (w / 80) * ((s - 6) * s + 3 + (w / 168) * (((s - 15) * s + 45) * s - 15)));
  const strip = width * FOLDED_PEAK * exp(s / -2) * series;
  return side === 'upper' ? known.upper - strip : known.lower + strip;
}

export function normalTails(x: number, mean: number, sd: number): Tails {
  const z = standardise(x, mean, sd);
  return unfoldTails(z, foldedTail(z, 'upper'));
}

/** Steps by the inverse's own Taylor series, to the fourth power, so that one or two steps are enough. */
function foldedQuantile(outside: number, start: number): number {
  for (let z = start; ;) {
    const s = z * z;
    const shortfall = outside < 0.5 ? foldedTail(z, 'upper') - outside : 1 - outside - foldedTail(z, 'lower');
    const u = shortfall / (FOLDED_PEAK * exp(s / -2));
    z += u * (1 + (u / 2) * (z + (u / 3) * (2 * s + 1 + (u / 4) * z * (6 * s + 7))));
    // A step much larger than where it lands has cancelled digits, as it can for a p very near ½.
    if (u * u * (1 + s) < 1e-8 && u * u <= 2 * z * z) return z;
  }
}

function standardQuantile(p: number): number {
  const outside = 2 * (p < 0.5 ? p : 1 - p);
  // Pólya's approximation.
  const start = sqrt((-PI / 2) * log(outside * (2 - outside))) || 0;
  if (outside < FAR_TAIL) {
    return symmetricQuantile(p, {
      density: (z: number): number => 2 * normalDensity(z, 0, 1),
      tails: (z: number): Tails => errorTails(z, 0.5),
      start,
    });
  }
  const size = foldedQuantile(outside, start);
  return p < 0.5 ? -size : size;
}

export function normalQuantile(p: number, mean: number, sd: number): number {
  return mean + sd * standardQuantile(p);
}
