import * as fc from 'fast-check';

import { drawCurves } from '@/lib/graph/curves';
import { findFeatures, throughFeatures } from '@/lib/graph/features';
import { checked, withFunction } from '@/lib/graph/form';
import { findSuspects } from '@/lib/graph/suspects';
import { buildTable } from '@/lib/graph/table';
import { automaticX, automaticY, pan, readRange, tappedX, USUAL_RANGE, zoom } from '@/lib/graph/view';
import { createFieldReader } from '@/lib/tools/form';

import { outcomeOf } from '../support/engine';

const evaluate = jest.fn((line: string) => outcomeOf(line));
const calculator = { evaluate, read: createFieldReader({ definitions: new Map() }, evaluate) };
const VIEW = { x: USUAL_RANGE, y: USUAL_RANGE };

async function explore(functions: string[], range = USUAL_RANGE) {
  const drawing = await drawCurves(functions, range, calculator);
  const suspects = findSuspects(drawing);
  return {
    ...drawing,
    y: automaticY(drawing, suspects),
    ...(await findFeatures(drawing, suspects, calculator)),
  };
}

test('a redraw is one evaluation a curve, and a bad function spares the others', async () => {
  evaluate.mockClear();
  const { curves, errors } = await drawCurves(
    ['y = 2x', 'x + q', '', 'f(x) = sin(x'],
    USUAL_RANGE,
    calculator,
  );
  expect(curves.map(({ series, expression }) => `${series} ${expression.trim()}`)).toEqual([
    '0 2x',
    '3 sin(x)',
  ]);
  expect(errors).toEqual({ y2: expect.stringContaining("Unknown name 'q'") });
  expect(evaluate).toHaveBeenCalledTimes(2);
});

describe('points in view', () => {
  test.each([
    [['x^3 - 3x'], 'root -1.73205 0; maximum -1 2; root 0 0; minimum 1 -2; root 1.73205 0'],
    [['(x - pi)^2'], 'root 3.14159 0; minimum 3.14159 0'],
    [['(x - 1.01)(x - 1.02)'], 'root 1.01 0; minimum 1.015 -0.000025; root 1.02 0'],
    [['abs(x - pi)'], 'root 3.14159 0; minimum 3.14159 0'],
    [['-1 - abs(x - e)'], 'maximum 2.71828 -1'],
    [['sqrt(2 - x^2)'], 'root -1.41421 0; maximum 0 1.41421; root 1.41421 0'],
    [['1/x - 100'], 'root 0.01 0'],
    [['x - 10'], 'root 10 0'],
    [['exp(x)', 'e*x'], 'root 0 0; intersection 1 2.71828'],
    [['1/(x - pi)'], ''],
    [['1/(x - pi)^2'], ''],
    [['(x^2 - 2x + 1)/(x - 1)'], ''],
    [['if(x < 1, -1, 1)'], ''],
    [['sin(x)^2 + cos(x)^2', '1'], ''],
  ])('%j has %j', async (functions, expected) => {
    const { features } = await explore(functions);
    const found = features.map(({ kind, x, y }) => `${kind} ${+x.toPrecision(6)} ${+y.toPrecision(6)}`);
    expect(found.sort().join('; ')).toBe(expected.split('; ').sort().join('; '));
  });

  test('the roots of a cubic are found at any scale', async () => {
    const roots = fc.uniqueArray(fc.integer({ min: -25, max: 25 }), { minLength: 3, maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(roots, fc.integer({ min: -30, max: 30 }), async (places, power) => {
        const scale = Number(`1e${power}`);
        const expected = places.map((place) => 0.37 * place + 0.011).sort((a, b) => a - b);
        const cubic = expected.map((root) => `(x - (${root * scale}))`).join('*');
        const { features } = await explore([cubic], { min: -10 * scale, max: 10 * scale });
        expect(features.map(({ kind }) => kind)).toEqual(['root', 'maximum', 'root', 'minimum', 'root']);
        expected.forEach((root, at) => expect(features[2 * at].x / scale).toBeCloseTo(root, 9));
      }),
      { seed: 3, numRuns: 30 },
    );
  });

  test('a root that the solver is unsure of has no doubtful digits', async () => {
    const { features } = await explore(['x^3 - 3.3*x^2 + 3.63*x - 1.331'], { min: -130, max: 130 });
    expect(features.filter(({ kind }) => kind === 'root').map(({ x }) => x)).toEqual([1.1]);
  });

  test('a turn found without a slope has no doubtful digits', async () => {
    const drawing = await drawCurves(['cos(x)'], { min: 9, max: 10 }, calculator);
    const withoutSolver = {
      ...calculator,
      evaluate: (line: string) => outcomeOf(line.replace(/^solve.*/, '')),
    };
    const [{ x, y }] = (await findFeatures(drawing, findSuspects(drawing), withoutSolver)).features;
    const digits = `${x}`.length - 1;
    expect(digits).toBeGreaterThan(5);
    expect([x, y]).toEqual([Number((3 * Math.PI).toPrecision(digits)), -1]);
  });

  test('says when it has listed only some', async () => {
    expect((await explore(['sin(10x)'])).complete).toBe(false);
    expect((await explore(['sin(x)'])).complete).toBe(true);
  });

  test('notices a wave that the samples miss', async () => {
    expect((await explore(['tan(x)', 'sin(2pi*60x)', 'floor(x)'])).tooFine).toEqual([1]);
    expect((await explore(['sin(2pi*60x)'], { min: 0, max: 0.05 })).tooFine).toEqual([]);
  });

  test('a semicircle is drawn down to the axis', async () => {
    const { curves, features } = await explore(['sqrt(2 - x^2)']);
    const heights = throughFeatures(curves[0], features).ys.filter(Number.isFinite);
    expect([heights[0], heights.at(-1)]).toEqual([0, 0]);
  });
});

describe('the view', () => {
  test('the y range favours where a curve turns', async () => {
    const { y } = await explore(['x^3 - 3x']);
    expect(y.max).toBeGreaterThan(2);
    expect(y.max).toBeLessThan(20);
    expect((await explore(['100x'])).y.max).toBeGreaterThan(1000);
  });

  test('trig in degrees opens on two turns', () => {
    expect(automaticX(['2sin(x)'], 'deg')).toEqual({ min: -360, max: 360 });
    expect(automaticX(['asin(x)', 'sinh(x)'], 'deg')).toEqual(USUAL_RANGE);
  });

  test('zoom and pan write short numbers, and stop where doubles run out', () => {
    expect(zoom(VIEW, 'x', 0.5, Math.SQRT2)).toEqual({ xMin: '-3.59', xMax: '6.41' });
    expect(pan(VIEW, 'y', -1)).toEqual({ yMin: '-15', yMax: '5' });
    expect(zoom({ ...VIEW, x: { min: 1, max: 1 + 1.5e-12 } }, 'x', 0.5)).toEqual({});
  });

  test('a tap picks a marked point near it, or a round x', () => {
    const marked = [{ x: Math.SQRT2, y: 0 }];
    expect(tappedX({ x: 1.83, y: 0.4 }, VIEW, marked)).toBe(Math.SQRT2);
    expect(tappedX({ x: 1.83, y: 6 }, VIEW, marked)).toBe(1.8);
  });

  test.each([
    ['0', '2pi', { value: { min: 0, max: 2 * Math.PI } }],
    ['50', '', { value: { min: 50, max: 70 } }],
    ['3', '3', { errors: { xMax: 'Must be more than 3' } }],
    ['-inf', '3', { errors: { xMin: 'Must be finite' } }],
    ['1', '1 + 1e-14', { errors: { xMax: 'This range is too narrow to draw' } }],
  ])('from %j to %j', async (from, to, expected) => {
    expect(await checked(readRange('x', [from, to], USUAL_RANGE, calculator))).toMatchObject(expected);
  });
});

test('the table steps exactly, and marks where there is no value', async () => {
  const { curves } = await explore(['1/x']);
  const { columns, previous, next } = await buildTable({ start: '-0.3', step: '0.1' }, curves, calculator);
  expect(columns[0].values.slice(2, 5)).toEqual([-0.1, 0, 0.1]);
  expect(columns[1].values.slice(2, 5)).toEqual([-10, NaN, 10]);
  expect([previous, next]).toEqual([-2.3, 1.7]);
});

test('a linked function joins those already typed', () => {
  expect(withFunction(['x', ' '], 'f(x)')).toEqual(['x', 'f(x)']);
  expect(withFunction(['f(x)', 'x'], 'f(x)')).toEqual(['f(x)', 'x']);
  expect(withFunction(['1', '2', '3', '4'], 'f(x)')).toEqual(['1', '2', '3', 'f(x)']);
});
