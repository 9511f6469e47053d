import * as fc from 'fast-check';

import { leftOf, type Box, type Shape } from '@/lib/plot/canvas';
import type { CurveLayer } from '@/lib/plot/layers';
import { layOutPlot, type PlotContent } from '@/lib/plot/layout';
import { curveLine, curvePoints, tabulated } from '@/lib/plot/sampling';
import { runAtOnce } from '@/lib/slices';

import { outcomeOf } from '../support/engine';

const SIZE = { width: 294, height: 200, fontSize: 12 };
const RANGE = { min: -10, max: 10 };

function plot(content: PlotContent, fontSize = 12) {
  const layout = runAtOnce(layOutPlot(content, { ...SIZE, fontSize }));
  const drawn = (look: Shape['look']) => layout.shapes.filter((shape) => shape.look === look);
  const xLabels = layout.labels.filter(({ align }) => align === 'center').map(({ text }) => text);
  return { ...layout, drawn, xLabels };
}

async function curveOf(expression: string, range = RANGE): Promise<CurveLayer> {
  const outcome = await outcomeOf(curveLine({ expression, variable: 'x', range }));
  return { kind: 'curve', ...curvePoints(range, tabulated(outcome)) };
}

function endsOf({ left, top, width, height, angle = 0 }: Shape) {
  return [-1, 1].map((side) => ({
    x: left + width / 2 + (side * (width - height) * Math.cos(angle)) / 2,
    y: top + height / 2 + (side * (width - height) * Math.sin(angle)) / 2,
  }));
}

describe('axes', () => {
  test.each([
    [0, 0.5, '0 0.1 0.2 0.3 0.4 0.5'],
    [2019, 2023, '2019 2020 2021 2022 2023'],
    [0, 3e-30, '0 1e-30 2e-30 3e-30'],
    [-2e9, 2e9, '-2e9 -1e9 0 1e9 2e9'],
  ])('%d to %d has round ticks', (min, max, labels) => {
    expect(plot({ layers: [], xRange: { min, max } }).xLabels.join(' ')).toBe(labels);
  });

  test('timestamps are labelled from a round offset', () => {
    const { xLabels, xOffset } = plot({ layers: [], xRange: { min: 1_700_000_000, max: 1_700_000_400 } });
    expect([xOffset, ...xLabels]).toEqual(['+ 1700000000', '0', '100', '200', '300', '400']);
  });

  test('counts have whole ticks', () => {
    expect(plot({ layers: [], xRange: { min: 0.5, max: 2.5 }, wholeX: true }).xLabels).toEqual(['1', '2']);
  });

  test('labels stay inside the plot and apart, at any scale and text size', () => {
    const overlap = (a: Box, b: Box) =>
      a.left < b.left + b.width &&
      b.left < a.left + a.width &&
      a.top < b.top + b.height &&
      b.top < a.top + a.height;
    const ranges = fc
      .tuple(
        fc.integer({ min: -2e9, max: 2e9 }),
        fc.integer({ min: 0, max: 9 }),
        fc.integer({ min: 1, max: 999 }),
        fc.integer({ min: -32, max: 30 }),
      )
      .map(([start, shrink, span, power]) => {
        const min = start / 10 ** shrink;
        return { min: min * 10 ** power, max: (min + span) * 10 ** power };
      });
    fc.assert(
      fc.property(ranges, ranges, fc.constantFrom(10.8, 12, 19.2), (xRange, yRange, fontSize) => {
        const { labels, xLabels } = plot({ layers: [], xRange, yRange }, fontSize);
        expect(xLabels.length).toBeGreaterThanOrEqual(fontSize > 12 ? 1 : 2);
        expect(labels.length - xLabels.length).toBeGreaterThanOrEqual(fontSize > 12 ? 1 : 2);
        expect(new Set(xLabels).size).toBe(xLabels.length);
        expect(labels.filter(({ left, width }) => left < 0 || left + width > SIZE.width + 1e-9)).toEqual([]);
        expect(labels.filter((a) => labels.some((b) => a !== b && overlap(a, b)))).toEqual([]);
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  test.each([[[]], [[0]], [[5, 5]], [[-1e308, 1e308]], [[NaN, Infinity]], [[5e-324]]])(
    '%j can be drawn',
    (values) => {
      const { shapes, labels } = plot({ layers: [{ kind: 'points', xs: values, ys: values }] });
      expect(labels.length).toBeGreaterThan(2);
      expect([...shapes, ...labels].every(({ left, top }) => Number.isFinite(left + top))).toBe(true);
    },
  );
});

describe('curves', () => {
  const isDrawnAt = async (expression: string, x: number) => {
    const { canvas, drawn } = plot({ layers: [await curveOf(expression)], yRange: { min: -1e4, max: 1e4 } });
    return drawn('stroke')
      .map(endsOf)
      .some(([a, b]) => a.x <= leftOf(canvas, x) && leftOf(canvas, x) <= b.x);
  };

  test.each([
    ['tan(x)', Math.PI / 2],
    ['1/x', 0],
    ['1/(x - pi)^2', Math.PI],
    ['ln(abs(x - e))', Math.E],
    ['1/(x - 9.97)', 9.97],
    ['floor(x)', 1.99],
    ['sqrt(x)', -0.01],
  ])('%s has a gap at %d', async (expression, x) => expect(await isDrawnAt(expression, x)).toBe(false));

  test.each([
    ['abs(x - pi)', Math.PI],
    ['cbrt(x - pi)', Math.PI],
    ['sqrt(abs(x))', 0.01],
    ['exp(-20x^2)', 0.01],
  ])('%s has no gap at %d', async (expression, x) => expect(await isDrawnAt(expression, x)).toBe(true));

  test('the y range shows all of a narrow peak, and not all of a pole', async () => {
    expect(plot({ layers: [await curveOf('normpdf(x, 0, 0.2)')] }).canvas.y.max).toBeGreaterThan(1.99);
    expect(plot({ layers: [await curveOf('tan(x)')] }).canvas.y.max).toBeLessThan(15);
  });

  test('a line is clipped to the canvas', async () => {
    const { canvas, drawn } = plot({ layers: [await curveOf('sinh(x)^9')], yRange: RANGE });
    const heights = drawn('stroke')
      .flatMap(endsOf)
      .map(({ y }) => y);
    expect(Math.min(...heights)).toBeCloseTo(0);
    expect(Math.max(...heights)).toBeCloseTo(canvas.height);
  });

  test('few Views are needed, and each series has its own dashes', async () => {
    const count = (curve: CurveLayer) => plot({ layers: [curve] }).drawn('stroke').length;
    const line = await curveOf('2x + 1');
    expect(count(line)).toBe(1);
    expect(count(await curveOf('sin(x)'))).toBeLessThan(70);
    expect(count({ ...(await curveOf('sin(30x)')), series: 2 })).toBeLessThan(500);
    expect(new Set([0, 1, 2, 3].map((series) => count({ ...line, series }))).size).toBe(4);
  });
});

test('shading has the area under the curve', async () => {
  const { canvas, drawn } = plot({
    layers: [{ ...(await curveOf('x^2', { min: -1, max: 4 })), kind: 'area', from: 3, to: 0 }],
  });
  const pixels = drawn('shade').reduce((sum, { width, height }) => sum + width * height, 0);
  const pixelArea = (5 / canvas.width) * ((canvas.y.max - canvas.y.min) / canvas.height);
  expect((pixels * pixelArea) / 9).toBeCloseTo(1, 1);
});

test('100,000 points are thinned, and the outlier stays', () => {
  const xs = Array.from({ length: 100_000 }, (_, at) => at);
  const { canvas, drawn } = plot({
    layers: [{ kind: 'points', xs, ys: xs.map((x) => (x === 61_803 ? 3 : Math.sin(x))) }],
  });
  expect(drawn('dot').length).toBeLessThanOrEqual(600);
  expect(drawn('dot').filter(({ top }) => top < canvas.height / 4)).toHaveLength(1);
});

test('bars stand on the axis, solid within their stretch', () => {
  const { canvas, drawn } = plot({
    layers: [{ kind: 'bars', xs: [0, 1, 2], ys: [10, 20, 15], width: 1, to: 1 }],
  });
  const [short, tall] = drawn('solid');
  expect(tall.height / short.height).toBeCloseTo(2, 1);
  expect(drawn('shade').map(({ top, height }) => top + height)).toEqual([canvas.height]);
});

test('a box spans the quartiles, with no y axis', () => {
  const { canvas, drawn, labels, xLabels } = plot({
    layers: [{ kind: 'box', min: 0, q1: 2, median: 3, q3: 6, max: 10 }],
  });
  const [{ left, width }] = drawn('outlined');
  expect(left + 1).toBeCloseTo(leftOf(canvas, 2));
  expect(left + width - 1).toBeCloseTo(leftOf(canvas, 6));
  expect(labels).toHaveLength(xLabels.length);
});
