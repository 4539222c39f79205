import { AMOUNT_SCALES, isAmountInRange, parseDecimal, toStoredMl } from '../amount';
import type { Unit } from '../schemas/fields';
import { plainWord } from './plainWord';

export interface WrittenAmount {
  text: string;
  /** From the header or another column. A unit in the text itself comes first. */
  unit: string;
}

export type AmountProblem = 'noAmount' | 'unreadableAmount' | 'amountOutOfRange';

function unitNamed(name: string): Unit | undefined {
  const word = plainWord(name);
  if (/^(mls?|cc|millilit(er|re)s?)$/.test(word)) return 'ml';
  return /^(fl|fluid)?(oz|ounces?)$/.test(word) ? 'floz' : undefined;
}

/** The ml that the parts add up to. `answeredUnit` is for parts that name none. */
export function readAmount(
  parts: WrittenAmount[],
  answeredUnit: Unit | undefined,
): number | AmountProblem | 'unitOpen' {
  const filled = parts.filter(({ text }) => text !== '');
  if (filled.length === 0) return 'noAmount';

  let sumMl = 0;
  for (const part of filled) {
    const [, minus, digits = '', ownUnit] =
      /^'?(?:\+|([-−]))?([\d.,]+)(\D*)$/.exec(part.text) ?? [];
    const value = parseDecimal(digits);
    if (value === null) return 'unreadableAmount';
    if (minus) return 'amountOutOfRange';
    const unitName = ownUnit?.trim() ? ownUnit : part.unit;
    const unit = unitName ? unitNamed(unitName) : answeredUnit;
    if (!unit) return unitName ? 'unreadableAmount' : 'unitOpen';
    sumMl += value * AMOUNT_SCALES[unit].mlPerUnit;
  }
  const amountMl = toStoredMl(sumMl, 'ml');
  return isAmountInRange(amountMl, 'ml') ? amountMl : 'amountOutOfRange';
}
