import { z } from 'zod/v3';
import { amountMlSchema, instantSchema, unitSchema } from './fields';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.infer<typeof appearanceSchema>;

export const settingsSchema = z.object({
  usualAmountMl: amountMlSchema,
  unit: unitSchema,
  appearance: appearanceSchema,
  onboardedAt: instantSchema,
  trialStartedAt: instantSchema,
});
export type Settings = z.infer<typeof settingsSchema>;
