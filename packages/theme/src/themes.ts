import { palette } from './palette';
import type { Theme } from './tokens';

export const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    page: palette.milk50,
    card: palette.white,
    tint: palette.leaf100,
    ink: palette.moss800,
    soft: palette.moss600,
    brand: palette.leaf700,
    action: palette.amber400,
    onAction: palette.amber900,
    danger: palette.clay700,
    bar: palette.leaf500,
    barSelected: palette.leaf800,
    edge: palette.moss400,
    line: palette.milk200,
  },
  scrim: 'rgba(15, 19, 17, 0.45)',
  floatingShadow: '0 4px 16px rgba(38, 43, 39, 0.12)',
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    page: palette.moss950,
    card: palette.moss900,
    tint: palette.leaf900,
    ink: palette.milk100,
    soft: palette.moss300,
    brand: palette.leaf300,
    action: palette.amber500,
    onAction: palette.amber950,
    danger: palette.clay300,
    bar: palette.leaf500,
    barSelected: palette.leaf300,
    edge: palette.moss500,
    line: palette.moss700,
  },
  scrim: 'rgba(0, 0, 0, 0.65)',
  floatingShadow: '0 4px 16px rgba(0, 0, 0, 0.4)',
};
