// Every release must pass these tests with the fixture unchanged.
import { readFixtureFiles } from '../support/formatFixture';
import { NOW } from '../support/headlessApp';
import { SwiftDriver } from './swiftDriver';

let driver;

function sendCommand(name, args = {}) {
  return driver.sendCommand(name, args, { nowMs: NOW, timeZone: 'America/New_York' });
}

beforeAll(() => {
  driver = new SwiftDriver();
});
afterAll(() => driver.stopProcess());

test('the widget opens the phone’s snapshot and queue', async () => {
  for (const file of readFixtureFiles('phone')) await sendCommand('writePhoneFile', file);
  const { view } = await sendCommand('viewWidget');
  expect(view).toMatchObject({ lastAmount: '4.0 fl oz', todaySummary: '8.0 fl oz · 2 bottles' });
});

test('the watch opens its cached state and outbox', async () => {
  await sendCommand('reset');
  for (const file of readFixtureFiles('watch')) await sendCommand('writeWatchFile', file);
  const { view } = await sendCommand('viewWatch');
  expect(view).toMatchObject({
    lastAmount: '3.0 fl oz',
    todaySummary: '7.0 fl oz · 2 bottles',
    isPending: true,
  });
});
