import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { InlineAlert } from '../../components/InlineAlert';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../ServicesContext';
import { useTransfer } from '../../store/hooks';
import { refusalText } from './importTexts';
import { TransferProgress } from './TransferProgress';

export function TransferRows(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const exportBottles = useTransfer((transfer) => transfer.exportBottles);
  const startImport = useTransfer((transfer) => transfer.startImport);
  const [isExporting, setExporting] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  async function share(): Promise<void> {
    setMessage(null);
    setExporting(true);
    const outcome = await exportBottles();
    setExporting(false);
    if (outcome !== 'shared') setMessage(t(`export.${outcome}`));
  }

  async function pick(): Promise<void> {
    setMessage(null);
    const file = await files.pickFile().catch(() => setMessage(refusalText(t, null)));
    if (!file) return;
    void startImport(file);
    navigation.navigate('Import');
  }

  return (
    <>
      <RowGroup>
        <IconRow
          icon="export-variant"
          label={t('export.title')}
          opensPage
          isBusy={isExporting}
          onPress={() => void share()}
        />
        <IconRow
          icon="tray-arrow-down"
          label={t('import.title')}
          opensPage
          onPress={() => void pick()}
        />
      </RowGroup>
      {isExporting && <TransferProgress label={t('export.progress')} />}
      <InlineAlert message={message} centered />
    </>
  );
}
