import { createI18n } from '../../src/i18n/createI18n';
import { createCsvFile, expect, WIDE_VIEWPORT } from './phone';

const AMBIGUOUS_CSV =
  'Baby,Time,Amount,Note\nMia,3/1/27 09:15,120,Slow start\nMia,4/1/27 21:00,90,\nMia,5/1/27 08:00,700,\nLeo,4/1/27 21:00,80,';

/** Navigates to every screen and state from a first launch, and calls `onScreen` with its name. */
export async function visitAllScreens(phone, language, onScreen) {
  const { t } = createI18n(language, language);
  const { page, sheet, rows, getButton, getTab, getTextbox, swipeRow, pickFile } = phone;
  const tapButton = (key, values?) => getButton(t(key, values)).click();
  const closeSheet = () => tapButton('action.close');

  async function reportScreen(name) {
    await phone.waitForTapShield();
    await onScreen(name);
  }

  async function clickDevControl(role, name) {
    const size = page.viewportSize();
    await page.setViewportSize(WIDE_VIEWPORT);
    await page.getByRole(role, { name }).click();
    await page.setViewportSize(size);
  }

  await expect(getButton(t('onboarding.start'))).toBeVisible({ timeout: 60_000 });
  await reportScreen('onboarding');
  await tapButton('onboarding.start');
  await expect(getTab(t('tab.Home'))).toBeVisible();
  await reportScreen('home-empty');
  await getTab(t('tab.History')).click();
  await expect(page.getByText(t('history.empty'))).toBeVisible();
  await reportScreen('history-empty');

  await clickDevControl('button', 'Load sample history');
  await expect(rows.first()).toBeVisible();
  await reportScreen('history');
  await swipeRow(rows.nth(1));
  await reportScreen('history-swiped');
  await tapButton('action.delete');
  await reportScreen('delete');
  await tapButton('action.cancel');
  await rows.first().click();
  await reportScreen('edit');
  await closeSheet();

  await getTab(t('tab.Home')).click();
  await reportScreen('home');
  await tapButton('glance.otherAmount');
  await getTextbox(t('form.amount')).fill('90');
  await getTextbox(t('form.note')).fill('Fell asleep halfway');
  await reportScreen('amount');
  await getTextbox(t('form.amount')).fill('600');
  await page.getByLabel(t('form.dateAndTime')).fill('2030-01-01T10:00');
  await reportScreen('amount-errors');
  await closeSheet();
  await reportScreen('discard');
  await tapButton('discard.confirm');

  await clickDevControl('switch', 'Disk full');
  await tapButton('glance.logAmount', { amount: '120 ml' });
  await reportScreen('home-failed');
  await clickDevControl('switch', 'Disk full');
  await tapButton('action.retry');
  await expect(getButton(t('glance.undo'))).toBeVisible();
  await reportScreen('home-logged');
  await page.clock.fastForward(5000);

  await getTab(t('tab.Settings')).click();
  await reportScreen('settings');
  await page.getByRole('button', { name: t('settings.usualAmount') }).click();
  await reportScreen('usual-amount');
  await closeSheet();

  await pickFile(getButton(t('import.title')), createCsvFile('Dear diary'));
  await expect(sheet.getByRole('alert')).toBeVisible();
  await reportScreen('import-refused');
  await closeSheet();
  await pickFile(getButton(t('import.title')), createCsvFile(AMBIGUOUS_CSV));
  await getButton('Mia').click();
  await expect(getButton(t('import.order.dmy'))).toBeVisible();
  await reportScreen('import-question');
  await tapButton('import.order.dmy');
  await tapButton('unit.ml');
  await expect(sheet.getByRole('status')).toBeVisible();
  await reportScreen('import-preview');
  await tapButton('import.confirm', { count: 2 });
  await expect(getButton(t('import.undo'))).toBeVisible();
  await reportScreen('import-done');
  await tapButton('action.done');

  await clickDevControl('button', 'End the trial');
  await tapButton('settings.manage');
  await expect(sheet).toContainText('$19.99');
  await reportScreen('paywall');
  await tapButton('legal.terms.title');
  await reportScreen('terms');
}
