import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { SubmitButton } from '../../components/SubmitButton';
import { useCloseSheet } from '../../components/useCloseSheet';
import { useTransfer } from '../../store/hooks';
import type { ImportStep } from '../../store/transferStore';

export function ImportActions({ step }: { step: ImportStep }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const confirmImport = useTransfer((transfer) => transfer.confirmImport);
  const undoImport = useTransfer((transfer) => transfer.undoImport);

  if (['reading', 'saving', 'question'].includes(step.name)) return null;
  if (step.name === 'preview' && step.preview.newBottles.length > 0) {
    return (
      <SubmitButton
        label={t('import.confirm', { count: step.preview.newBottles.length })}
        submission={{ hasFailed: step.hasFailed ?? false, submit: () => void confirmImport() }}
      />
    );
  }
  return (
    <>
      {step.name === 'imported' && (
        <SubmitButton
          look="plain"
          label={t('import.undo')}
          submission={{ hasFailed: step.hasFailed ?? false, submit: () => void undoImport() }}
        />
      )}
      <PillButton label={t('action.done')} onPress={close} />
    </>
  );
}
