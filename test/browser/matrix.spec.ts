import { button, expect, expectAccessible, field, openApp, result, test } from '../support/browser';

const cell = (page, row, col) => field(page, `A row ${row}, column ${col}`);
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function typeCells(page, texts) {
  await cell(page, 1, 1).click();
  for (const text of texts) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

test.use({ viewport: { width: 360, height: 640 }, permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ page }) => openApp(page, '/tools/matrix'));

test('a singular matrix has no inverse, and its determinant is 0', async ({ page }) => {
  await typeCells(page, ['1', '2', '2', '4']);
  await choose(page, 'Inverse');
  await expect(result(page)).toContainText('Matrix is singular');
  await expectAccessible(page);
  await choose(page, 'Determinant');
  await expect(result(page).getByText('0', { exact: true })).toBeInViewport();
});

test('a diagonal matrix has its diagonal as eigenvalues, with unit eigenvectors', async ({ page }) => {
  await typeCells(page, ['2', '0', '0', '3']);
  await choose(page, 'Eigen');
  await expect(result(page)).toContainText('2, 3');
  await expect(page.getByLabel('For 2: [1, 0]')).toBeVisible();
  await expect(page.getByLabel('For 3: [0, 1]')).toBeVisible();
  await expectAccessible(page);
});

test('a 10×10 block pastes into a cell, and Next keeps each cell in view', async ({ page }) => {
  const rows = Array.from({ length: 10 }, (_, row) =>
    Array.from({ length: 10 }, (_cell, col) => (row === col ? 4 : 1)),
  );
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    rows.map((row) => row.join('\t')).join('\r\n'),
  );
  await cell(page, 1, 1).press('ControlOrMeta+V');
  await cell(page, 9, 10).click();
  for (let step = 0; step < 10; step++) await page.keyboard.press('Enter');
  await expect(cell(page, 10, 10)).toBeFocused();
  await expect(cell(page, 10, 10)).toBeInViewport({ ratio: 0.95 });

  await choose(page, 'Inverse');
  await expect(result(page)).toContainText('0.3076923077');
  await expectAccessible(page);
});

test('an inverse is rounded to fit, with all its digits and its fractions at hand', async ({ page }) => {
  await button(page, 'Example: Magic square').click();
  await button(page, 'Calculate').click();
  await expect(result(page).getByText(/^0\.1472+$/)).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'Fractions' }).click();
  await expect(result(page).getByText('53/360')).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'All digits' }).click();
  await expect(result(page)).toContainText('0.1472222222');
});

test('a saved matrix opens again after a restart, and works by name in the Calculator', async ({ page }) => {
  await page.evaluate(() => navigator.clipboard.writeText('1;2\n3;4,5'));
  await button(page, 'Paste Matrix A').click();
  await button(page, 'Save Matrix A').click();
  await field(page, 'Name').fill('K');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();

  await openApp(page, '/tools/matrix');
  await button(page, 'Open Matrix A').click();
  await button(page, 'Use K').click();
  await expect(cell(page, 2, 2)).toHaveValue('4.5');

  await openApp(page);
  await field(page, 'Expression').fill('det(K)');
  await expect(result(page)).toContainText('-1.5');
});
