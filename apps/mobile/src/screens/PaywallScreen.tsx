import type { Plan } from '@milkmark/core';
import { space } from '@milkmark/theme';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Intro } from '../components/Intro';
import { PillButton } from '../components/PillButton';
import { Sheet } from '../components/Sheet';
import { LegalLinks } from '../features/subscription/LegalLinks';
import { PlanOption } from '../features/subscription/PlanOption';
import { StoreMessage } from '../features/subscription/StoreMessage';
import { usePaywall } from '../features/subscription/usePaywall';
import { useSubscriptionStatus } from '../features/subscription/useSubscriptionStatus';
import type { ScreenProps } from './routes';

const PLANS: Plan[] = ['annual', 'monthly'];

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { status, daysLeft } = useSubscriptionStatus();
  const { prices, news, isBuying, isRestoring, retryPrices, subscribe, restore } = usePaywall();
  const [chosen, setChosen] = useState<Plan>('annual');

  useFocusEffect(
    useCallback(() => {
      if (status === 'active') navigation.goBack();
    }, [status, navigation]),
  );

  return (
    <Sheet
      testID="paywall"
      title={t('paywall.title')}
      hidesTitle
      fillsScreen
      smallPrint={<LegalLinks />}
      footer={
        <>
          <StoreMessage news={news} />
          <PillButton
            label={prices || news === 'done' ? t('paywall.subscribe') : t('action.retry')}
            isBusy={isBuying}
            onPress={prices ? () => subscribe(chosen) : retryPrices}
          />
          <PillButton
            look="plain"
            label={t('paywall.restore')}
            isBusy={isRestoring}
            onPress={restore}
          />
        </>
      }
    >
      <Intro title={t('paywall.title')} text={t(`paywall.state.${status}`, { count: daysLeft })} />
      <View role="radiogroup" aria-label={t('settings.subscription')} style={styles.plans}>
        {PLANS.map((plan) => (
          <PlanOption
            key={plan}
            plan={plan}
            price={prices?.[plan]}
            isChosen={plan === chosen}
            onChoose={() => setChosen(plan)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plans: { marginTop: 'auto', gap: space.md },
});
