import assert from 'node:assert/strict';
import { seededRandom } from '../../dev/seededRandom';
import { utcDayOf } from '../../src/db/format';
import { ExpectedHistory } from './expectedHistory';
import { WEIGHTED_STEPS } from './scheduleSteps';
import { SimulatedDevices } from './simulatedDevices';
import { SwiftDriver } from './swiftDriver';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SCHEDULES ?? 1000);
const STEPS_PER_SCHEDULE = 40;
const TIMEOUT_MS = 120_000 + SCHEDULE_COUNT * 2000;

let driver;

beforeAll(() => {
  driver = new SwiftDriver();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => driver.stopProcess());

/** Stops the faults, opens both apps and delivers every message. */
async function drainMessages(devices) {
  devices.killApp();
  await devices.startApp();
  await devices.deliverAllMessages();
  await devices.runSwift('openWatchApp');
  await devices.deliverAllMessages();
}

async function checkQueuesAreEmpty(devices) {
  const { files } = await devices.runSwift('readQueue');
  const { messagesToPhone } = await devices.runSwift('openWatchApp');
  assert.equal(files.length, 0, 'The phone’s queue is not empty');
  assert.equal(JSON.parse(messagesToPhone[0]).entries.length, 0, 'The watch’s outbox is not empty');
}

/** Returns the number of bottles that remain at the end. */
async function runSchedule(seed) {
  const random = seededRandom(seed);
  const devices = new SimulatedDevices(driver);
  const history = new ExpectedHistory();
  const context = { devices, history, random, visibleUndos: new Map() };
  const checkWidget = async () =>
    history.checkSurface('widget', await devices.readView('loadWidgetState'), devices.nowMs);

  devices.changeTimeZone('UTC');
  await devices.completeOnboarding();
  devices.beforeAppEffect = checkWidget;

  for (let stepIndex = 0; stepIndex < STEPS_PER_SCHEDULE; stepIndex++) {
    const runStep = random.pick(WEIGHTED_STEPS);
    await runStep(context);
    history.checkDatabase(devices.readLiveBottles());
    history.checkSurface('watch', await devices.readView('viewWatch'), devices.nowMs);
    await checkWidget();
  }

  await drainMessages(devices);
  const views = [await devices.readView('viewWidget'), await devices.readView('viewWatch')];
  history.checkDatabase(devices.readLiveBottles());
  history.checkConvergence(devices.readLiveBottles(), views, devices.nowMs);
  await checkQueuesAreEmpty(devices);
  return devices.readLiveBottles().length;
}

async function runSchedules(scheduleCount) {
  let bottleCount = 0;
  for (let seed = FIRST_SEED; seed < FIRST_SEED + scheduleCount; seed++) {
    try {
      bottleCount += await runSchedule(seed);
    } catch (error) {
      throw new Error(`SEED=${seed} failed: ${error.message}`, { cause: error });
    }
    jest.clearAllTimers();
  }
  return bottleCount;
}

test(
  `${SCHEDULE_COUNT} schedules lose, duplicate and restore no bottle`,
  async () => {
    expect(await runSchedules(SCHEDULE_COUNT)).toBeGreaterThan(SCHEDULE_COUNT);
  },
  TIMEOUT_MS,
);

test(
  'the simulation fails when the merge does not check delivered ids',
  async () => {
    const deliveriesModule = jest.requireActual('../../src/db/deliveries');
    const { deliver } = deliveriesModule;
    jest.spyOn(deliveriesModule, 'deliver').mockImplementation(async (transaction, entries) => {
      for (const { log } of entries) {
        const day = utcDayOf(log.loggedAt);
        const record = await transaction.readDay(day);
        transaction.writeDay(day, {
          ...record,
          deliveries: record.deliveries.filter(({ id }) => id !== log.id),
        });
      }
      return deliver(transaction, entries);
    });

    await expect(runSchedules(1000)).rejects.toThrow(
      /The database has a (duplicated|restored|removed) bottle/,
    );
  },
  TIMEOUT_MS,
);
