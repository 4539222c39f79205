import { parse as parseUuid, v5 as uuidFromName } from 'uuid';
import { idSchema } from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { childKey } from './questions';
import type { TableRow } from './readTable';

// Part of the stored format: with another value, a second import would double every bottle.
const NAMESPACE = parseUuid('6f1d4c0e-8a53-4b7e-9d21-3c5e7b90a4f2');

export function isDerivedId(id: string): boolean {
  return id.charAt(14) === '5';
}

/**
 * Gives the rows of one file their ids, and null to a row that repeats an earlier one, id and all.
 * `writtenAt` must not depend on the phone's zone. Seconds and notes are left out of an id,
 * because a spreadsheet drops the first and people edit the second.
 */
export function createRowIds(): (
  row: TableRow,
  writtenAt: number,
  amountMl: number,
) => string | null {
  const contentById = new Map<string, string>();
  const timesSeen = new Map<string, number>();

  return (row, writtenAt, amountMl) => {
    const content = [
      Math.floor(writtenAt / MINUTE_MS),
      amountMl,
      childKey(row.child),
      row.milk,
    ].join('|');
    const givenId = row.id ? idSchema.safeParse(row.id).data : undefined;
    if (givenId && contentById.get(givenId) === content) return null;
    if (givenId && !contentById.has(givenId)) {
      contentById.set(givenId, content);
      return givenId;
    }
    const occurrence = timesSeen.get(content) ?? 0;
    timesSeen.set(content, occurrence + 1);
    return uuidFromName(`${content}|${occurrence}`, NAMESPACE);
  };
}
