import * as fc from 'fast-check';

import { errorOf, successOf, textOf, valueOf } from '../support/engine';
import { expectNumbers, literal, square } from '../support/matrices';

const SEEDED = { seed: 20270107, numRuns: 60 };
const digitGrid = (rows, cols) =>
  fc.array(fc.array(fc.integer({ min: -9, max: 9 }), { minLength: cols, maxLength: cols }), {
    minLength: rows,
    maxLength: rows,
  });
const exponents = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 10, maxLength: 10 });
/** A heavy diagonal makes it invertible, and turning it over makes elimination swap rows. */
const invertible = fc
  .integer({ min: 1, max: 10 })
  .chain((size) => digitGrid(size, size))
  .map((rows) => square(rows.length, (row, col) => rows[row][col] + (row === col ? 100 : 0)).reverse());

describe('matrix words', () => {
  test.each([
    ['det([[3, 8], [4, 6]])', '-14'],
    ['det([[0, 1], [1, 0]])', '-1'],
    ['det([[1 + i, 2], [3, 1 - i]])', '-4'],
    ['inv([[4, 7], [2, 6]])', '[[0.6, -0.7], [-0.2, 0.4]]'],
    ['inv([[i, 0], [1, 2]])', '[[-i, 0], [0.5i, 0.5]]'],
    ['[[1, 1], [1, 0]]^10', '[[89, 55], [55, 34]]'],
    ['[[1, 1], [1, 0]]^-3', '[[-1, 2], [2, -3]]'],
    ['[[1, 2], [2, 4]]^0', '[[1, 0], [0, 1]]'],
    ['transpose([[1, 2, 3], [4, 5, 6]])', '[[1, 4], [2, 5], [3, 6]]'],
    ['transpose([1, 2])', '[[1], [2]]'],
    ['trace([[0.1, 5, 5], [5, 0.2, 5], [5, 5, -0.3]])', '0'],
    ['identity(2)', '[[1, 0], [0, 1]]'],
    ['rank([[0, 0], [0, 0]])', '0'],
    ['rank([[1, i], [i, -1], [2, 2i]])', '1'],
    ['rref([[0, 2, 4, 2], [0, 1, 2, 3]])', '[[0, 1, 2, 0], [0, 0, 0, 1]]'],
    ['rref([[0.3, 0.6, 0.9], [0.7, 0.1, 0.8], [1, 0.7, 1.7]])', '[[1, 0, 1], [0, 1, 1], [0, 0, 0]]'],
    ['rref([[1e-9, 2e-9, 5], [3e-9, 4e-9, 11]])', '[[1, 0, 1000000000], [0, 1, 2000000000]]'],
    ['dot([1, 2, 3], [4, -5, 6])', '12'],
    ['dot([3, 4i], [3, 4i])', '25'],
    ['dot([1e20, 1e20, 1], [1, -1, 1])', '1'],
    ['dot(seq(k, k, 1, 2000), seq(1, k, 1, 2000))', '2001000'],
    ['cross([2, 3, 4], [[5, 6, 7]])', '[-3, 6, -3]'],
    ['cross([0.1, 0.2, 0.3], [0.3, 0.6, 0.9])', '[0, 0, 0]'],
    ['norm([[1, 2], [2i, 4]])', '5'],
    ['norm([3e200, 4e200])', '5e200'],
    ['linsolve([[2, 1], [1, 3]], [5, 10i])', '[3 - 2i, -1 + 4i]'],
    ['linsolve([[2, 1], [1, 3]], [[5], [10]])', '[[1], [3]]'],
  ])('%s is %s', async (line, text) => {
    expect(await textOf(line)).toBe(text);
  });

  test.each([
    ['det([[1, 2, 3]])', 'needs a square matrix, not a 1×3 matrix'],
    ['inv([1, 2])', 'must be a matrix, not a list of 2'],
    ['inv([[1, inf], [0, 1]])', 'only finite numbers'],
    ['[[1, 2], [2, 4]]^-1', 'Matrix is singular'],
    ['linsolve([[1, 2], [3, 4]], [1, 2, 3])', 'needs 2 values'],
    ['dot([1, 2], [1, 2, 3])', 'not 2 and 3'],
    ['cross([1, 2], [3, 4])', 'two lists of 3'],
    ['identity(33)', '32×32'],
    ['identity(0)', 'at least one row'],
  ])('%s is refused', async (line, message) => {
    expect((await errorOf(line)).message).toContain(message);
  });

  test('a determinant that overflows is warned', async () => {
    const { value, warnings } = await successOf('det(1e200*identity(2))');
    expect([value, warnings]).toEqual([Infinity, [expect.stringContaining('Overflow')]]);
  });
});

describe('rounding', () => {
  test('leaves no specks where 0 is meant', async () => {
    expect(await textOf('linsolve([[1, 1, 1], [0, 1, 0], [0, 0, 1]], [0.3, 0.1, 0.2])')).toBe(
      '[0, 0.1, 0.2]',
    );
    expect(await textOf('A = [[0.3, 7, 2], [1.1, 5, 9], [4, 0.7, 6]]; A*inv(A)')).toBe(
      '[[1, 0, 0], [0, 1, 0], [0, 0, 1]]',
    );
  });

  test('costs an ill-conditioned matrix of whole numbers no digits', async () => {
    const pascal = square(12, () => 1);
    for (let row = 1; row < 12; row++)
      for (let col = 1; col < 12; col++) pascal[row][col] = pascal[row - 1][col] + pascal[row][col - 1];
    expect(await valueOf(`det(${literal(pascal)}/2)*2^12`)).toBeCloseTo(1, 14);
    const { cells } = await valueOf(`inv(${literal(pascal)})`);
    expectNumbers(cells, cells.map(Math.round), 1e-15);
    expect(await valueOf('linsolve([[3000001, 3000000], [3000000, 2999999]], [1, 1])')).toEqual([1, -1]);
  });

  test("doesn't make a small or steep matrix singular", async () => {
    const steep = literal(square(10, (row, col) => [1, 1000][col - row] ?? 0));
    expect(await valueOf(`[det(${steep}), rank(${steep})]`)).toEqual([1, 10]);
    expectNumbers((await valueOf('inv([[2e-30, 0], [0, 5e40]])')).cells, [5e29, 0, 0, 2e-41]);
  });
});

describe('for any matrix', () => {
  test('A·inv(A) is the identity, real or complex', () =>
    fc.assert(
      fc.asyncProperty(invertible, fc.constantFrom('0', '7i'), async (rows, extra) => {
        const eye = `identity(${rows.length})`;
        expect(await valueOf(`A = ${literal(rows)} + ${extra}*${eye}; norm(A*inv(A) - ${eye})`)).toBeLessThan(
          1e-14,
        );
      }),
      SEEDED,
    ));

  test('a change of units changes the solution by those units alone', () =>
    fc.assert(
      fc.asyncProperty(invertible, exponents, exponents, async (rows, down, across) => {
        const scaled = square(rows.length, (row, col) => rows[row][col] * 10 ** (down[row] + across[col]));
        const totals = rows.map((row, at) => row.reduce((sum, cell) => sum + cell) * 10 ** down[at]);
        expectNumbers(
          await valueOf(`linsolve(${literal(scaled)}, ${literal(totals)})`),
          rows.map((_, at) => 10 ** -across[at]),
        );
      }),
      SEEDED,
    ));

  test('a product through too few dimensions is singular at any scale', () =>
    fc.assert(
      fc.asyncProperty(digitGrid(6, 5), digitGrid(5, 6), exponents, async (left, right, [exponent]) => {
        const define = `A = ${literal(left)}*${literal(right)}*1.1e${exponent}`;
        expect(await valueOf([define, '[det(A), rank(A) < 6]'])).toEqual([0, 1]);
        expect((await errorOf([define, 'inv(A)'])).message).toBe('Matrix is singular');
      }),
      SEEDED,
    ));
});

test('a determinant has the same bits at an everyday scale as at a tiny one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 10 }).chain((size) => digitGrid(size, size)),
      async (rows) => {
        const define = `A = ${literal(rows)}/3.7`;
        const tiny = Number(await valueOf([define, 'det(A/2^40)']));
        expect(await valueOf([define, 'det(A)'])).toBe(tiny * 2 ** (40 * rows.length));
      },
    ),
    { ...SEEDED, numRuns: 300 },
  ));
