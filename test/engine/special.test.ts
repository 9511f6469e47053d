import { expectAnswer } from '../support/calculus';
import { errorOf, successOf, valueOf } from '../support/engine';

test.each([
  ['gamma(3.5)', '15*sqrt(pi)/8'],
  ['gamma(-1.5)', '4*sqrt(pi)/3'],
  ['gamma(40.25)*gamma(-39.25)', 'pi*sqrt(2)'],
  ['2.5!', 'gamma(3.5)'],
  ['lgamma(151)', 'ln(150!)'],
  ['lgamma(1 + 2^-50)', '-0.5772156649015329*2^-50'],
  ['erf(1e-200)', '2e-200/sqrt(pi)'],
  ['erf(0.7)', '2/sqrt(pi)*sum((-1)^k*0.7^(2k + 1)/(k!*(2k + 1)), k, 0, 30)'],
  ['erfc(20)', 'exp(-400)/(20*sqrt(pi))*sum((-1)^k*(2k - 1)!!/800^k, k, 0, 10)'],
  ['erfc(-2)', '1 + erf(2)'],
  ['nCr(160, 70)', '160!/(70!*90!)'],
])('%s is %s', (line, answer) => expectAnswer(line, answer, 1e-13));

test.each([
  ['nCr(56, 28)', 7648690600760440],
  ['nCr(3, 5)', 0],
  ['nPr(18, 18)', 6402373705728000],
  ['25!', 1.5511210043330986e25],
])('%s is exact', async (line, value) => {
  expect(await valueOf(line)).toBe(value);
});

test.each(['gamma(172)', 'nCr(5000, 2500)'])('%s warns of its overflow', async (line) => {
  expect(await successOf(line)).toMatchObject({
    value: Infinity,
    warnings: [expect.stringMatching(/overflow/i)],
  });
});

test.each([
  ['gamma(-3)', 'not defined'],
  ['nCr(4.5, 2)', 'whole number'],
  ['nPr(-1, 1)', '0 or more'],
])('%s is refused', async (line, cause) => {
  expect((await errorOf(line)).message).toContain(cause);
});
