import { DAY_MS, MINUTE_MS } from '@milkmark/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { liveAmounts, NOW, onboardedApp, startedApp } from '../support/headlessApp';
import { advanceTime, getField, pressControl, renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  app = await onboardedApp();
  await app.logAt(NOW - 137 * MINUTE_MS, 110);
  app.logging().dismissToast();
});

test('Home’s accessibility labels spell out units and durations', async () => {
  await renderApp(app);
  for (const label of [
    'Time since last bottle: 2 hours 17 minutes ago',
    'Last bottle: 110 milliliters, at 12:40',
    'Today: 110 milliliters, 1 bottle',
  ]) {
    expect(getField(label)).toBeOnTheScreen();
  }
});

test('a log plays one haptic, and a duplicate tap plays none', async () => {
  const { playLogHaptic } = await renderApp(app);
  await pressControl('Log 120 ml');
  await pressControl('Log 120 ml');
  expect(playLogHaptic).toHaveBeenCalledTimes(1);
});

test('a log, a duplicate tap and an undo are announced', async () => {
  await renderApp(app);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressControl('Log 120 ml');
  await pressControl('Log 120 ml');
  await pressControl('Undo');
  expect(announce.mock.calls.flat()).toEqual([
    'Logged 120 milliliters. Undo is available',
    'Already logged. Undo is available',
    'Bottle removed',
  ]);
});

test('a day bar’s accessibility label contains its total', async () => {
  await renderApp(app);
  await pressControl('History', 'tab');
  expect(
    screen.getByRole('button', { name: 'Thursday 7 January: 110 milliliters, 1 bottle' }),
  ).toBeSelected();
});

test('a row can be deleted through its accessibility action', async () => {
  await renderApp(app);
  await pressControl('History', 'tab');
  fireEvent(screen.getByTestId('bottle-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressControl('Delete');
  expect(liveAmounts(app.storage)).toEqual([]);
});

test('a day that can’t be read is not shown as empty', async () => {
  await app.logAt(NOW - 4 * DAY_MS);
  await renderApp(app);
  app.storage.fail('read');
  await pressControl('History', 'tab');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t read/);
  expect(screen.queryByText('No bottles on this day.')).toBeNull();
  app.storage.fail(null);
  await pressControl('Retry');
  expect(screen.getAllByTestId('bottle-row')).toHaveLength(1);
});

async function openLink(url) {
  const { onLink } = await renderApp(app);
  const [listener] = onLink.mock.lastCall;
  act(() => listener(url));
  await advanceTime();
}

test('an unknown link is ignored', async () => {
  await openLink('milkmark://log?amount=90');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(liveAmounts(app.storage)).toEqual([110]);
});

test('the widget’s link opens the Amount Sheet without logging', async () => {
  await openLink('milkmark://amount');
  expect(getField('Amount')).toHaveDisplayValue('120');
  expect(liveAmounts(app.storage)).toEqual([110]);
});

test('a failed start offers Retry, and never Onboarding', async () => {
  app.storage.fail('read');
  await renderApp(await startedApp({ storage: app.storage }));
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  app.storage.fail(null);
  await pressControl('Retry');
  expect(screen.getByTestId('last-bottle')).toHaveTextContent(/110 ml/);
});

test('newer data asks for an update', async () => {
  app.storage.values.set('format', '{"version":2}');
  await renderApp(await startedApp({ storage: app.storage }));
  expect(screen.getByText('Please update Milkmark')).toBeOnTheScreen();
});

test('the corruption notice is shown until it is dismissed', async () => {
  app.storage.values.set('day:2027-01-06', '{');
  await renderApp(await startedApp({ storage: app.storage }));
  expect(screen.getByRole('alert')).toHaveTextContent(/was damaged/);
  await pressControl('Dismiss');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a render error shows the crash screen, which returns to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(app, {
    DatePicker: () => {
      throw new Error('broken picker');
    },
  });
  await pressControl('History', 'tab');
  expect(screen.getByText('The bottles you logged are safe.')).toBeOnTheScreen();
  await pressControl('Back to Home');
  expect(screen.getByRole('button', { name: 'Log 120 ml' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
