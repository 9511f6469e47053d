import type { Range } from './layers';

export interface Tick {
  readonly value: number;
  readonly label: string;
}

export interface Axis {
  readonly ticks: readonly Tick[];
  /** What to add to every label, where labels in full would be long: "+ 1700000000". */
  readonly offset?: string;
}

const LONGEST_LABEL = 7;

/** A whole count of a power of ten, as the nearest double: 3 × 0.1 is 0.3 here. */
function decimal(count: number, exponent: number): number {
  return Number(`${count}e${exponent}`);
}

/** The least power of ten that is no smaller than `size`. */
export function decadeAbove(size: number): number {
  return decimal(1, Math.ceil(Math.log10(size)));
}

/** The least of 1, 2 or 5 times a power of ten that is no smaller than `size`. */
export function roundStep(size: number): number {
  const exponent = Math.floor(Math.log10(size));
  return [1, 2, 5, 10].map((lead) => decimal(lead, exponent)).find((step) => step >= size) ?? size;
}

/** The multiple of a round step that is nearest to `value`, or the one that `round` picks. */
export function snap(value: number, step: number, round: (x: number) => number = Math.round): number {
  const [lead, exponent] = step.toExponential().split('e').map(Number);
  return decimal(round(value / step) * lead, exponent);
}

function tickValues({ min, max }: Range, step: number): number[] {
  const first = snap(min, step, Math.floor);
  return Array.from({ length: Math.ceil((max - first) / step) + 1 }, (_, at) =>
    snap(first + at * step, step),
  ).filter((value) => value >= min && value <= max);
}

function labelsOf(values: readonly number[]): string[] {
  const largest = Math.max(...values.map(Math.abs));
  const positional = largest >= 1e-3 && largest < 1e6;
  return values.map((value) =>
    positional || value === 0 ? `${value}` : value.toExponential().replace('+', ''),
  );
}

export function longestLabel({ ticks }: Axis): number {
  return Math.max(0, ...ticks.map(({ label }) => label.length));
}

function labelled(values: readonly number[], step: number, origin: number): Axis {
  const labels = labelsOf(values.map((value) => snap(value - origin, step)));
  return {
    ticks: values.map((value, at) => ({ value, label: labels[at] })),
    offset: origin === 0 ? undefined : `${origin < 0 ? '-' : '+'} ${Math.abs(origin)}`.replace('e+', 'e'),
  };
}

function axisWithStep(range: Range, step: number): Axis {
  const values = tickValues(range, step);
  const inFull = labelled(values, step, 0);
  if (longestLabel(inFull) <= LONGEST_LABEL) return inFull;
  return labelled(values, step, snap(values[0], decadeAbove(range.max - range.min), Math.trunc));
}

/** The closest round ticks along `length` pixels that leave each label the room that `roomFor` asks. */
export function fitAxis(range: Range, length: number, roomFor: (axis: Axis) => number, leastStep = 0): Axis {
  const span = range.max - range.min;
  let step = roundStep(Math.max(leastStep, (span / length) * roomFor({ ticks: [] })));
  let axis = axisWithStep(range, step);
  while (axis.ticks.length > 2 && (step / span) * length < roomFor(axis)) {
    step = roundStep(1.5 * step);
    const sparser = axisWithStep(range, step);
    // One label gives no scale, so the outer two are kept instead.
    const outer = [axis.ticks[0], axis.ticks[axis.ticks.length - 1]];
    axis = sparser.ticks.length >= 2 ? sparser : { ...axis, ticks: outer };
  }
  return axis;
}
