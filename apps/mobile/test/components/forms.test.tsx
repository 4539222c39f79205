import { DAY_MS, HOUR_MS, MINUTE_MS } from '@milkmark/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NOW, onboardedApp, startedApp, storedBottles } from '../support/headlessApp';
import { pendingLog } from '../support/memoryCompanions';
import { advanceTime, getField, pressControl, renderApp, typeText } from '../support/renderApp';

let app;
const getStoredBottles = () => storedBottles(app.storage);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('Onboarding', () => {
  beforeEach(async () => {
    app = await startedApp();
    await renderApp(app);
  });

  test('an untouched amount becomes the other unit’s default', async () => {
    await pressControl('fl oz', 'radio');
    expect(getField('Usual amount')).toHaveDisplayValue('4.0');
    await pressControl('Start');
    expect(app.journal().settings).toMatchObject({ usualAmountMl: 118.3, unit: 'floz' });
  });

  test('a typed amount is converted', async () => {
    typeText('Usual amount', '150');
    await pressControl('fl oz', 'radio');
    expect(getField('Usual amount')).toHaveDisplayValue('5.1');
    await pressControl('Start');
    expect(app.journal().settings.usualAmountMl).toBe(150);
  });

  test('a held stepper repeats until it is released', async () => {
    const increase = screen.getByRole('button', { name: 'Increase amount' });
    fireEvent(increase, 'longPress');
    for (let repeat = 0; repeat < 3; repeat++) await advanceTime(120);
    fireEvent(increase, 'pressOut');
    await advanceTime(500);
    expect(getField('Usual amount')).toHaveDisplayValue('160');
  });
});

describe('the Amount Sheet', () => {
  beforeEach(async () => {
    app = await onboardedApp();
    await renderApp(app);
    await pressControl('Other amount');
  });

  test('an untouched time is the moment of the tap', async () => {
    await advanceTime(10 * MINUTE_MS);
    await pressControl('Log');
    expect(Date.parse(getStoredBottles()[0].loggedAt)).toBe(NOW + 10 * MINUTE_MS);
  });

  test('a chip sets the time back', async () => {
    await pressControl('−30 min');
    await pressControl('Log');
    expect(Date.parse(getStoredBottles()[0].loggedAt)).toBe(NOW - 30 * MINUTE_MS);
  });

  test('the phone’s picker sets the time', async () => {
    await pressControl('Date and time');
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(NOW - 2 * HOUR_MS),
    );
    await pressControl('Done');
    await pressControl('Log');
    expect(Date.parse(getStoredBottles()[0].loggedAt)).toBe(NOW - 2 * HOUR_MS);
  });

  test('an invalid amount stays as typed, with the range in the current unit', async () => {
    await act(() => app.journal().savePreferences({ unit: 'floz' }));
    typeText('Amount', '12x');
    await pressControl('Log');
    expect(screen.getByRole('alert')).toHaveTextContent(/between 0.2 and 16.9 fl oz/);
    expect(getField('Amount')).toHaveDisplayValue('12x');
    expect(getStoredBottles()).toEqual([]);
  });

  test('a note of 281 emoji is rejected', async () => {
    typeText('Note', '🍼'.repeat(281));
    await pressControl('Log');
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 280/);
    expect(getStoredBottles()).toEqual([]);
  });

  test('a note of 280 emoji is stored without truncation', async () => {
    typeText('Note', '🍼'.repeat(280));
    await pressControl('Log');
    expect(getStoredBottles()).toMatchObject([{ note: '🍼'.repeat(280) }]);
  });

  test('a failed write keeps the form, and Retry logs once', async () => {
    typeText('Note', 'Sleepy');
    app.storage.fail('write');
    await pressControl('Log');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(app.logging().toast).toBeNull();
    app.storage.fail(null);
    await pressControl('Retry');
    expect(getStoredBottles()).toMatchObject([{ note: 'Sleepy' }]);
  });

  test('Close is ignored while a write is pending', async () => {
    app.storage.around = () => new Promise((_, reject) => setTimeout(reject, 2000));
    await pressControl('Log');
    await pressControl('Close');
    await advanceTime(2000);
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });

  test('closing with an unsaved note asks for confirmation', async () => {
    typeText('Note', 'Sleepy');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(getField('Note')).toHaveDisplayValue('Sleepy');
  });
});

describe('Edit Bottle', () => {
  test.each([
    ['in the repeated hour', Date.parse('2026-11-01T07:10:09.5Z')],
    ['older than a year', NOW - 400 * DAY_MS],
  ])('a note on a bottle %s rewrites neither its amount nor its time', async (_, instant) => {
    app = await onboardedApp();
    await app.journal().savePreferences({ unit: 'floz' });
    const bottle = await app.logAt(instant, 120);
    await renderApp(app);
    await pressControl(/^Last bottle/);
    expect(getField('Amount')).toHaveDisplayValue('4.1');
    typeText('Note', 'Warm');
    await pressControl('Save');
    expect(getStoredBottles()).toMatchObject([{ ...bottle, note: 'Warm' }]);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('Save keeps a bottle whose undo arrived from the watch while it was being edited', async () => {
    app = await onboardedApp();
    const log = pendingLog(NOW);
    app.companions.enqueue('log', log);
    await renderApp(app);
    await pressControl(/^Last bottle/);
    typeText('Amount', '100');
    app.companions.enqueue('undo', log);
    await act(app.stores.catchUp);
    await pressControl('Save');
    expect(getStoredBottles()).toMatchObject([{ id: log.id, amountMl: 100 }]);
  });
});
