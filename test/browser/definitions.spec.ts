import { button, expect, expectAccessible, field, openApp, storedCollection, test } from '../support/browser';
import { userFunction, variable } from '../support/records';

const WORK = {
  variables: [variable('g', '9.81'), variable('v', '[1, 2, 3]', 'list')],
  functions: [userFunction('drop', 'g*x^2/2'), userFunction('trend', '2*x + 1', { source: 'fit' })],
};

test('the form blocks a reserved name, and saves once it is mended', async ({ page }) => {
  await openApp(page, '/definitions');
  await button(page, 'Add variable').click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('sin\n3\n');
  await expect(page.getByRole('alert')).toHaveText("'sin' is reserved");
  await button(page, 'Save').click();
  await expectAccessible(page);
  expect(await storedCollection(page, 'variables')).toBeNull();

  await field(page, 'Name').fill('sine');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^sine 3/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /^sine 3/ })).toBeVisible();
});

test('typed text survives a change of layout, and goes only after a question', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/definitions', WORK);
  await page.getByRole('button', { name: /^g 9.81/ }).click();
  await field(page, 'Value').fill('1.62');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(field(page, 'Value')).toHaveValue('1.62');
  await page.getByRole('button', { name: /^v 3 values/ }).click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Value')).toHaveValue('[1, 2, 3]');
});

for (const theme of ['light', 'dark', 'high-contrast']) {
  test(`the list and its editor are accessible in the ${theme} theme`, async ({ page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await openApp(page, '/definitions', { ...WORK, settings: { theme } });
    await page.getByRole('tab', { name: 'Functions' }).click();
    await page.getByRole('button', { name: /^trend\(x\)/ }).click();
    await expect(page.getByRole('status')).toHaveText('trend(2) =5');
    await expectAccessible(page);
  });
}
