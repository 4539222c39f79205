import { createBottle } from '../bottle';
import { isInFuture } from '../enteredTime';
import { MAX_NOTE_LENGTH, noteLength, toStoredNote } from '../note';
import { bottleSchema, type Bottle } from '../schemas/bottle';
import { toLocalIso } from '../time';
import { inBatches, ROWS_PER_BATCH, stageOf, type Pace } from './pace';
import {
  childKey,
  childrenIn,
  settleDateOrder,
  type ImportAnswers,
  type ImportQuestion,
  type TimedRow,
} from './questions';
import type { Table } from './readTable';
import { createRowIds } from './rowIds';
import { createZoneConverter, instantInPhoneZone } from './wallClock';
import { readAmount, type AmountProblem } from './writtenAmount';
import { readWrittenTime, type DateOrder } from './writtenTime';

type RowProblem =
  AmountProblem | 'unreadableTime' | 'futureTime' | 'extraCells' | 'noChild' | 'repeated';

/** Each reason but "noteShortened" means that the row was left out. */
export interface RowRemark {
  line: number;
  reason: RowProblem | 'noteShortened';
}

export interface ImportReading {
  bottles: Bottle[];
  remarks: RowRemark[];
}

function createRowReader(
  order: DateOrder,
  answers: ImportAnswers,
  now: number,
): (timed: TimedRow) => Bottle | RowProblem | 'unitOpen' {
  const instantInZone = createZoneConverter();
  const idFor = createRowIds();

  function instantOf({ row, time }: TimedRow, wallClock: number): number | null {
    if (time.offsetMs !== null) return wallClock - time.offsetMs;
    return row.zone ? instantInZone(wallClock, row.zone) : instantInPhoneZone(wallClock);
  }

  return (timed) => {
    const { row, time } = timed;
    if (row.hasExtraCells) return 'extraCells';
    const wallClock = time.wallClock[order];
    const instant = wallClock === null ? null : instantOf(timed, wallClock);
    if (wallClock === null || instant === null) return 'unreadableTime';
    if (isInFuture(instant, now)) return 'futureTime';

    const amountMl = readAmount(row.amounts, answers.unit);
    if (typeof amountMl === 'string') return amountMl;

    const id = idFor(row, time.offsetMs !== null || row.zone ? instant : wallClock, amountMl);
    if (id === null) return 'repeated';
    const source =
      bottleSchema.shape.source.options.find((name) => name === row.source?.toLowerCase()) ??
      'phone';
    const note = toStoredNote(Array.from(row.note).slice(0, MAX_NOTE_LENGTH).join(''));
    return createBottle({ id, amountMl, loggedAt: toLocalIso(instant), note, source }, now);
  };
}

/** Turns rows into bottles, or returns the next thing that only the user can say. */
export async function interpretTable(
  table: Table,
  answers: ImportAnswers,
  now: number,
  pace: Pace,
): Promise<ImportReading | ImportQuestion> {
  const children = childrenIn(table.rows);
  const child = childKey(answers.child);
  const mustChoose = children.length > (child ? 0 : 1);
  if (mustChoose && !children.map(childKey).includes(child)) return { about: 'child', children };

  const timed: TimedRow[] = [];
  await inBatches(table.rows, ROWS_PER_BATCH, stageOf(pace, 0, 2), (rows) => {
    for (const row of rows) timed.push({ row, time: readWrittenTime(row.time) });
  });
  const order = settleDateOrder(timed, table.isMonthFirst, answers.dateOrder);
  if (typeof order !== 'string') return order;

  const readRow = createRowReader(order, answers, now);
  const reading: ImportReading = { bottles: [], remarks: [] };
  let unitQuestion: ImportQuestion | undefined;

  function take(timedRow: TimedRow): void {
    const { line, note, amounts, child: rowChild } = timedRow.row;
    if (children.length > 1 && childKey(rowChild) !== child) {
      if (!rowChild) reading.remarks.push({ line, reason: 'noChild' });
      return;
    }
    const result = readRow(timedRow);
    if (result === 'unitOpen') {
      unitQuestion ??= { about: 'unit', line, value: amounts.find(({ text }) => text)?.text ?? '' };
    } else if (typeof result === 'string') {
      reading.remarks.push({ line, reason: result });
    } else {
      reading.bottles.push(result);
      if (noteLength(note) > MAX_NOTE_LENGTH)
        reading.remarks.push({ line, reason: 'noteShortened' });
    }
  }

  await inBatches(timed, ROWS_PER_BATCH, stageOf(pace, 1, 2), (rows) => rows.forEach(take));
  return unitQuestion ?? reading;
}
