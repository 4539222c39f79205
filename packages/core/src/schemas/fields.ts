import { z } from 'zod/v3';
import { AMOUNT_SCALES } from '../amount';

/** Swift prints UUIDs in capitals. */
export const idSchema = z.string().uuid().toLowerCase();

const DATE_PATTERN = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/.source;
const HOUR_MINUTE_PATTERN = /(?:[01]\d|2[0-3]):[0-5]\d/.source;
const SECONDS_PATTERN = /[0-5]\d(?:\.\d+)?/.source;
const OFFSET_PATTERN = `(?:Z|[+-]${HOUR_MINUTE_PATTERN})`;

/** RFC 3339. zod's `.datetime()` compiles its pattern for every value, which dominates startup. */
export const instantSchema = z
  .string()
  .regex(
    new RegExp(`^${DATE_PATTERN}T${HOUR_MINUTE_PATTERN}:${SECONDS_PATTERN}${OFFSET_PATTERN}$`),
  );

export const amountMlSchema = z.number().min(AMOUNT_SCALES.ml.min).max(AMOUNT_SCALES.ml.max);

export const unitSchema = z.enum(['ml', 'floz']);
export type Unit = z.infer<typeof unitSchema>;
