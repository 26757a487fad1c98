import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: '__tests__',
  testMatch: '**/*.spec.ts',
  globalSetup: './__tests__/support/serveApp.ts',
  reporter: 'list',
  forbidOnly: true,
  // Tests listen to audio in real time, which a crowded machine would break up.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
});
