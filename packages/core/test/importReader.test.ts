import fc from 'fast-check';
import { bottleSchema } from '../src';
import { ImportRefusal, readTable, unpaced } from '../src/transfer';
import { read, sample } from './readSample';

const HEADER = 'Time,Amount (ml),Note\n';
const ROW = '2026-11-14 08:00,90,\n';

test.each([
  '2026-11-14 21:05',
  '2026/11/14 21:05:00',
  '2026-11-14T16:05:00-05:00',
  '2026-11-15 02:35 +0530',
  '2026-11-14T21:05Z',
  '14.11.26 21.05',
  '14-11-2026 21h05',
  '11/14/2026, 9:05\u202fPM',
  '14/11/26 9:05 p. m.',
  '14 Nov 2026 21:05',
  '14-Nov-26 21:05',
  'Saturday, November 14th, 2026 at 9:05pm',
  '14. November 2026, 21:05 Uhr',
  '46340.8784722222',
])('%s is understood', async (time) => {
  expect((await read(`${HEADER}"${time}",90`)).bottles).toMatchObject([
    { loggedAt: '2026-11-14T21:05:00.000Z' },
  ]);
});

test('a typed sheet may have separate date, time and unit columns', async () => {
  const { bottles } = await read('Date,Time,Amount,Unit\n14/11/2026,9pm,4,oz');
  expect(bottles).toMatchObject([{ loggedAt: '2026-11-14T21:00:00.000Z', amountMl: 118.3 }]);
});

test.each([
  ['2026-11-14 08:00,,', 'noAmount'],
  ['2026-11-14 08:00,lots,', 'unreadableAmount'],
  ['2026-11-14 08:00,90 g,', 'unreadableAmount'],
  ['2026-11-14 08:00,-90,', 'amountOutOfRange'],
  ['2026-02-30 08:00,90,', 'unreadableTime'],
  ['2026-11-14,90,', 'unreadableTime'],
  ['2026-11-14 25:00,90,', 'unreadableTime'],
  ['2027-01-07 13:00,90,', 'futureTime'],
  ['2026-11-14 08:00,92,5,', 'extraCells'],
])('the row %j is left out as %s, by its line in the file', async (row, reason) => {
  const reading = await read(`Title\n${HEADER}2019-01-01 08:00,90,"two\nlines"\n\n${row}`);
  expect(reading.bottles).toHaveLength(1);
  expect(reading.remarks).toEqual([{ line: 6, reason }]);
});

test('rows and line numbers stay right across a long file of quoted lines', async () => {
  const reading = await read(`${HEADER}${'2026-11-14 08:00,90,"a ""b""\nc" \n'.repeat(9000)}x,y`);
  expect(new Set(reading.bottles.map(({ id }) => id)).size).toBe(9000);
  expect(reading.remarks).toEqual([{ line: 18_002, reason: 'unreadableTime' }]);
});

test('an over-long note is shortened and reported', async () => {
  expect(await read(`${HEADER}2026-11-14 08:00,90,${'🍼'.repeat(281)}`)).toMatchObject({
    bottles: [{ note: '🍼'.repeat(280) }],
    remarks: [{ line: 2, reason: 'noteShortened' }],
  });
});

test('dates that contradict each other raise the question of their order', async () => {
  const text = `${HEADER}13/11/26 08:00,90\n11/13/26 08:00,80`;
  expect(await read(text)).toMatchObject({ about: 'dateOrder', line: 2 });
  expect((await read(text, { dateOrder: 'dmy' })).remarks).toEqual([
    { line: 3, reason: 'unreadableTime' },
  ]);
});

test('with several children it asks, and takes the chosen one', async () => {
  const text =
    'child_id,start,method,amount\n1,2026-11-14 08:00,bottle,90\n2,2026-11-14 08:00,bottle,60';
  expect(await read(text, { child: 'nobody' })).toEqual({ about: 'child', children: ['1', '2'] });
  expect((await read(text, { child: '2', unit: 'ml' })).bottles).toMatchObject([{ amountMl: 60 }]);
});

test.each([
  ['zip', Buffer.from('PK\x03\x04rest', 'latin1')],
  ['picture', Buffer.from('\x89PNG\r\n', 'latin1')],
  ['picture', Buffer.from('\xff\xd8\xff\xe0', 'latin1')],
  ['notUtf8', Buffer.from(`${HEADER}2026-11-14 08:00,90,Müde`, 'latin1')],
  ['notUtf8', Buffer.from(HEADER + ROW, 'utf16le')],
  ['empty', '\n'],
  ['unknownTable', 'Name,Age\nMia,1'],
  ['pumpingLog', sample('baby-tracker_pump')],
  ['repeatedColumn', 'Time,Amount,Amount\n'],
  ['brokenQuotes', `${HEADER}2026-11-14 08:00,90,"open\n${ROW}`],
  ['tooManyRows', HEADER + ROW.repeat(200_001)],
])('a file is refused as %s', async (reason, content) => {
  await expect(read(content)).rejects.toMatchObject({ reason });
});

test('a file past 20 MB is refused without being read', async () => {
  const file = { name: 'big.csv', sizeBytes: 20_000_001, readBytes: jest.fn() };
  await expect(readTable(file, unpaced)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('no text crashes the reader, or gives a bottle that can’t be stored', async () => {
  const noise = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[\d",;:/.+\n-]{0,12}$/),
  );
  const texts = ['huckleberry', 'nara', 'glow', 'baby-buddy', 'typed-spreadsheet'].map(sample);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', ...texts),
      fc.array(fc.tuple(fc.nat(), fc.nat(4), noise), { maxLength: 4 }),
      async (original, edits) => {
        const text = edits.reduce((sofar, [place, cut, added]) => {
          const at = sofar.length - (place % (sofar.length + 1));
          return sofar.slice(0, at) + added + sofar.slice(at + cut);
        }, original);
        await read(text, { unit: 'ml', dateOrder: 'dmy' }).then(
          ({ bottles = [] }) => expect(bottleSchema.array().parse(bottles)).toEqual(bottles),
          (error) => expect(error).toBeInstanceOf(ImportRefusal),
        );
      },
    ),
    { numRuns: 1500 },
  );
});
