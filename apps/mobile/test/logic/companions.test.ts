import { DAY_MS, HOUR_MS, MINUTE_MS, snapshotSchema, toLocalIso } from '@milkmark/core';
import { purgeTombstones } from '../../src/db/bottles';
import { liveAmounts, NOW, onboardedApp, startedApp, storedBottles } from '../support/headlessApp';
import { pendingLog } from '../support/memoryCompanions';

const log = pendingLog(NOW - HOUR_MS);
const settle = () => jest.advanceTimersByTimeAsync(0);
let app, companions, storage;

function deliver(...entries) {
  for (const [kind, entry = log] of entries) companions.enqueue(kind, entry);
  companions.requestMerge();
  return settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  app = await onboardedApp();
  ({ companions, storage } = app);
  await settle();
});

test('a log delivered twice, or with its id in capitals, is one bottle', async () => {
  await deliver(['log'], ['log', { ...log, id: log.id.toUpperCase() }]);
  await deliver(['log']);
  expect(storedBottles(storage)).toMatchObject([{ id: log.id, source: 'watch' }]);
  expect(companions.queue.size).toBe(0);
});

test.each([
  ['undone', () => deliver(['undo']), []],
  ['deleted', () => app.logging().deleteBottle(log), []],
  [
    'moved',
    () => app.logging().editBottle(log, { amountMl: 90, loggedAt: toLocalIso(NOW - 9 * DAY_MS) }),
    [90],
  ],
])('a log that was %s stays so when it comes again after the purge', async (_, change, amounts) => {
  await deliver(['log']);
  await change();
  jest.setSystemTime(NOW + 40 * DAY_MS);
  await app.journal().transact(purgeTombstones);
  await deliver(['log']);
  expect(storedBottles(storage).map(({ amountMl }) => amountMl)).toEqual(amounts);
  expect(companions.snapshot.acknowledged).toContain(`${log.id}.log`);
});

test('an undo that arrives before its log leaves no bottle', async () => {
  await deliver(['undo']);
  await deliver(['log']);
  expect(storedBottles(storage)).toEqual([]);
});

test('a late undo never removes a bottle that was edited since', async () => {
  await deliver(['log']);
  await app.logging().editBottle(log, { amountMl: 100 });
  await deliver(['undo']);
  expect(liveAmounts(storage)).toEqual([100]);
});

test('a log stamped ten minutes ahead is kept', async () => {
  await deliver(['log', pendingLog(NOW + 10 * MINUTE_MS)]);
  expect(liveAmounts(storage)).toEqual([120]);
});

test('damaged and newer queue files stay, and the others merge', async () => {
  companions.queue.set('cut.json', '{"version":1,"ki');
  companions.queue.set(
    'newer.json',
    JSON.stringify({ version: 2, kind: 'log', log: pendingLog(NOW) }),
  );
  await deliver(['log']);
  expect(liveAmounts(storage)).toEqual([120]);
  expect([...companions.queue.keys()]).toEqual(['cut.json', 'newer.json']);
});

test.each([
  ['write', () => storage.fail('write')],
  ['snapshot', () => (companions.publishSnapshot = () => Promise.reject(new Error('full')))],
])('a log stays queued when the %s fails', async (_, breakIt) => {
  breakIt();
  await deliver(['log']);
  expect(companions.queue.size).toBe(1);
  expect(companions.mergeResults.at(-1)).toBe(false);
});

test('500 queued logs take one write and one snapshot, which stays under 16 kB', async () => {
  setTimeZone('Asia/Kolkata');
  storage.writes = companions.publishes = 0;
  await deliver(
    ...Array.from({ length: 500 }, (_, n) => [
      'log',
      { ...pendingLog(NOW - n * MINUTE_MS, 118.3), source: 'widget' },
    ]),
  );
  expect([storage.writes, companions.publishes]).toEqual([1, 1]);
  expect(companions.snapshot.todayCount).toBe(500);
  expect(companions.snapshotText.length).toBeLessThan(16_000);
});

test('every change publishes a snapshot', async () => {
  const bottle = await app.logAt(NOW, 90, 'private');
  await app.journal().savePreferences({ unit: 'floz' });
  await settle();
  expect(snapshotSchema.parse(companions.snapshot)).toMatchObject({
    lastAmountMl: 90,
    loggedAt: bottle.loggedAt,
    todayTotalMl: 90,
    todayCount: 1,
    usualAmountMl: 120,
    unit: 'floz',
    blockedFrom: null,
  });
  expect(companions.snapshotText).not.toContain('private');

  await app.logging().deleteBottle(bottle);
  await settle();
  expect(companions.snapshot).toMatchObject({ lastAmountMl: null, todayCount: 0, recent: [] });
});

test('the revision rises over a restart, even with the clock set back', async () => {
  const before = companions.snapshot;
  jest.setSystemTime(NOW - DAY_MS);
  await startedApp({ storage, companions });
  expect(companions.snapshot.installId).toBe(before.installId);
  expect(companions.snapshot.revision).toBeGreaterThan(before.revision);
});
