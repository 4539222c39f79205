import { DAY_MS } from '@milkmark/core';
import { createLocalSubscription, endTrial } from '../../dev/localSubscription';
import { liveAmounts, NOW, onboardedApp, startedApp } from '../support/headlessApp';
import { pendingLog } from '../support/memoryCompanions';
import { MemoryStorage } from '../support/memoryStorage';
import { scriptedSubscription } from '../support/scriptedSubscription';

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const access = () => app.subscription().currentAccess();
let app;

async function start(script) {
  app = await onboardedApp({ subscription: scriptedSubscription(script) });
  await wait();
}

async function openOnDay(day) {
  jest.setSystemTime(NOW + day * DAY_MS);
  await app.stores.catchUp();
  await wait();
  return access().status;
}

beforeEach(() => void jest.useFakeTimers({ now: NOW }));

test.each([
  ['trial', 'logged'],
  ['active', 'logged'],
  ['unknown', 'logged'],
  ['expired', 'blocked'],
])('when the store says %s, both ways of logging end as %s', async (status, outcome) => {
  await start({ getEntitlement: [status] });
  expect(access().status).toBe(status);
  expect(await app.logging().logUsual(120)).toBe(outcome);
  await app.logAt(NOW);
  expect(liveAmounts(app.storage)).toHaveLength(outcome === 'logged' ? 2 : 0);
});

describe.each(['unreachable', 'refused'])('while checks are %s', (failure) => {
  test('a trial ends by the local clock, and is unknown a week after the last good check', async () => {
    await start({ getEntitlement: ['trial', 'trial', failure] });
    expect(await openOnDay(3)).toBe('trial');
    expect(Date.parse(app.companions.snapshot.blockedFrom)).toBe(NOW + 7 * DAY_MS);
    expect(await openOnDay(8)).toBe('expired');
    expect(await openOnDay(10.1)).toBe('unknown');
    expect(app.companions.snapshot.blockedFrom).toBeNull();
  });

  test('a subscription stays active past its expiry, and never blocks widget or watch', async () => {
    await start({ getEntitlement: ['active', failure] });
    expect(await openOnDay(7)).toBe('active');
    expect(app.companions.snapshot.blockedFrom).toBeNull();
    expect(await openOnDay(7.1)).toBe('unknown');
  });

  test('expired becomes unknown after 7 days, and checkedAt never moves', async () => {
    await start({ getEntitlement: ['expired', failure] });
    expect(await openOnDay(6)).toBe('expired');
    expect(await openOnDay(8)).toBe('unknown');
    expect(await app.logging().logUsual(120)).toBe('logged');
    expect(Date.parse(app.journal().entitlement.checkedAt)).toBe(NOW);
  });
});

test('a check that hangs delays no log, and times out', async () => {
  await start({ getEntitlement: [{ delayMs: DAY_MS, result: 'trial' }] });
  expect(app.subscription().running).toEqual(['check']);
  expect(await app.logging().logUsual(120)).toBe('logged');
  await wait(15_000);
  expect(app.subscription().running).toEqual([]);
});

test('a slow check that began before a purchase finished can’t undo it', async () => {
  await start({
    getEntitlement: [{ delayMs: 5000, result: 'expired' }],
    purchase: [{ delayMs: 1000, result: 'active' }],
  });
  app.subscription().purchase('monthly');
  app.subscription().check();
  await wait(6000);
  expect(app.journal().entitlement).toMatchObject({ status: 'active', plan: 'monthly' });
});

test('a purchase that finishes after its time-out still counts', async () => {
  await start({ getEntitlement: ['expired'], purchase: [{ delayMs: 90_000, result: 'active' }] });
  const outcome = app.subscription().purchase('annual');
  await wait(90_000);
  expect(await outcome).toBe('unreachable');
  expect(access().status).toBe('active');
});

test.each([
  ['purchase', 'refused', 'refused'],
  ['purchase', 'unreachable', 'unreachable'],
  ['restore', 'expired', 'nothingToRestore'],
  ['restore', 'unknown', 'nothingToRestore'],
])('a %s that comes back %s changes nothing', async (call, result, outcome) => {
  await start({ [call]: [result] });
  const before = new Map(app.storage.values);
  await wait(1000);
  expect(await app.subscription()[call]('annual')).toBe(outcome);
  expect(app.storage.values).toEqual(before);
});

test('after expiry, a watch log still arrives, and can be edited and deleted', async () => {
  await start({ getEntitlement: ['expired'] });
  const log = pendingLog(NOW);
  app.companions.enqueue('log', log);
  await app.stores.catchUp();
  await app.logging().editBottle(log, { amountMl: 80 });
  expect(liveAmounts(app.storage)).toEqual([80]);
  await app.logging().deleteBottle(log);
  expect(liveAmounts(app.storage)).toEqual([]);
});

test('with no service, nothing is blocked, whatever the cache says', async () => {
  await start({ getEntitlement: ['expired'] });
  app = await startedApp({ storage: app.storage });
  expect(access()).toEqual({ status: 'unknown', canLog: true, blockedFrom: null });
  expect(app.companions.snapshot.blockedFrom).toBeNull();
});

test.each([
  ['monthly', 30],
  ['annual', 365],
])('the local service sells a %s plan for %i days', async (plan, days) => {
  const storage = new MemoryStorage();
  app = await onboardedApp({
    storage,
    subscription: createLocalSubscription(storage, () => 'working', jest.fn()),
  });
  await endTrial(app.stores);
  expect(access().status).toBe('expired');
  await app.subscription().purchase(plan);
  expect(await app.subscription().restore()).toBe('done');
  expect(await openOnDay(days - 0.1)).toBe('active');
  expect(await openOnDay(days)).toBe('expired');
});
