import { localDay, MINUTE_MS, summarizeDay } from '@milkmark/core';
import fc from 'fast-check';
import { onboardedApp } from '../support/headlessApp';

const minutesAround = fc
  .integer({ min: -200, max: 200 })
  .map((quarters) => quarters * 15 * MINUTE_MS);
const feeds = fc.array(
  fc.tuple(minutesAround, fc.constantFrom(0, -1), fc.integer({ min: 50, max: 5000 })),
  { minLength: 30, maxLength: 60 },
);

test.each([
  ['a half-hour offset', 'Asia/Kolkata', '2026-06-01'],
  ['a half-hour offset that changes', 'America/St_Johns', '2026-11-01'],
  ['a half-hour change forward', 'Australia/Lord_Howe', '2026-10-04'],
  ['a half-hour change back', 'Australia/Lord_Howe', '2026-04-05'],
  ['a skipped midnight', 'America/Santiago', '2026-09-06'],
  ['a repeated last hour', 'America/Santiago', '2026-04-05'],
  ['a repeated midnight', 'America/Havana', '2026-11-01'],
  ['a skipped last hour', 'America/Nuuk', '2026-03-29'],
  ['the farthest offset', 'Pacific/Kiritimati', '2026-01-01'],
])('day totals match the calendar with %s (%s)', async (_, timeZone, date) => {
  setTimeZone(timeZone);
  jest.useFakeTimers();
  const calendarDate = new Intl.DateTimeFormat('en-CA', { timeZone }).format;

  await fc.assert(
    fc.asyncProperty(feeds, minutesAround, async (offsets, nowOffset) => {
      const now = Date.parse(date) + nowOffset / 2;
      const app = await onboardedApp({ now: () => now });
      let expectedTenths = 0;
      for (const [offset, nudge, tenths] of offsets) {
        const instant = Date.parse(date) + offset + nudge;
        await app.logAt(instant, tenths / 10);
        if (calendarDate(instant) === calendarDate(now)) expectedTenths += tenths;
      }

      const today = localDay(now);
      for (const bottles of [app.journal().recent, await app.journal().readBottlesAround(today)]) {
        expect(summarizeDay(bottles, today).totalMl).toBe(expectedTenths / 10);
      }
    }),
    { numRuns: 15 },
  );
});
