import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Panel } from './Panel';

/** A card whose rows are parted by lines. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const divider = { borderTopWidth: 1, borderColor: colors.line };
  return (
    <Panel>
      {Children.map(children, (row, position) => (
        <View style={position > 0 && divider}>{row}</View>
      ))}
    </Panel>
  );
}
