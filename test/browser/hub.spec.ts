import { expect, expectAccessible, openApp, test } from '../support/browser';

test('acceptance 12: Macros only says that it is unavailable', async ({ page }) => {
  await openApp(page, '/tools', { settings: { theme: 'dark' } });
  await page.getByRole('button', { name: /Macros/ }).click();
  await expect(page.getByRole('status')).toContainText('Temporarily unavailable');
  await expect(page).toHaveURL('/tools');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
});
