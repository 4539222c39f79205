import { z } from 'zod/v3';
import { AMOUNT_SCALES } from '../amount';

/** Swift prints UUIDs in capitals. */
export const idSchema = z.string().uuid().toLowerCase();

export const instantSchema = z
  .string()
  .datetime({ offset: true })
  .refine((text) => !Number.isNaN(Date.parse(text)));

export const amountMlSchema = z.number().min(AMOUNT_SCALES.ml.min).max(AMOUNT_SCALES.ml.max);

export const unitSchema = z.enum(['ml', 'floz']);
export type Unit = z.infer<typeof unitSchema>;
