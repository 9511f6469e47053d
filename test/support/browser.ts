import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Every browser test also fails on a console error, or on a request that leaves the app. */
export const test = base.extend<{ watchdog: void }>({
  watchdog: [
    async ({ context, baseURL }, runTest) => {
      const faults: string[] = [];
      context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      context.on('weberror', (error) => faults.push(String(error.error())));
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          faults.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await runTest();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export async function seedStorage(page: Page, stored: Record<string, unknown>) {
  await page.goto('/metadata.json');
  await page.evaluate((collections) => {
    for (const [name, value] of Object.entries(collections)) {
      localStorage.setItem(`calc.v1.${name}`, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }, stored);
}

/** Opens a route. `stored` seeds collections by name, once: a reload keeps what the app wrote since. */
export async function openApp(page: Page, path = '/', stored: Record<string, unknown> = {}) {
  if (Object.keys(stored).length > 0) await seedStorage(page, stored);
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

export function storedCollection(page: Page, name: string) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? 'null'), `calc.v1.${name}`);
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const result = (page: Page) => page.getByRole('status', { name: 'Result', exact: true });

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect(findings).toEqual([]);
}
