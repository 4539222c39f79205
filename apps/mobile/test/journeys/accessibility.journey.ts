import AxeBuilder from '@axe-core/playwright';
import { findLayoutViolations } from './layoutViolations';
import { expect, test } from './phone';
import { visitAllScreens } from './visitAllScreens';

test.describe.configure({ timeout: 300_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any ${colorScheme} screen`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await visitAllScreens(phone, 'en', async (name) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}

for (const [locale, width, height, textSize] of [
  ['en-US', 320, 568, 200],
  ['de-DE', 320, 568, 100],
  ['de-DE', 390, 844, 200],
  ['fr-FR', 390, 844, 200],
  ['es-ES', 430, 932, 200],
]) {
  test.describe(`${locale} at ${width}×${height} with ${textSize}% text`, () => {
    test.use({ locale, viewport: { width, height } });

    test('no screen has clipped text or a target under 44 pt', async ({ page, phone }) => {
      await phone.setTextSize(textSize);
      await visitAllScreens(phone, locale.slice(0, 2), async (name) => {
        expect.soft(await page.evaluate(findLayoutViolations), name).toEqual([]);
      });
    });
  });
}

test('a sheet traps focus, and Escape closes it and restores focus', async ({ page, phone }) => {
  await phone.completeOnboarding();
  await phone.getButton('Log 120 ml').click();
  await phone.getTab('History').click();

  for (const opener of [phone.getButton('Add bottle'), phone.rows.first()]) {
    await opener.press('Enter');
    for (let keyPress = 0; keyPress < 20; keyPress++) {
      await expect(phone.sheet.locator(':focus')).toHaveCount(1);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Escape');
    await expect(phone.sheet).toBeHidden();
    await expect(opener).toBeFocused();
  }
});
