import * as fc from 'fast-check';

import { formatSignificant, otherForms, valueFromText, valueToText } from '@/engine';

import { errorOf, textOf, valueOf } from '../support/engine';

const RUNS = { seed: 5, numRuns: 300 };

/** Values as the engine makes them: a complex number has an imaginary part and no signed zero. */
function valuesOf(real: fc.Arbitrary<number>) {
  const part = real.filter((x) => !Number.isNaN(x));
  const scalar = fc.oneof(
    real,
    fc.tuple(part, part.filter(Boolean)).map(([re, im]) => ({ re: re + 0, im })),
  );
  const side = fc.integer({ min: 1, max: 3 });
  const matrix = fc
    .tuple(side, side, fc.array(scalar, { minLength: 9, maxLength: 9 }))
    .map(([rows, cols, cells]) => ({ rows, cols, cells: cells.slice(0, rows * cols) }));
  return fc.oneof(scalar, fc.array(scalar), matrix);
}

describe('notations', () => {
  test.each([
    ['auto', 4, '1.0005', '1.001'],
    ['auto', 4, '-9999.6', '-1e4'],
    ['auto', 4, '123456789012', '123456789012'],
    ['auto', 4, '0.57*1e8', '57000000'],
    ['auto', 10, '[0.000001, 0.00000099]', '[0.000001, 9.9e-7]'],
    ['auto', 14, '1.000000000000046', '1'],
    ['auto', 10, '[1 - i, 0.5i, 0*-1]', '[1 - i, 0.5i, 0]'],
    ['sci', 4, '[0, 99996, -0.02]', '[0.000e0, 1.000e5, -2.000e-2]'],
    ['fixed', 4, '[9.99996, 0.00005, -0.00004]', '[10.0000, 0.0001, -4.000e-5]'],
    ['fixed', 10, '[1e9/7, 2e15]', '[142857142.857143, 2.000000000e15]'],
  ] as const)('%s with %i digits writes %s as %s', async (notation, digits, line, text) =>
    expect(await textOf(line, { notation, digits })).toBe(text),
  );

  test('a result is a line that gives the same text again', () =>
    fc.assert(
      fc.asyncProperty(
        valuesOf(
          fc.oneof(
            fc.double({ min: -1e300, max: 1e300 }),
            fc.integer().map((n) => n / 7),
          ),
        ),
        fc.record({ digits: fc.integer({ min: 4, max: 15 }), notation: fc.constantFrom('sci', 'fixed') }),
        async (value, format) => {
          const text = await textOf(valueToText(value), format);
          expect(await textOf(text, format)).toBe(text);
        },
      ),
      RUNS,
    ));

  test('formatSignificant keeps trailing zeros', () =>
    expect([2, -0.05, 123456, 0].map((x) => formatSignificant(x, 4))).toEqual([
      '2.000',
      '-0.05000',
      '1.235e5',
      '0.000',
    ]));
});

describe('stored values', () => {
  test('read back bit for bit', () =>
    fc.assert(
      fc.property(
        valuesOf(fc.double()),
        (value) => void expect(valueFromText(valueToText(value))).toEqual(value),
      ),
      {
        ...RUNS,
        numRuns: 2000,
        examples: [[[-0, NaN, { re: -Infinity, im: -Infinity }, { re: 0, im: -1 }]]],
      },
    ));

  test('read back at the greatest length', () => {
    const list = Array.from({ length: 100_000 }, (_, at) => Math.sin(at));
    expect(valueFromText(valueToText(list))).toEqual(list);
  });

  test.each(['', 'x', '[1, , 2]', '[1, 2', '[[1, 2], [3]]', '1 + 2'])('%p is no stored value', (text) =>
    expect(valueFromText(text)).toBeUndefined(),
  );
});

describe('display forms', () => {
  test.each([
    ['1/6 - 3/4 to fraction', '-7/12'],
    ['[[0.5, 2], [0, 1/3 + i/4]] to fraction', '[[1/2, 2], [0, 1/3 + (1/4)i]]'],
    ['-4096 to hex', '-0x1000'],
    ['10 to bin', '0b1010'],
    ['[0.00022, 12.5, 999999.99999] to eng', '[220e-6, 12.5, 1e6]'],
    ['-1 to polar', 'polar(1, 3.141592654)'],
  ])('%s is %s', async (line, text) => expect(await textOf(line)).toBe(text));

  test('every fraction within the limit is found again', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 1e6 }),
        fc.integer({ min: 1, max: 1e6 }),
        async (top, bottom) =>
          expect(await valueOf(await textOf(`${top}/${bottom} to fraction`))).toBe(top / bottom),
      ),
      RUNS,
    ));

  test.each([
    ['sqrt(2) to fraction', /No fraction/],
    ['1/1000003 to fraction', /No fraction/],
    ['0.5 to hex', /whole number/],
    ['2^64 - 1 to hex', /below 2\^53/],
  ])('%s is refused', async (line, message) => expect((await errorOf(line)).message).toMatch(message));

  test.each([
    [7 / 12, ['7/12']],
    [[0.5, 3], ['[1/2, 3]']],
    [255, ['0xFF', '0b11111111']],
    [4.7e-7, ['470e-9']],
    [{ re: 0, im: 2 }, ['polar(2, 90)']],
    ...[6, 9.81, 123456, 1e-9, 1000 * Math.PI, NaN, Infinity, []].map((value) => [value, []]),
  ])('%p is also offered as %p', (value, texts) =>
    expect(otherForms(value, { digits: 10, notation: 'auto' }, 'deg').map(({ text }) => text)).toEqual(texts),
  );
});
