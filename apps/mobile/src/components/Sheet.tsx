import { radii, space } from '@milkmark/theme';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useServices } from '../ServicesContext';
import { useTheme } from '../theme/useTheme';
import { PinnedLayout, type PinnedLayoutProps } from './PinnedLayout';
import { RoundButton } from './RoundButton';
import { useEdgePadding } from './screenMetrics';
import { TapShield } from './TapShield';
import { Typography } from './Typography';
import { useCloseSheet } from './useCloseSheet';

interface SheetProps extends PinnedLayoutProps {
  title: string;
  /** For a sheet whose content has its own headline. */
  hidesTitle?: boolean;
  fillsScreen?: boolean;
  /** When this changes, the sheet has new buttons, and guards them from a double tap again. */
  stage?: string;
  /** Replaces going back. */
  onClose?: () => void;
  testID?: string;
}

export function Sheet({
  title,
  hidesTitle,
  fillsScreen,
  stage,
  onClose,
  testID,
  ...layout
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { ModalLayer } = useServices();
  const { colors, scrim } = useTheme();
  const { top, bottom } = useEdgePadding();
  const closeSheet = useCloseSheet();
  const isTopmost = useIsFocused();
  const close = onClose ?? closeSheet;

  return (
    <ModalLayer label={title} isTopmost={isTopmost} onRequestClose={close}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: scrim }]}>
        {!fillsScreen && (
          <View
            style={[styles.fill, { minHeight: top }]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={close}
          />
        )}
        <View
          testID={testID}
          style={[
            fillsScreen ? [styles.fill, { paddingTop: top }] : styles.raised,
            { paddingBottom: bottom, backgroundColor: colors.page, borderColor: colors.line },
          ]}
        >
          <View style={styles.header}>
            {!hidesTitle && (
              <Typography role="heading" variant="title" style={styles.fill}>
                {title}
              </Typography>
            )}
            <RoundButton label={t('action.close')} icon="close" onPress={close} />
          </View>
          <PinnedLayout {...layout} />
        </View>
      </KeyboardAvoidingView>
      <TapShield key={stage} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  raised: {
    flexShrink: 1,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
});
