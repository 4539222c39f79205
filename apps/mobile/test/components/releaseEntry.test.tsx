import { DAY_MS } from '@milkmark/core';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import NativeMilkmark from '../../src/native/NativeMilkmark';
import { NOW } from '../support/headlessApp';
import { advanceTime, pressControl } from '../support/renderApp';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-file-access', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => new (jest.requireActual('../support/memoryStorage').MemoryStorage)(),
}));
jest.mock('../../src/native/NativeMilkmark', () =>
  Object.assign(new (jest.requireActual('../support/memoryCompanions').MemoryCompanions)(), {
    onHint: () => ({ remove() {} }),
    takeLink: async () => null,
    includeInBackups: jest.fn(async () => {}),
    resetTimeZone: jest.fn(),
  }),
);

let componentName;
let Root;

async function renderRoot() {
  render(<Root />);
  await advanceTime();
}

// The entry runs once per module registry, so these tests share one app and run in order.
beforeAll(() => {
  jest.useFakeTimers({ now: NOW });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [name, getRoot] = registerComponent.mock.lastCall;
  componentName = name;
  Root = getRoot();
});

test('the entry registers the component that the scene delegate starts', () => {
  expect(componentName).toBe('Milkmark');
});

test('Onboarding does not mention a subscription', async () => {
  await renderRoot();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.queryByText(/subscription/i)).toBeNull();
});

test('logging is allowed 30 days after onboarding', async () => {
  await renderRoot();
  await pressControl('Start');
  jest.setSystemTime(NOW + 30 * DAY_MS);
  await pressControl('Log 120 ml');
  expect(NativeMilkmark.snapshot).toMatchObject({ todayCount: 1, blockedFrom: null });
});

test('Settings has no subscription rows', async () => {
  await renderRoot();
  await pressControl('Settings', 'tab');
  expect(screen.getByText('Export bottles')).toBeOnTheScreen();
  expect(screen.queryByText(/subscription|trial|restore/i)).toBeNull();
});

test('the database is included in device backups', () => {
  expect(NativeMilkmark.includeInBackups).toHaveBeenCalledWith('milkmark');
});

test('the Hermes time zone cache is reset', () => {
  expect(NativeMilkmark.resetTimeZone).toHaveBeenCalled();
});
