import { DAY_MS, parseJson, type TimeSpan } from '@milkmark/core';
import { z } from 'zod/v3';

export const DATABASE_NAME = 'milkmark';
export const FORMAT_VERSION = 1;

export const formatSchema = z.object({ version: z.number().int().positive() });

export class NewerFormatError extends Error {}

export function refuseNewerFormat(text: string | null | undefined): void {
  const version = formatSchema.safeParse(parseJson(text ?? '')).data?.version ?? FORMAT_VERSION;
  if (version > FORMAT_VERSION) throw new NewerFormatError(`Stored format ${version}`);
}

/** Days since 1 January 1970 in UTC. Bottles are filed by it, so a zone change moves nothing. */
export type UtcDay = number;

const DAY_KEY_PREFIX = 'day:';

export function utcDayOf(instant: string): UtcDay {
  return Math.floor(Date.parse(instant) / DAY_MS);
}

export function utcDaysOver({ start, end }: TimeSpan): UtcDay[] {
  const first = Math.floor(start / DAY_MS);
  return Array.from({ length: Math.ceil(end / DAY_MS) - first }, (_, offset) => first + offset);
}

export function dayKey(day: UtcDay): string {
  return DAY_KEY_PREFIX + new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function daysAmongKeys(keys: string[]): UtcDay[] {
  return keys
    .filter((key) => key.startsWith(DAY_KEY_PREFIX))
    .map((key) => utcDayOf(key.slice(DAY_KEY_PREFIX.length)))
    .filter(Number.isFinite);
}

export function damagedKey(key: string, now: number): string {
  return `damaged:${key}:${now}`;
}
