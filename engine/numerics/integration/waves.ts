import type { Sampler } from '../../core/work';
import type { Estimate } from '../doubt';
import { wynnEpsilon } from '../series/extrapolation';
import { PLAIN_AXIS, sampleAt, type Sample } from './axis';
import { finitePart } from './finite-part';
import { panelsBetween, type Panel } from './panel';
import { sizesOf } from './peaks';

const FAR_PROBES = 30;
const LEAST_OF_EACH_SIGN = 3;
const LOBES = 22;
const LOBES_EXTRAPOLATED = 15;
const REGULAR = 1e-9;
const MOST_STEPS = 100;
/** The first step is only a guess at the length of a wave. */
const STRETCH = 1.15;
const SECANT_STEPS = 5;

/** The largest |f| at probes, whose heights are f times their distance. */
function amplitudeOf(probes: readonly Sample[]): number {
  return Math.max(...sizesOf(probes).map((size, at) => size / probes[at].t));
}

/** Whether f still takes both signs at the farthest probes, having all but died away. */
function wavesForEver(probes: readonly Sample[]): boolean {
  const far = probes.slice(-FAR_PROBES);
  const takes = (sign: number): boolean => far.filter(({ y }) => y * sign > 0).length >= LEAST_OF_EACH_SIGN;
  return takes(1) && takes(-1) && amplitudeOf(far) < amplitudeOf(probes.slice(-2 * FAR_PROBES)) / 10;
}

function* nextZero(from: number, step: number): Sampler<Sample | undefined> {
  let before = yield* sampleAt(PLAIN_AXIS, from + step);
  let after = before;
  for (let steps = 0; after.y < 0 === before.y < 0; steps++) {
    if (steps === MOST_STEPS) return undefined;
    [before, after] = [after, yield* sampleAt(PLAIN_AXIS, after.t + step * STRETCH ** steps)];
  }
  for (let steps = 0; steps < SECANT_STEPS && after.y !== before.y; steps++) {
    const t = after.t - (after.t - before.t) * (after.y / (after.y - before.y));
    [before, after] = [after, yield* sampleAt(PLAIN_AXIS, t)];
  }
  return after;
}

/** The panels between one zero of f and the next, from the first zero on. */
function* lobesFrom(zero: Sample, step: number): Sampler<Panel[]> {
  const lobes: Panel[] = [];
  while (lobes.length < LOBES) {
    const next = yield* nextZero(zero.t, step);
    if (!next || !((next.t - zero.t) / step > 0)) break;
    lobes.push(...(yield* panelsBetween(PLAIN_AXIS, [zero, next])));
    step = 0.36 * (next.t - zero.t);
    zero = next;
  }
  return lobes;
}

/** The sum of the lobes that follow these, where they alternate and dwindle regularly enough to tell. */
function restAfter(lobes: readonly Panel[]): Estimate | undefined {
  const ratios = lobes.slice(1).map(({ value }, at) => value / lobes[at].value);
  let total = 0;
  const limit = wynnEpsilon(lobes.map(({ value }) => (total += value)));
  const isRegular =
    ratios.every((ratio) => ratio > -1 && ratio < 0) && limit.error < REGULAR * lobes[0].rule.mass;
  const error = lobes.reduce((sum, lobe) => sum + lobe.error, 10 * limit.error);
  return isRegular ? { value: limit.value - total, error } : undefined;
}

/**
 * No substitution fits the endless waves of `sin(x)/x` into a few panels. But the areas between its zeros
 * are an alternating series, so the last one measured takes on the rest of that series.
 */
export function* wavingPart(
  start: number,
  direction: number,
  probes: readonly Sample[],
): Sampler<Panel[] | undefined> {
  const turn = wavesForEver(probes) && probes.find(({ y }, at) => Math.sign(y) * probes[at + 1]?.y < 0);
  if (!turn) return undefined;
  // The probes may have stepped over whole waves before they met a change of sign.
  const firstZero = yield* nextZero(start, (direction * turn.t) / 1e4);
  if (!firstZero) return undefined;
  const lobes = yield* lobesFrom(firstZero, (firstZero.t - start) / 20);
  const rest = lobes.length >= LOBES && restAfter(lobes.slice(-LOBES_EXTRAPOLATED));
  if (!rest) return undefined;

  const last = lobes.pop() as Panel;
  const beyond = probes.filter(({ t }) => t > Math.abs(last.end.t - start));
  if (amplitudeOf(beyond) > 2 * Math.max(...sizesOf(last.nodes))) return undefined;
  lobes.push({ ...last, value: last.value + rest.value, error: rest.error, isFinal: true });
  return (yield* finitePart(start, firstZero.t)).concat(lobes);
}
