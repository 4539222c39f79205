import { radii, space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

interface IconRowProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  isBusy?: boolean;
  opensPage?: boolean;
  onPress?: () => void;
  /** Stands at the row's end. */
  children?: ReactNode;
}

export function IconRow({
  icon,
  label,
  spokenLabel = label,
  isBusy = false,
  opensPage,
  onPress,
  children,
}: IconRowProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const row = (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors.tint }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name={icon} size={20} />
        )}
      </View>
      <View style={[styles.content, hasLargeText && styles.wrapping]}>
        <Typography variant="label" style={[styles.label, !hasLargeText && styles.inlineLabel]}>
          {label}
        </Typography>
        {children}
      </View>
      {opensPage && <Icon name="chevron-right" color="soft" />}
    </View>
  );

  if (!onPress) return row;
  return (
    <Tappable aria-label={spokenLabel} aria-busy={isBusy} onPress={isBusy ? undefined : onPress}>
      {row}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrapping: { flexWrap: 'wrap', paddingVertical: space.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  // The label wraps, so that the value beside it stays on one line.
  inlineLabel: { flexBasis: 0 },
});
