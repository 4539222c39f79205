import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineAlert } from '../../components/InlineAlert';
import { Panel } from '../../components/Panel';
import { SubmitButton } from '../../components/SubmitButton';
import { useSubmit } from '../../components/useSubmit';
import { useJournal } from '../../store/hooks';

export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const hasUnseenDamage = useJournal((journal) => journal.hasUnseenDamage);
  const dismiss = useJournal((journal) => journal.dismissDamageNotice);
  const submission = useSubmit(() => dismiss().then(() => 'stay'));

  if (!hasUnseenDamage) return null;
  return (
    <Panel style={styles.notice}>
      <InlineAlert message={t('error.damage')} isError={false} />
      <SubmitButton look="plain" label={t('action.dismiss')} submission={submission} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.lg, paddingBottom: space.xs },
});
