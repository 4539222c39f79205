import { space } from '@milkmark/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { useIsShortScreen } from '../../components/screenMetrics';
import { useFormats } from '../../i18n/useFormats';
import { useLogging, useSettings } from '../../store/hooks';
import { LogToast } from './LogToast';
import { useLogFeedback } from './useLogFeedback';

export function LogButtons(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { unit, usualAmountMl } = useSettings();
  const logUsual = useLogging((logging) => logging.logUsual);
  const giveFeedback = useLogFeedback();
  const isShortScreen = useIsShortScreen();

  return (
    <View>
      <LogToast gap={space.xl} />
      <PillButton
        look={isShortScreen ? 'compactHero' : 'hero'}
        icon="plus"
        label={t('glance.logAmount', { amount: formats.amount(usualAmountMl, unit) })}
        accessibilityHint={t('home.logHint', { amount: formats.spokenAmount(usualAmountMl, unit) })}
        onPress={() => void logUsual(usualAmountMl).then(giveFeedback)}
      />
      <PillButton
        look="outlined"
        label={t('glance.otherAmount')}
        onPress={() => navigation.navigate('AmountSheet')}
        style={styles.other}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  other: { marginTop: space.md },
});
