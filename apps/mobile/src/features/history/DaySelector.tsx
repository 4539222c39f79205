import { localDay, middleOf, type TimeSpan } from '@milkmark/core';
import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RoundButton } from '../../components/RoundButton';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useServices } from '../../ServicesContext';
import { useTodayStart } from '../../store/hooks';

interface DaySelectorProps {
  day: TimeSpan;
  onSelect: (instant: number) => void;
}

export function DaySelector({ day, onSelect }: DaySelectorProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = localDay(useTodayStart());
  const name = useFormats().dayName(day.start, today.start);

  return (
    <View style={styles.row}>
      <RoundButton
        label={t('history.previousDay')}
        icon="chevron-left"
        onPress={() => onSelect(day.start - 1)}
      />
      <View style={styles.picker}>
        <DatePicker
          mode="date"
          label={t('history.day')}
          value={middleOf(day)}
          valueText={name}
          latest={today.end - 1}
          onChange={onSelect}
        >
          <View style={styles.face}>
            <Typography role="heading" variant="title" centered style={styles.name}>
              {name}
            </Typography>
            <Icon name="menu-down" color="ink" />
          </View>
        </DatePicker>
      </View>
      <RoundButton
        label={t('history.nextDay')}
        icon="chevron-right"
        disabled={day.start === today.start}
        onPress={() => onSelect(day.end)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: space.xs },
  picker: { flex: 1 },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', minHeight: 48 },
  name: { flexShrink: 1, marginHorizontal: space.xs },
});
