import { unguardFormula } from './exportCsv';
import { plainWord } from './plainWord';
import type { RefusalReason } from './refusal';
import type { WrittenAmount } from './writtenAmount';

/** A bottle's row, still as text. */
export interface WrittenBottle {
  time: string;
  /** Parts that add up, such as breast milk and formula. */
  amounts: WrittenAmount[];
  note: string;
  zone?: string;
  child?: string;
  /** Tells apart two bottles that an app exports to separate files. */
  milk?: string;
  id?: string;
  source?: string;
}

/** The first of these columns that has a value in the row. Columns are named by `plainWord`. */
export type Cell = (...columns: string[]) => string;

export type ImportFormat = {
  /** The header must have a column from each list. */
  needs: string[][];
} & (
  | { refusal: RefusalReason }
  | {
      /** Null for a row that is no bottle. */
      read: (cell: Cell, fileName: string) => WrittenBottle | null;
      isMonthFirst?: boolean;
    }
);

const DATE_COLUMNS = ['date', 'day', 'datum', 'fecha'];
const TIME_COLUMNS = [
  'time',
  'datetime',
  'dateandtime',
  'timestamp',
  'when',
  'zeit',
  'uhrzeit',
  'hora',
  'heure',
];
const NOTE_COLUMNS = ['note', 'notes', 'comment', 'comments', 'notiz', 'nota', 'notas'];
// Millilitres come first, because they are the exact figure where a file has both.
const AMOUNT_COLUMNS = ['ml', 'floz', 'oz', ''].flatMap((unit) =>
  ['amount', 'amountin', 'volume', 'quantity', 'menge', 'cantidad', 'quantite', '']
    .map((word) => ({ name: word + unit, unit }))
    .filter(({ name }) => name !== ''),
);
const AMOUNT_NAMES = AMOUNT_COLUMNS.map(({ name }) => name);

function amountsByHeader(cell: Cell): WrittenAmount[] {
  const column = AMOUNT_COLUMNS.find(({ name }) => cell(name) !== '');
  return column ? [{ text: cell(column.name), unit: column.unit || cell('unit', 'units') }] : [];
}

const milkmark: ImportFormat = {
  needs: [['time'], ['amountml'], ['amountfloz', 'source']],
  read: (cell) => ({
    ...readTypedRow(cell),
    note: unguardFormula(cell(...NOTE_COLUMNS)),
    id: cell('id'),
    source: cell('source'),
  }),
};

const huckleberry: ImportFormat = {
  needs: [['type'], ['start'], ['startlocation'], ['endcondition']],
  read: (cell) =>
    plainWord(cell('type')) === 'feed' && plainWord(cell('startlocation')) === 'bottle'
      ? {
          time: cell('start'),
          amounts: [{ text: cell('endcondition'), unit: '' }],
          note: cell('notes'),
        }
      : null,
};

const glow: ImportFormat = {
  needs: [['timeoffeeding'], AMOUNT_NAMES],
  isMonthFirst: true,
  read: (cell) => ({
    time: cell('timeoffeeding'),
    amounts: amountsByHeader(cell),
    note: cell(...NOTE_COLUMNS),
  }),
};

const nara: ImportFormat = {
  needs: [['type'], ['startdatetime', 'startdatetimeepoch']],
  read(cell) {
    const type = plainWord(cell('type'));
    if (type !== 'bottlefeed' && type !== 'combofeed') return null;
    const volume = (milk: string): WrittenAmount => ({
      text: cell(`${type}${milk}volume`),
      unit: cell(`${type}${milk}volumeunit`),
    });
    // A spreadsheet cuts the epoch to six digits, as 1.79005E+12 or 1790050000000.
    const epoch = /^\d{13}$/.exec(cell('startdatetimeepoch'))?.[0];
    const isEpochWhole = epoch !== undefined && !epoch.endsWith('0000000');
    return {
      time: isEpochWhole ? new Date(Number(epoch)).toISOString() : cell('startdatetime'),
      zone: cell('timezone'),
      amounts: volume('').text ? [volume('')] : [volume('breastmilk'), volume('formula')],
      note: cell('note'),
      child: cell('profilename'),
    };
  },
};

const babyBuddy: ImportFormat = {
  needs: [['start'], ['method'], ['amount']],
  read: (cell) =>
    plainWord(cell('method')) === 'bottle' && plainWord(cell('type')) !== 'solidfood'
      ? {
          time: cell('start'),
          amounts: amountsByHeader(cell),
          note: cell('notes'),
          child: `${cell('childfirstname')} ${cell('childlastname')}`.trim() || cell('childid'),
        }
      : null,
};

const babyTrackerPumping: ImportFormat = {
  needs: [['leftamount', 'leftamountml', 'leftamountoz']],
  refusal: 'pumpingLog',
};

const babyTracker: ImportFormat = {
  needs: [['baby'], ['time'], AMOUNT_NAMES],
  read: (cell, fileName) => ({
    ...readTypedRow(cell),
    milk: /_(expressed|pumped|supplement)/.exec(fileName.toLowerCase())?.[1],
  }),
};

const typedSheet: ImportFormat = {
  needs: [[...TIME_COLUMNS, ...DATE_COLUMNS], AMOUNT_NAMES],
  read: readTypedRow,
};

function readTypedRow(cell: Cell): WrittenBottle {
  const time = cell(...TIME_COLUMNS);
  const lacksDate = /^(\d{1,2}([:.h]\d\d(:\d\d)?)?\D*)?$/.test(time);
  return {
    time: lacksDate ? `${cell(...DATE_COLUMNS)} ${time}`.trim() : time,
    amounts: amountsByHeader(cell),
    note: cell(...NOTE_COLUMNS),
    child: cell('baby', 'child'),
  };
}

/** The first that fits a header reads the file. */
export const IMPORT_FORMATS = [
  babyTrackerPumping,
  huckleberry,
  glow,
  nara,
  babyBuddy,
  babyTracker,
  milkmark,
  typedSheet,
];
