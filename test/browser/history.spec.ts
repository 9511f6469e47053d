import { button, expect, expectAccessible, field, openApp, storedCollection, test } from '../support/browser';
import { manyEntries } from '../support/records';

test('5,000 entries are drawn a few at a time, and any can be found and inserted', async ({ page }) => {
  await openApp(page, '/history', { history: manyEntries(5000) });
  const actions = page.getByRole('button', { name: /^Actions for/ });
  await actions.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(button(page, 'Actions for 4900+1')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await actions.count()).toBeLessThan(100);

  await page.getByRole('searchbox').fill('1234 + 1');
  await expect(actions).toHaveCount(1);
  await page.getByRole('button', { name: /^1234\+1/ }).click();
  await expect(field(page, 'Expression')).toHaveValue('1234+1');
});

test('a long press or the keyboard opens the actions, and a delete can be undone', async ({ page }) => {
  await openApp(page, '/history', { history: manyEntries(3) });
  await page.getByRole('button', { name: /^2\+1/ }).click({ delay: 800 });
  await button(page, 'Pin').click();
  const pinned = page.getByRole('button', { name: /^2\+1.*Pinned/ });
  await expect(pinned).toBeVisible();

  await button(page, 'Actions for 2+1').press('Enter');
  await expect(button(page, 'Delete')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, 'Delete').press('Enter');
  await expect(pinned).toBeHidden();
  await button(page, 'Undo').click();
  await expect(pinned).toBeVisible();
});

for (const theme of ['light', 'dark', 'high-contrast']) {
  test(`a report is chosen, previewed and copied in the ${theme} theme`, async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.setViewportSize({ width: 360, height: 640 });
    const history = manyEntries(12, (n) => ({ pinned: n === 11 }));
    await openApp(page, '/history', { history, settings: { theme } });
    await expectAccessible(page);
    await button(page, 'Report').click();
    await page.getByRole('checkbox', { name: /Select all/ }).click();
    await page.getByRole('checkbox', { name: /^12\+1/ }).press('Space');
    await expectAccessible(page);

    await button(page, 'Preview').click();
    await expectAccessible(page);
    await button(page, 'Copy').click();
    await expect(page.getByText('Copied')).toBeVisible();
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    expect(copied).toMatch(/^Mantissa report: 11 entries\n[^]*Input: 11\+1\nResult: 12$/);
    await expect(page.getByRole('region', { name: 'Report preview' })).toHaveText(copied);
    expect(await storedCollection(page, 'history')).toEqual(history);
  });
}
