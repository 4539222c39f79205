import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { useIsShortScreen } from './screenMetrics';

export interface PinnedLayoutProps {
  children: ReactNode;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  /** Stands under the footer where there is room, and scrolls with the content elsewhere. */
  smallPrint?: ReactNode;
}

export function PinnedLayout({ children, footer, smallPrint }: PinnedLayoutProps): ReactNode {
  const { hasLargeText } = useTheme();
  const isCramped = useIsShortScreen() || hasLargeText;
  return (
    <>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        {isCramped && smallPrint}
      </ScrollView>
      {footer && (
        <View style={styles.footer}>
          {footer}
          {!isCramped && smallPrint}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  footer: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
