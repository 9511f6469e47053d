import type { AngleUnit } from '@/engine';
import type { Point, Range } from '@/lib/plot/layers';
import { curveHeights, FARTHEST, isTooNarrow, union, withMargin } from '@/lib/plot/ranges';
import { decadeAbove, roundStep, snap } from '@/lib/plot/ticks';
import { FieldProblem } from '@/lib/tools/form';

import type { Drawing } from './curves';
import type { Calculator, ViewFields } from './form';
import type { Suspect } from './suspects';

export interface View {
  readonly x: Range;
  readonly y: Range;
}

export const USUAL_RANGE: Range = { min: -10, max: 10 };
const TWO_TURNS: Range = { min: -360, max: 360 };
const PAN_SHARE = 0.25;
/** How near a tap must be to a marked point to pick it, as a share of the view. */
const TAP_REACH = 0.06;

function spanOf({ min, max }: Range): number {
  return max - min;
}

function middleOf({ min, max }: Range): number {
  return (min + max) / 2;
}

export function automaticX(functions: readonly string[], angleUnit: AngleUnit): Range {
  return angleUnit === 'deg' && /(^|[^a-z])(sin|cos|tan)\b/.test(functions.join()) ? TWO_TURNS : USUAL_RANGE;
}

/**
 * All of the curves' heights, unless that would flatten the part where they cross and turn: over ±10, x³ − 3x
 * reaches 970, and its humps are 2 high.
 */
export function automaticY({ curves, range }: Drawing, suspects: readonly Suspect[]): Range {
  const heightsOver = (over: Range): Range => union(curves.map((curve) => curveHeights(curve, over)));
  const all = heightsOver(range);
  if (all.min > all.max) return USUAL_RANGE;
  const gapEdges = curves.flatMap(({ xs, ys }) =>
    xs.filter((_, at) => at > 0 && Number.isNaN(ys[at]) !== Number.isNaN(ys[at - 1])),
  );
  const places = [...suspects.map(({ guess }) => guess), ...gapEdges];
  if (places.length === 0) places.push(middleOf(range));
  const busy = union(places.map((x) => ({ min: x, max: x })));
  const reach = Math.max(0.25 * spanOf(busy), (0.28 * spanOf(range) - spanOf(busy)) / 2);
  const near = heightsOver({
    min: Math.max(range.min, busy.min - reach),
    max: Math.min(range.max, busy.max + reach),
  });
  const heights = spanOf(near) > 0 && spanOf(all) > 5 * spanOf(near) ? near : all;
  const hasRoot = suspects.some(({ kind }) => kind === 'root');
  return withMargin(hasRoot ? union([heights, { min: 0, max: 0 }]) : heights);
}

/** The range that two fields give, a blank one taking its end from `automatic`. */
export async function readRange(
  axis: 'x' | 'y',
  typed: readonly [string, string],
  automatic: Range,
  { read }: Calculator,
): Promise<Range> {
  const readEnd = async (field: string, text: string): Promise<number | undefined> => {
    if (text.trim() === '') return undefined;
    const { value } = await read.number(field, text);
    if (Math.abs(value) > FARTHEST) throw new FieldProblem(field, 'Must be within ±1e300');
    return value;
  };
  const from = await readEnd(`${axis}Min`, typed[0]);
  const to = await readEnd(`${axis}Max`, typed[1]);
  const min = from ?? (to === undefined || to > automatic.min ? automatic.min : to - spanOf(automatic));
  const max = to ?? (min < automatic.max ? automatic.max : min + spanOf(automatic));
  if (max <= min) throw new FieldProblem(`${axis}Max`, `Must be more than ${min}`);
  if (isTooNarrow({ min, max })) throw new FieldProblem(`${axis}Max`, 'This range is too narrow to draw');
  return { min, max };
}

/** Fields for a range, with no more digits than the eye could tell apart. Nothing for one that can't be drawn. */
function fieldsOf(axis: 'x' | 'y', middle: number, span: number): Partial<ViewFields> {
  const range = { min: middle - span / 2, max: middle + span / 2 };
  if (isTooNarrow(range) || Math.abs(middle) + span > FARTHEST) return {};
  const step = decadeAbove(span / 2000);
  return { [`${axis}Min`]: `${snap(range.min, step)}`, [`${axis}Max`]: `${snap(range.max, step)}` };
}

export function pan(view: View, axis: 'x' | 'y', direction: 1 | -1): Partial<ViewFields> {
  const span = spanOf(view[axis]);
  return fieldsOf(axis, middleOf(view[axis]) + direction * PAN_SHARE * span, span);
}

/** Scales an axis, centring it on `about` if that is in view. */
export function zoom(view: View, axis: 'x' | 'y', factor: number, about: number = NaN): Partial<ViewFields> {
  const range = view[axis];
  return fieldsOf(
    axis,
    about >= range.min && about <= range.max ? about : middleOf(range),
    factor * spanOf(range),
  );
}

/** The x that a tap means: that of a marked point near it, or else a round one. */
export function tappedX(tap: Point, view: View, marked: readonly Point[]): number {
  const away = ({ x, y }: Point): number =>
    Math.hypot((x - tap.x) / spanOf(view.x), (y - tap.y) / spanOf(view.y));
  const [nearest] = marked.filter((point) => away(point) < TAP_REACH).sort((a, b) => away(a) - away(b));
  return nearest?.x ?? snap(tap.x, roundStep(spanOf(view.x) / 200));
}
