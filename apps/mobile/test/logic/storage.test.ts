import { DAY_MS, HOUR_MS, localDay, summarizeDay, toLocalIso } from '@milkmark/core';
import fc from 'fast-check';
import { loadSampleHistory } from '../../dev/loadSampleHistory';
import { daysNewestFirst, EMPTY_INDEX, indexDay } from '../../src/db/dayIndex';
import { liveAmounts, NOW, onboardedApp, startedApp, storedBottles } from '../support/headlessApp';

let app, storage;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  app = await onboardedApp();
  storage = app.storage;
});

test('a first start writes nothing and has no settings', async () => {
  const fresh = await startedApp();
  expect(fresh.journal()).toMatchObject({ phase: 'ready', settings: null });
  expect(fresh.storage.writes).toBe(0);
});

test('the last bottle is the newest that remains, however old', async () => {
  await app.logAt(NOW - 300 * DAY_MS, 70);
  const newest = await app.logAt(NOW - 90 * DAY_MS, 90);
  const restarted = await startedApp({ storage });
  expect(restarted.journal().recent[0].amountMl).toBe(90);
  await restarted.logging().deleteBottle(newest);
  expect(restarted.journal().recent[0].amountMl).toBe(70);
});

test('a backdated bottle counts on its own day, and is not the last', async () => {
  await app.logAt(NOW - HOUR_MS, 120);
  await app.logAt(NOW - DAY_MS, 60);
  const yesterday = localDay(NOW, -1);
  expect(app.journal().recent[0].amountMl).toBe(120);
  expect(summarizeDay(await app.journal().readBottlesAround(yesterday), yesterday).totalMl).toBe(
    60,
  );
});

test('an edit that moves a bottle to another day is one write', async () => {
  const bottle = await app.logAt(NOW);
  const loggedAt = toLocalIso(NOW - 20 * DAY_MS);
  storage.writes = 0;
  await app.logging().editBottle(bottle, { loggedAt });
  expect(storage.writes).toBe(1);
  expect(storedBottles(storage)).toMatchObject([{ id: bottle.id, loggedAt }]);
});

test('of many logs at once, every one is kept', async () => {
  await Promise.all([10, 20, 30, 40].map((amountMl) => app.logAt(NOW, amountMl)));
  expect(liveAmounts(storage)).toEqual([10, 20, 30, 40]);
});

test('a tombstone is purged after 30 days, a moment after the start', async () => {
  await app.logging().deleteBottle(await app.logAt(NOW - 200 * DAY_MS));
  for (const [days, left] of [
    [29, 1],
    [31, 0],
  ]) {
    jest.setSystemTime(NOW + days * DAY_MS);
    await app.stores.enterForeground();
    expect(storedBottles(storage)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(3000);
    expect(storedBottles(storage)).toHaveLength(left);
  }
});

test('a failed read at start writes nothing, and a retry opens everything', async () => {
  await app.logAt(NOW);
  storage.writes = 0;
  storage.fail('read');
  const restarted = await startedApp({ storage });
  expect(restarted.journal().phase).toBe('unreadable');
  expect(restarted.companions.snapshot).toBeNull();

  storage.fail(null);
  await restarted.stores.catchUp();
  expect(restarted.journal()).toMatchObject({ phase: 'ready', recent: [{ amountMl: 120 }] });
  expect(storage.writes).toBe(0);
});

test('data in a newer format is left untouched', async () => {
  storage.values.set('format', '{"version":2}').set('settings', '["another shape"]');
  storage.writes = 0;
  const restarted = await startedApp({ storage });
  expect(restarted.journal().phase).toBe('tooNew');
  expect(await restarted.logging().logUsual(120)).toBe('failed');
  expect(storage.writes).toBe(0);
});

test('a missing index is rebuilt from the bottles', async () => {
  await loadSampleHistory(app.stores, 300);
  await app.logging().deleteBottle(app.journal().recent[5]);
  const index = JSON.parse(storage.values.get('index'));
  storage.values.delete('index');
  await startedApp({ storage });
  expect(JSON.parse(storage.values.get('index'))).toEqual(index);
});

test.each([40, 4000, 40_000])(
  'with %i bottles, a start reads under 32 kB and a log writes under 8 kB',
  async (count) => {
    await loadSampleHistory(app.stores, count);
    storage.bytesRead = storage.bytesWritten = 0;
    const restarted = await startedApp({ storage });
    expect(await restarted.logging().logUsual(120)).toBe('logged');
    expect(storage.bytesRead).toBeLessThan(32_000);
    expect(storage.bytesWritten).toBeLessThan(8_000);
  },
);

test('the index lists exactly the days in use, newest first', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(fc.oneof(fc.integer({ min: 510, max: 514 }), fc.nat(30_000)), fc.boolean()),
      ),
      (changes) => {
        const used = new Set<number>();
        let index = EMPTY_INDEX;
        for (const [day, isUsed] of changes) {
          used[isUsed ? 'add' : 'delete'](day);
          index = indexDay(index, day, {
            bottles: isUsed ? [{ deletedAt: null }] : [],
            deliveries: [],
          });
        }
        expect([...daysNewestFirst(index.used)]).toEqual([...used].sort((a, b) => b - a));
      },
    ),
  );
});

test('an edit through a stale copy of a moved bottle does not duplicate it', async () => {
  await app.logAt(NOW);
  const [staleBottle] = app.journal().recent;
  await app.logging().editBottle(staleBottle, { loggedAt: toLocalIso(NOW - 9 * DAY_MS) });
  await app.logging().editBottle(staleBottle, { amountMl: 90 });
  expect(storedBottles(storage)).toMatchObject([{ amountMl: 90 }]);
});
