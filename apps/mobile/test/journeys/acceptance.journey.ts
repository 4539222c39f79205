import { expect, test } from './phone';

const EMPTY_STATE_TEXT = 'No bottles yet. Tap to log the first one.';

test.describe('after onboarding with 150 ml', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.getTextbox('Usual amount').fill('150');
    await phone.completeOnboarding();
  });

  test('check 1: onboarding', async ({ page, phone }) => {
    await expect(phone.getButton('Log 150 ml')).toBeVisible();
    await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
    await phone.expectText('time-since', '—');
  });

  test('check 2: one-tap log', async ({ phone }) => {
    await phone.getButton('Log 150 ml').click();
    await phone.expectText('last-bottle', /^150\s+ml/);
    await phone.expectText('time-since', '0:00 ago');
    await phone.expectText('today-total', '150 ml 1 bottle');
  });

  test('check 3: undo', async ({ page, phone }) => {
    await phone.getButton('Log 150 ml').click();
    await phone.getButton('Undo').click();
    await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
    await phone.getTab('History').click();
    await expect(page.getByText('No bottles on this day.')).toBeVisible();
  });
});

test.describe('after onboarding with the defaults', () => {
  test.beforeEach(({ phone }) => phone.completeOnboarding());

  test('check 4: another amount with a note, still there after a reload', async ({
    page,
    phone,
  }) => {
    await phone.getButton('Log 120 ml').click();
    await phone.logOtherAmount({ amount: '90', note: '<b>Fell asleep</b>' });
    await phone.expectText('today-total', '210 ml 2 bottles');
    await expect(page.getByText('Logged 90 ml')).toBeVisible();
    await page.reload();
    await phone.getTab('History').click();
    await expect(phone.rows).toHaveText([/90 ml<b>Fell asleep<\/b>/, /120 ml/]);
  });

  test('check 5: validation', async ({ page, phone }) => {
    await phone.getButton('Other amount').click();
    await phone.getTextbox('Amount').fill('600');
    await phone.getButton('Log').click();
    await expect(page.getByRole('alert')).toHaveText('Enter an amount between 5 and 500 ml.');
    await phone.getTextbox('Amount').fill('90');
    await page.getByLabel('Date and time').fill('2027-01-07T15:57');
    await phone.getButton('Log').click();
    await expect(page.getByRole('alert')).toHaveText(/in the future/);
    await phone.getButton('Close').click();
    await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });

  test('check 6: edit', async ({ page, phone }) => {
    await phone.logOtherAmount({ amount: '120', time: '2027-01-07T08:00' });
    await phone.logOtherAmount({ amount: '60', time: '2027-01-07T07:45' });
    await phone.getTab('History').click();
    await phone.expectText('day-total', '180 ml 2 bottles');
    await phone.rows.first().click();
    await page.getByLabel('Date and time').fill('2027-01-07T07:30');
    await phone.getTextbox('Amount').fill('100');
    await phone.getButton('Save').click();
    await expect(phone.rows).toHaveText([/07:45.*60 ml/, /07:30.*100 ml/]);
    await phone.expectText('day-total', '160 ml 2 bottles');
  });

  test('check 7: delete', async ({ phone }) => {
    await phone.getButton('Log 120 ml').click();
    await phone.logOtherAmount({ amount: '60' });
    await phone.getTab('History').click();
    await phone.swipeRow(phone.rows.first());
    await phone.confirmDelete();
    await phone.expectText('day-total', '120 ml 1 bottle');
  });

  test('Delete in Edit Bottle returns to History', async ({ page, phone }) => {
    await phone.getButton('Log 120 ml').click();
    await phone.getTab('History').click();
    await phone.rows.first().click();
    await phone.confirmDelete();
    await expect(phone.getTab('History')).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByText('No bottles on this day.')).toBeVisible();
  });

  test('check 8: units', async ({ phone }) => {
    await phone.getButton('Log 120 ml').click();
    for (const [unit, expectedText] of [
      ['fl oz', /^4.1\s+fl oz/],
      ['ml', /^120\s+ml/],
    ]) {
      await phone.getTab('Settings').click();
      await phone.getRadio(unit).click();
      await phone.getTab('Home').click();
      await phone.expectText('last-bottle', expectedText);
    }
  });

  test('check 9: day view, by arrow and by bar', async ({ phone }) => {
    await phone.getButton('Log 120 ml').click();
    await phone.logOtherAmount({ amount: '80', time: '2027-01-06T23:59' });
    await phone.getTab('History').click();
    await expect(phone.getButton('Next day')).toBeDisabled();
    await phone.getButton('Previous day').click();
    await expect(phone.rows).toHaveText([/23:59.*80 ml/]);
    await phone.expectText('day-total', '80 ml 1 bottle');

    await phone.getButton(/7 January: 120 milliliters/).click();
    await phone.expectText('day-total', '120 ml 1 bottle');
  });

  test('Add bottle logs to the selected day, with Undo', async ({ page, phone }) => {
    await phone.getTab('History').click();
    await page.getByLabel('Day', { exact: true }).fill('2026-12-24');
    await phone.getButton('Add bottle').click();
    await phone.getButton('Log').click();
    await expect(phone.rows).toHaveText([/12:00.*120 ml/]);
    await phone.getButton('Undo').click();
    await expect(phone.rows).toHaveCount(0);
  });

  test('check 12: Dark overrides a light system appearance on every screen', async ({
    page,
    phone,
  }) => {
    const DARK_INK = 'rgb(236, 235, 227)';
    const DARK_PAGE = 'rgb(15, 19, 17)';
    await phone.getTab('Settings').click();
    await phone.getRadio('Dark').click();
    await expect(phone.getRadio('Dark')).toBeChecked();
    await page.reload();

    for (const [opener, title] of [
      [phone.getTab('History'), 'Today'],
      [phone.getTab('Settings'), 'Settings'],
      [phone.getTab('Home'), 'Milkmark'],
      [phone.getButton('Other amount'), 'Other amount'],
    ]) {
      await opener.click();
      const heading = phone.screen.getByRole('heading', { name: title });
      await expect(heading).toHaveCSS('color', DARK_INK);
      const backgroundColor = await heading.evaluate((element) => {
        while (getComputedStyle(element).backgroundColor.startsWith('rgba'))
          element = element.parentElement;
        return getComputedStyle(element).backgroundColor;
      });
      expect(backgroundColor).toBe(DARK_PAGE);
    }
  });
});
