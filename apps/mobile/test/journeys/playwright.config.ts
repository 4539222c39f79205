import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium';

export default defineConfig({
  testMatch: '*.journey.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  outputDir: '../../build/journeys',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
  },
  webServer: {
    // Vite moves to the next free port, and Playwright reads the address that it prints.
    command: 'npm run dev -- --mode test --port 5273',
    cwd: '../../../..',
    env: { NO_COLOR: '1', FORCE_COLOR: '0' },
    wait: { stdout: /(?<playwright_test_base_url>http:\/\/127\.0\.0\.1:\d+)/ },
  },
});
