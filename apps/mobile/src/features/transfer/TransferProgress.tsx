import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { useTransfer } from '../../store/hooks';

export function TransferProgress({ label }: { label: string }): ReactNode {
  const progress = useTransfer((transfer) => transfer.progress);
  return <ProgressBar label={label} fractionDone={progress} />;
}
