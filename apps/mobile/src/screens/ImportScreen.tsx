import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/Sheet';
import { useCloseSheet } from '../components/useCloseSheet';
import { ImportActions } from '../features/transfer/ImportActions';
import { ImportContent } from '../features/transfer/ImportContent';
import { useTransfer } from '../store/hooks';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const step = useTransfer((transfer) => transfer.step);
  const endImport = useTransfer((transfer) => transfer.endImport);
  useEffect(() => endImport, [endImport]);

  return (
    <Sheet
      title={t('import.title')}
      stage={step.name}
      onClose={() => step.name !== 'saving' && close()}
      footer={<ImportActions step={step} />}
    >
      <ImportContent step={step} />
    </Sheet>
  );
}
