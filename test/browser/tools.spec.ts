import type { Locator, Page } from '@playwright/test';

import { button, expect, field, openApp, result, storedCollection, test } from '../support/browser';

const JOBS = [
  { tool: 'solver', typed: { Equation: 'cos(t) = t/3' }, verb: 'Solve' },
  {
    tool: 'integrate',
    typed: { 'f(x)': 'x exp(-x^3', 'Lower bound': '0', 'Upper bound': 'inf' },
    verb: 'Integrate',
  },
  { tool: 'series', typed: { 'Term in k': '1/k^3' }, verb: 'Calculate' },
  { tool: 'matrix', typed: { 'A row 1, column 1': '3/7', 'A row 2, column 2': '2+i' }, verb: 'Calculate' },
  { tool: 'fit', typed: { Data: '1;2,5\n2;4,1\n4;9,7' }, verb: 'Fit' },
  { tool: 'units', typed: { Value: '-2/3' }, verb: 'Swap units' },
];

async function tabTo(page: Page, target: Locator) {
  for (let presses = 0; presses < 40; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

for (const { tool, typed, verb } of JOBS) {
  test(`${tool} works by keyboard alone, and its line gives the same answer in the Calculator`, async ({
    page,
  }) => {
    await openApp(page, `/tools/${tool}`);
    for (const [label, text] of Object.entries(typed)) {
      await tabTo(page, field(page, label));
      await page.keyboard.insertText(text);
    }
    for (const name of [verb, 'Save to history', 'Use in calculator']) {
      await tabTo(page, button(page, name));
      await page.keyboard.press('Enter');
    }
    await expect(field(page, 'Expression')).toBeFocused();
    await page.keyboard.press('Enter');

    await expect.poll(() => storedCollection(page, 'history')).toHaveLength(2);
    const [again, { input, resultText }] = await storedCollection(page, 'history');
    expect(again).toMatchObject({ input, resultText });
  });
}

test('a result, and its having been saved, outlast a rotation but not an edit', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, '/tools/solver');
  await button(page, 'Example: Square root').click();
  await button(page, 'Solve').click();
  await button(page, 'Save to history').click();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await result(page).boundingBox())?.x).toBeGreaterThan(400);
  await expect(result(page)).toContainText('1.414213562');
  await expect(button(page, 'Saved')).toBeDisabled();

  await field(page, 'Initial guess').fill('-1');
  await expect(result(page)).toBeHidden();
  await button(page, 'Solve').click();
  await expect(button(page, 'Save to history')).toBeEnabled();
});

test('a result goes when the digits change in another tab', async ({ page, context }) => {
  await openApp(page, '/tools/solver');
  await button(page, 'Example: Square root').click();
  await button(page, 'Solve').click();
  await expect(result(page)).toBeVisible();

  const settings = await context.newPage();
  await openApp(settings, '/settings');
  await button(settings, 'Fewer digits').click();
  await expect(result(page)).toBeHidden();
});

for (const [tool, label] of [
  ['fit', 'Data'],
  ['matrix', 'A row 1, column 1'],
  ['graph', 'Function y1'],
]) {
  test(`in ${tool}, an example asks before replacing typed text, but not another example`, async ({
    page,
  }) => {
    await openApp(page, `/tools/${tool}`);
    const examples = page.getByRole('button', { name: /^Example: / });
    await field(page, label).fill('17');
    await examples.first().click();
    await button(page, 'Cancel').click();
    await expect(field(page, label)).toHaveValue('17');

    await examples.first().click();
    await button(page, 'Replace').click();
    await expect(field(page, label)).not.toHaveValue('17');
    const first = await field(page, label).inputValue();
    await examples.nth(1).click();
    await expect(field(page, label)).not.toHaveValue(first);
  });
}
