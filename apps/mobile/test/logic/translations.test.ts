import cases from '../../../../packages/core/test/shared-cases.json';
import { flattenTranslations, toSwiftCaseName } from '../../scripts/swiftResources';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormats } from '../../src/i18n/formats';
import { chooseLanguage, TRANSLATIONS } from '../../src/i18n/translations';
import { listSourceFiles, readIosFile, TARGET_NAMES } from '../ios/xcodeProject';
import { BRITISH_REGION } from '../support/headlessApp';
import { findTranslationKeys } from '../support/findTranslationKeys';

const english = flattenTranslations(TRANSLATIONS.en);
const listPlaceholders = (texts) =>
  Object.entries(texts).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);

function createLocaleFormats(locale, region = {}) {
  return createFormats(createI18n(chooseLanguage([locale]), locale).t, locale, {
    ...BRITISH_REGION,
    ...region,
  });
}

test.each(['es', 'de', 'fr'])('%s has the same keys and placeholders as English', (language) => {
  expect(listPlaceholders(flattenTranslations(TRANSLATIONS[language]))).toEqual(
    listPlaceholders(english),
  );
});

test('every key is used in TypeScript or in Swift', () => {
  const swiftSource = [...TARGET_NAMES, 'Shared', 'MilkmarkKit/Sources']
    .flatMap(listSourceFiles)
    .filter((file) => !file.includes('/Generated/'))
    .map(readIosFile)
    .join('\n');

  function isUsedInSwift(key) {
    if (!/^(system|siri)\./.test(key)) return swiftSource.includes(`.${toSwiftCaseName(key)}`);
    return swiftSource.includes(`"${english[key].replace('{{app}}', '\\(.applicationName)')}"`);
  }

  const typeScriptKeys = findTranslationKeys();
  const keys = Object.keys(english).map((key) => key.replace(/_(one|other)$/, ''));
  expect(keys.filter((key) => !typeScriptKeys.has(key) && !isUsedInSwift(key))).toEqual([]);
});

test('the first supported language of the device is chosen, or else English', () => {
  expect(chooseLanguage(['nl-BE', 'fr-BE', 'en'])).toBe('fr');
  expect(chooseLanguage(['ja-JP'])).toBe('en');
});

test('the clock follows the phone’s 24-hour switch, not the language', () => {
  const formatTime = (uses24HourClock, time) =>
    createLocaleFormats('en-US', { uses24HourClock }).clockTime(Date.parse(`2027-01-07T${time}Z`));
  expect([formatTime(true, '20:30'), formatTime(true, '00:10')]).toEqual(['20:30', '00:10']);
  expect(formatTime(false, '20:30')).toMatch(/^8:30\sPM$/);
});

test('numbers and plurals follow the region', () => {
  const french = createLocaleFormats('fr-FR', { decimalSeparator: ',' });
  expect(french.amount(133.1, 'floz')).toBe('4,5 fl oz');
  expect(french.spokenElapsed({ days: 0, hours: 2, minutes: 0 })).toBe('il y a 2 heures 0 minute');
  expect(createI18n('de', 'de-DE').t('import.confirm', { count: 4000 })).toBe(
    '4.000 Flaschen importieren',
  );
});

test.each(cases.texts)(
  '$language matches the cases shared with Swift',
  ({ language, bottles, spoken }) => {
    const { t } = createI18n(language, language);
    expect([0, 1, 2].map((count) => t('glance.bottles', { count }))).toEqual(bottles);
    expect(createLocaleFormats(language).spokenElapsed({ days: 0, hours: 2, minutes: 1 })).toBe(
      spoken,
    );
  },
);
