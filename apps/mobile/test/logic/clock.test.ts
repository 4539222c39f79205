import { HOUR_MS } from '@milkmark/core';
import { onboardedApp } from '../support/headlessApp';

async function loggedAt(time) {
  jest.useFakeTimers({ now: Date.parse(`2027-01-07T${time}Z`) });
  const app = await onboardedApp();
  await app.stores.enterForeground();
  await app.logging().logUsual(120);
  const ticks = [];
  app.stores.clock.subscribe(({ now }) => ticks.push(new Date(now).toISOString().slice(11, 19)));
  return { app, ticks };
}

test('it ticks once a minute, on the last bottle’s second', async () => {
  const { ticks } = await loggedAt('10:00:40');
  await jest.advanceTimersByTimeAsync(180_000);
  expect(ticks).toEqual(['10:01:40', '10:02:40', '10:03:40']);
});

test('it also ticks at midnight', async () => {
  const { ticks } = await loggedAt('23:59:40');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(ticks).toEqual(['00:00:00', '00:00:40']);
});

test('no timer runs in the background, and the time is right at once on return', async () => {
  const { app, ticks } = await loggedAt('02:00:00');
  await app.stores.enterBackground();
  expect(jest.getTimerCount()).toBe(0);
  jest.setSystemTime(Date.now() + 3.25 * HOUR_MS);
  app.stores.enterForeground();
  expect(ticks).toEqual(['05:15:00']);
});
