import {
  lightTheme,
  typeStyles,
  type Theme,
  type TypeStyle,
  type TypeStyleName,
} from '@milkmark/theme';
import { createContext, useContext } from 'react';

export interface AppTheme extends Theme {
  textScale: number;
  /** Rows become columns at this size. */
  hasLargeText: boolean;
}

export const ThemeContext = createContext<AppTheme>({
  ...lightTheme,
  textScale: 1,
  hasLargeText: false,
});

export function useTheme(): AppTheme {
  return useContext(ThemeContext);
}

/** Already scaled to the system's text size, so pair it with `allowFontScaling={false}`. */
export function useTypeStyle(name: TypeStyleName): TypeStyle {
  const { maxScale = 2, ...style }: TypeStyle = typeStyles[name];
  const scale = Math.min(useTheme().textScale, maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
