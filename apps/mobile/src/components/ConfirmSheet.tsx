import type { ReactNode } from 'react';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { Typography } from './Typography';
import { useCloseSheet } from './useCloseSheet';

interface ConfirmSheetProps {
  title: string;
  text: string;
  cancelLabel: string;
  confirmButton: ReactNode;
}

export function ConfirmSheet({
  title,
  text,
  cancelLabel,
  confirmButton,
}: ConfirmSheetProps): ReactNode {
  const close = useCloseSheet();
  return (
    <Sheet
      title={title}
      footer={
        <>
          {confirmButton}
          <PillButton look="outlined" label={cancelLabel} onPress={close} />
        </>
      }
    >
      <Typography color="soft">{text}</Typography>
    </Sheet>
  );
}
