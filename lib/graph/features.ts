import type { Outcome } from '@/engine';
import type { Point, Range } from '@/lib/plot/layers';
import { isTooNarrow } from '@/lib/plot/ranges';
import { tabulated, tabulateLine } from '@/lib/plot/sampling';
import { roundStep, snap } from '@/lib/plot/ticks';

import { heightAt } from './curves';
import type { Calculator } from './form';
import type { FeatureKind, Suspect } from './suspects';

export interface Feature extends Point {
  readonly kind: FeatureKind;
  readonly series: readonly number[];
}

export interface Findings {
  /** From left to right. */
  readonly features: readonly Feature[];
  /** False where there were too many, or the search took too long. */
  readonly complete: boolean;
}

const MOST_FEATURES = 48;
const SEARCH_MS = 4_000;
const CORNER_ROUNDS = 11;
const CORNER_SAMPLES = 21;
/** Two finds this close, as a share of the bracket, are one. */
const SAME_PLACE = 1e-3;

/** The root, to no more digits than the solver vouches for. */
function rootOf(outcome: Outcome): number | undefined {
  if (!outcome.ok || typeof outcome.value !== 'number') return undefined;
  const digits = /about (\d+) digits/.exec(outcome.warnings.join());
  return digits ? Number(outcome.value.toPrecision(Number(digits[1]))) : outcome.value;
}

async function solve(
  equation: string,
  { guess, bracket }: Suspect,
  { evaluate }: Calculator,
): Promise<number | undefined> {
  return rootOf(await evaluate(`solve(${equation}, x, ${guess}, ${bracket.min}, ${bracket.max})`));
}

/** The lowest point at a corner such as that of |x|, where no slope is 0: tabulates ever more finely around it. */
async function narrowDown(
  expression: string,
  { guess, bracket }: Suspect,
  { evaluate }: Calculator,
): Promise<number | undefined> {
  let x = guess;
  let step = (bracket.max - bracket.min) / 2;
  const depths: number[] = [];
  while (depths.length < CORNER_ROUNDS && !isTooNarrow({ min: x, max: x + step })) {
    step = roundStep(step / 10.5);
    const from = snap(x - (step * (CORNER_SAMPLES - 1)) / 2, step);
    const ys = tabulated(
      await evaluate(tabulateLine(expression, 'x', { from, step, count: CORNER_SAMPLES })),
    );
    const lowest = Math.min(...ys);
    if (!Number.isFinite(lowest)) return undefined;
    depths.push(Math.max(...ys) - lowest);
    // Past this, rounding would choose the point.
    if (ys.filter((y) => y === lowest).length > 2) break;
    x = snap(from + ys.indexOf(lowest) * step, step);
  }
  // Around a pole or a jump the values never draw together.
  return depths[depths.length - 1] < depths[0] / 100 ? x : undefined;
}

async function locateExtremum(suspect: Suspect, calculator: Calculator): Promise<Point | undefined> {
  const { expression } = suspect.curves[0];
  const sign = suspect.kind === 'minimum' ? 1 : -1;
  const x =
    (await solve(`diff(${expression}, x, x)`, suspect, calculator)) ??
    (await narrowDown(`${sign}*(${expression})`, suspect, calculator));
  if (x === undefined) return undefined;
  const y = await heightAt(expression, x, calculator);
  const nearby = await heightAt(
    expression,
    x + (suspect.bracket.max - suspect.bracket.min) * SAME_PLACE,
    calculator,
  );
  // Where a curve turns several times between samples, the flat place found may be of the other kind.
  return sign * (y - nearby) <= 1e-13 * Math.abs(y) ? { x, y } : undefined;
}

async function locate(suspect: Suspect, calculator: Calculator): Promise<Point | undefined> {
  if (suspect.kind === 'minimum' || suspect.kind === 'maximum') return locateExtremum(suspect, calculator);
  const [left, right = '0'] = suspect.curves.map(({ expression }) => expression);
  const x = await solve(`(${left}) = (${right})`, suspect, calculator);
  if (x === undefined) return undefined;
  return { x, y: suspect.kind === 'root' ? 0 : await heightAt(left, x, calculator) };
}

/** Has the solver confirm each suspect, and keeps those in the range. */
export async function findFeatures(
  suspects: readonly Suspect[],
  range: Range,
  calculator: Calculator,
): Promise<Findings> {
  const deadline = Date.now() + SEARCH_MS;
  const features: Feature[] = [];
  let tried = 0;
  while (tried < suspects.length && features.length < MOST_FEATURES && Date.now() < deadline) {
    const suspect = suspects[tried++];
    const point = await locate(suspect, calculator);
    if (!point || point.x < range.min || point.x > range.max) continue;
    const { kind, curves, bracket } = suspect;
    const series = curves.map((curve) => curve.series);
    const isKnown = features.some(
      (known) =>
        known.kind === kind &&
        known.series.join() === series.join() &&
        Math.abs(known.x - point.x) <= SAME_PLACE * (bracket.max - bracket.min),
    );
    if (!isKnown) features.push({ ...point, kind, series });
  }
  return { features: features.sort((a, b) => a.x - b.x), complete: tried === suspects.length };
}
