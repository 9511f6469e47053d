import { errorOf, successOf } from '@/test/support/engine';

async function expectQuietly(line: string, value: unknown, angleUnit: 'rad' | 'deg' = 'rad') {
  expect(await successOf(line, { angleUnit })).toMatchObject({ value, warnings: [] });
}

test.each([
  ['if(v > 0, gamma(v), 0)', [0, 0, 6]],
  ['if(v = 0, 1, 4/v)', [-2, 1, 1]],
  ['v != 0 and 1/v > 0', [0, 0, 1]],
  ['f(n) = if(n = 0, 1, n f(n - 1)); f(abs(v))', [2, 1, 24]],
])('a list condition spares the cells that chose the other branch: %s', (line, value) =>
  expectQuietly(`v = [-2, 0, 4]; ${line}`, value),
);

test.each([
  ['gamma(v)/sum(v^2)', 0.3],
  ['sort(-v) + v', 6],
  ['A v', 2],
  ['times(A, v)', 2],
  ['share(v)', 2],
  ['rise(v)', 6],
])('the branch %s still sees the whole list', (branch, last) => {
  const functions = 'times(a, b) = a b; share(x) = x/sum(x); rise(x) = x - x[1]';
  return expectQuietly(`v = [-2, 0, 4]; A = 0 identity(3) + 1; ${functions}; if(v > 0, ${branch}, 0)`, [
    0,
    0,
    last,
  ]);
});

test.each([
  ['1234567.1 + 2345678.2 - 3580245.29', 0.01],
  ['4.35*100 - 434.99', 0.01],
  ['1.1^2 - 1.2 - 0.01', 0],
  ['seq(x, x, -pi, pi, pi/25)[26]', 0],
  ['im(prod(1 - e^(2pi i k/7), k, 1, 6))', 0],
  ['acos(0.3/(0.1*3))', 0],
  ['ln(sqrt(2)^2/2)', 0],
  ['ln(0.999999999999999) < 0', 1],
  ['[sin(390°), sin(-750°), cos(90000090°)]', [0.5, -0.5, 0]],
])('%s shows no rounding noise', (line, value) => expectQuietly(line, value));

test.each([
  ['mod(2^60, 7)', 1],
  ['(-7)^101 mod 13', 2],
  ['3^34 mod 10^12', 181699666569],
  ['[2, 3]^100 mod -7', [-5, -3]],
  ['([[1, 1], [1, 0]]^10 mod 7)[1, 1]', 5],
  ['10^16*1 mod 3e15', 1e15],
  ['2^-1 mod 3', 0.5],
])('the remainder of a power is exact: %s', (line, value) => expectQuietly(line, value));

test.each([
  ['n = 3; (n + 1)2^n', 32],
  ['2²3²', 36],
  ['5!=', 120],
  ['212 ºF to ºC', 100],
])('%s is read as it is printed', (line, value) => expectQuietly(line, value));

test.each([
  ['(3^34 + 1) mod 10^12', 'too large for mod'],
  ['7 % -2', 'use mod'],
  ['x = 2; 4 x 10^3', 'An operator is missing'],
  ['4 10^3', 'Two numbers'],
])('%s is refused', async (line, cause) => {
  expect((await errorOf(line)).message).toContain(cause);
});

test("a conversion in a branch that isn't taken doesn't warn", () =>
  expectQuietly('if(rand() < 2, 1, -300 °C to K)', 1));

test('an overflow warns if it is in every sample, and not if it is in some', async () => {
  expect((await successOf('integrate(x^200/200!, x, 0, 30)')).warnings).toEqual([
    expect.stringContaining('0 at every sample'),
    expect.stringContaining('Overflow'),
  ]);
  expect((await successOf('integrate(1/(1 + exp(x)), x, 0, inf)')).warnings).toEqual([]);
});

test('a complex series warns of overflow as a real one does', async () => {
  expect((await successOf('sum(1e308i, k, 1, 2)')).warnings).toEqual([expect.stringContaining('Overflow')]);
});

test('calculus in degrees warns of an angle that varies, wherever it is, and of no other', async () => {
  const line = 'f(x) = sum(sin(k x), k, 1, 3); integrate(f(x), x, 0, 1)';
  expect((await successOf(line, { angleUnit: 'deg' })).warnings).toEqual([
    expect.stringContaining('degrees'),
  ]);
  await expectQuietly('integrate(x sin(30), x, 0, 2)', expect.closeTo(1, 12), 'deg');
});
