import Papa from 'papaparse';
import { read, sample } from './readSample';

const SAMPLES = [
  {
    name: 'huckleberry',
    bottles: [
      ['2026-11-14T06:15:00', 130, 'Slow start, then "all gone"'],
      ['2026-11-14T06:15:00', 30, null],
      ['2026-11-13T22:05:00', 133.1, null],
    ],
    remarks: [
      { line: 8, reason: 'amountOutOfRange' },
      { line: 9, reason: 'amountOutOfRange' },
    ],
  },
  {
    name: 'baby-tracker_formula',
    bottles: [
      ['2026-11-03T19:40:00', 95, null],
      ['2026-11-14T00:05:00', 110, 'Café stop'],
    ],
  },
  {
    name: 'baby-tracker-ambiguous_formula',
    answers: { dateOrder: 'mdy' },
    bottles: [
      ['2026-04-05T09:15:00', 103.5, null],
      ['2026-04-06T21:00:00', 118.3, null],
    ],
  },
  {
    name: 'glow',
    bottles: [
      ['2026-11-04T00:10:00', 105, null],
      ['2026-11-03T21:02:30', 80, null],
    ],
  },
  {
    name: 'nara',
    bottles: [
      ['2026-11-14T03:30:00', 88.7, null],
      ['2026-11-14T00:00:00', 125, 'In the car'],
    ],
  },
  {
    name: 'baby-buddy',
    answers: { unit: 'floz' },
    bottles: [['2026-11-14T08:00:00', 118.3, null]],
    remarks: [{ line: 3, reason: 'noAmount' }],
  },
  {
    name: 'typed-spreadsheet',
    bottles: [
      ['2026-11-13T22:30:00', 92.5, 'Müde'],
      ['2026-11-14T01:45:00', 120, '=tired'],
    ],
  },
];

const eachCell = (rows, change) => rows.map((row) => row.map(change));
const RESAVES = {
  'semicolons and decimal commas': (rows) =>
    Papa.unparse(
      eachCell(rows, (cell) => cell.replace(/^(\d+)\.(\d+\D*)$/, '$1,$2')),
      { delimiter: ';' },
    ),
  'tabs and a byte order mark': (rows) =>
    `\uFEFF${Papa.unparse(rows, { delimiter: '\t', quotes: true })}`,
  'old Mac line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'a title and empty rows': (rows) =>
    Papa.unparse([['Feeds, by time'], ...rows.flatMap((row) => [['', ''], row, []])]),
  'capitals and stray spaces': (rows) =>
    Papa.unparse(eachCell(rows, (cell) => ` ${cell.toUpperCase()} `)),
};

const summary = ({ bottles }) =>
  bottles.map(({ loggedAt, amountMl, note }) => [loggedAt.slice(0, 19), amountMl, note]);

beforeEach(() => setTimeZone('Europe/Berlin'));

describe.each(SAMPLES)('$name', ({ name, answers = {}, bottles, remarks = [] }) => {
  test('gives its right result, and asks only what is open', async () => {
    expect((await read(sample(name))).about).toBe(Object.keys(answers)[0]);
    const reading = await read(sample(name), answers);
    expect(summary(reading)).toEqual(bottles);
    expect(reading.remarks).toEqual(remarks);
  });

  test.each(Object.entries(RESAVES))(
    'gives the same bottles and ids with %s',
    async (_, resave) => {
      const rows = Papa.parse(sample(name), {
        delimiter: name.startsWith('typed') ? ';' : ',',
      }).data;
      const caseless = (reading) => JSON.stringify(reading.bottles).toLowerCase();
      expect(caseless(await read(resave(rows), answers))).toBe(
        caseless(await read(sample(name), answers)),
      );
    },
  );
});

test.each(['1.79462E+12', '1794620000000'])(
  'Nara’s written time and zone hold when its epoch is %s',
  async (epoch) => {
    expect(await read(sample('nara').replace(/\d{13}/g, epoch))).toEqual(
      await read(sample('nara')),
    );
  },
);

test('Nara’s combo feeds use their own columns', async () => {
  expect(await read(sample('nara').replaceAll('Bottle Feed', 'Combo Feed'))).toEqual(
    await read(sample('nara')),
  );
});

test('older Baby Tracker files have the unit in the cell', async () => {
  const { bottles } = await read('Baby,Time,Amount,Note\nA,"11/14/26, 9:00 AM",5.5 oz.,');
  expect(bottles).toMatchObject([{ amountMl: 162.7 }]);
});

test('formula and expressed milk from separate files are two bottles', async () => {
  const idFrom = async (name) =>
    (await read(sample('baby-tracker_formula'), {}, name)).bottles[0].id;
  expect(await idFrom('A_expressed.csv')).not.toBe(await idFrom('A_formula.csv'));
  expect(await idFrom('renamed.csv')).toBe(await idFrom('A_formula.csv'));
});

test('a derived id never changes between releases', async () => {
  expect((await read(sample('glow'))).bottles[0].id).toBe('d1eec698-c7af-59e7-8b7a-e711ad432904');
});
