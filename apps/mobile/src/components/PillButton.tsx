import { radii, space, type ColorName, type TypeStyleName } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

interface Look {
  height: number;
  type: TypeStyleName;
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const LOOKS = {
  hero: { height: 104, type: 'headline', text: 'onAction', fill: 'action' },
  compactHero: { height: 96, type: 'title', text: 'onAction', fill: 'action' },
  main: { height: 60, type: 'heading', text: 'onAction', fill: 'action' },
  outlined: { height: 52, type: 'heading', text: 'brand', border: 'brand' },
  destructive: { height: 60, type: 'heading', text: 'page', fill: 'danger' },
  plain: { height: 44, type: 'control', text: 'brand' },
  plainDestructive: { height: 44, type: 'control', text: 'danger' },
} satisfies Record<string, Look>;

interface PillButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
}

export function PillButton({
  label,
  look = 'main',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: PillButtonProps): ReactNode {
  const { colors } = useTheme();
  const { height, type, text, fill, border }: Look = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.pill,
        { minHeight: height },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && <Icon name={icon} color={text} size={look === 'hero' ? 28 : 20} />}
      <Typography variant={type} color={text} centered style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
