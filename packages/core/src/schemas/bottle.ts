import { z } from 'zod/v3';
import { amountMlSchema, idSchema, instantSchema } from './fields';

export const bottleSchema = z.object({
  id: idSchema,
  amountMl: amountMlSchema,
  loggedAt: instantSchema,
  note: z.string().nullable(),
  source: z.enum(['phone', 'widget', 'watch']),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Bottle = z.infer<typeof bottleSchema>;
