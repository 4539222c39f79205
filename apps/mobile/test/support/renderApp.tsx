import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { PhoneDatePicker } from '../../src/native/PhoneDatePicker';
import { PhoneModalLayer } from '../../src/native/PhoneModalLayer';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the iOS component tree over the stores of a headless app. Returns the UI services. */
export async function renderApp({ services, stores }, overrides = {}) {
  const uiServices = {
    DatePicker: PhoneDatePicker,
    ModalLayer: PhoneModalLayer,
    playLogHaptic: jest.fn(),
    applyAppearance: jest.fn(),
    useTextScale: () => 1,
    onLink: jest.fn(() => () => {}),
    ...overrides,
  };
  await stores.enterForeground();
  render(<App services={{ ...services, ...uiServices }} stores={stores} />);
  await advanceTime();
  return uiServices;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export function typeText(label, text) {
  fireEvent.changeText(getField(label), text);
}
