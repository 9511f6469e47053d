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
import { manyEntries, userFunction, variable } from '../support/records';

const radio = (page, name) => page.getByRole('radio', { name });

async function enter(page, line) {
  await field(page, 'Expression').fill(line);
  await field(page, 'Expression').press('Enter');
  await expect(field(page, 'Expression')).toHaveValue('');
}

test('a dark theme and large buttons are still applied after a restart', async ({ page }) => {
  const keyHeight = async () => (await button(page, '7').boundingBox()).height;
  await openApp(page);
  const mediumHeight = await keyHeight();
  await openApp(page, '/settings');
  await radio(page, /^Dark/).click();
  await radio(page, 'Large').click();
  await expect.poll(keyHeight).toBeGreaterThan(mediumHeight);

  await openApp(page);
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(19, 29, 53)');
  expect(await keyHeight()).toBeGreaterThan(mediumHeight);
  await openApp(page, '/settings');
  await expect(radio(page, /^Dark/)).toBeChecked();
  await expect(radio(page, 'Large')).toBeChecked();
});

test("two tabs see and keep each other's work", async ({ page, context }) => {
  const other = await context.newPage();
  await openApp(page);
  await openApp(other);
  await enter(page, 'a = 3');
  await expect(other.getByText('a = 3')).toBeVisible();
  await enter(other, 'b = a + 1');
  await expect(page.getByText('b = a + 1')).toBeVisible();
  await enter(page, 'a * b');
  await expect(result(page)).toContainText('12');
  await expect
    .poll(async () => (await storedCollection(other, 'history')).map(({ input }) => input))
    .toEqual(['a * b', 'b = a + 1', 'a = 3']);
});

test('two tabs that write at the same moment lose nothing', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) await openApp(tab);
  for (let round = 1; round <= 4; round++) {
    for (const [i, tab] of tabs.entries()) await field(tab, 'Expression').fill(`v${round}_${i} = 1`);
    await Promise.all(tabs.map((tab) => tab.keyboard.press('Enter')));
    for (const tab of tabs) {
      await expect.poll(() => storedCollection(tab, 'variables')).toHaveLength(2 * round);
      await expect.poll(() => storedCollection(tab, 'history')).toHaveLength(2 * round);
    }
  }
});

test('with the browser full, work stays usable, closing asks first, and Retry saves it', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
  await enter(page, 'a = 3');
  await enter(page, '7a');
  await expect(result(page)).toContainText('21');
  await expect(page.getByRole('alert')).toContainText("Couldn't save; try again");

  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asking).dismiss();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Retry').click();
  await expect.poll(() => storedCollection(page, 'history')).toHaveLength(2);
  expect(await storedCollection(page, 'variables')).toMatchObject([{ name: 'a', valueText: '3' }]);
});

test('a backup brings everything back after all data is cleared', async ({ page }) => {
  const work = {
    variables: [variable('g', '9.81')],
    functions: [userFunction('drop', 'g × x² ÷ 2')],
    history: manyEntries(5000),
  };
  await openApp(page, '/settings', { ...work, settings: { theme: 'dark' } });
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Back up/ }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^mantissa-backup-.*\.json$/);

  await page.getByRole('button', { name: /^Clear all data/ }).click();
  await button(page, 'Clear everything').click();
  await expect(page.getByText('All data cleared')).toBeVisible();
  await expect(radio(page, /^System/)).toBeChecked();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore from/ }).click();
  await (await choosing).setFiles(await download.path());
  await expect(page.getByRole('dialog')).toContainText('1 variable, 1 function and 5,000 history entries');
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(radio(page, /^Dark/)).toBeChecked();
  for (const [name, records] of Object.entries(work))
    expect(await storedCollection(page, name)).toEqual(records);
});

test('damaged data is kept aside, and the app starts and says so', async ({ page }) => {
  await openApp(page, '/', { history: '[{"id":', variables: [variable('g', '9.81')] });
  await expect(page.getByRole('alert')).toContainText('damaged data in your saved history');
  await enter(page, '2g');
  await expect(result(page)).toContainText('19.62');
  expect(await page.evaluate(() => localStorage.getItem('calc.v1.history.damaged.1'))).toBe('[{"id":');
});
