import { MINUTE_MS, type EnteredTimeProblem } from '@milkmark/core';
import { radii, space } from '@milkmark/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../components/Choices';
import { Icon } from '../../components/Icon';
import { InlineAlert } from '../../components/InlineAlert';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useServices } from '../../ServicesContext';
import { useClock } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';

interface TimeFieldProps {
  /** Null stands for the moment at which the form is sent. */
  instant: number | null;
  problem: EnteredTimeProblem | null;
  hasShortcuts: boolean;
  onChange: (instant: number | null) => void;
}

export function TimeField({ instant, problem, hasShortcuts, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker, now: readNow } = useServices();
  const formats = useFormats();
  const { colors } = useTheme();
  const [minutesAgo, setMinutesAgo] = useState<number | null>(0);
  const [openedAt] = useState(readNow);
  const now = useClock((clock) => Math.max(clock.now, openedAt));
  const text = formats.dayAndTime(instant ?? now, now);

  return (
    <View style={styles.field}>
      <Typography variant="chip" color="soft">
        {t('form.time')}
      </Typography>
      {hasShortcuts && (
        <Choices
          asChips
          label={t('form.time')}
          options={[
            { value: 0, label: t('form.now') },
            { value: 15, label: t('form.minutesAgo', { minutes: 15 }) },
            { value: 30, label: t('form.minutesAgo', { minutes: 30 }) },
            { value: 60, label: t('form.hourAgo') },
          ]}
          selected={minutesAgo}
          onSelect={(minutes) => {
            setMinutesAgo(minutes);
            onChange(minutes === 0 ? null : readNow() - minutes * MINUTE_MS);
          }}
        />
      )}
      <DatePicker
        mode="datetime"
        label={t('form.dateAndTime')}
        value={instant ?? now}
        valueText={text}
        onChange={(picked) => {
          setMinutesAgo(null);
          onChange(picked);
        }}
      >
        <View
          style={[
            styles.box,
            { backgroundColor: colors.card, borderColor: problem ? colors.danger : colors.edge },
          ]}
        >
          <Icon name="clock-outline" color="ink" size={20} />
          <Typography style={styles.text}>{text}</Typography>
          <Icon name="chevron-down" color="ink" size={20} />
        </View>
      </DatePicker>
      <InlineAlert message={problem && t(`form.timeProblem.${problem}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
