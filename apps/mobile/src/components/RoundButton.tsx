import { radii } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface RoundButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  icon: IconName;
  size?: number;
}

export function RoundButton({ label, icon, size = 48, ...props }: RoundButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      style={[styles.round, { width: size, height: size, backgroundColor: colors.tint }]}
      {...props}
    >
      <Icon name={icon} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', borderRadius: radii.pill },
});
