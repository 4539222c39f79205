import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TabPage } from '../components/Page';
import { Section } from '../components/Section';
import { Typography } from '../components/Typography';
import { LogToast } from '../features/logging/LogToast';
import { PreferenceSections } from '../features/settings/PreferenceSections';
import { SubscriptionSection } from '../features/subscription/SubscriptionSection';
import { TransferRows } from '../features/transfer/TransferRows';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabPage overlay={<LogToast />}>
      <Typography role="heading" variant="headline">
        {t('tab.Settings')}
      </Typography>
      <PreferenceSections />
      <SubscriptionSection />
      <Section title={t('settings.yourData')}>
        <TransferRows />
        <Typography variant="caption" color="soft" style={styles.privacy}>
          {t('settings.privacy')}
        </Typography>
      </Section>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  privacy: { paddingHorizontal: space.xs },
});
