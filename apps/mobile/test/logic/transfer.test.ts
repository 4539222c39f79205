import { DAY_MS, toLocalIso } from '@milkmark/core';
import { textFile } from '../../../../packages/core/test/readSample';
import { loadSampleHistory } from '../../dev/loadSampleHistory';
import { liveAmounts, NOW, onboardedApp, storedBottles } from '../support/headlessApp';

const SHEET = 'Time,Amount (ml)\n2024-05-01 08:00,90\n2024-05-01 08:00,30\n2024-05-02 09:00,100';
const newApp = () => onboardedApp({ now: () => NOW });
let app;

async function importText(text, into = app) {
  await into.transfer().startImport(textFile(text));
  const { preview } = into.transfer().step;
  await into.transfer().confirmImport();
  return preview;
}

beforeEach(async () => void (app = await newApp()));
afterEach(() => app.stores.enterBackground());

test('nothing is stored before the import is confirmed, and then it is one write', async () => {
  app.storage.writes = 0;
  await app.transfer().startImport(textFile(SHEET));
  expect(app.storage.writes).toBe(0);
  await Promise.all([app.transfer().confirmImport(), app.transfer().confirmImport()]);
  expect(app.storage.writes).toBe(1);
  expect(liveAmounts(app.storage)).toEqual([30, 90, 100]);
});

test('a second import, even in another zone, reverts no edit or deletion', async () => {
  const [moved, deleted] = (await importText(SHEET)).newBottles;
  await app.logging().editBottle(moved, { amountMl: 55, loggedAt: toLocalIso(NOW - 50 * DAY_MS) });
  await app.logging().deleteBottle(deleted);
  const before = storedBottles(app.storage);

  setTimeZone('Asia/Tokyo');
  expect(await importText(SHEET)).toMatchObject({ newBottles: [], alreadyHere: 3 });
  expect(storedBottles(app.storage)).toEqual(before);
});

test('a row that was also logged by hand is already here', async () => {
  await app.logAt(Date.parse('2024-05-01T08:00:31Z'), 90);
  expect((await importText(SHEET)).alreadyHere).toBe(1);
  expect(liveAmounts(app.storage)).toEqual([30, 90, 100]);
});

test('a failed import stores nothing, and can be tried again', async () => {
  app.storage.fail('write');
  await importText(SHEET);
  expect(app.transfer().step).toMatchObject({ name: 'preview', hasFailed: true });
  expect(storedBottles(app.storage)).toEqual([]);
  app.storage.fail(null);
  await app.transfer().confirmImport();
  expect(liveAmounts(app.storage)).toHaveLength(3);
});

test('undoing an import removes its bottles alone, and they can come in again', async () => {
  await app.logAt(Date.parse('2024-05-01T12:00:00Z'), 200);
  await importText(SHEET);
  await app.transfer().undoImport();
  expect(liveAmounts(app.storage)).toEqual([200]);
  expect((await importText(SHEET)).newBottles).toHaveLength(3);
});

test('closing the sheet stops the reading', async () => {
  const reading = app.transfer().startImport(textFile(SHEET));
  app.transfer().endImport();
  await reading;
  expect(app.transfer().step.name).toBe('reading');
});

test('an export leaves out deleted bottles, and gives the same history in another zone', async () => {
  setTimeZone('America/St_Johns');
  await loadSampleHistory(app.stores, 900);
  await app.logging().deleteBottle(app.journal().recent[0]);
  expect(await app.transfer().exportBottles()).toBe('shared');

  setTimeZone('Asia/Kathmandu');
  const other = await newApp();
  await importText(app.sharedFiles[0], other);
  const history = ({ storage }) =>
    storedBottles(storage)
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ id, loggedAt, amountMl, note }) => [id, Date.parse(loggedAt), amountMl, note])
      .sort();
  expect(history(other)).toHaveLength(899);
  expect(history(other)).toEqual(history(app));
});
