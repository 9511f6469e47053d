import { createFieldReader } from '@/lib/tools/form';
import { prepareFit } from '@/lib/tools/fit';
import { bodyOf, equationOf, preciseCurve } from '@/lib/tools/fit-formula';

import { outcomeOf, successOf, valueOf } from '../support/engine';
import { expectNumbers, literal } from '../support/matrices';

const YS = [3.1, 4.4, 7.2, 10.9, 17.5, 26, 41.3, 63.8, 99.1];

describe.each([
  ['small numbers', 0.5, 0.5, 1e-14],
  ['years', 2015, 1, 1e-12],
  ['timestamps', 1_800_000_000, 86_400, 1e-11],
])('over %s', (_, start, step, logXTolerance) => {
  test.each(['linear', 'polynomial', 'exponential', 'power', 'logarithmic'])(
    'the function defined by a %s fit gives the fitted values',
    async (model) => {
      const xs = YS.map((_y, at) => start + at * step);
      const data = xs.map((x, at) => `${x}\t${YS[at]}`).join('\n');
      const request = await prepareFit(
        { data, model, degree: 6 },
        createFieldReader({ definitions: new Map() }, outcomeOf),
      );
      const outcome = await successOf(request.line);
      const fitted = await valueOf([`f(x) = ${bodyOf(preciseCurve(request, outcome))}`, `f(${literal(xs)})`]);
      // A steep curve in ln(x) magnifies the rounding of x itself.
      const tolerance = ['power', 'logarithmic'].includes(model) ? logXTolerance : 1e-14;
      expectNumbers(
        fitted.map((y, at) => y + outcome.details.residuals[at]),
        YS,
        tolerance,
      );
    },
  );
});

test.each([
  [{ model: 'polynomial', coefficients: [-1, 0, 2.5e-9, -4] }, 'y = −x³ + 2.5e-9·x − 4'],
  [{ model: 'linear', coefficients: [0, 0] }, 'y = 0'],
  [{ model: 'exponential', coefficients: [3, -0.5], origin: -40 }, 'y = 3 · e^(−0.5·u) where u = x + 40'],
  [{ model: 'power', coefficients: [2, 2.5] }, 'y = 2·x^2.5'],
  [{ model: 'logarithmic', coefficients: [0, -1] }, 'y = −ln(x)'],
])('%j reads as %s', (curve, text) => {
  expect(equationOf(curve, { digits: 10, notation: 'auto' }).replace(/\s/g, ' ')).toBe(text);
});
