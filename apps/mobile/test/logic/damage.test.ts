import { DAY_MS } from '@milkmark/core';
import { loadSampleHistory } from '../../dev/loadSampleHistory';
import { NOW, onboardedApp, startedApp, storedBottles } from '../support/headlessApp';
import { MemoryStorage } from '../support/memoryStorage';
import { scriptedSubscription } from '../support/scriptedSubscription';

const TODAY = 'day:2027-01-07';
const readAll = (app) => app.journal().readBottlesAround({ start: NOW - 10 * DAY_MS, end: NOW });
let healthy;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  const app = await onboardedApp({ subscription: scriptedSubscription() });
  await loadSampleHistory(app.stores, 60);
  await app.logAt(NOW - 1, 95, 'Braces {"and": "quotes"} \\');
  await app.journal().savePreferences({ usualAmountMl: 150, unit: 'floz' });
  await app.journal().dismissDamageNotice();
  healthy = app.storage;
});

function startWith(key, text) {
  return startedApp({ storage: new MemoryStorage(new Map(healthy.values).set(key, text)) });
}

test.each([
  ['cut short', (text) => text.slice(0, text.length / 2)],
  ['emptied', () => ''],
  ['made a list', () => '[1,2]'],
  ['made a number', () => '42'],
  ['given other fields', () => '{"bottles":"none"}'],
])('with each value in turn %s, the rest opens and the user is told once', async (_, damage) => {
  expect(healthy.values.size).toBe(12);
  for (const [key, text] of healthy.values) {
    const app = await startWith(key, damage(text));
    const elsewhere = storedBottles(healthy).filter(({ id }) => !text.includes(id));

    expect(await readAll(app)).toEqual(expect.arrayContaining(elsewhere));
    expect(app.journal()).toMatchObject({ phase: 'ready', hasUnseenDamage: true });
    expect(await app.logging().logUsual(app.journal().settings.usualAmountMl)).toBe('logged');
    expect(app.storage.values.get(`damaged:${key}:${NOW}`)).toBe(damage(text));

    await app.journal().dismissDamageNotice();
    const restarted = await startedApp({ storage: app.storage });
    await readAll(restarted);
    expect(restarted.journal().hasUnseenDamage).toBe(false);
  }
});

test('one bad record costs no other bottle of its day', async () => {
  const app = await startWith(
    TODAY,
    healthy.values.get(TODAY).replace(/"amountMl":\d+/, '"amountMl":"x"'),
  );
  expect(await readAll(app)).toHaveLength(60);
});

test('whole records are recovered from text that was cut short', async () => {
  const app = await startWith(TODAY, healthy.values.get(TODAY).slice(0, -5));
  expect(await readAll(app)).toHaveLength(61);
});

test('damaged settings keep the fields that are whole', async () => {
  const app = await startWith('settings', healthy.values.get('settings').slice(0, 70));
  expect(app.journal().settings).toMatchObject({ usualAmountMl: 150, unit: 'floz' });
});
