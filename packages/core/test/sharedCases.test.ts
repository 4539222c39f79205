import * as core from '../src';
import cases from './shared-cases.json';

test.each(cases.shownAmounts)(
  '$amountsMl ml show as $shown $unit',
  ({ amountsMl, unit, separator, shown }) => {
    const total = core.totalMl(amountsMl.map((amountMl) => ({ amountMl })));
    expect(core.formatAmount(total, unit, separator)).toBe(shown);
  },
);

test.each(cases.storedAmounts)(
  '$value $unit is stored as $storedMl',
  ({ value, unit, storedMl }) => {
    expect(core.parseAmountMl(String(value), unit)).toBe(storedMl);
  },
);

test.each(cases.steps)('$from $unit steps to $up and $down', ({ from, unit, up, down }) => {
  const step = (direction) =>
    core.formatAmount(core.stepAmountMl(from, unit, direction), unit, '.');
  expect([step(1), step(-1)]).toEqual([up, down]);
});

test.each(cases.timeSince)('$elapsedSeconds s show as $shown', ({ elapsedSeconds, shown }) => {
  const elapsed = core.elapsedSince(0, elapsedSeconds * 1000);
  expect(core.formatElapsed(elapsed, (days) => `${days} day${days > 1 ? 's' : ''}`)).toBe(shown);
});

test.each(cases.duplicateTaps)(
  'a tap after $msSincePrevious ms',
  ({ msSincePrevious, duplicate }) => {
    expect(core.isDuplicateTap(0, msSincePrevious)).toBe(duplicate);
  },
);

test('the undo window and the link are the ones that Swift uses', () => {
  expect([core.UNDO_WINDOW_MS, core.AMOUNT_SHEET_LINK]).toEqual([
    cases.undoWindowMs,
    cases.amountSheetLink,
  ]);
});

test.each(cases.days)('$name', ({ bottles, lastMl, views }) => {
  expect(core.newestFirst(bottles)[0].amountMl).toBe(lastMl);
  for (const { zone, now, totalMl, count } of views) {
    setTimeZone(zone);
    const summary = core.summarizeDay(bottles, core.localDay(Date.parse(now)));
    expect([summary.totalMl, summary.bottles.length]).toEqual([totalMl, count]);
  }
});
