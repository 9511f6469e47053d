import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { fill, launchApp, press } from '../support/phone';

const answer = () => screen.getByLabelText('Result');

beforeEach(() => launchApp('/tools/statistics'));

test('a summary shows its figures and plots, and its data is there for a test', async () => {
  await fill('Data', '9 1 5 3 11 7');
  await press('Summarise');
  expect(screen.getByLabelText('Sample variance: 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quartile Q3: 8.5')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Histogram/)).toBeOnTheScreen();
  await press('Tests', 'tab');
  await fill('Hypothesised mean μ0', '6');
  await press('Run test');
  expect(answer()).toHaveTextContent(/do not reject at 0\.05/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^p-value: 1\. Decision: do not reject at 0\.05/),
  );
});

test('a parameter out of range gets a message, and the mended form runs', async () => {
  await press('Distributions', 'tab');
  await press('Binomial', 'radio');
  await fill('Success chance p', '50');
  await fill('Value x', '3');
  await press('Calculate');
  expect(screen.getByText(/must be from 0 to 1/)).toBeOnTheScreen();
  await fill('Success chance p', '50%');
  await press('Calculate');
  expect(answer()).toHaveTextContent(/0\.171875/);
  expect(screen.getByLabelText('PMF, P(X = 3): 0.1171875')).toBeOnTheScreen();
  expect(screen.getByLabelText('P(X ≥ 3): 0.9453125')).toBeOnTheScreen();
});

test('constant data and a bad significance level are refused, and the data stays', async () => {
  await press('Tests', 'tab');
  await fill('Data', '4, 4, 4');
  await fill('Hypothesised mean μ0', '3');
  await press('Run test');
  expect(answer()).toHaveTextContent(/The data is constant/);
  await fill('Significance level α', '0.95');
  await press('Run test');
  expect(screen.getByText('Must be from 0.001 to 0.2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Data')).toHaveDisplayValue('4, 4, 4');
});

test.each([
  ['7', 'The sd and variance need at least 2 values'],
  ['7 7 7', 'Every value is the same'],
])('the summary of %s says why it has no spread', async (data, reason) => {
  await fill('Data', data);
  await press('Summarise');
  expect(answer()).toHaveTextContent('Mean7');
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('the box plot names an outlier', async () => {
  await fill('Data', '12 14 13 15 11 14 480');
  await press('Summarise');
  expect(await screen.findByLabelText(/whiskers run from 11 to 15.*1 outlier.*480/)).toBeOnTheScreen();
});

test.each([
  ['-inf', '0', 'P(X ≤ 0)0.5'],
  ['1', '1.000000000001', 'P(1 ≤ X ≤ 1.000000000001)2.419707245e-13'],
])('between %s and %s keeps its bounds and its digits', async (from, to, shown) => {
  await press('Distributions', 'tab');
  await press('Between', 'radio');
  await fill('Lower bound', from);
  await fill('Upper bound', to);
  await press('Calculate');
  expect(answer()).toHaveTextContent(shown);
});

test('too few expected counts get a message, and a statistic beyond the picture is pointed out', async () => {
  await press('Tests', 'tab');
  await press('Chi-square fit', 'radio');
  await fill('Observed', '10 20 900');
  await fill('Expected', '1 2');
  await press('Run test');
  expect(screen.getByText('Enter 3 values, one for each observed count')).toBeOnTheScreen();
  await fill('Expected', '1 2 1');
  await press('Run test');
  expect(screen.getByText(/p-value is below 1e-308/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/too far out to show/)).toBeOnTheScreen();
});
