import { expectAnswer } from '../support/calculus';
import { errorOf, successOf, textOf, valueOf } from '../support/engine';

test('gives the root, the iterations and the residual', async () => {
  const { value, details, warnings } = await successOf('solve(x^3 = 5, x, 1)');
  expect(value).toBeCloseTo(Math.cbrt(5), 14);
  expect(details.iterations).toBeGreaterThan(0);
  expect(details.iterations).toBeLessThan(10);
  expect(details.residual).toBeLessThan(1e-12);
  expect(warnings).toEqual([]);
});

test.each([
  ['solve(const.me*v^2/2 = 1e-19, v, 1)', 'sqrt(2e-19/const.me)'],
  ['solve(x^2 = 3, x, 1e30)', 'sqrt(3)'],
  ['solve(ln(x) = -200, x, 1)', 'exp(-200)'],
  ['solve(exp(x) = 2, x, 1000)', 'ln(2)'],
  ['solve(1e12 + x = 2e12, x, 1)', '1e12'],
  ['solve(cos(x) = 0.5, x, 0.01)', 'pi/3'],
  ['solve(sin(1e6 x) = 0.5, x, 0)', 'pi/6e6'],
  ['solve(1/(x - 1.25) = 1e4, x, 0)', '1.2501'],
  ['solve(sqrt(2 - x^2), x, 1)', 'sqrt(2)'],
  ['solve(abs(x - pi), x, 1)', 'pi'],
  ['solve(nroot(x - 2, 9), x, 1)', '2'],
  ['solve((x - pi)^7, x, 100)', 'pi'],
  ['solve((x - 1.1)^2*exp(-x), x, 6)', '1.1'],
  ['solve(cos(x) = 1, x, 6)', '2pi'],
  ['solve(cos(x) = 1, x, 0.5)', '0'],
  ['solve(x^2 = 4, x, 0.1, [1, -3])', '-2'],
  ['solve(x^2 = 4, x, 0, -inf, 0)', '-2'],
  ['solve(integrate(1/t, t, 1, x) = -3, x, 1)', 'exp(-3)'],
  ['solve(diff(t^t, t, x), x, 1)', '1/e'],
])('%s is %s', (line, answer) => expectAnswer(line, answer));

test.each([
  ['solve(0.1x + 0.3 = 0.7, x, 50)', 4],
  ['solve(x^3 - 3.3x^2 + 3.63x - 1.331, x, 6)', 1.1],
])('%s is exactly %d', async (line, root) => expect(await valueOf(line)).toBe(root));

test('warns where rounding leaves few digits of a root', async () => {
  const { value, warnings } = await successOf('solve(x^3 - 3pi x^2 + 3pi^2*x - pi^3, x, 1)');
  expect(value).toBeCloseTo(Math.PI, 4);
  expect(warnings).toEqual([expect.stringMatching(/certain to only about [45] digits/)]);
});

test.each([
  ['solve(x^2 + 1e-60, x, 3)', 'no real root'],
  ['solve(abs(x - 1) + 1e-10, x, 3)', 'no real root'],
  ['solve(x^2 = 4, x, 3, 2.000000001, 4)', 'another bracket'],
  ['solve(1/(x - 2.5), x, 1, 0, 4)', 'a jump or a pole'],
  ['solve(atan(x) = pi/2, x, 1)', 'whole stretch'],
  ['solve(2(x + 1) = 2x + 2, x, 1)', 'whole stretch'],
  ['solve((x^2 - 4)/(x - 2) = 4, x, 0)', 'another guess'],
  ['solve((1 + 1/x)^x = e, x, 1)', 'another guess'],
  ['solve((x + 1)^2 - x^2 - 2x, x, 1)', 'another guess'],
])('%s has no root, and the hint says "%s"', async (line, hint) => {
  expect(await errorOf(line)).toMatchObject({
    message: 'No convergence',
    hint: expect.stringContaining(hint),
  });
});

test.each([
  ['solve(x = 1, x, 5, 0, 2)', 'The guess must lie inside the bracket'],
  ['solve(x = 1, x, 0, 2)', 'A bracket needs two ends'],
  ['solve(x = 1, x, inf)', 'The guess must be finite'],
  ['solve(x = q, x, 0)', "Unknown name 'q'"],
])('%s is refused', async (line, message) => expect((await errorOf(line)).message).toContain(message));

test('warns where rounding in the formula has moved a root, but not where the formula ripples', async () => {
  const { value, warnings, details } = await successOf('solve(12000r/(1 - (1 + r)^-12) = 1000.01, r, 0.01)');
  expect(warnings).toEqual([expect.stringContaining('certain to only')]);
  expect(Math.abs(Number(value) - 1.5384571992148324e-6)).toBeLessThan(Number(details.error));
  expect((await successOf('solve(x - 0.3sin(x) = 5000, x, 5000)')).warnings).toEqual([]);
});

test("works inside a user's function, and follows the angle unit", async () => {
  expect(await textOf(['angle(y) = solve(sin(a) = y, a, 10)', 'angle(0.5)'], { angleUnit: 'deg' })).toBe(
    '30',
  );
});

test.each([
  'x - floor(x) = 1, x, 2.5',
  'x + floor(x) = 1, x, 0.5',
  'mod(x, pi) = pi, x, 2',
  '1/ln(x), x, 0.5',
  'exp(-1/(x - 2)^2), x, 3',
])('solve(%s) only tends to a root, and is refused', async (args) =>
  expect((await errorOf(`solve(${args})`)).message).toBe('No convergence'),
);

test.each([
  ['solve(x + floor(x) = 2, x, 1.5)', '1'],
  ['solve(mod(x, pi), x, 3.5)', 'pi'],
  ['solve(integrate(1/sqrt(t), t, 0, x) = 4, x, 1)', '4'],
])('%s has a root beside its jump or pole', (line, answer) => expectAnswer(line, answer));

test("a loan's tiny rate is within its stated error", async () => {
  for (let rate = 2e-7; rate < 1e-4; rate *= 1.2) {
    const payment = (9000 * rate) / -Math.expm1(-48 * Math.log1p(rate));
    const { value, details } = await successOf(`solve(9000r/(1 - (1 + r)^-48) = ${payment}, r, 0.01)`);
    expect(Math.abs(Number(value) - rate)).toBeLessThan(Math.max(Number(details.error), 1e-9 * rate));
  }
});
