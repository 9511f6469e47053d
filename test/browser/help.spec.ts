import { button, expect, expectAccessible, openApp, result, test } from '../support/browser';

test('a sample is inserted into the Calculator and runs there', async ({ page }) => {
  await openApp(page, '/help');
  await page.getByRole('tab', { name: 'Samples' }).click();
  await expectAccessible(page);
  await button(page, 'Insert Steps of a Collatz sequence').click();
  await expect(result(page)).toContainText('111');
});

test('tips unfold and fold from the keyboard', async ({ page }) => {
  await openApp(page, '/help');
  await page.getByRole('tab', { name: 'Tips' }).press('Space');
  await expect(button(page, 'Insert 200 + 10%')).toBeHidden();
  await button(page, 'First steps').press('Enter');
  await expect(button(page, 'Insert 200 + 10%')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'First steps').press('Enter');
  await expect(button(page, 'Insert 200 + 10%')).toBeHidden();
});
