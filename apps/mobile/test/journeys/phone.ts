import { expect, test as base, type Page } from '@playwright/test';

export const NOW = new Date('2027-01-07T14:57:00Z');
export const WIDE_VIEWPORT = { width: 1280, height: 900 };

export function createPhonePage(page: Page) {
  const sheet = page.getByRole('dialog');
  // Excludes the dev panel, whose stand-ins repeat some of the app's labels.
  const screen = page.locator('#phone').or(sheet);
  const getControl = (role, name) => screen.getByRole(role, { name, exact: true });
  const getButton = (name) => getControl('button', name);
  const getTab = (name) => getControl('tab', name);
  const getRadio = (name) => getControl('radio', name);
  const getTextbox = (name) => getControl('textbox', name);

  return {
    page,
    screen,
    sheet,
    getButton,
    getTab,
    getRadio,
    getTextbox,
    rows: page.getByTestId('bottle-row'),
    expectText: (testId, text) =>
      expect(page.getByTestId(testId)).toHaveText(text, { useInnerText: true }),
    waitForTapShield: () =>
      expect(
        sheet.or(page.locator('body:not(:has([aria-modal]))')).getByTestId('tap-shield'),
      ).toHaveCount(0),
    async setTextSize(percent) {
      await page.addStyleTag({ content: `html { font-size: ${percent}% }` });
      await page.evaluate(() => dispatchEvent(new Event('resize')));
    },
    async completeOnboarding() {
      await getButton('Start').click();
      await expect(getTab('Home')).toBeVisible();
    },
    async logOtherAmount({ amount, time = '', note = '' }) {
      await getButton('Other amount').click();
      await getTextbox('Amount').fill(amount);
      if (time) await page.getByLabel('Date and time').fill(time);
      await getTextbox('Note').fill(note);
      await getButton('Log').click();
      await expect(sheet).toBeHidden();
    },
    async swipeRow(row) {
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.move(x + width - 30, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },
    async confirmDelete() {
      await getButton('Delete').click();
      await page
        .getByRole('dialog', { name: 'Delete this bottle?' })
        .getByRole('button', { name: 'Delete' })
        .click();
    },
    async pickFile(row, file) {
      const chooser = page.waitForEvent('filechooser');
      await row.click();
      await (await chooser).setFiles(file);
    },
  };
}

export const createCsvFile = (text) => ({
  name: 'bottles.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

/** Every journey also fails on a console warning or error, and on a cross-origin request. */
export const test = base.extend<{ phone: ReturnType<typeof createPhonePage> }>({
  phone: async ({ page, baseURL }, runJourney) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(request.url());
    });

    await page.clock.install({ time: NOW });
    await page.goto('/');
    await runJourney(createPhonePage(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
