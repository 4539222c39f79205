import { HOUR_MS } from '@milkmark/core';
import { liveAmounts, NOW, onboardedApp, storedBottles } from '../support/headlessApp';
import { pendingLog } from '../support/memoryCompanions';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
let app;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  app = await onboardedApp();
});

test('with slow storage, taps within 3 s make one bottle, and one at 3.1 s a second', async () => {
  app.storage.around = (_, perform) =>
    new Promise((done) => setTimeout(() => done(perform()), 2000));
  const outcomes = [];
  for (const pause of [0, 200, 2700, 200]) {
    await wait(pause);
    outcomes.push(app.logging().logUsual(120));
    if (outcomes.length <= 2) expect(app.logging().toast).toBeNull();
  }
  await wait(2000);
  expect(await Promise.all(outcomes)).toEqual(['logged', 'duplicate', 'duplicate', 'logged']);
  expect(liveAmounts(app.storage)).toEqual([120, 120]);
});

test('"Already logged" keeps the first bottle’s Undo until its 5 s end', async () => {
  await app.logging().logUsual(120);
  const { bottle } = app.logging().toast;
  await wait(2000);
  await app.logging().logUsual(120);
  await wait(2999);
  expect(app.logging().toast).toEqual({ kind: 'alreadyLogged', bottle });
  await wait(1);
  expect(app.logging().toast).toBeNull();
  expect(await app.logging().undo()).toBe(false);
});

test('Log, Undo, Log within 3 s leaves one bottle and no tombstone', async () => {
  await app.logging().logUsual(120);
  await Promise.all([app.logging().undo(), app.logging().logUsual(120)]);
  expect(storedBottles(app.storage)).toMatchObject([{ deletedAt: null }]);
});

test('after the clock is set back an hour, the next tap logs', async () => {
  await app.logging().logUsual(120);
  jest.setSystemTime(NOW - HOUR_MS);
  expect(await app.logging().logUsual(120)).toBe('logged');
});

test('the phone and the watch can each log within 3 s', async () => {
  app.companions.enqueue('log', pendingLog(NOW));
  await app.stores.catchUp();
  await app.logging().logUsual(120);
  expect(liveAmounts(app.storage)).toEqual([120, 120]);
});

test('a failed write stays on screen, and its retry keeps the time of the tap', async () => {
  app.storage.fail('write');
  expect(await app.logging().logUsual(120)).toBe('failed');
  await app.stores.enterBackground();
  await wait(60_000);
  expect(app.logging().toast.kind).toBe('logFailed');
  expect(app.journal().recent).toEqual([]);

  app.storage.fail(null);
  await Promise.all([app.logging().retryFailedLog(), app.logging().retryFailedLog()]);
  expect(storedBottles(app.storage).map(({ loggedAt }) => Date.parse(loggedAt))).toEqual([NOW]);
});

test('a tap right after a failed one is no duplicate', async () => {
  app.storage.fail('write');
  await app.logging().logUsual(120);
  app.storage.fail(null);
  expect(await app.logging().logUsual(120)).toBe('logged');
});

test('a failed undo says so, and can be tried again', async () => {
  await app.logging().logUsual(120);
  app.storage.fail('write');
  await app.logging().undo();
  expect(app.logging().toast.kind).toBe('undoFailed');
  app.storage.fail(null);
  await app.logging().undo();
  expect(storedBottles(app.storage)).toEqual([]);
});

test('deleting the bottle ends its Undo and its duplicate window', async () => {
  await app.logging().logUsual(120);
  await app.logging().deleteBottle(app.journal().recent[0]);
  expect(app.logging().toast).toBeNull();
  expect(await app.logging().logUsual(120)).toBe('logged');
});
