import fc from 'fast-check';
import Papa from 'papaparse';
import { createBottle, toLocalIso, toStoredNote } from '../src';
import { exportCsv, unpaced } from '../src/transfer';
import { NOW, read } from './readSample';

const ID = '3f2b8c1e-0000-4000-8000-000000000001';
const anyZone = fc.constantFrom(
  'UTC',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Honolulu',
);
const anyFeed = fc.record({
  id: fc.uuid({ version: 4 }),
  at: fc.integer({ min: Date.UTC(2010, 0), max: NOW }),
  amountMl: fc.integer({ min: 50, max: 5000 }).map((tenths) => tenths / 10),
  note: fc
    .oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^['=+@\-",;\r\n\ta1]{0,8}$/))
    .map(toStoredNote),
  source: fc.constantFrom('phone', 'widget', 'watch'),
});

const bottleOf = ({ at, ...feed }) => createBottle({ ...feed, loggedAt: toLocalIso(at) }, NOW);
const exportOne = (note) =>
  exportCsv([bottleOf({ id: ID, at: NOW, amountMl: 120, note, source: 'watch' })], unpaced);

test('the file has a byte order mark, the six columns and times with their offset', async () => {
  setTimeZone('America/New_York');
  expect(await exportOne('=1+1')).toBe(
    `\uFEFFTime,Amount (ml),Amount (fl oz),Note,Source,Id\r\n2027-01-07T07:00:00.000-05:00,120,4.1,"'=1+1",watch,${ID}\r\n`,
  );
});

test('any history survives the round trip to another zone, and no cell is a formula', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyFeed, { selector: ({ id }) => id }),
      anyZone,
      anyZone,
      async (feeds, from, to) => {
        setTimeZone(from);
        const csv = await exportCsv(feeds.map(bottleOf), unpaced);
        expect(
          Papa.parse(csv)
            .data.flat()
            .filter((cell) => /^\s*[=+\-@]/.test(cell)),
        ).toEqual([]);
        setTimeZone(to);
        expect(await read(csv)).toEqual({ bottles: feeds.map(bottleOf), remarks: [] });
      },
    ),
    { numRuns: 300 },
  );
});

test('a pasted copy of a row is left out, unless it was changed into another bottle', async () => {
  const csv = await exportOne(null);
  const row = csv.split('\r\n')[1];
  const reading = await read(`${csv}${row}\n${row.replace(',120,', ',60,')}`);
  expect(reading.bottles.map(({ amountMl }) => amountMl)).toEqual([120, 60]);
  expect(reading.bottles[1].id).not.toBe(ID);
  expect(reading.remarks).toEqual([{ line: 3, reason: 'repeated' }]);
});
