import { chromium, type Locator, type Page } from '@playwright/test';
import path from 'node:path';
import { chromiumOptions } from './chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../docs/screenshots');
const WIDE_VIEWPORT = { width: 1200, height: 900 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const TRANSITION_MS = 600;

async function saveScreenshot(
  page: Page,
  name: string,
  scale: 'css' | 'device' = 'device',
): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), scale });
}

async function captureScreens(page: Page): Promise<void> {
  const getButton = (name: string): Locator => page.getByRole('button', { name, exact: true });

  await getButton('Load sample history').click();
  await page.getByTestId('today-total').waitFor();
  await saveScreenshot(page, 'dev-page', 'css');

  await page.setViewportSize(PHONE_VIEWPORT);
  await saveScreenshot(page, 'home');
  await page.getByRole('tab', { name: 'History' }).click();
  await saveScreenshot(page, 'history');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton('Other amount').click();
  await saveScreenshot(page, 'amount-dark');
  await getButton('Log').click();
  await saveScreenshot(page, 'logged-dark');
}

async function takeScreenshots(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: `${__dirname}/browser/vite.config.mts`,
    mode: 'screenshots',
  });
  await server.listen();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({
      viewport: WIDE_VIEWPORT,
      deviceScaleFactor: 2,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
    });
    await page.clock.install({ time: '2027-01-07T12:50:00Z' });
    await page.goto(server.resolvedUrls?.local[0] ?? '');
    await captureScreens(page);
  } finally {
    await browser.close();
    await server.close();
  }
}

void takeScreenshots();
