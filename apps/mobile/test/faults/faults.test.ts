import { HOUR_MS, isLive } from '@milkmark/core';
import { seededRandom } from '../../dev/seededRandom';
import { headlessApp, NOW, storedBottles } from '../support/headlessApp';
import { MemoryCompanions } from '../support/memoryCompanions';
import { MemoryStorage } from '../support/memoryStorage';
import { flushMicrotasks } from '../support/promises';
import { createFaultCounts, createFaultInjector } from './faultInjector';
import { ReferenceModel } from './referenceModel';
import { USER_ACTIONS } from './userActions';

const MIN_FAULT_COUNT = 10_000;
const ROUNDS_PER_RUN = 40;

/** An import yields through a timer, which never fires by itself under fake timers. */
async function advanceTimersUntilSettled(promise) {
  let isSettled = false;
  const result = promise.finally(() => (isSettled = true));
  while (!isSettled) {
    jest.advanceTimersByTime(1);
    await flushMicrotasks();
  }
  await result;
}

/** Runs rounds of concurrent actions on one database. Returns the number of confirmed actions. */
async function runSeed(seed, faultCounts) {
  const random = seededRandom(seed);
  const model = new ReferenceModel();
  const storedValues = new Map();
  const companions = new MemoryCompanions();
  let now = NOW;

  const launchApp = () =>
    headlessApp({ now: () => now, storage: new MemoryStorage(storedValues), companions });
  const readLiveBottles = () => storedBottles(app.storage).filter(isLive);
  let app = launchApp();

  for (let round = 0; round < ROUNDS_PER_RUN; round++) {
    now += random.pick([1000, 4000, 5 * HOUR_MS, 400 * HOUR_MS]);
    const availableBottles = readLiveBottles().sort((a, b) => a.amountMl - b.amountMl);
    const context = { app, model, random, now, availableBottles };

    const killSignal = new Promise((resolve) => {
      app.storage.around = createFaultInjector(random, faultCounts, () => {
        app = launchApp();
        resolve(undefined);
      });
    });
    const actions = USER_ACTIONS.filter(() => random.below(3) === 0);
    const completion = Promise.all(actions.map((action) => action(context)));
    await advanceTimersUntilSettled(Promise.race([killSignal, completion]));

    app.storage.fail(null);
    await app.journal().open();
    const storedTimes = readLiveBottles().map(({ loggedAt }) => loggedAt);
    expect({
      seed,
      round,
      violations: model.findViolations(readLiveBottles()),
      lastLoggedAt: app.journal().recent[0]?.loggedAt,
    }).toEqual({ seed, round, violations: [], lastLoggedAt: storedTimes.sort().at(-1) });
  }
  return model.confirmedActionCount;
}

test('10,000 injected faults lose, duplicate and change no confirmed bottle', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const faultCounts = createFaultCounts();
  const countFaults = () => Object.values(faultCounts).reduce((sum, count) => sum + count);
  let confirmedActionCount = 0;

  for (let seed = Number(process.env.SEED ?? 1); countFaults() < MIN_FAULT_COUNT; seed++) {
    confirmedActionCount += await runSeed(seed, faultCounts);
    jest.clearAllTimers();
  }

  expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(500);
  expect(confirmedActionCount).toBeGreaterThan(3000);
});
