import type { ReactNode } from 'react';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface InlineAlertProps {
  message: string | null;
  isError?: boolean;
  centered?: boolean;
}

export function InlineAlert({ message, isError = true, centered }: InlineAlertProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Typography
      role="alert"
      variant="detail"
      color={isError ? 'danger' : 'soft'}
      centered={centered}
    >
      {message}
    </Typography>
  );
}
