import type { Page } from '@playwright/test';

import { button, expect, expectAccessible, field, openApp, result, test } from '../support/browser';
import { solveQuestion } from '../support/quiz';

const feedback = (page: Page) => page.getByRole('status', { name: 'Feedback' });
const rightAnswer = async (page: Page) =>
  solveQuestion(await page.getByRole('status', { name: 'Question' }).innerText());

test('a whole quiz, by pad and by keyboard, is there after a restart', async ({ page }) => {
  await openApp(page, '/tools/quiz');
  await button(page, 'Fewer questions').click();
  await button(page, 'Start quiz').click();

  for (const digit of `${(await rightAnswer(page)) + 1}`) await button(page, digit).click();
  await button(page, 'Check').dblclick();
  await expect(feedback(page)).toContainText('Incorrect');
  await expectAccessible(page);

  for (let position = 2; position <= 5; position++) {
    await expect(page.getByText(`Question ${position} of 5`)).toBeVisible();
    await page.keyboard.type(`${await rightAnswer(page)}\n`);
    await expect(feedback(page)).toContainText('Correct');
  }
  await expect(result(page)).toContainText('4 of 5 correct');
  await expect(page.getByRole('list', { name: 'Missed questions' }).getByRole('listitem')).toHaveCount(1);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('list', { name: 'Past sessions' }).getByRole('listitem')).toHaveText([
    /80%4\/5/,
  ]);
  await expect(page.getByRole('img', { name: 'Accuracy, oldest to newest: 80%' })).toBeVisible();
});

test("the browser's Back only pauses a quiz, and the app's asks before ending it", async ({ page }) => {
  await openApp(page, '/tools');
  await page.getByRole('button', { name: /Quiz/ }).click();
  await button(page, 'Start quiz').click();
  await page.keyboard.type('1\n');
  await page.goBack();
  await button(page, 'Resume').click();
  await expect(page.getByText('Question 2 of 10')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep playing').click();
  await expect(field(page, 'Answer')).toBeFocused();

  await button(page, 'Back').click();
  await button(page, 'End quiz').click();
  await expect(page.getByRole('heading', { name: 'Tools' })).toBeVisible();
  await expect(page).toHaveURL('/tools');
});
