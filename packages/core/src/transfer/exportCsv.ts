import Papa from 'papaparse';
import { formatAmount } from '../amount';
import type { Bottle } from '../schemas/bottle';
import { inBatches, ROWS_PER_BATCH, type Pace } from './pace';

// The byte order mark makes Excel read the file as UTF-8.
const HEADER = '\uFEFFTime,Amount (ml),Amount (fl oz),Note,Source,Id';

// A note that already starts with the guarding apostrophe gets another, so the import can't be misled.
const LOOKS_LIKE_FORMULA = /^'*[=+\-@]/;

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;
}

export async function exportCsv(bottles: Bottle[], pace: Pace): Promise<string> {
  const parts = [HEADER];
  await inBatches(bottles, ROWS_PER_BATCH, pace, (batch) => {
    const rows = batch.map(({ loggedAt, amountMl, note, source, id }) => [
      loggedAt,
      amountMl,
      formatAmount(amountMl, 'floz', '.'),
      note,
      source,
      id,
    ]);
    // Notes are always quoted, since some regions' spreadsheets also split at semicolons.
    parts.push(
      Papa.unparse(rows, {
        escapeFormulae: LOOKS_LIKE_FORMULA,
        quotes: [false, false, false, true],
      }),
    );
  });
  return `${parts.join('\r\n')}\r\n`;
}
