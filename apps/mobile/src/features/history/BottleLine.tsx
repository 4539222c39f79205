import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useSettings } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';

interface BottleLineProps {
  when: string;
  amountMl: number;
  note: string | null;
  children?: ReactNode;
}

export function BottleLine({ when, amountMl, note, children }: BottleLineProps): ReactNode {
  const formats = useFormats();
  const { hasLargeText } = useTheme();
  const { unit } = useSettings();
  return (
    <View style={styles.line}>
      <View style={[styles.fill, !hasLargeText && styles.sideBySide]}>
        <Typography color="soft" style={styles.when}>
          {when}
        </Typography>
        <View style={!hasLargeText && styles.fill}>
          <Typography variant="heading">{formats.amount(amountMl, unit)}</Typography>
          {note !== null && (
            <Typography variant="caption" color="soft" numberOfLines={1}>
              {note}
            </Typography>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  when: { minWidth: 74, fontVariant: ['tabular-nums'] },
});
