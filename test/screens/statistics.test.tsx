import { screen } from 'expo-router/testing-library';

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
