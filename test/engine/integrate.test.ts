import { expectAnswer } from '../support/calculus';
import { errorOf, successOf, valueOf } from '../support/engine';

test('gives the value, an error estimate that holds, and the evaluations', async () => {
  const { value, details } = await successOf('integrate(cbrt(x), x, 0, 8)');
  expect(Math.abs(Number(value) - 12)).toBeLessThanOrEqual(Number(details.error));
  expect(details.error).toBeLessThan(12e-10);
  expect(details.evaluations).toBeLessThan(2000);
  expect(await valueOf('integrate(cbrt(x), x, 0, 8, 1e-4).evaluations')).toBeLessThan(
    Number(details.evaluations),
  );
});

test.each([
  ['x^2, x, 3, 0', '-9'],
  ['sin(3x)*cos(5x), x, -pi, pi', '0'],
  ['sin(x), x, 0, 100', '1 - cos(100)'],
  ['2 + sin(x), x, 0, 450', '901 - cos(450)'],
  ['sin(2.7x)/x, x, -inf, inf', 'pi'],
  ['cos(x)/sqrt(x), x, 0, inf', 'sqrt(pi/2)'],
  ['cos(x)/(1 + x^2), x, -inf, 0', 'pi/(2e)'],
  ['x/(x^2 + 1e-16), x, 0, 1', 'ln(1e8)'],
  ['(1 - x)^-0.9, x, 0, 1', '10'],
  ['ln(x)*ln(1 - x), x, 0, 1', '2 - pi^2/6'],
  ['sqrt(tan(x)), x, 0, pi/2', 'pi/sqrt(2)'],
  ['1/cbrt(x - 1), x, 0, 9', '4.5'],
  ['ln(abs(x - 1)), x, 0, 3', '2ln(2) - 3'],
  ['(1 - cos(x))/x^2, x, 0, 0.01', '0.005 - 1e-6/72'],
  ['floor(x), x, 0, 20', '190'],
  ['x + (mod(x, 1) < 0.1), x, 0, 10', '51'],
  ['abs(sin(x)), x, 0, 10pi', '20'],
  ['1/x^2, x, 1, 1e30', '1'],
  ['x*exp(-x), x, 0, 1e99', '1'],
  ['1 + x*exp(-x), x, 0, 1e5', '100001'],
  ['normpdf(x, 437, 0.1), x, 0, 1000', '1'],
  ['normpdf(x, -50, 1) + normpdf(x, 70, 2), x, -inf, inf', '2'],
  ['x*exp(-x) + x*exp(-x/1e9)/1e18, x, 0, inf', '2'],
  ['x > 2 and x < 3, x, -inf, inf', '1'],
  ['if(x < 1e10, x^-1.1, 0), x, 1, inf', '9'],
  ['1/x - 1/(x + 1), x, 1, inf', 'ln(2)'],
  ['ln(1 + 1/x^2), x, 0, inf', 'pi'],
  ['x/sinh(x), x, -inf, inf', 'pi^2/2'],
  ['x^100*exp(-x), x, 0, inf', '100!'],
  ['integrate(1, y, -sqrt(1 - x^2), sqrt(1 - x^2)), x, -1, 1', 'pi'],
  ['sqrt(1 + diff(abs(t), t, x)^2), x, -1, 1', 'sqrt(8)'],
])('integrate(%s) is %s', (args, answer) => expectAnswer(`integrate(${args})`, answer));

test.each([
  ['1/(x^2 - 2), x, 0, 2', 'diverge near 1.414'],
  ['1e12 + 1/x, x, 0, 1', 'diverge near 0'],
  ['1/x, x, 0, 1, 0.5', 'diverge near 0'],
  ['x/(1 + x^2), x, -inf, inf', 'Try a finite bound'],
  ['1/x^2 + 1e-9/x, x, 1, inf', 'Try a finite bound'],
  ['1/(x*ln(x)), x, 2, inf', 'Try a finite bound'],
  ['cos(x)*(0.01 + 1/x), x, 1, inf', 'Try a finite bound'],
  ['(sin(x) + 1e-5)/x, x, 1, inf', 'Try a finite bound'],
  ['cos(x)^2, x, 0, 1e6', '2,000 evaluations'],
])('integrate(%s) is refused, and the hint says "%s"', async (args, hint) => {
  expect(await errorOf(`integrate(${args})`)).toMatchObject({
    message: 'The integral did not converge',
    hint: expect.stringContaining(hint),
  });
});

test.each([
  ['sqrt(1 - x^2), x, 0, 1.001', 'no finite real value near 1'],
  ['normpdf(x, 7654321, 1), x, 0, inf', '0 wherever it was sampled'],
  ['x, x, 0, 1, 0', 'The tolerance must be above 0'],
  ['x, x, 0, i', 'The upper bound must be a real number'],
])('integrate(%s) is refused with "%s"', async (args, message) => {
  expect((await errorOf(`integrate(${args})`)).message).toContain(message);
});

test('spends few samples on a square root at each bound', async () => {
  expect(await valueOf('integrate(sqrt(9 - x^2), x, -3, 3).evaluations')).toBeLessThan(300);
});

test('warns where cancellation leaves few digits', async () => {
  const { warnings } = await successOf('integrate(exp(-x^2)*cos(10x), x, -inf, inf)');
  expect(warnings).toEqual([expect.stringContaining('certain to only')]);
});

test('a long nested integral can be cancelled', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 20);
  const inner = 'integrate(integrate(exp(-x^2 - y^2 - z^2), z, 0, inf), y, 0, inf)';
  const error = await errorOf(`integrate(${inner}, x, 0, inf)`, {
    signal: controller.signal,
    timeoutMs: 30_000,
  });
  expect(error.kind).toBe('cancelled');
});

test('finds a needle at a round place, and warns where every sample is 0', async () => {
  await expectAnswer('integrate(normpdf(x, 700, 0.01), x, 0, 1e4)', '1');
  expect((await successOf('integrate(normpdf(x, 712.3, 0.001), x, 0, 1e4)')).warnings).toEqual([
    expect.stringContaining('0 at every sample'),
  ]);
  expect(await valueOf('integrate(floor(x), x, 0, 1)')).toBe(0);
  await expectAnswer('integrate(0, x, -1e6, 1e6)', '0');
});
