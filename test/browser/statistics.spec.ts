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

async function openTab(page: Page, name: string) {
  await openApp(page, '/tools/statistics');
  await page.getByRole('tab', { name }).click();
}

test('acceptance 10: a one-sample t-test rejects at 0.05', async ({ page }) => {
  await openTab(page, 'Tests');
  await field(page, 'Data').fill('5,6,7,8,9');
  await field(page, 'Hypothesised mean μ0').fill('5');
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText('0.047');
  await expect(result(page)).toContainText('Decision: reject at 0.05');
  await expect(page.getByLabel(/^t statistic: 2\.828/)).toBeVisible();
  await expect(page.getByLabel('df: 4')).toBeVisible();
  await expect(page.getByLabel(/^95% confidence interval: 5\.0367\d+ to 8\.9632/)).toBeVisible();
  await expectAccessible(page);
});

for (const [tab, example, verb, answer] of [
  ['Summary', 'Exam marks', 'Summarise', '71.45'],
  ['Distributions', 'Critical t', 'Calculate', '2.262157163'],
  ['Distributions', '14 heads in 20', 'Calculate', '0.05765914917'],
  ['Tests', 'Two batteries', 'Run test', '0.0578423919'],
  ['Tests', 'Before and after', 'Run test', '0.02503101582'],
  ['Tests', 'Opinion poll', 'Run test', '0.01591156369'],
  ['Tests', 'Fair die', 'Run test', '0.3160713092'],
  ['Tests', 'Three fertilisers', 'Run test', '0.02130251935'],
]) {
  test(`"${example}" gives its answer, and so does its saved line`, async ({ page }) => {
    await openTab(page, tab);
    await button(page, `Example: ${example}`).click();
    await button(page, verb).click();
    await expect(result(page)).toContainText(answer);
    await button(page, 'Save to history').click();
    await expect.poll(() => storedCollection(page, 'history')).toHaveLength(1);
    const [{ input }] = await storedCollection(page, 'history');
    await openApp(page, '/');
    await field(page, 'Expression').fill(input);
    await expect(result(page)).toContainText(answer);
  });
}

test('the F distribution gives both tails', async ({ page }) => {
  await openTab(page, 'Distributions');
  await page.getByRole('radio', { name: 'F', exact: true }).click();
  await field(page, 'Numerator df').fill('2');
  await field(page, 'Denominator df').fill('2');
  await field(page, 'Value x').fill('3');
  await button(page, 'Calculate').click();
  await expect(result(page)).toContainText('0.75');
  await expect(page.getByLabel('P(X > 3): 0.25')).toBeVisible();
  await expectAccessible(page);
});

test('100,000 pasted values are summarised', async ({ page }) => {
  await openTab(page, 'Summary');
  await page.evaluate(() =>
    navigator.clipboard.writeText(Array.from({ length: 100_000 }, (_, at) => at).join('\n')),
  );
  await button(page, 'Paste Data').click();
  await expect(page.getByRole('status', { name: 'How Data was read' })).toContainText('100,000 values');
  await button(page, 'Summarise').click();
  await expect(page.getByLabel('Quartile Q1: 24999.75')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Histogram/ })).toBeVisible();
  await expectAccessible(page);
});

test('two long unsaved samples are saved with their test, whose line runs again', async ({ page }) => {
  await openTab(page, 'Tests');
  await page.getByRole('radio', { name: 'Two-sample t' }).click();
  const sample = (first: number) => Array.from({ length: 600 }, (_, at) => first + at).join(' ');
  await field(page, 'First sample').fill(sample(0));
  await field(page, 'Second sample').fill(sample(20));
  await button(page, 'Run test').click();
  await button(page, 'Save to history').click();
  await expect.poll(() => storedCollection(page, 'datasets')).toHaveLength(2);
  await expect.poll(() => storedCollection(page, 'history')).toHaveLength(1);
  const [{ input }] = await storedCollection(page, 'history');
  await openApp(page, '/');
  await field(page, 'Expression').fill(input);
  await expect(result(page)).toContainText('0.04590599');
});
