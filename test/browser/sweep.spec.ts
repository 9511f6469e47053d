import type { Page } from '@playwright/test';

import { TOOL_IDS, TOOL_REGISTRY } from '../../constants/tools';
import { button, expect, expectAccessible, openApp, test } from '../support/browser';
import { manyEntries, userFunction, variable } from '../support/records';

const ROUTES = [
  { path: '/', title: 'Mantissa', parent: undefined },
  ...['History', 'Definitions', 'Tools', 'Help', 'Settings'].map((title) => ({
    path: `/${title.toLowerCase()}`,
    title,
    parent: '/',
  })),
  ...TOOL_IDS.map((id) => ({ path: `/tools/${id}`, title: TOOL_REGISTRY[id].title, parent: '/tools' })),
  { path: '/nowhere', title: 'Not found', parent: '/' },
];

const WORK = {
  variables: [variable('a_name_as_long_as_names_can_be_1', '-1.2345678901234567e-300')],
  functions: [userFunction('fall', 'if(x <= 0, 0, 9.81 + fall(x - 1))', { isRecursive: true })],
  history: manyEntries(3, (n) => ({ pinned: n === 2, kind: n === 1 ? 'integrate' : 'expr' })),
};

const DEVICES = [
  { name: 'small phone', width: 360, height: 640, sizes: { buttonSize: 'L', textScale: 160 }, work: WORK },
  { name: 'phone on its side', width: 844, height: 390, sizes: {}, work: {} },
  { name: 'tablet', width: 820, height: 1180, sizes: { buttonSize: 'S', textScale: 90 }, work: WORK },
];

const THEMES = ['light', 'dark', 'high-contrast'];

const controls = (page: Page) =>
  page
    .locator(
      'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .filter({ visible: true });

/** Controls under 44 px either way. A key in a row of letters may be 32 px wide. */
const smallTargets = (page: Page, tab: string | null) =>
  controls(page).evaluateAll(
    (elements, keyWidth) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        const leastWidth = element.closest('[aria-label=Keys]') ? keyWidth : 44;
        const fits = Math.round(width) >= leastWidth && Math.round(height) >= 44;
        return fits ? [] : `${element.ariaLabel ?? element.textContent}: ${width} × ${height}`;
      }),
    tab === 'Letters' ? 32 : 44,
  );

/** Text and controls that pass the side of the window, or of what clips them, outside a sideways scroller. */
const overflowing = (page: Page) =>
  controls(page)
    .or(page.getByText(/\S/).filter({ visible: true }))
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        const { left, right } = element.getBoundingClientRect();
        for (let frame = element.parentElement; frame; frame = frame.parentElement) {
          const { overflowX } = getComputedStyle(frame);
          if (overflowX === 'auto') return [];
          if (overflowX === 'visible' && frame !== document.body) continue;
          const edges = frame.getBoundingClientRect();
          if (left < edges.left - 1 || right > edges.right + 1)
            return element.ariaLabel ?? element.textContent;
        }
        return [];
      }),
    );

/** Presses Tab until every enabled control has had the focus, and names those that never did. */
async function missedByTab(page: Page) {
  const handles = await controls(page).elementHandles();
  const missed = await page.evaluateHandle((elements: Element[]) => {
    const waiting = new Set(elements.filter((element) => !element.matches(':focus, [aria-disabled=true]')));
    document.addEventListener('focusin', ({ target }) => waiting.delete(target as Element));
    return waiting;
  }, handles);
  // Scrollers and the browser's own bar take the focus too.
  for (let presses = 0; presses < handles.length + 10; presses++) await page.keyboard.press('Tab');
  // A long list takes away the rows that are far out of view.
  return missed.evaluate((waiting) =>
    [...waiting]
      .filter(({ isConnected }) => isConnected)
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

async function expectFinished(page: Page, tab: string | null = null) {
  expect.soft(await overflowing(page), `sideways overflow ${tab ?? ''}`).toEqual([]);
  expect.soft(await smallTargets(page, tab), `small targets ${tab ?? ''}`).toEqual([]);
  await expectAccessible(page);
}

ROUTES.forEach(({ path, title, parent }, routeIndex) => {
  DEVICES.forEach(({ name, width, height, sizes, work }, deviceIndex) => {
    // Each route meets every theme and every device, and the pairs shift from one route to the next.
    const theme = THEMES[(routeIndex + deviceIndex) % THEMES.length];

    test(`${path} on a ${name}, ${theme}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      await openApp(page, path, { ...work, settings: { theme, ...sizes } });
      await expect(page.getByRole('heading', { level: 1 })).toHaveAccessibleName(title);
      await expect(page).toHaveTitle(new RegExp(`^${title}`));
      await expectFinished(page);
      expect.soft(await missedByTab(page), 'missed by Tab').toEqual([]);

      for (const tab of await page.getByRole('tab', { selected: false }).allTextContents()) {
        await page.getByRole('tab', { name: tab, exact: true }).press('Enter');
        await expect(page.getByRole('tab', { name: tab, exact: true, selected: true })).toBeVisible();
        await expectFinished(page, tab);
      }

      if (!parent) return;
      await button(page, 'Back').press('Enter');
      await expect(page).toHaveURL(parent);
    });
  });
});
