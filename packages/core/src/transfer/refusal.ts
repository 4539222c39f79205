export const MAX_FILE_MB = 20;
export const MAX_ROWS = 200_000;

export type RefusalReason =
  | 'tooLarge'
  | 'tooManyRows'
  | 'zip'
  | 'picture'
  | 'notUtf8'
  | 'empty'
  | 'unknownTable'
  | 'pumpingLog'
  | 'repeatedColumn'
  | 'brokenQuotes';

/** Why a whole file can't be read. */
export class ImportRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly line?: number,
  ) {
    super(reason);
  }
}
