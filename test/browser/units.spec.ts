import { button, expect, expectAccessible, field, openApp, result, test } from '../support/browser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a value converts, swaps, is copied, and runs again in the Calculator', async ({ page }) => {
  await openApp(page, '/tools/units');
  await page.getByRole('radio', { name: 'Temperature' }).click();
  await field(page, 'Value').fill('200 + 12');
  await expect(result(page)).toContainText('413.6');
  await button(page, 'Swap units').click();
  await button(page, '100 °C, tap to copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('100');
  await expectAccessible(page);

  await button(page, 'To Celsius').click();
  const kelvin = page.getByRole('dialog').getByRole('radio', { name: 'Kelvin' });
  await expect(kelvin).toBeInViewport();
  await expectAccessible(page);
  await kelvin.click();
  await expect(result(page)).toContainText('373.15');

  await button(page, 'Use in calculator').click();
  await expect(field(page, 'Expression')).toHaveValue('(200 + 12) °F to K');
  await expect(result(page)).toContainText('373.15 K');
});

test('faults and warnings are spelled out', async ({ page }) => {
  await openApp(page, '/tools/units', { settings: { theme: 'dark' } });
  await field(page, 'Value').fill('sqrt(-1)');
  await expect(page.getByRole('alert')).toHaveText('Must be a real number');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Temperature' }).click();
  await field(page, 'Value').fill('-300');
  await expect(page.getByRole('alert')).toContainText('Below absolute zero');
  await expectAccessible(page);
});
