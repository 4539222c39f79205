import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModalLayerProps } from '../services/ModalLayer';

/** The navigator presents the sheet, and UIKit moves VoiceOver into it and back. */
export function PhoneModalLayer({
  isTopmost,
  onRequestClose,
  children,
}: ModalLayerProps): ReactNode {
  return (
    <View
      role="dialog"
      aria-modal={isTopmost}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
