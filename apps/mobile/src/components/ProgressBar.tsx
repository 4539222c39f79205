import { radii, space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

interface ProgressBarProps {
  label: string;
  fractionDone: number;
}

export function ProgressBar({ label, fractionDone }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fractionDone * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Typography variant="detail" color="soft">
        {label}
      </Typography>
      <View style={[styles.bar, { backgroundColor: colors.tint }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.brand }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  bar: { height: 8, borderRadius: radii.pill },
});
