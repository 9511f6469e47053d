import { clamp, leftOf, topOf, type Canvas, type Shape } from './canvas';
import type { CurveLayer, Point } from './layers';

const THICKNESS = 2.5;
/** How far, in pixels, a drawn line may stray from its samples. */
const TOLERANCE = 0.3;
/** Far enough off the canvas to keep a line's direction, and near enough for the arithmetic to stay exact. */
const FAR_OFF = 1e7;
/** Lengths drawn and skipped in turn, for each series: solid, dashed, dotted and dash-dotted. */
const DASHES: readonly (readonly number[])[] = [[], [8, 7], [0.5, 6], [12, 6, 0.5, 6]];
export const LINE_NAMES = ['solid', 'dashed', 'dotted', 'dash-dotted'] as const;
/** Dashes stretch along a line of more pixels than this, so that the count of Views stays small. */
const LONGEST_DASHED = 1800;

type Path = Point[];

function between(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

function distance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** The shares of the way from `a` to `b` at which it enters and leaves 0…size. */
function crossing(a: number, b: number, size: number): { enter: number; leave: number } {
  if (a === b) return { enter: 0, leave: a >= 0 && a <= size ? 1 : -1 };
  return { enter: ((a < b ? 0 : size) - a) / (b - a), leave: ((a < b ? size : 0) - a) / (b - a) };
}

/** The unbroken runs of a curve that lie on the canvas, in pixels. */
function visiblePaths(canvas: Canvas, { xs, ys }: CurveLayer): Path[] {
  const paths: Path[] = [];
  const pixels = xs.map((x, at) => ({
    x: leftOf(canvas, x),
    y: clamp(topOf(canvas, ys[at]), -FAR_OFF, FAR_OFF),
  }));
  let reached = -1;
  for (let at = 1; at < pixels.length; at++) {
    if (!Number.isFinite(ys[at - 1]) || !Number.isFinite(ys[at])) continue;
    const a = pixels[at - 1];
    const b = pixels[at];
    const across = crossing(a.x, b.x, canvas.width);
    const down = crossing(a.y, b.y, canvas.height);
    const enter = Math.max(0, across.enter, down.enter);
    const leave = Math.min(1, across.leave, down.leave);
    if (enter >= leave) continue;
    if (reached !== at - 1) paths.push([between(a, b, enter)]);
    paths[paths.length - 1].push(between(a, b, leave));
    if (leave === 1) reached = at;
  }
  return paths;
}

/**
 * Drops the points that a straight line passes closely anyway, in one pass: each point narrows the cone of
 * directions in which a line from the last corner may still run.
 */
function simplify(path: Path): Path {
  const corners = [path[0]];
  let low = -Infinity;
  let high = Infinity;
  for (let at = 1; at < path.length; at++) {
    let corner = corners[corners.length - 1];
    let angle = Math.atan2(path[at].y - corner.y, path[at].x - corner.x);
    if (angle < low || angle > high) {
      corner = path[at - 1];
      corners.push(corner);
      angle = Math.atan2(path[at].y - corner.y, path[at].x - corner.x);
      low = -Infinity;
      high = Infinity;
    }
    const slack = TOLERANCE / distance(corner, path[at]);
    if (angle - slack > low) low = angle - slack;
    if (angle + slack < high) high = angle + slack;
  }
  return [...corners, path[path.length - 1]];
}

type Segment = readonly [Point, Point];

function segmentsOf(path: Path): Segment[] {
  return path.slice(1).map((end, at) => [path[at], end]);
}

function dash(segments: readonly Segment[], pattern: readonly number[]): readonly Segment[] {
  if (pattern.length === 0) return segments;
  const stretch = Math.max(1, segments.reduce((sum, [a, b]) => sum + distance(a, b), 0) / LONGEST_DASHED);
  const dashes: Segment[] = [];
  let turn = 0;
  let left = pattern[0] * stretch;
  for (const [a, b] of segments) {
    const length = distance(a, b);
    for (let done = 0; done < length;) {
      const end = Math.min(length, done + left);
      if (turn % 2 === 0) dashes.push([between(a, b, done / length), between(a, b, end / length)]);
      left = end < length ? pattern[++turn % pattern.length] * stretch : left - (end - done);
      done = end;
    }
  }
  return dashes;
}

/** A curve as a few rotated bars with round ends. */
export function curveShapes(canvas: Canvas, curve: CurveLayer): Shape[] {
  const { series } = curve;
  const segments = visiblePaths(canvas, curve).map(simplify).flatMap(segmentsOf);
  return dash(segments, DASHES[series ?? 0]).map(([a, b]) => {
    const width = distance(a, b) + THICKNESS;
    const left = (a.x + b.x - width) / 2;
    const top = (a.y + b.y - THICKNESS) / 2;
    return {
      look: 'stroke',
      series,
      left,
      top,
      width,
      height: THICKNESS,
      angle: Math.atan2(b.y - a.y, b.x - a.x),
    };
  });
}
