import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PinnedLayout, type PinnedLayoutProps } from './PinnedLayout';
import { TAB_BAR_HEIGHT, useEdgePadding } from './screenMetrics';

interface TabPageProps extends PinnedLayoutProps {
  /** Floats just above the tab bar. */
  overlay?: ReactNode;
}

/** A footer stands clear of the floating tab bar. Without one, the content scrolls beneath the bar. */
export function TabPage({ children, footer, overlay }: TabPageProps): ReactNode {
  const { top, bottom } = useEdgePadding();
  const clearance = bottom + TAB_BAR_HEIGHT;
  return (
    <View
      style={[styles.fill, { paddingTop: top, paddingBottom: footer ? clearance + space.lg : 0 }]}
    >
      <PinnedLayout footer={footer}>
        {children}
        {!footer && <View style={{ height: clearance }} />}
      </PinnedLayout>
      <View style={[styles.overlay, { bottom: clearance }]}>{overlay}</View>
    </View>
  );
}

export function FullPage(props: PinnedLayoutProps): ReactNode {
  const { top, bottom } = useEdgePadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <PinnedLayout {...props} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', left: space.gutter, right: space.gutter },
});
