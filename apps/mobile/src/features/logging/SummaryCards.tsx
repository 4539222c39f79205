import { isWithin, localDay, summarizeDay } from '@milkmark/core';
import { space } from '@milkmark/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useJournal, useSettings, useTodayStart } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { AmountFigure } from './AmountFigure';

interface SummaryCardProps {
  title: string;
  amountMl: number;
  detail: string;
  testID: string;
}

function SummaryCard({ title, amountMl, detail, testID }: SummaryCardProps): ReactNode {
  return (
    <Panel style={styles.card}>
      <Typography variant="overline" color="soft">
        {title}
      </Typography>
      <View testID={testID}>
        <AmountFigure amountMl={amountMl} />
        <Typography variant="detail" color="soft">
          {detail}
        </Typography>
      </View>
    </Panel>
  );
}

export function SummaryCards(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { hasLargeText } = useTheme();
  const { unit } = useSettings();
  const recent = useJournal((journal) => journal.recent);
  const today = summarizeDay(recent, localDay(useTodayStart()));
  const last = recent[0];

  if (!last) {
    return (
      <Typography color="soft" centered style={styles.empty}>
        {t('home.empty')}
      </Typography>
    );
  }

  const lastAt = Date.parse(last.loggedAt);
  const when = isWithin(lastAt, today.day)
    ? t('home.at', { time: formats.clockTime(lastAt) })
    : formats.dayAndTime(lastAt, today.day.start);
  const count = t('glance.bottles', { count: today.bottles.length });
  const half = !hasLargeText && styles.half;

  return (
    <View style={[styles.cards, !hasLargeText && styles.sideBySide]}>
      <Tappable
        aria-label={`${t('glance.lastBottle')}: ${formats.spokenAmount(last.amountMl, unit)}, ${when}`}
        accessibilityHint={t('edit.hint')}
        onPress={() => navigation.navigate('EditBottle', { bottle: last })}
        style={half}
      >
        <SummaryCard
          testID="last-bottle"
          title={t('glance.lastBottle')}
          amountMl={last.amountMl}
          detail={when}
        />
      </Tappable>
      <View
        accessible
        role="group"
        aria-label={`${t('glance.today')}: ${formats.spokenAmount(today.totalMl, unit)}, ${count}`}
        style={half}
      >
        <SummaryCard
          testID="today-total"
          title={t('glance.today')}
          amountMl={today.totalMl}
          detail={count}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: space.lg },
  empty: { marginTop: 'auto' },
});
