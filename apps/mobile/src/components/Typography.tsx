import type { ColorName, TypeStyleName } from '@milkmark/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, useTypeStyle } from '../theme/useTheme';

interface TypographyProps extends TextProps {
  variant?: TypeStyleName;
  color?: ColorName;
  centered?: boolean;
}

export const Typography = memo(function Typography({
  variant = 'body',
  color = 'ink',
  centered,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const { colors } = useTheme();
  const typeStyle = useTypeStyle(variant);
  return (
    <Text
      allowFontScaling={false}
      style={[typeStyle, { color: colors[color] }, centered && styles.centered, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
