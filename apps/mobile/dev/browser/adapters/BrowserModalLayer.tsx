import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from '../../../src/services/ModalLayer';

export function BrowserModalLayer({ label, isTopmost, ...modalProps }: ModalLayerProps): ReactNode {
  return <Modal transparent aria-label={label} aria-hidden={!isTopmost} {...modalProps} />;
}
