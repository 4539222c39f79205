import { DAY_MS } from '@milkmark/core';
import { screen } from '@testing-library/react-native';
import { NOW, onboardedApp, storedBottles } from '../support/headlessApp';
import { advanceTime, getField, pressControl, renderApp, typeText } from '../support/renderApp';
import { scriptedSubscription } from '../support/scriptedSubscription';

let app;

async function startApp(script) {
  jest.useFakeTimers({ now: NOW });
  app = await onboardedApp({ subscription: scriptedSubscription(script) });
  await renderApp(app);
}

async function openPaywall(script) {
  await startApp({ getEntitlement: ['expired'], ...script });
  await pressControl('Log 120 ml');
}

test.each([
  ['Subscribe', { purchase: ['refused'] }, /refused/],
  ['Subscribe', { purchase: ['unreachable'] }, /Couldn’t reach/],
  ['Restore', { restore: ['expired'] }, /No subscription was found/],
])('%s with %j gives its own message', async (button, script, message) => {
  await openPaywall(script);
  await pressControl(button);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(app.journal().entitlement.status).toBe('expired');
});

test('a slow purchase shows progress, and buys the chosen plan once', async () => {
  await openPaywall({ purchase: [{ delayMs: 3000, result: 'active' }] });
  await pressControl(/€3.49/, 'radio');
  await pressControl('Subscribe');
  await pressControl('Subscribe');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  await advanceTime(3000);
  expect(screen.queryByTestId('paywall')).toBeNull();
  expect(app.journal().entitlement.plan).toBe('monthly');
  expect(app.services.subscription.calls.filter((call) => call === 'purchase')).toHaveLength(1);
});

test('Subscribe is unavailable until the prices have loaded', async () => {
  await openPaywall({ getPrices: ['unreachable', 'ok'] });
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  await pressControl('Retry');
  expect(screen.getByText('€24.00')).toBeOnTheScreen();
});

test('when the trial ends over an open Amount Sheet, what was typed stays', async () => {
  await startApp({});
  await pressControl('Other amount');
  typeText('Note', 'Half asleep');
  jest.setSystemTime(NOW + 7 * DAY_MS);
  await pressControl('Log');
  expect(screen.getByTestId('paywall')).toHaveTextContent(/trial has ended/);
  await pressControl('Subscribe');
  expect(getField('Note')).toHaveDisplayValue('Half asleep');
  await pressControl('Log');
  expect(storedBottles(app.storage)).toMatchObject([{ note: 'Half asleep' }]);
});

test('Manage opens the Paywall during the trial', async () => {
  await startApp({});
  await pressControl('Settings', 'tab');
  await pressControl('Manage');
  expect(screen.getByTestId('paywall')).toHaveTextContent(/7 days left/);
});

test('Restore purchases shows the restored plan', async () => {
  await startApp({ restore: ['active'] });
  await pressControl('Settings', 'tab');
  await pressControl('Restore purchases');
  expect(screen.getByText('Subscribed, annual')).toBeOnTheScreen();
});

test('Manage opens the store’s management screen for a subscriber', async () => {
  await startApp({ getEntitlement: ['active'] });
  await pressControl('Settings', 'tab');
  await pressControl('Manage');
  expect(app.services.subscription.calls.at(-1)).toBe('openManagement');
});
