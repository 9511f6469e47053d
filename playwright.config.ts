import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.TEST_PORT ?? 4173);
const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
  which.sync(name, { nothrow: true }),
);
const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(Boolean);
if (!executablePath) throw new Error('The browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH');

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: { command: `npm run serve -- --port ${port}`, url: `http://127.0.0.1:${port}` },
});
