import type { DaySummary } from '@milkmark/core';
import { space } from '@milkmark/theme';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useSettings } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';

const TALLEST_BAR = 62;
const EMPTY_BAR = 4;

interface DayBarProps {
  summary: DaySummary;
  weekMaxMl: number;
  isSelected: boolean;
  onSelect: (instant: number) => void;
}

export const DayBar = memo(function DayBar({
  summary,
  weekMaxMl,
  isSelected,
  onSelect,
}: DayBarProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useTheme();
  const { unit } = useSettings();
  const { day, totalMl, bottles } = summary;
  const count = t('glance.bottles', { count: bottles.length });
  const height = Math.max(EMPTY_BAR, (totalMl / Math.max(weekMaxMl, 1)) * TALLEST_BAR);
  const color = isSelected ? 'barSelected' : 'soft';

  return (
    <Tappable
      aria-label={`${formats.spokenDate(day.start)}: ${formats.spokenAmount(totalMl, unit)}, ${count}`}
      isSelected={isSelected}
      onPress={() => onSelect(day.start)}
      style={styles.column}
    >
      <Typography variant="chart" color={color}>
        {totalMl > 0 ? formats.amountNumber(totalMl, unit) : ''}
      </Typography>
      <View
        style={[
          styles.bar,
          { height, backgroundColor: isSelected ? colors.barSelected : colors.bar },
        ]}
      />
      <Typography variant="chart" color={color}>
        {formats.weekday(day.start)}
      </Typography>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1, height: 108, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  bar: { width: 22, borderRadius: space.sm },
});
