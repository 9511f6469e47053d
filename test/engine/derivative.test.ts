import { expectAnswer } from '../support/calculus';
import { errorOf, successOf, valueOf } from '../support/engine';

test.each([
  ['x^x, x, 2', '4 + 4ln(2)'],
  ['tan(x), x, 1.5707', '1/cos(1.5707)^2'],
  ['exp(x), x, -700', 'exp(-700)'],
  ['x^3, x, 1e-10', '3e-20'],
  ['1 - exp(-4.9e-18 t), t, 0', '4.9e-18'],
  ['exp(x) - 1 + x, x, 0', '2'],
  ['x + 1e-12 sin(1e12 x), x, 0', '2'],
  ['abs(49x^2 - 2.2x), x, 0.082', '5.836'],
  ['x*floor(x), x, 2.5', '2'],
  ['diff(sin(t), t, x), x, 1', '-sin(1)'],
  ['integrate(exp(-t^2), t, 0, x), x, 1', '1/e'],
  ['solve(y^2 = x, y, 1), x, 0.25', '1'],
])('diff(%s) is %s', (args, answer) => expectAnswer(`diff(${args})`, answer));

test.each([
  ['x^2, x, 3', 6],
  ['sin(x), x, pi/2', 0],
  ['(x - 1)^3, x, 1', 0],
  ['x*abs(x), x, 0', 0],
  ['ln(1 + x) - x, x, 0', 0],
  ['sin(x)^2 + cos(x)^2, x, 1', 0],
  ['max(x, 0), x, -1e-20', 0],
  ['floor(x), x, 1e6 + 0.5', 0],
  ['floor(x)/7, x, 3e7 + 0.5', 0],
  ['0.45ceil(x), x, 7e7 + 0.5', 0],
  ['round(x, 2), x, 12345.678', 0],
])('diff(%s) is exactly %d', async (args, slope) => expect(await valueOf(`diff(${args})`)).toBe(slope));

test.each([
  ['abs(x)/1000 + x, x, 0', 'two sides differ'],
  ['abs(sin(x)), x, pi', 'two sides differ'],
  ['x + sign(x)/1000, x, 0', 'jumps'],
  ['floor(x), x, 1e8', 'jumps'],
  ['1 + x^(3/5), x, 0', 'vertical'],
  ['sin(x)/x, x, 0', 'no finite real value'],
  ['tanh(x), x, 15', 'rounding hides'],
])('diff(%s) is refused, and the hint says "%s"', async (args, hint) => {
  expect(await errorOf(`diff(${args})`)).toMatchObject({
    message: expect.stringContaining('No derivative at'),
    hint: expect.stringContaining(hint),
  });
});

test('warns where rounding leaves few digits', async () => {
  const { value, warnings } = await successOf('diff(1e9 + sin(x), x, 1)');
  expect(value).toBeCloseTo(Math.cos(1), 5);
  expect(warnings).toEqual([expect.stringContaining('certain to only')]);
});
