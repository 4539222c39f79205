import type { Appearance } from '@milkmark/core';
import { darkTheme, lightTheme } from '@milkmark/theme';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../ServicesContext';
import { ThemeContext } from './useTheme';

const LARGE_TEXT_FROM = 1.3;

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const { applyAppearance, useTextScale } = useServices();
  const systemScheme = useColorScheme();
  const textScale = useTextScale();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => applyAppearance(appearance), [applyAppearance, appearance]);

  const theme = useMemo(
    () => ({
      ...(isDark ? darkTheme : lightTheme),
      textScale,
      hasLargeText: textScale >= LARGE_TEXT_FROM,
    }),
    [isDark, textScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
