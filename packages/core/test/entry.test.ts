import fc from 'fast-check';
import * as core from '../src';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const storedMl = fc.integer({ min: 50, max: 5000 }).map((tenths) => tenths / 10);
const anyUnit = fc.constantFrom('ml', 'floz');

describe('amounts', () => {
  test.each(['4,5', '4.5', ' 4.5 '])('%j fl oz is 133.1 ml', (text) => {
    expect(core.parseAmountMl(text, 'floz')).toBe(133.1);
  });

  test.each(['', 'abc', '1e2', '12x', '-5', '1.2.3', '1,2,3', '0x10', '4', '501'])(
    '%j ml is refused',
    (text) => {
      expect(core.parseAmountMl(text, 'ml')).toBeNull();
    },
  );

  test('the limits hold in the unit that was typed', () => {
    const parsed = ['0.1', '0.2', '16.9', '17'].map((text) => core.parseAmountMl(text, 'floz'));
    expect(parsed).toEqual([null, 5.9, 499.8, null]);
  });

  test('whatever is shown can be typed back, and shows the same', () => {
    fc.assert(
      fc.property(storedMl, anyUnit, (amountMl, unit) => {
        const shown = core.formatAmount(amountMl, unit, ',');
        expect(core.formatAmount(core.parseAmountMl(shown, unit), unit, ',')).toBe(shown);
      }),
    );
  });

  test('a step from any number gives an amount that can be stored', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0, max: 9999, noNaN: true }),
        anyUnit,
        fc.constantFrom(1, -1),
        (...step) => {
          expect(core.amountMlSchema.safeParse(core.stepAmountMl(...step)).success).toBe(true);
        },
      ),
    );
  });
});

describe('notes', () => {
  test('an emoji counts once', () => {
    expect(core.noteLength('🍼'.repeat(280))).toBe(core.MAX_NOTE_LENGTH);
  });

  test('a blank note is none', () => {
    expect(core.toStoredNote(' \n ')).toBeNull();
  });
});

describe('times', () => {
  test.each([
    [5 * core.MINUTE_MS, null],
    [5 * core.MINUTE_MS + 1, 'future'],
    [-365 * core.DAY_MS, null],
    [-365 * core.DAY_MS - 1, 'tooOld'],
  ])('%i ms from now has the problem %s', (offset, problem) => {
    expect(core.checkEnteredTime(NOW + offset, NOW)).toBe(problem);
  });

  test('a stored time carries the local offset', () => {
    setTimeZone('America/St_Johns');
    expect(core.toLocalIso(NOW + 7)).toBe('2027-01-07T08:30:00.007-03:30');
  });

  test('an edit shows as one, even when the clock was set back', () => {
    const bottle = core.createBottle(
      { id: 'a', amountMl: 90, loggedAt: '', note: null, source: 'watch' },
      NOW,
    );
    expect(core.isEdited(bottle)).toBe(false);
    expect(core.isEdited(core.reviseBottle(bottle, { amountMl: 80 }, NOW - 1000))).toBe(true);
  });
});
