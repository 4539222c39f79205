import type { RowRemark } from '@milkmark/core/transfer';
import { space } from '@milkmark/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { remarkText } from './importTexts';

const REMARKS_PER_PAGE = 50;

interface RemarkListProps {
  kind: 'leftOut' | 'shortened';
  remarks: RowRemark[];
}

export function RemarkList({ kind, remarks }: RemarkListProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(REMARKS_PER_PAGE);
  if (remarks.length === 0) return null;
  return (
    <Section title={t(`import.${kind}`, { count: remarks.length })}>
      <Panel style={styles.list}>
        {remarks.slice(0, shown).map((remark) => (
          <Typography key={remark.line} variant="detail" color="soft">
            {t('import.onLine', { line: remark.line, reason: remarkText(t, remark) })}
          </Typography>
        ))}
        {remarks.length > shown && (
          <PillButton
            look="plain"
            label={t('import.showMore')}
            onPress={() => setShown(shown + REMARKS_PER_PAGE)}
          />
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg },
});
