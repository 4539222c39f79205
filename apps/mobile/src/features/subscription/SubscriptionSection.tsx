import { space } from '@milkmark/theme';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconRow } from '../../components/IconRow';
import { PillButton } from '../../components/PillButton';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSubscription } from '../../store/hooks';
import { StoreMessage, type StoreNews } from './StoreMessage';
import { useSubscriptionStatus } from './useSubscriptionStatus';

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, plan, daysLeft } = useSubscriptionStatus();
  const { isOffered, running, restore, openManagement } = useSubscription((state) => state);
  const [news, setNews] = useState<StoreNews>('done');

  function manage(): void {
    setNews('done');
    if (status === 'active') void openManagement().then(setNews);
    else navigation.navigate('Paywall');
  }

  function restorePurchases(): void {
    setNews('done');
    void restore().then((outcome) => setNews(outcome === 'done' ? 'restored' : outcome));
  }

  if (!isOffered) return null;
  return (
    <Section title={t('settings.subscription')}>
      <RowGroup>
        <IconRow
          icon="star-four-points-outline"
          label={t(`standing.${status === 'active' && plan !== 'none' ? plan : status}`, {
            count: daysLeft,
          })}
          isBusy={running.includes('check') || running.includes('manage')}
        >
          <PillButton
            look="plain"
            label={t('settings.manage')}
            onPress={manage}
            style={styles.manage}
          />
        </IconRow>
        <IconRow
          icon="restore"
          label={t('settings.restore')}
          isBusy={running.includes('restore')}
          onPress={restorePurchases}
        />
      </RowGroup>
      <StoreMessage news={news} />
    </Section>
  );
}

const styles = StyleSheet.create({
  manage: { paddingHorizontal: space.xs },
});
