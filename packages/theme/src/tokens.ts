export interface Colors {
  page: string;
  card: string;
  tint: string;
  ink: string;
  soft: string;
  brand: string;
  action: string;
  onAction: string;
  danger: string;
  bar: string;
  barSelected: string;
  edge: string;
  line: string;
}

export type ColorName = keyof Colors;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  scrim: string;
  floatingShadow: string;
}

export const radii = { field: 16, card: 22, panel: 30, pill: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 } as const;

export const MIN_TOUCH_TARGET = 44;
