import type { ComponentType, ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  /** False while another sheet covers this one. */
  isTopmost: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Gives a sheet the role of a dialog: it holds focus, and closes on the system's escape. */
export type ModalLayer = ComponentType<ModalLayerProps>;
