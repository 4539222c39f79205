import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { SubmitButton } from '../components/SubmitButton';
import { useCloseSheet } from '../components/useCloseSheet';
import { useSubmit } from '../components/useSubmit';
import { useFormats } from '../i18n/useFormats';
import { useLogging, useSettings, useTodayStart } from '../store/hooks';
import type { ScreenProps } from './routes';

export function DeleteBottleScreen({ route }: ScreenProps<'DeleteBottle'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { unit } = useSettings();
  const todayStart = useTodayStart();
  const deleteBottle = useLogging((logging) => logging.deleteBottle);
  const { bottle } = route.params;
  const submission = useSubmit(() => deleteBottle(bottle).then(() => 'done'), useCloseSheet(2));

  return (
    <ConfirmSheet
      title={t('edit.deleteQuestion')}
      text={`${formats.amount(bottle.amountMl, unit)} · ${formats.dayAndTime(Date.parse(bottle.loggedAt), todayStart)}`}
      cancelLabel={t('action.cancel')}
      confirmButton={
        <SubmitButton look="destructive" label={t('action.delete')} submission={submission} />
      }
    />
  );
}
