import { expect, test, WIDE_VIEWPORT } from './phone';

test.use({ viewport: WIDE_VIEWPORT });
test.beforeEach(({ phone }) => phone.completeOnboarding());

const getSurface = (page, name) => page.getByRole('figure', { name });
const getDevButton = (page, name) => page.getByRole('button', { name, exact: true });

test('check 7: a delete reaches the widget', async ({ page, phone }) => {
  await phone.getButton('Log 120 ml').click();
  await phone.logOtherAmount({ amount: '60' });
  await expect(getSurface(page, 'Medium widget')).toContainText(/Last 60 ml.*180 ml · 2 bottles/);
  await phone.getTab('History').click();
  await phone.swipeRow(phone.rows.first());
  await phone.confirmDelete();
  await expect(getSurface(page, 'Medium widget')).toContainText(/Last 120 ml.*120 ml · 1 bottle/);
});

test('check 10: a watch log made offline arrives exactly once', async ({ page, phone }) => {
  const reachable = page.getByRole('switch', { name: 'Phone reachable' });
  await reachable.uncheck();
  await getDevButton(page, 'Log usual').click();
  await page.reload();
  await expect(getSurface(page, 'Watch')).toContainText(/pending.*120 ml · 1 bottle/);
  await phone.expectText('time-since', '—');

  for (const isReachable of [true, false, true]) await reachable.setChecked(isReachable);
  await phone.expectText('today-total', '120 ml 1 bottle');
  await expect(getSurface(page, 'Watch')).toContainText(/^Last 120 ml0:00 ago120 ml · 1 bottle/);
});

test('a widget log waits while the app is in the background, and its link opens the sheet', async ({
  page,
  phone,
}) => {
  await page.getByRole('switch', { name: 'App in background' }).check();
  await getDevButton(page, 'Widget: add the usual').first().dblclick();
  await expect(getSurface(page, 'Medium widget')).toContainText('120 ml · 1 bottle');
  await phone.expectText('time-since', '—');
  await getDevButton(page, 'Widget: open the sheet').click();
  await expect(phone.getTextbox('Amount')).toBeVisible();
  await phone.expectText('today-total', '120 ml 1 bottle');
});

test('check 11: after the trial, Log opens the Paywall, and a purchase allows logging', async ({
  page,
  phone,
}) => {
  await phone.logOtherAmount({ amount: '90' });
  await getDevButton(page, 'End the trial').click();
  await expect(getSurface(page, 'Small widget')).toContainText('Open app to subscribe');
  await phone.getButton('Log 120 ml').click();
  await expect(page.getByTestId('paywall')).toContainText('Your free trial has ended.');
  await phone.getButton('Close').click();
  await phone.getTab('History').click();
  await expect(phone.rows).toHaveText([/90 ml/]);

  await phone.getTab('Home').click();
  await phone.getButton('Log 120 ml').click();
  await page.getByRole('combobox').selectOption('refusing');
  await phone.getButton('Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('refused');
  await page.getByRole('combobox').selectOption('working');
  await phone.getButton('Subscribe').click();
  await phone.getButton('Log 120 ml').click();
  await phone.expectText('today-total', '210 ml 2 bottles');
});

test('export, reset and import give the same history, also after the trial', async ({
  page,
  phone,
}) => {
  async function readHistory() {
    await phone.getTab('History').click();
    await expect(phone.rows).toHaveCount(6);
    return page.locator('#phone').ariaSnapshot();
  }

  await getDevButton(page, 'Load sample history').click();
  await getDevButton(page, 'End the trial').click();
  const before = await readHistory();
  await phone.getTab('Settings').click();
  const download = page.waitForEvent('download');
  await phone.getButton('Export bottles').click();
  const file = await (await download).path();

  await getDevButton(page, 'Reset').click();
  await phone.completeOnboarding();
  await getDevButton(page, 'End the trial').click();
  await phone.getTab('Settings').click();
  await phone.pickFile(phone.getButton('Import bottles'), file);
  await phone.getButton('Import 200 bottles').click();
  await phone.getButton('Done').click();
  await phone.pickFile(phone.getButton('Import bottles'), file);
  await expect(phone.sheet).toContainText('200 are already here');
  await phone.getButton('Done').click();
  expect(await readHistory()).toBe(before);
});
