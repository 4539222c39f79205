import { expect, createPhonePage, test } from './phone';

async function doubleTap(page, phone, name) {
  await phone.waitForTapShield();
  const { x, y, width, height } = await phone.getButton(name).boundingBox();
  for (let tap = 0; tap < 2; tap++)
    await page.mouse.click(x + width / 2, y + height / 4, { delay: 50 });
}

test('a double tap acts once, and doesn’t fall through', async ({ page, phone }) => {
  await doubleTap(page, phone, 'Start');
  await expect(phone.getTab('Home')).toHaveAttribute('aria-selected', 'true');
  await doubleTap(page, phone, 'Other amount');
  await expect(phone.sheet).toBeVisible();
  await doubleTap(page, phone, 'Log');
  await expect(phone.getTab('Home')).toHaveAttribute('aria-selected', 'true');
  await doubleTap(page, phone, 'Log 120 ml');
  await expect(page.getByText('Already logged')).toBeVisible();
  await phone.expectText('today-total', '240 ml 2 bottles');
});

test('Home and History roll over at midnight', async ({ page, phone }) => {
  await phone.completeOnboarding();
  await phone.getButton('Log 120 ml').click();
  await phone.getTab('History').click();
  await phone.expectText('day-total', '120 ml 1 bottle');
  await page.clock.fastForward('09:10:00');
  await phone.expectText('day-total', '0 ml 0 bottles');
  await phone.getTab('Home').click();
  await phone.expectText('today-total', '0 ml 0 bottles');
  await phone.expectText('last-bottle', /120\s+ml\s+Yesterday, 14:5/);
  await phone.expectText('time-since', '9:10 ago');
});

for (const textSize of [100, 200]) {
  test(`at 320×568 with ${textSize}% text, the toast clears Log and the time since`, async ({
    page,
    phone,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await phone.setTextSize(textSize);
    await phone.completeOnboarding();
    const log = phone.getButton('Log 120 ml');
    const before = await log.boundingBox();
    await log.click();
    const toast = await phone.getButton('Undo').locator('..').boundingBox();
    const timeSince = await page.getByTestId('time-since').boundingBox();
    expect(await log.boundingBox()).toEqual(before);
    expect(before.y - toast.y - toast.height).toBeGreaterThanOrEqual(32);
    expect(toast.y).toBeGreaterThanOrEqual(timeSince.y + timeSince.height);
  });
}

test.describe('a swiped row', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.completeOnboarding();
    await phone.logOtherAmount({ amount: '80', time: '2027-01-06T20:00' });
    await phone.getButton('Log 120 ml').click();
    await phone.getTab('History').click();
    await phone.swipeRow(phone.rows.first());
    await expect(phone.getButton('Delete')).toBeVisible();
  });

  test('closes on a tap, without opening Edit Bottle', async ({ phone }) => {
    await phone.rows.first().click({ force: true });
    await expect(phone.getButton('Delete')).toBeHidden();
    await expect(phone.sheet).toBeHidden();
  });

  test('closes when another day is selected', async ({ phone }) => {
    await phone.getButton('Previous day').click();
    await expect(phone.rows).toHaveText([/80 ml/]);
    await expect(phone.getButton('Delete')).toBeHidden();
  });
});

test('a second tab deactivates the first, so there is one writer', async ({
  page,
  phone,
  context,
}) => {
  await phone.completeOnboarding();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(createPhonePage(secondPage).getButton('Log 120 ml')).toBeVisible();
  await expect(page.getByText('Milkmark is open in another tab.')).toBeVisible();
});

test.describe('after a time zone change', () => {
  // The zone is set below instead, because Playwright's own can't be changed.
  test.use({ timezoneId: '' });

  test('a bottle moves to the new zone’s day, with no restart', async ({
    page,
    phone,
    context,
  }) => {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await page.reload();
    await phone.completeOnboarding();
    await phone.logOtherAmount({ amount: '90', time: '2027-01-06T21:50' });
    await phone.expectText('today-total', '0 ml 0 bottles');

    await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await page.clock.fastForward('01:00');
    await phone.expectText('last-bottle', '90 ml at 02:50');
    await phone.expectText('today-total', '90 ml 1 bottle');
  });
});
