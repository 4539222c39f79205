import { z } from 'zod/v3';
import { bottleSchema } from './bottle';
import { amountMlSchema, idSchema, instantSchema, unitSchema } from './fields';

export const COMPANION_FORMAT_VERSION = 1;

/** Where the medium widget's second button leads. */
export const AMOUNT_SHEET_LINK = 'milkmark://amount';

export const pendingLogSchema = z.object({
  id: idSchema,
  amountMl: amountMlSchema,
  loggedAt: instantSchema,
  source: z.enum(['widget', 'watch']),
  delivered: z.boolean(),
});
export type PendingLog = z.infer<typeof pendingLogSchema>;

/** One file of the queue. An undo repeats its whole log, because it may arrive first. */
export const queueEntrySchema = z.object({
  version: z.literal(COMPANION_FORMAT_VERSION),
  kind: z.enum(['log', 'undo']),
  log: pendingLogSchema,
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Revisions are comparable only within one installation. */
export const snapshotStampSchema = z.object({ installId: idSchema, revision: z.number().int() });
export type SnapshotStamp = z.infer<typeof snapshotStampSchema>;

export const snapshotSchema = snapshotStampSchema.extend({
  version: z.literal(COMPANION_FORMAT_VERSION),
  lastAmountMl: amountMlSchema.nullable(),
  loggedAt: instantSchema.nullable(),
  todayTotalMl: z.number(),
  todayCount: z.number().int(),
  usualAmountMl: amountMlSchema,
  unit: unitSchema,
  /** The local midnight that todayTotalMl and todayCount count from. */
  todayStartsAt: instantSchema,
  /** Newest first. */
  recent: z.array(
    bottleSchema
      .pick({ id: true, amountMl: true, loggedAt: true, source: true })
      .extend({ edited: z.boolean() }),
  ),
  /** Keys of the queue entries that this snapshot already accounts for. */
  acknowledged: z.array(z.string()),
  blockedFrom: instantSchema.nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
