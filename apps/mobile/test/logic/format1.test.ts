// Every release must pass these tests with the fixture unchanged.
import { DAY_MS } from '@milkmark/core';
import { readFixtureDatabase, readFixtureFiles } from '../support/formatFixture';
import { NOW, startedApp } from '../support/headlessApp';
import { MemoryCompanions } from '../support/memoryCompanions';
import { MemoryStorage } from '../support/memoryStorage';

const snapshotText = readFixtureFiles('phone').find(({ path }) => path === 'snapshot.json').text;
let app;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  const companions = new MemoryCompanions();
  companions.snapshotText = snapshotText;
  for (const { path, text } of readFixtureFiles('phone/queue')) companions.queue.set(path, text);
  app = await startedApp({ storage: new MemoryStorage(readFixtureDatabase()), companions });
});

test('the settings and the entitlement open without repair', () => {
  expect(app.journal()).toMatchObject({
    hasUnseenDamage: false,
    settings: {
      usualAmountMl: 118.3,
      unit: 'floz',
      appearance: 'dark',
      trialStartedAt: '2027-01-07T11:57:00.000Z',
    },
    entitlement: { status: 'active', plan: 'annual', expiresAt: '2028-01-07T11:57:00.000Z' },
  });
});

test('the stored and queued bottles open, without the deleted, undone and repeated ones', async () => {
  const bottles = await app.journal().readBottlesAround({ start: NOW - 700 * DAY_MS, end: NOW });
  expect(
    bottles.map(({ loggedAt, amountMl, source, note }) => [loggedAt, amountMl, source, note]),
  ).toEqual([
    ['2027-01-07T08:57:00.000-05:00', 118.3, 'widget', null],
    ['2027-01-07T07:57:00.000-05:00', 118.3, 'widget', null],
    ['2027-01-06T21:57:00.000-05:00', 96.1, 'phone', 'Said "more",\nthen slept'],
    ['2027-01-05T09:57:00.000-05:00', 100, 'watch', null],
    ['2025-05-17T10:57:00.000-04:00', 60, 'phone', 'First bottle 🍼'],
  ]);
});

test('every queue file is merged and removed', () => {
  expect(app.companions.queue.size).toBe(0);
});

test('the next snapshot continues the stored one’s revisions', () => {
  const { installId, revision } = JSON.parse(snapshotText);
  expect(app.companions.snapshot.installId).toBe(installId);
  expect(app.companions.snapshot.revision).toBeGreaterThan(revision);
});
