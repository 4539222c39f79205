import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from './InlineAlert';
import { PillButton } from './PillButton';
import type { Submission } from './useSubmit';

interface SubmitButtonProps {
  label: string;
  look?: 'main' | 'destructive' | 'plain';
  submission: Pick<Submission, 'hasFailed' | 'submit'>;
}

/** Turns into Retry, under a message, when its write has failed. */
export function SubmitButton({ label, look, submission }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { hasFailed, submit } = submission;
  return (
    <>
      <InlineAlert message={hasFailed ? t('error.notSaved') : null} centered />
      <PillButton label={hasFailed ? t('action.retry') : label} look={look} onPress={submit} />
    </>
  );
}
