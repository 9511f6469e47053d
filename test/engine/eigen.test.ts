import * as fc from 'fast-check';

import { successOf, textOf, valueOf } from '../support/engine';
import { expectNumbers, literal, square } from '../support/matrices';

/** How far the columns miss A·v = λ·v, relative to A, and length 1. */
function totalMiss(matrix, size) {
  return valueOf(
    [
      `A = ${matrix}; V = eigvecs(A); L = eigvals(A)`,
      `column(k) = seq(V[j, k], j, 1, ${size})`,
      'miss(v, value) = norm(A*v - value*v)/(norm(A) + 1e-300) + abs(norm(v) - 1)',
      `norm(seq(miss(column(k), L[k]), k, 1, ${size}))`,
    ],
    { timeoutMs: 30_000 },
  );
}

describe('eigenvalues', () => {
  test.each([
    ['ascend by real part, then imaginary', '[[1, -2, 0], [2, 1, 0], [3, 0, 1]]', '[1 - 2i, 1, 1 + 2i]'],
    ['of a triangle are its diagonal', '[[5, 9], [0, 1e-40]]', '[1e-40, 5]'],
    [
      'of a cycle are roots of unity',
      '[[0, 1, 0], [0, 0, 1], [1, 0, 0]]',
      '[-0.5 - 0.8660254038i, -0.5 + 0.8660254038i, 1]',
    ],
    [
      'of a singular matrix include exactly 0',
      '[[0.1, 0.2, 0.3], [0.2, 0.4, 0.6], [0.1, 0.2, 0.3]]',
      '[0, 0, 0.8]',
    ],
    ['that repeat are not scattered', '[[0, 1, 0], [0, 0, 1], [0.343, -1.47, 2.1]]', '[0.7, 0.7, 0.7]'],
    [
      'that are only close stay apart',
      '[[1, 1e-7, 0], [1e-7, 1, 0], [0, 0, 1]]',
      '[0.9999999, 1, 1.0000001]',
    ],
    ['of a complex matrix', '[[1, i], [i, 1]]', '[1 - i, 1 + i]'],
    ['of a Hermitian matrix are real', '[[2, 1 - i], [1 + i, 3]]', '[1, 4]'],
    ['of a tiny matrix', '[[2e-200, 3e-200], [1e-200, 4e-200]]', '[1e-200, 5e-200]'],
  ])('%s', async (_, matrix, text) => {
    expect(await textOf(`eigvals(${matrix})`)).toBe(text);
  });

  test('far below the largest keep their digits', async () => {
    expectNumbers(await valueOf('eigvals([[0, 1], [-1, -1e9]])'), [-1e9, -1e-9]);
  });

  test('of a chain of springs match the closed form', async () => {
    const chain = square(20, (row, col) => [2, -1][Math.abs(row - col)] ?? 0);
    const exact = chain.map((_, at) => 4 * Math.sin(((at + 1) * Math.PI) / 42) ** 2);
    expectNumbers(await valueOf(`eigvals(${literal(chain)})`), exact);
  });
});

describe('eigenvectors', () => {
  test.each([
    ['identity(3)', '[[1, 0, 0], [0, 1, 0], [0, 0, 1]]'],
    ['[[7, 0], [0, 4]]', '[[0, 1], [1, 0]]'],
    [
      '[[2, -1, 0], [-1, 2, -1], [0, -1, 2]]',
      '[[0.5, 0.7071, -0.5], [0.7071, 0, 0.7071], [0.5, -0.7071, -0.5]]',
    ],
    ['[[0, -1], [1, 0]]', '[[0.7071, 0.7071], [0.7071i, -0.7071i]]'],
  ])('of %s lead with a real, positive component', async (matrix, text) => {
    expect(await textOf(`eigvecs(${matrix})`, { digits: 4 })).toBe(text);
  });

  test('carry their eigenvalues, and warn where there are too few', async () => {
    const { text, details, warnings } = await successOf('eigvecs([[3, 1], [-1, 1]])', { digits: 4 });
    expect(text).toBe('[[0.7071, 0.7071], [-0.7071, -0.7071]]');
    expect(details).toEqual({ eigenvalues: [2, 2] });
    expect(warnings).toEqual([expect.stringContaining('too few independent eigenvectors')]);
  });

  test('of a symmetric matrix are at right angles, where eigenvalues repeat too', async () => {
    const ones = literal(square(6, () => 1));
    expect(await valueOf(`V = eigvecs(${ones}); norm(transpose(V)*V - identity(6))`)).toBeLessThan(1e-14);
  });

  test('satisfy A·v = λ·v at the largest size', async () => {
    const rows = square(32, (row, col) => Math.sin((row * 32 + col) ** 2));
    expect(await totalMiss(literal(rows), 32)).toBeLessThan(1e-12);
  });

  test('satisfy A·v = λ·v for general, symmetric and complex matrices', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 8 }),
        fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 64, maxLength: 64 }),
        fc.constantFrom('0', '1', '(-1)', '2i'),
        async (size, cells, mirror) => {
          const rows = literal(square(size, (row, col) => cells[row * size + col]));
          expect(await totalMiss(`${rows} + ${mirror}*transpose(${rows})`, size)).toBeLessThan(1e-12);
        },
      ),
      { seed: 20270107, numRuns: 120 },
    ));
});
