import { expectAnswer } from '../support/calculus';
import { errorOf, successOf, valueOf } from '../support/engine';

const PATIENT = { timeoutMs: 30_000 };

test('says when a limit was extrapolated, and from which partial sum', async () => {
  expect(Object.keys((await successOf('sum(1/3^k, k, 0, inf)')).details)).toEqual(['terms']);
  const { details } = await successOf('sum(1/(4k^2 - 1), k, 1, inf)');
  expect(details.extrapolated).toBe(1);
  expect(details.partial).toBeCloseTo(Number(await valueOf(`sum(1/(4k^2 - 1), k, 1, ${details.terms})`)), 14);
});

test.each([
  ['sum(1/k^4, k, 1, inf)', 'pi^4/90'],
  ['sum(0.999^k, k, 0, inf)', '1000'],
  ['sum(1/(k(k + 1)), k, 1000, inf)', '0.001'],
  ['sum(1/(k + 800)^2, k, 1, inf)', 'pi^2/6 - sum(1/k^2, k, 1, 800)'],
  ['sum(cos(2pi k/3)/k, k, 1, inf)', '-ln(3)/2'],
  ['sum(cos(k)/k^2, k, 1, inf)', 'pi^2/6 - pi/2 + 1/4'],
  ['sum(i^k/k, k, 1, inf)', '-ln(1 - i)'],
  ['sum((0.5 + 0.5i)^k, k, 0, inf)', '1 + i'],
  ['sum((-1)^k*pi^(2k + 1)/(2k + 1)!, k, 0, inf)', '0'],
  ['sum((k - 1)/2^k, k, 0, inf)', '0'],
  ['sum(if(k < 50000, 1/k^2, 0), k, 1, inf)', 'sum(1/k^2, k, 1, 49999)'],
  ['sum(poisspdf(k, 3) + poisspdf(k, 400), k, 0, inf)', '2'],
  ['sum(sum(1/j, j, 1, k)/2^k, k, 1, inf)', '2ln(2)'],
  ['sum((-1)^k*nCr(40, k), k, 0, 40)', '0'],
  ['sum(exp(2pi i k/7), k, 0, 6)', '0'],
  ['prod((k^3 - 1)/(k^3 + 1), k, 2, inf)', '2/3'],
  ['prod(1 - 2.25/k^2, k, 1, inf)', '-2/(3pi)'],
  ['prod(1 + i/k^2, k, 1, inf)', 'sinh(pi sqrt(i))/(pi sqrt(i))'],
  ['prod(1 - 1/k, k, 2, inf)', '0'],
  ['prod(-0.9, k, 1, inf)', '0'],
  ['prod(1 + i k, k, 1, 3)', '-10'],
  ['prod(if(k <= 200, k, 1/(k - 200)), k, 1, 400)', '1'],
])('%s is %s', (line, answer) => expectAnswer(line, answer, 1e-12));

test.each([
  ['sum(1/(k*ln(k)), k, 2, inf)', 'diverges'],
  ['sum(sin(k), k, 1, inf)', 'diverges'],
  ['sum((-1)^k*(1e-6 + 1/k), k, 1, inf)', 'diverges'],
  ['sum(1/k^2 + 1e-9/k, k, 1, inf)', 'diverges'],
  ['prod(1/2^k - 1, k, 1, inf)', 'diverges'],
  ['prod(1 - 1/(k^2 + 1e14), k, 1, inf)', 'too slowly'],
  ['sum(1.01^k/k^10, k, 1, inf)', 'no finite value'],
  ['sum(k!/100^k, k, 0, inf)', 'no finite value'],
  ['sum(1/(k - 50)^2, k, 1, inf)', 'Term number 50 has no finite value'],
  ['sum(1/ln(k!), k, 2, inf)', 'overflows'],
  ['sum((-25)^k/k!, k, 0, inf)', 'only rounding is left'],
])('%s is refused, and the hint says "%s"', async (line, hint) => {
  expect(await errorOf(line, PATIENT)).toMatchObject({
    message: 'Not converged',
    hint: expect.stringContaining(hint),
  });
});

test.each([
  ['sum((-20)^k/k!, k, 0, 100)', 'The terms cancel, so the sum is 0 only to within 5e-7'],
  ['sum((-15)^k/k!, k, 0, 100)', 'The sum is certain to only about 2 digits'],
])('%s warns "%s"', async (line, warning) => expect((await successOf(line)).warnings).toEqual([warning]));

test('settles for fewer digits at the cap', () =>
  expectAnswer('sum(1/(k + 18.5)^1.15, k, 0, inf)', '4.321238499272731'));

test('a refusal carries the partial result after a million terms', async () => {
  expect((await errorOf('sum(2k - 1, k, 1, inf)', PATIENT)).details).toEqual({ partial: 1e12, terms: 1e6 });
});

test.each([
  ['sum(inf, k, 1, 3)', []],
  ['prod(-inf, k, 1, 3)', []],
  ['sum(1/k, k, 0, 3)', ['Division by zero']],
  ['1/0; sum(1e308, k, 1, 3)', ['Division by zero', 'Overflow']],
  ['prod(k, k, 1, 200)', ['Overflow']],
  ['sum((-1)^k*inf, k, 1, 3)', ['no defined value']],
])('%s warns only of what happened', async (line, parts) =>
  expect((await successOf(line)).warnings).toEqual(parts.map((part) => expect.stringContaining(part))),
);
