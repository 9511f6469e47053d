import { button, expect, expectAccessible, field, openApp, test } from '../support/browser';
import { userFunction } from '../support/records';

test("graphs a user's function and reads its root", async ({ page }) => {
  await openApp(page, '/tools/graph', { functions: [userFunction('f', 'x^2 - 2')] });
  await button(page, 'Plot f(x)').click();
  for (const [name, end] of Object.entries({ 'x from': '0', 'x to': '2', 'y from': '-3', 'y to': '3' })) {
    await field(page, name).fill(end);
  }
  await expect(page.getByRole('img', { name: 'x from 0 to 2 and y from -3 to 3' })).toBeVisible();
  await expect(button(page, 'Root of y1: x = 1.414213562')).toBeEnabled();

  const canvas = page.getByTestId('plot-canvas');
  const point = page.getByRole('status', { name: 'Point' });
  const { width, height } = (await canvas.boundingBox())!;
  await canvas.click({ position: { x: 0.72 * width, y: height / 2 } });
  await expect(point).toHaveText('x = 1.414213562y1 = 0');
  await canvas.click({ position: { x: 0.25 * width, y: 10 } });
  await expect(point).toHaveText('x = 0.5y1 = -1.75');
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Table' }).click();
  await expect(page.getByRole('row').nth(4).getByRole('cell')).toHaveText(['3', '7']);
  await expectAccessible(page);
});
