import type { Appearance } from '@milkmark/core';
import { darkTheme, lightTheme, type Theme } from '@milkmark/theme';
import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_SIZE = 16;
const root = document.documentElement;
const prefersDark = matchMedia('(prefers-color-scheme: dark)');

export function colorVariables({ colors }: Theme): Record<string, string> {
  return Object.fromEntries(
    Object.entries({ ...colors }).map(([name, color]) => [`--${name}`, color]),
  );
}

/** Hands the theme to the page's own styles, and to the browser's date picker. */
export function applyAppearance(appearance: Appearance): void {
  const isDark = appearance === 'system' ? prefersDark.matches : appearance === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  root.style.colorScheme = theme.scheme;
  for (const [name, color] of Object.entries(colorVariables(theme)))
    root.style.setProperty(name, color);
  prefersDark.onchange = (): void => applyAppearance(appearance);
}

function onResize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

/** The browser's font size setting plays the part of the phone's text size. */
export function useTextScale(): number {
  return useSyncExternalStore(
    onResize,
    () => parseFloat(getComputedStyle(root).fontSize) / DEFAULT_FONT_SIZE,
  );
}
