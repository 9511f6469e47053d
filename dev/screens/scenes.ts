// npm run bench:screens -- [--grep PATTERN]
import type { Browser, Page } from '@playwright/test';

import { TOOL_REGISTRY } from '@/constants/tools';
import { button, field, openApp, seedStorage, test } from '@/test/support/browser';
import { manyEntries, userFunction, variable } from '@/test/support/records';

import { Laps, slowDown, timeEvent, timeLaunch, timePress, type Sight } from './stopwatch';

const ROUNDS = 5;
const NUMBERS = Array.from({ length: 250 }, (_, n) => n);
const FULL = {
  history: manyEntries(5000),
  variables: NUMBERS.map((n) => variable(`rate${n}`, `${n / 7}`)),
  functions: NUMBERS.map((n) => userFunction(`wave${n}`, `rate${n}*sin(x)^2 + ${n}`)),
};
const STORES = { empty: { history: [] }, full: FULL };

const labelled = (label: string, text?: string): Sight => ({ selector: `[aria-label^="${label}"]`, text });
const titled = (text: string): Sight => ({ selector: 'h1', text });

const laps = new Laps();
test.afterAll(() => laps.print());

/** Plays a scene on the empty and the full app in turn, so that a busy machine slows both alike. */
async function inTurn(browser: Browser, scene: (page: Page, store: string) => Promise<void>): Promise<void> {
  for (let round = 0; round < ROUNDS; round++) {
    for (const [store, stored] of Object.entries(STORES)) {
      const page = await browser.newPage();
      await seedStorage(page, stored);
      await slowDown(page);
      await scene(page, store);
      await page.close();
    }
  }
}

test('Calculator', ({ browser }) =>
  inTurn(browser, async (page, store) => {
    laps.add(`First key, ${store}`, await timeLaunch(page, labelled('Keys')));
    for (const number of ['7391582', '6048217', '9516734']) {
      for (let typed = 1; typed <= number.length; typed++) {
        const line = labelled('Expression', number.slice(0, typed));
        laps.add(`Key press, ${store}`, await timePress(button(page, number[typed - 1]), line));
      }
      laps.add(`Enter, ${store}`, await timePress(button(page, 'Enter'), labelled(`Reuse ${number}`)));
    }
    const words = { selector: '[role="dialog"] h3' };
    laps.add(`More functions, ${store}`, await timePress(button(page, 'More functions'), words));
  }));

test('Opening screens', async ({ page }) => {
  const open = async (title: string): Promise<void> =>
    laps.add(
      `Open ${title}`,
      await timePress(page.getByRole('button', { name: title }).first(), titled(title)),
    );
  await openApp(page, '/', FULL);
  await slowDown(page);
  for (let round = 0; round < ROUNDS; round++) {
    for (const title of ['History', 'Definitions', 'Help', 'Settings']) {
      await open(title);
      await page.goBack();
    }
    await open('Tools');
    for (const { title } of Object.values(TOOL_REGISTRY)) {
      await open(title);
      await page.goBack();
    }
    await page.goBack();
  }
});

test('History', async ({ page }) => {
  await openApp(page, '/history', FULL);
  await slowDown(page);
  for (let round = 0; round < ROUNDS; round++) {
    await page.getByRole('searchbox').fill('1');
    for (const [key, newlyShown] of [
      ['2', '4912'],
      ['3', '4123'],
      ['4', '1234'],
    ]) {
      const row = labelled(`Actions for ${newlyShown}`);
      laps.add(
        'History search, a key',
        await timeEvent(page, 'keydown', () => page.keyboard.press(key), row),
      );
    }
  }
  await page.getByRole('searchbox').clear();
  await button(page, 'Actions for 4998+1').hover();
  for (let step = 0; step < 8 * ROUNDS; step++) {
    const scroll = (): Promise<void> => page.mouse.wheel(0, 600);
    laps.add('History scroll, a screen', await timeEvent(page, 'wheel', scroll, labelled('Actions for')));
  }
});

test('Graph', async ({ page }) => {
  await openApp(page, '/tools/graph');
  await field(page, 'Function y1').fill('x*sin(3x) + tan(x)/5');
  await slowDown(page);
  for (let round = 0; round < ROUNDS; round++) {
    for (const [zoom, ticks] of [
      ['Zoom in', '012345'],
      ['Zoom out', '101520'],
    ]) {
      laps.add('Graph redraw', await timePress(button(page, zoom), labelled('Graph of', ticks)));
    }
  }
});

for (const { tool, run, plot, row } of [
  {
    tool: 'fit',
    run: 'Fit',
    plot: 'Scatter plot',
    row: (n: number) => `${n / 8}\t${(n + 900 * Math.sin(n)).toFixed(3)}`,
  },
  {
    tool: 'statistics',
    run: 'Summarise',
    plot: 'Histogram',
    row: (n: number) => (50 * Math.sin(n)).toFixed(3),
  },
]) {
  for (const count of [10_000, 100_000]) {
    test(`${tool} of ${count}`, async ({ page }) => {
      const data = Array.from({ length: count }, (_, n) => row(n)).join('\n');
      const read = labelled('How Data was read', count.toLocaleString('en'));
      await slowDown(page);
      for (let round = 0; round < ROUNDS; round++) {
        await openApp(page, `/tools/${tool}`);
        await page.evaluate((text) => navigator.clipboard.writeText(text), data);
        laps.add(`Paste ${count} into ${tool}`, await timePress(button(page, 'Paste Data'), read));
        laps.add(`${run} ${count}`, await timePress(button(page, run), labelled(plot)));
      }
    });
  }
}
