import type { Unit } from './schemas/fields';

interface AmountScale {
  mlPerUnit: number;
  decimals: number;
  min: number;
  max: number;
  step: number;
  defaultUsual: number;
}

export const AMOUNT_SCALES: Record<Unit, AmountScale> = {
  ml: { mlPerUnit: 1, decimals: 0, min: 5, max: 500, step: 10, defaultUsual: 120 },
  floz: { mlPerUnit: 29.5735, decimals: 1, min: 0.2, max: 16.9, step: 0.5, defaultUsual: 4 },
};

function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  return Math.round(value * factor) / factor;
}

export function toStoredMl(value: number, unit: Unit): number {
  return roundTo(value * AMOUNT_SCALES[unit].mlPerUnit, 1);
}

export function defaultUsualMl(unit: Unit): number {
  return toStoredMl(AMOUNT_SCALES[unit].defaultUsual, unit);
}

export function toShownValue(amountMl: number, unit: Unit): number {
  const { mlPerUnit, decimals } = AMOUNT_SCALES[unit];
  return roundTo(amountMl / mlPerUnit, decimals);
}

/** The number alone, as every surface shows it. */
export function formatAmount(amountMl: number, unit: Unit, decimalSeparator: string): string {
  return toShownValue(amountMl, unit)
    .toFixed(AMOUNT_SCALES[unit].decimals)
    .replace('.', decimalSeparator);
}

/** Plain digits with a point or a comma; no sign, exponent or grouping. */
export function parseDecimal(text: string): number | null {
  const digits = text.trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(digits) ? Number(digits) : null;
}

export function isAmountInRange(value: number, unit: Unit): boolean {
  return value >= AMOUNT_SCALES[unit].min && value <= AMOUNT_SCALES[unit].max;
}

/** The ml to store for typed text, or null if it can't be saved. */
export function parseAmountMl(text: string, unit: Unit): number | null {
  const value = parseDecimal(text);
  return value !== null && isAmountInRange(value, unit) ? toStoredMl(value, unit) : null;
}

/** The ml of the stepper's next grid value from a shown value, stopping at the limits. */
export function stepAmountMl(shownValue: number, unit: Unit, direction: 1 | -1): number {
  const { min, max, step } = AMOUNT_SCALES[unit];
  const snap = direction === 1 ? Math.floor : Math.ceil;
  const next = (snap(shownValue / step) + direction) * step;
  return toStoredMl(Math.min(max, Math.max(min, next)), unit);
}

export function totalMl(bottles: readonly { amountMl: number }[]): number {
  return roundTo(
    bottles.reduce((sum, bottle) => sum + bottle.amountMl, 0),
    1,
  );
}
