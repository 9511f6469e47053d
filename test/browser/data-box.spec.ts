import type { Page } from '@playwright/test';

import { button, expect, expectAccessible, field, openApp, result, test } from '../support/browser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const status = (page: Page) => page.getByRole('status', { name: 'How Data was read' });

async function pasteAndSave(page: Page, text: string, name: string) {
  await openApp(page, '/tools/fit');
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await button(page, 'Paste Data').click();
  await button(page, 'Save Data').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Name').press('Enter');
}

test('pasted columns are saved, renamed, and used by name in the Calculator', async ({ page }) => {
  await pasteAndSave(page, 'Zeit\tWeg\r\n1\t2,5\r\n2\t4,5\r\n', 'run');
  await expect(status(page)).toContainText('2 pairs, with decimal commas');
  await button(page, 'Open Data').click();
  await button(page, 'Rename run').click();
  await expect(field(page, 'Name')).toBeFocused();
  await field(page, 'Name').fill('lab');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Use lab')).toBeVisible();
  await expectAccessible(page);

  await openApp(page, '/');
  await field(page, 'Expression').fill('mean(lab.y)');
  await expect(result(page)).toContainText('3.5');
});

test('100,000 pairs are too large to save, stay in the box, and are fitted', async ({ page }) => {
  const text = Array.from({ length: 100_000 }, (_, at) => `${at / 7}\t${(3 * at) / 7 + 1}`).join('\n');
  await pasteAndSave(page, text, 'big');
  await expect(page.getByRole('alert')).toContainText('Too large to save');
  await button(page, 'Cancel').click();
  await expect(status(page)).toContainText('100,000 pairs');
  await button(page, 'Fit').click();
  await expect(result(page)).toContainText(/3.?x.\+.1/);
});

test('a long paste from the keyboard goes in at the caret, and its bad row can be mended', async ({
  page,
}) => {
  await openApp(page, '/tools/fit');
  await field(page, 'Data').fill('0\t0\n');
  await page.evaluate(() => navigator.clipboard.writeText(`${'1\t2\r\n'.repeat(99_997)}?\t2\r\n1\t2`));
  await field(page, 'Data').press('ControlOrMeta+V');
  await button(page, 'Edit row 99999').click();
  for (const key of ['ControlOrMeta+Home', 'Delete', '7', '8']) await field(page, 'Data').press(key);
  await expect(field(page, 'Data')).toHaveValue('78\t2\n1\t2');
  await expect(status(page)).toContainText('100,000 pairs');
});
