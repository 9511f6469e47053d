import { INTEGRAL_EXAMPLES, SERIES_EXAMPLES, SOLVER_EXAMPLES } from '@/constants/calculus-examples';
import { createFieldReader } from '@/lib/tools/form';
import { BLANK_INTEGRAL_FORM, integralRange, prepareIntegral, probeLine } from '@/lib/tools/integrate';
import { BLANK_SERIES_FORM, partialResults, prepareSeries, termsLine } from '@/lib/tools/series';
import { BLANK_SOLVER_FORM, prepareSolver } from '@/lib/tools/solver';

import { outcomeOf, valueOf } from '../support/engine';

const read = createFieldReader({ definitions: new Map() }, (line) => outcomeOf(line));

test('every example runs with no warning, and only the harmonic series is refused', async () => {
  const requests = await Promise.all([
    ...SOLVER_EXAMPLES.map(({ fields }) => prepareSolver(fields, read)),
    ...INTEGRAL_EXAMPLES.map(({ fields }) => prepareIntegral({ ...BLANK_INTEGRAL_FORM, ...fields }, read)),
    ...SERIES_EXAMPLES.map(({ fields }) => prepareSeries(fields, read)),
  ]);
  const remarks = [];
  for (const { line } of requests) {
    const outcome = await outcomeOf(line, { timeoutMs: 30_000 });
    remarks.push(...(outcome.ok ? outcome.warnings : [line]));
  }
  expect(remarks).toEqual(['sum(1/k, k, 1, inf)']);
});

test.each(['x + 1 = 2 - x', 'x + 1 == 2 - x', '(2x = 1)', 'if(x = 5, 10, 0) = 1', '(2x) - (1)'])(
  'the solver plots %s as the difference of its sides',
  async (equation) => {
    const { expression } = await prepareSolver({ ...BLANK_SOLVER_FORM, equation }, read);
    expect(await valueOf(['x = 5', expression])).toBe(9);
  },
);

test('an infinite range is plotted where its area is, at any scale', async () => {
  const form = { ...BLANK_INTEGRAL_FORM, integrand: 'normpdf(x, 5e-20, 4e-21)', lower: 'inf', upper: '-inf' };
  const request = await prepareIntegral(form, read);
  const { min, max } = integralRange(request.bounds, (await valueOf(probeLine(request))) as number[]);
  expect([min > 1e-20 && min < 4e-20, max > 6e-20 && max < 9e-20]).toEqual([true, true]);
});

test('partial products start at the first index, and stop once they have settled', async () => {
  const request = await prepareSeries(
    { ...BLANK_SERIES_FORM, operation: 'product', term: '1 + 4^-k', start: '0' },
    read,
  );
  const { xs, ys } = partialResults(request, (await valueOf(termsLine(request, 40))) as number[]);
  expect(ys.slice(0, 2)).toEqual([2, 2.5]);
  expect(xs).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test.each(['f(x) = 3x^2', 'y=3x^2', '3x^2 dx', '3x^2dx', '3x²dx', 'g(x) = (3x^2)dx '])(
  '%s integrates as 3x^2',
  async (integrand) => {
    const { line } = await prepareIntegral(
      { ...BLANK_INTEGRAL_FORM, integrand, lower: '0', upper: '2' },
      read,
    );
    expect(await valueOf(line)).toBeCloseTo(8, 12);
  },
);
