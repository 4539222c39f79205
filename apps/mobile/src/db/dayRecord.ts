import { bottleSchema, parseJson, pendingLogSchema } from '@milkmark/core';
import { z } from 'zod/v3';

/** Proof that a widget or watch log arrived. It outlives the bottle, so a repeat adds nothing. */
const deliverySchema = pendingLogSchema.extend({ undoDelivered: z.boolean() });

export const dayRecordSchema = z.object({
  bottles: z.array(bottleSchema),
  deliveries: z.array(deliverySchema),
});
export type DayRecord = z.infer<typeof dayRecordSchema>;

export const EMPTY_DAY: DayRecord = { bottles: [], deliveries: [] };

const INNERMOST_OBJECT = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

/** Records hold no nested objects, so whole ones can be found even in text that was cut short. */
export function salvageDay(text: string): DayRecord {
  const candidates = (text.match(INNERMOST_OBJECT) ?? []).map(parseJson);
  return {
    bottles: candidates.flatMap((record) => bottleSchema.safeParse(record).data ?? []),
    deliveries: candidates.flatMap((record) => deliverySchema.safeParse(record).data ?? []),
  };
}
