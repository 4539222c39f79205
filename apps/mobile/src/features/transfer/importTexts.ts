import { AMOUNT_SCALES, MAX_NOTE_LENGTH } from '@milkmark/core';
import {
  MAX_FILE_MB,
  MAX_ROWS,
  type ImportQuestion,
  type ImportRefusal,
  type RowRemark,
} from '@milkmark/core/transfer';
import type { TFunction } from 'i18next';

export function refusalText(t: TFunction, refusal: ImportRefusal | null): string {
  return t(`import.refusal.${refusal?.reason ?? 'unreadable'}`, {
    line: refusal?.line,
    megabytes: MAX_FILE_MB,
    rows: MAX_ROWS,
  });
}

export function questionText(t: TFunction, question: ImportQuestion): string {
  if (question.about === 'child') return t('import.question.child');
  return t(`import.question.${question.about}`, { line: question.line, value: question.value });
}

export function remarkText(t: TFunction, { reason }: RowRemark): string {
  const { min, max } = AMOUNT_SCALES.ml;
  return t(`import.remark.${reason}`, { min, max, length: MAX_NOTE_LENGTH });
}
