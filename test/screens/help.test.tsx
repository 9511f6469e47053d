import { screen } from 'expo-router/testing-library';

import { fill, launchApp, press, settle } from '../support/phone';
import { userFunction } from '../support/records';

test('a word is found by what it does, and its example goes to the Calculator', async () => {
  await launchApp('/help');
  await fill('Search words', 'determinant');
  expect(screen.getByRole('heading', { name: /^det\(/ })).toBeOnTheScreen();
  await press(/^Insert det\(/);
  expect(screen).toHavePathname('/');
  expect(screen.getByLabelText('Expression')).toHaveDisplayValue(/^det\(/);
});

test('a search that finds nothing offers the whole list again', async () => {
  await launchApp('/help');
  await fill('Search words', 'zzz');
  await press('Show all words');
  expect(screen.getByLabelText('Search words')).toHaveDisplayValue('');
});

test('samples are filtered by topic', async () => {
  await launchApp('/help');
  await press('Samples', 'tab');
  await press('Chemistry', 'radio');
  expect(screen.getByText('pH of a weak acid')).toBeOnTheScreen();
  expect(screen.queryByText('Fibonacci numbers')).toBeNull();
});

test('a search looks past the chosen topic', async () => {
  await launchApp('/help');
  await press('Matrices', 'radio');
  expect(screen.queryByRole('heading', { name: 'abs(x)' })).toBeNull();
  await fill('Search words', 'average');
  expect(screen.getByRole('heading', { name: /^mean\(/ })).toBeOnTheScreen();
});

test("a sample shows its answer, and says which of the user's definitions it would replace", async () => {
  await launchApp('/help', { stored: { functions: [userFunction('steps', '2x')] } });
  await press('Samples', 'tab');
  await settle();
  expect(screen.getByText('= 3628800')).toBeOnTheScreen();
  expect(screen.getByText(/Replaces your/)).toHaveTextContent("Replaces your 'steps'");
});
