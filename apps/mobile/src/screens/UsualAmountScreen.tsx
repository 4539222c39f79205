import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/Sheet';
import { SubmitButton } from '../components/SubmitButton';
import { useCloseSheet } from '../components/useCloseSheet';
import { AmountField } from '../features/logging/AmountField';
import { useUsualAmountForm } from '../features/settings/useUsualAmountForm';

export function UsualAmountScreen(): ReactNode {
  const { t } = useTranslation();
  const { field, submission } = useUsualAmountForm(useCloseSheet());
  return (
    <Sheet
      title={t('onboarding.usualBottle')}
      footer={<SubmitButton label={t('action.save')} submission={submission} />}
    >
      <AmountField {...field} />
    </Sheet>
  );
}
