import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { button, expect, field, openApp, result, test } from '../support/browser';

const pageColour = (page) => page.evaluate(() => getComputedStyle(document.body).backgroundColor);

for (const [theme, colorScheme] of [
  ['system', 'dark'],
  ['light', 'dark'],
  ['dark', 'light'],
  ['high-contrast', 'light'],
] as const) {
  test(`the page has the ${theme} theme's colour before the app loads`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page, '/', { settings: { theme } });
    await expect(page.locator('body')).toHaveAttribute('style', /background-color/);
    const loaded = await pageColour(page);
    await page.route('**/*.js', (route) => route.fulfill({ body: '' }));
    await page.reload();
    expect(await pageColour(page)).toBe(loaded);
  });
}

test('once loaded, sheets and tools work without the network', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await button(page, 'More functions').click();
  await page.getByRole('searchbox').fill('gcd');
  await page.getByRole('button', { name: /^gcd/ }).click();
  await expect(field(page, 'Expression')).toHaveValue(/^gcd\(/);
  await button(page, 'Tools').click();
  await page.getByRole('button', { name: /Curve Fit/ }).click();
  await field(page, 'Data').fill('1,3\n2,5\n3,7');
  await button(page, 'Fit').click();
  await expect(result(page)).toContainText(/2.?x.\+.1/);
});

test('the export has at most 720,000 bytes of gzipped script', () => {
  const scripts = readdirSync('dist', { recursive: true }).filter((file) => file.endsWith('.js'));
  const sizes = scripts.map((file) => gzipSync(readFileSync(`dist/${file}`)).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(720_000);
});
