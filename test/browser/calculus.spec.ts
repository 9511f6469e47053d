import type { Page } from '@playwright/test';

import {
  button,
  expect,
  expectAccessible,
  field,
  openApp,
  result,
  storedCollection,
  test,
} from '../support/browser';

async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
}

async function figure(page: Page, label: string) {
  const name = await page.getByRole('listitem', { name: label }).getAttribute('aria-label');
  return Number(name!.split(': ')[1]);
}

async function expectPlot(page: Page, description: RegExp) {
  const shapes = page.getByRole('img', { name: description }).getByTestId('plot-canvas').locator('div');
  await expect.poll(() => shapes.count()).toBeGreaterThan(15);
}

test('acceptance 5: the integral of sin(x) over 0…π', async ({ page }) => {
  await openApp(page, '/tools/integrate');
  await fillIn(page, { 'f(x)': 'sin(x)', 'Lower bound': '0', 'Upper bound': 'π' });
  await button(page, 'Integrate').click();
  await expect(result(page)).toContainText('2.000000000');
  expect(await figure(page, 'Error estimate')).toBeLessThan(1e-9);
  expect(await figure(page, 'Evaluations')).toBeGreaterThanOrEqual(15);
  await expectPlot(page, /area from 0 to 3.142 shaded/);
  await expectAccessible(page);
});

test('acceptance 6: the root of x^2 - 2 = 0, by keyboard', async ({ page }) => {
  await openApp(page, '/tools/solver', { settings: { theme: 'dark' } });
  await fillIn(page, { Equation: 'x^2 - 2 = 0', 'Initial guess': '1' });
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText('1.41421356');
  expect(await figure(page, 'Residual')).toBeLessThan(1e-12);
  await expectPlot(page, /root marked at 1.414/);
  await expectAccessible(page);
});

test('the harmonic series is not converged, and shows how far it got', async ({ page }) => {
  await openApp(page, '/tools/series', { settings: { theme: 'high-contrast' } });
  await button(page, 'Example: Harmonic').click();
  await button(page, 'Calculate').click();
  await expect(result(page)).toContainText('Not converged');
  expect(await figure(page, 'Partial result')).toBeCloseTo(Math.log(1e6) + 0.5772, 3);
  await expectPlot(page, /partial sums/);
  await expectAccessible(page);
});

test('a stray comma gets a message under its field, and the form keeps what was typed', async ({ page }) => {
  await openApp(page, '/tools/integrate');
  await fillIn(page, { 'f(x)': 'x', 'Lower bound': '0,5', 'Upper bound': '1' });
  await button(page, 'Integrate').click();
  await expect(field(page, 'Lower bound')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert')).toContainText(/comma|decimal/i);
  await expect(field(page, 'Lower bound')).toHaveValue('0,5');
  await expectAccessible(page);
  await field(page, 'Lower bound').fill('0.5');
  await button(page, 'Integrate').click();
  await expect(result(page)).toContainText('0.3750000000');
});

for (const [tool, fields, answer] of [
  ['solver', { Equation: '2^n = 10 # doublings' }, '3.321928095'],
  ['integrate', { 'f(x)': '1/(1 + x²', 'Lower bound': '−∞', 'Upper bound': '∞' }, '3.141592654'],
  ['series', { 'Term in k': '1/k!', Start: '0' }, '2.718281828'],
] as const) {
  test(`a line saved from ${tool} gives the same answer in the Calculator`, async ({ page }) => {
    await openApp(page, `/tools/${tool}`);
    await fillIn(page, fields);
    await page.keyboard.press('Enter');
    await expect(result(page)).toContainText(answer);
    await button(page, 'Save to history').click();
    await expect.poll(() => storedCollection(page, 'history')).toHaveLength(1);
    await openApp(page, '/history');
    await page.getByText(answer).first().click();
    await expect(field(page, 'Expression')).toHaveValue(/^(solve|integrate|sum)\(/);
    await expect(result(page)).toContainText(answer);
  });
}
