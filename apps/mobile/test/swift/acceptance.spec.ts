import { HOUR_MS } from '@milkmark/core';
import { NOW } from '../support/headlessApp';
import { SimulatedDevices } from './simulatedDevices';
import { SwiftDriver } from './swiftDriver';

let driver;
let devices;

beforeAll(() => {
  driver = new SwiftDriver();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});
afterAll(() => driver.stopProcess());

beforeEach(async () => {
  devices = new SimulatedDevices(driver);
  await devices.completeOnboarding();
});

test('check 7: a deleted bottle leaves the widget within one refresh', async () => {
  await devices.runInApp((app) => app.logAt(NOW - HOUR_MS, 120));
  await devices.runInApp((app) => app.logAt(NOW, 60));
  expect(await devices.readView('viewWidget')).toMatchObject({
    lastAmount: '60 ml',
    todaySummary: '180 ml · 2 bottles',
  });

  devices.widgetReloadCount = 0;
  await devices.runInApp((app) => app.logging().deleteBottle(app.journal().recent[0]));
  expect(devices.widgetReloadCount).toBe(1);
  expect(await devices.readView('viewWidget')).toMatchObject({
    lastAmount: '120 ml',
    todaySummary: '120 ml · 1 bottle',
  });
});

test('check 10: an offline watch log is pending, then reaches the phone exactly once', async () => {
  await devices.runSwift('logOnWatch', { crownSteps: 0 });
  expect(await devices.readView('viewWatch')).toMatchObject({
    isPending: true,
    todaySummary: '120 ml · 1 bottle',
  });
  expect(devices.readLiveBottles()).toEqual([]);

  await devices.runSwift('openWatchApp');
  await devices.deliverAllMessages();
  expect(devices.readLiveBottles()).toMatchObject([{ amountMl: 120, source: 'watch' }]);
  expect(await devices.readView('viewWatch')).toMatchObject({
    isPending: false,
    todaySummary: '120 ml · 1 bottle',
  });
});
