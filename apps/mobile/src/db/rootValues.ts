import {
  defaultSettings,
  entitlementCacheSchema,
  parseJson,
  settingsSchema,
  type Settings,
} from '@milkmark/core';
import { z } from 'zod/v3';
import { dayIndexSchema } from './dayIndex';
import { formatSchema } from './format';

/** Every stored value that isn't a day, by its key. */
export const ROOT_SCHEMAS = {
  format: formatSchema,
  notice: z.object({ hasUnseenDamage: z.boolean() }),
  settings: settingsSchema,
  entitlement: entitlementCacheSchema.nullable(),
  index: dayIndexSchema,
};

export type RootKey = keyof typeof ROOT_SCHEMAS;
export type RootValues = { [Key in RootKey]?: z.infer<(typeof ROOT_SCHEMAS)[Key]> };

const WHOLE_FIELD = /"\w+":\s*(?:"[^"]*"|[\d.]+)(?=\s*[,}])/g;

/** Keeps each field that is still whole, so that logging works without a second onboarding. */
export function salvageSettings(text: string, now: number): Settings {
  const partialSchema = settingsSchema.partial();
  const settings = defaultSettings(now);
  for (const field of text.match(WHOLE_FIELD) ?? []) {
    Object.assign(settings, partialSchema.safeParse(parseJson(`{${field}}`)).data);
  }
  return settings;
}
