import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { PillButton } from '../components/PillButton';
import { useCloseSheet } from '../components/useCloseSheet';

export function DiscardNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const closeWithForm = useCloseSheet(2);
  return (
    <ConfirmSheet
      title={t('discard.question')}
      text={t('discard.text')}
      cancelLabel={t('discard.keep')}
      confirmButton={
        <PillButton look="destructive" label={t('discard.confirm')} onPress={closeWithForm} />
      }
    />
  );
}
