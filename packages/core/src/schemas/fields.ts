import { z } from 'zod/v3';
import { AMOUNT_SCALES } from '../amount';

/** Swift prints UUIDs in capitals. */
export const idSchema = z.string().uuid().toLowerCase();

// `.datetime()` would compile its pattern for every value, and accept an offset such as +99:99.
export const instantSchema = z
  .string()
  .regex(z.datetimeRegex({ offset: true }))
  .regex(/(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/);

export const amountMlSchema = z.number().min(AMOUNT_SCALES.ml.min).max(AMOUNT_SCALES.ml.max);

export const unitSchema = z.enum(['ml', 'floz']);
export type Unit = z.infer<typeof unitSchema>;
