import { screen } from 'expo-router/testing-library';

import { useFunctions } from '@/stores/functions';

import { fill, launchApp, press } from '../support/phone';

const result = () => screen.getByLabelText('Result');

async function fit(data) {
  await fill('Data', data);
  await press('Fit');
}

beforeEach(() => launchApp('/tools/fit'));

test('a line shows its equation, R², standard errors and residuals', async () => {
  await fit('0, 1\n1, 3\n2, 2\n3, 6');
  expect(result()).toHaveTextContent(/y = 1.4·x \+ 0.9/);
  for (const row of ['R²: 0.7', 'Slope: 1.4 ± 0.6481', 'Intercept: 0.9 ± 1.212', '#3 · x = 2: -1.7'])
    expect(screen.getByLabelText(row)).toBeOnTheScreen();
});

test('another model refits at once, and too few points keep the data', async () => {
  await fit('1, 1\n2, 4\n3, 9');
  await press('Polynomial', 'radio');
  expect(result()).toHaveTextContent(/y = x²$/);
  await press('Degree 3', 'radio');
  expect(result()).toHaveTextContent(/Need at least 4 points/);
  expect(screen.getByLabelText('Data').props.value).toBe('1, 1\n2, 4\n3, 9');
});

test('y at an x says when it is extrapolated, and when there is none', async () => {
  await press('Power', 'radio');
  await fit('1, 3\n4, 6\n9, 9');
  await fill('At x', '10^2');
  expect(screen.getByLabelText('Fitted y')).toHaveTextContent('y = 30');
  expect(screen.getByText(/extrapolated/)).toBeOnTheScreen();
  await fill('At x', '-4');
  expect(screen.getByText(/no finite, real value/)).toBeOnTheScreen();
});

test('"Define as function" checks the name', async () => {
  await fit('1, 5\n2, 3\n3, 1');
  await press('Define as function');
  await fill('Name', 'sin');
  await press('Define');
  expect(screen.getByText("'sin' is reserved")).toBeOnTheScreen();
  await fill('Name', 'trend');
  await press('Define');
  expect(useFunctions.getState().records).toMatchObject([
    { name: 'trend', params: ['x'], body: '-2*x + 7', source: 'fit' },
  ]);
});

test('many residuals come a page at a time', async () => {
  await fit(Array.from({ length: 12 }, (_, x) => `${x}, ${2 * x}`).join('\n'));
  await press('Next residuals');
  expect(screen.getByText('11–12 of 12 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('#12 · x = 11: 0')).toBeOnTheScreen();
});
