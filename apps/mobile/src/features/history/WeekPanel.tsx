import type { DaySummary } from '@milkmark/core';
import { MIN_TOUCH_TARGET, space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useSettings } from '../../store/hooks';
import { AmountFigure } from '../logging/AmountFigure';
import { DayBar } from './DayBar';
import { DAYS_PER_WEEK } from './useWeek';

// On the narrowest phones the panel reaches into the margins, so that each bar can be hit.
const BARS_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_TARGET;

function DayTotal({ summary }: { summary: DaySummary }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { unit } = useSettings();
  const count = t('glance.bottles', { count: summary.bottles.length });
  return (
    <View
      testID="day-total"
      accessible
      role="group"
      aria-label={`${formats.spokenAmount(summary.totalMl, unit)}, ${count}`}
      style={styles.total}
    >
      <AmountFigure amountMl={summary.totalMl} />
      <Typography color="soft">{count}</Typography>
    </View>
  );
}

interface WeekPanelProps {
  days: DaySummary[];
  /** Missing while the week is being read. */
  selected: DaySummary | undefined;
  onSelect: (instant: number) => void;
}

export function WeekPanel({ days, selected, onSelect }: WeekPanelProps): ReactNode {
  const weekMaxMl = Math.max(...days.map(({ totalMl }) => totalMl));
  return (
    <Panel tinted style={styles.panel}>
      <View style={styles.heading}>{selected && <DayTotal summary={selected} />}</View>
      <View style={styles.bars}>
        {days.map((summary, position) => (
          <DayBar
            key={position}
            summary={summary}
            weekMaxMl={weekMaxMl}
            isSelected={summary === selected}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    minWidth: BARS_WIDTH,
    gap: space.sm,
    paddingVertical: space.gutter,
  },
  heading: { minHeight: 42, paddingHorizontal: space.gutter },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  bars: { flexDirection: 'row', alignSelf: 'center', width: '90%', minWidth: BARS_WIDTH },
});
