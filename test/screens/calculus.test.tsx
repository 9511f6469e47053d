import { screen } from 'expo-router/testing-library';

import { useHistory } from '@/stores/history';

import { fill, launchApp, press, settle } from '../support/phone';
import { userFunction, variable } from '../support/records';

const VERBS = { solver: 'Solve', integrate: 'Integrate', series: 'Calculate' };
const result = () => screen.getByLabelText('Result');

async function run(tool: keyof typeof VERBS, fields: Record<string, string>, stored = {}) {
  await launchApp(`/tools/${tool}`, { stored });
  for (const [label, text] of Object.entries(fields)) await fill(label, text);
  await press(VERBS[tool]);
  await settle();
}

test('the solver suggests the variable, uses definitions, and saves its line', async () => {
  const stored = { variables: [variable('g', '10')], functions: [userFunction('half', 'x/2')] };
  await run('solver', { Equation: 'half(g t^2) = 45', 'Bracket from': '0', 'Bracket to': '2g' }, stored);
  expect(screen.getByLabelText('Variable')).toHaveDisplayValue('t');
  expect(result()).toHaveTextContent('Root, t3');
  expect(screen.getByLabelText('Residual: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Iterations: \d+$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/root marked at 3$/)).toBeOnTheScreen();
  await press('Save to history');
  expect(useHistory.getState().records).toMatchObject([
    { input: 'solve(half(g t^2) = 45, t, 1, 0, 2g)', resultText: '3', kind: 'solve' },
  ]);
});

test('a variable that was typed stays, even one that hides a constant', async () => {
  await run('solver', { Variable: 'e', Equation: '1 - e^2 = 0.64' });
  expect(result()).toHaveTextContent('Root, e0.6');
});

test('no convergence comes with what to try, and goes when the form changes', async () => {
  await run('solver', { Equation: 'x^2 + 1 = 0' });
  expect(result()).toHaveTextContent(/No convergence.*Try another guess/);
  await fill('Equation', 'x^2 - 1 = 0');
  expect(screen.queryByLabelText('Result')).toBeNull();
});

test('an integral to infinity keeps its trailing zeros', async () => {
  await run('integrate', { 'f(x)': 'exp(-2x)', 'Lower bound': '0', 'Upper bound': '∞' });
  expect(result()).toHaveTextContent('Integral0.5000000000');
  expect(screen.getByLabelText(/^Error estimate: [\d.]+e-1\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Evaluations: \d+$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/area from 0 to Infinity shaded/)).toBeOnTheScreen();
});

test('an infinite series says that it converged, and that its limit was extrapolated', async () => {
  await run('series', { 'Term in k': '1/(k^2 + k)' });
  expect(result()).toHaveTextContent('Sum1');
  for (const label of [
    'Converged: Yes',
    'Limit extrapolated: Yes',
    /^Partial result: 0\.9999/,
    /partial sums/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a divergent series still shows its partial result', async () => {
  await run('series', { 'Term in k': '10^k' });
  expect(result()).toHaveTextContent(/Not converged/);
  for (const label of ['Converged: No', 'Terms used: 308', 'Partial result: 1.111111111e308']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a finite product says nothing of convergence', async () => {
  await run('series', { 'Term in k': 'k', End: '6' });
  await press('Product', 'radio');
  await press('Calculate');
  expect(result()).toHaveTextContent('Product720');
  expect(screen.queryByLabelText(/Converged/)).toBeNull();
});

const UNIT_RANGE = { 'Lower bound': '0', 'Upper bound': '1' };

test('a formula in a stored variable, without x, is said to be constant', async () => {
  await run('integrate', { 'f(x)': 't^2', ...UNIT_RANGE }, { variables: [variable('t', '3')] });
  expect(screen.getByText(/has no x: 't' is taken from your definitions/)).toBeOnTheScreen();
});

test.each([
  ['solver', {}, 'Enter an equation'],
  ['solver', { Equation: 'x + y = 1' }, "Unknown name 'y'"],
  ['solver', { Equation: '2 = 3' }, "The equation doesn't contain x"],
  ['solver', { Equation: 'x = 1', Variable: 'to' }, "'to' is reserved"],
  ['solver', { Equation: 'x = 3', 'Bracket from': '2' }, 'Enter both ends'],
  ['solver', { Equation: 'x = 3', 'Bracket from': '2', 'Bracket to': '4' }, 'Must lie inside the bracket'],
  ['integrate', { 'f(x)': 'x', 'Lower bound': '0' }, 'Enter a number'],
  ['integrate', { 'f(x)': 'x', ...UNIT_RANGE, Tolerance: '0' }, 'Must be above 0'],
  ['integrate', { 'f(x)': 'sin(x) = 0.5', ...UNIT_RANGE }, "no '='"],
  ['series', { 'Term in k': '1/i^2', End: '10' }, 'Count with k'],
  ['series', { 'Term in k': 'k', Start: '1.5' }, 'Must be a whole number'],
  ['series', { 'Term in k': 'k', End: '0' }, "Can't be below the start"],
  ['series', { 'Term in k': 'k', End: '1000001' }, 'at most 1,000,000 terms'],
] as const)('%s with %j says "%s" and keeps the form', async (tool, fields, message) => {
  await run(tool, fields);
  expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
  expect(screen.queryByLabelText('Result')).toBeNull();
  for (const [label, text] of Object.entries(fields))
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});
