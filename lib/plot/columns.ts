import { clamp, leftOf, pointAt, topOf, type Canvas, type Shape } from './canvas';
import type { AreaLayer, BarLayer, BoxLayer } from './layers';

const STRIP_WIDTH = 2;
const WHISKER = 2;

/** A column from y = 0 to `y`, between two pixel positions and cut off at the canvas. */
function column(canvas: Canvas, look: Shape['look'], from: number, to: number, y: number): Shape {
  const base = Math.round(clamp(topOf(canvas, 0), 0, canvas.height));
  const tip = Math.round(clamp(topOf(canvas, y), 0, canvas.height));
  const left = clamp(from, 0, canvas.width);
  const width = clamp(to, 0, canvas.width) - left;
  return { look, left, width, top: Math.min(base, tip), height: Math.abs(tip - base) };
}

function isVisible({ width, height }: Shape): boolean {
  return width > 0 && height > 0;
}

export function areaShapes(canvas: Canvas, { xs, ys, from = -Infinity, to = Infinity }: AreaLayer): Shape[] {
  const start = Math.round(leftOf(canvas, Math.max(Math.min(from, to), xs[0], canvas.x.min)));
  const end = Math.round(leftOf(canvas, Math.min(Math.max(from, to), xs[xs.length - 1], canvas.x.max)));
  const strips: Shape[] = [];
  let at = 1;
  for (let left = start; left < end; left += STRIP_WIDTH) {
    const right = Math.min(left + STRIP_WIDTH, end);
    const { x } = pointAt(canvas, (left + right) / 2, 0);
    while (at < xs.length - 1 && xs[at] < x) at++;
    const y = ys[at - 1] + (ys[at] - ys[at - 1]) * ((x - xs[at - 1]) / (xs[at] - xs[at - 1]));
    const strip = column(canvas, 'shade', left, right, y);
    const last = strips[strips.length - 1];
    if (last?.top === strip.top && last.height === strip.height) {
      strips[strips.length - 1] = { ...last, width: right - last.left };
    } else strips.push(strip);
  }
  return strips.filter(isVisible);
}

export function barShapes(
  canvas: Canvas,
  { xs, ys, width, from = -Infinity, to = Infinity }: BarLayer,
): Shape[] {
  const slot = (width / (canvas.x.max - canvas.x.min)) * canvas.width;
  const half = Math.max(1, slot - Math.min(2, slot / 5)) / 2;
  return xs
    .map((x, at) => {
      const centre = leftOf(canvas, x);
      return column(canvas, x >= from && x <= to ? 'solid' : 'shade', centre - half, centre + half, ys[at]);
    })
    .filter(isVisible);
}

export function boxShapes(canvas: Canvas, box: BoxLayer): Shape[] {
  const tall = Math.min(36, 0.7 * canvas.height);
  const part = (look: Shape['look'], from: number, to: number, height: number): Shape => ({
    look,
    left: leftOf(canvas, from) - WHISKER / 2,
    width: leftOf(canvas, to) - leftOf(canvas, from) + WHISKER,
    top: (canvas.height - height) / 2,
    height,
  });
  return [
    part('solid', box.min, box.min, tall / 2),
    part('solid', box.min, box.q1, WHISKER),
    part('outlined', box.q1, box.q3, tall),
    part('solid', box.median, box.median, tall),
    part('solid', box.q3, box.max, WHISKER),
    part('solid', box.max, box.max, tall / 2),
  ];
}
