import { lightTheme } from '@milkmark/theme';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

const { brand, action, tint, page } = lightTheme.colors;

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Rect width={120} height={120} rx={27} fill={brand} />
      <Path
        d="M60 14c-4 0-6.5 3-6.5 6.5 0 4.5-8.5 6-8.5 15.5h30c0-9.5-8.5-11-8.5-15.5C66.5 17 64 14 60 14z"
        fill={action}
      />
      <Rect x={40} y={38} width={40} height={9} rx={4.5} fill={tint} />
      <Rect x={37} y={49} width={46} height={57} rx={13} fill={page} />
      <Path
        d="M47 65h12M47 77.5h19M47 90h12"
        stroke={brand}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
