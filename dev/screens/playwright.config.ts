import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: 'scenes.ts',
  workers: 1,
  timeout: 600_000,
});
