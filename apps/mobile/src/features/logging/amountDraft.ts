import { parseAmountMl, type Unit } from '@milkmark/core';

/** Until text is typed, the exact ml stand, however they are rounded for show. */
export interface AmountDraft {
  amountMl: number;
  typed?: string;
}

export function draftAmountMl({ amountMl, typed }: AmountDraft, unit: Unit): number | null {
  return typed === undefined ? amountMl : parseAmountMl(typed, unit);
}
