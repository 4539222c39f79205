import { radii } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

interface PanelProps extends ViewProps {
  tinted?: boolean;
}

export function Panel({ tinted, style, ...props }: PanelProps): ReactNode {
  const { colors } = useTheme();
  const look = tinted
    ? [styles.tinted, { backgroundColor: colors.tint }]
    : [styles.card, { backgroundColor: colors.card, borderColor: colors.line }];
  return <View style={[look, style]} {...props} />;
}

const styles = StyleSheet.create({
  tinted: { borderRadius: radii.panel },
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
});
