import type { Point } from '@/lib/plot/layers';
import { isTooNarrow } from '@/lib/plot/ranges';
import { NOISE, tabulated, tabulateLine } from '@/lib/plot/sampling';
import { decadeAbove, roundStep, snap } from '@/lib/plot/ticks';

import { heightAt } from './curves';
import type { Calculator } from './form';
import type { Suspect } from './suspects';

const CORNER_ROUNDS = 11;
const CORNER_SAMPLES = 21;
/** A root this certain is kept whole, so that the height there is too. */
const SURE_DIGITS = 9;

/** The distance within which two finds are one. */
export function reachOf({ bracket }: Suspect): number {
  return (bracket.max - bracket.min) / 1000;
}

/** The root, to no more digits than the solver vouches for. */
async function solve(
  equation: string,
  { guess, bracket }: Suspect,
  { evaluate }: Calculator,
): Promise<number | undefined> {
  const outcome = await evaluate(`solve(${equation}, x, ${guess}, ${bracket.min}, ${bracket.max})`);
  if (!outcome.ok || typeof outcome.value !== 'number') return undefined;
  const digits = Math.floor(Math.log10(Math.abs(outcome.value) / Number(outcome.details.error)));
  return digits < SURE_DIGITS ? Number(outcome.value.toPrecision(Math.max(1, digits))) : outcome.value;
}

/** The lowest point at a corner such as that of |x|, where no slope is 0: tabulates ever more finely around it. */
async function lowestCorner(
  expression: string,
  { guess, bracket }: Suspect,
  { evaluate }: Calculator,
): Promise<Point | undefined> {
  let corner = { x: guess, y: NaN, step: (bracket.max - bracket.min) / 2 };
  const depths: number[] = [];
  while (depths.length < CORNER_ROUNDS && !isTooNarrow({ min: corner.x, max: corner.x + corner.step })) {
    const step = roundStep(corner.step / 10.5);
    const from = snap(corner.x - (step * (CORNER_SAMPLES - 1)) / 2, step);
    const line = tabulateLine(expression, 'x', { from, step, count: CORNER_SAMPLES });
    const ys = tabulated(await evaluate(line));
    const y = Math.min(...ys);
    if (!Number.isFinite(y)) return undefined;
    // Past this, rounding would choose the point.
    if (ys.filter((other) => other - y <= NOISE * Math.abs(y)).length > 2) break;
    depths.push(Math.max(...ys) - y);
    corner = { x: snap(from + ys.indexOf(y) * step, step), y, step };
  }
  const depth = depths[depths.length - 1];
  // Around a pole or a jump the values never draw together.
  if (!(depth < depths[0] / 100)) return undefined;
  return { x: certainPart(corner.x, corner.step), y: certainPart(corner.y, depth) };
}

function certainPart(value: number, doubt: number): number {
  return snap(value, decadeAbove(5 * doubt));
}

async function locateExtremum(suspect: Suspect, calculator: Calculator): Promise<Point | undefined> {
  const { expression } = suspect.curves[0];
  const sign = suspect.kind === 'minimum' ? 1 : -1;
  const x = await solve(`diff(${expression}, x, x)`, suspect, calculator);
  if (x === undefined) {
    const corner = await lowestCorner(`${sign}*(${expression})`, suspect, calculator);
    return corner && { x: corner.x, y: sign * corner.y };
  }
  const y = await heightAt(expression, x, calculator);
  const nearby = await heightAt(expression, x + reachOf(suspect), calculator);
  // Where a curve turns several times between samples, the flat place found may be of the other kind.
  return sign * (y - nearby) <= NOISE * Math.abs(y) ? { x, y } : undefined;
}

async function locateZero(suspect: Suspect, calculator: Calculator): Promise<Point | undefined> {
  const [left, right = '0'] = suspect.curves.map(({ expression }) => expression);
  const x = await solve(`(${left}) = (${right})`, suspect, calculator);
  if (x === undefined) return undefined;
  // (x - 1)²/(x - 1) comes as near 0 as doubles allow, but has no value at 1.
  const end = [suspect.bracket.min, suspect.bracket.max].find(
    (at) => Math.abs(x - at) <= 1e-7 * Math.abs(at),
  );
  const isHole =
    end !== undefined &&
    Math.abs(x - end) < reachOf(suspect) &&
    Number.isNaN(await heightAt(`(${left}) - (${right})`, end, calculator));
  return isHole ? undefined : { x, y: suspect.kind === 'root' ? 0 : await heightAt(left, x, calculator) };
}

/** The exact point that the samples suggested, if the engine finds one there. */
export function locate(suspect: Suspect, calculator: Calculator): Promise<Point | undefined> {
  const isZero = suspect.kind === 'root' || suspect.kind === 'intersection';
  return (isZero ? locateZero : locateExtremum)(suspect, calculator);
}
