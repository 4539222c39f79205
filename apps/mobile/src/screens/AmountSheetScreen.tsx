import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { BottleFormSheet } from '../features/logging/BottleFormSheet';
import { useLogFeedback } from '../features/logging/useLogFeedback';
import { useLogging } from '../store/hooks';
import type { ScreenProps } from './routes';

export function AmountSheetScreen({ route }: ScreenProps<'AmountSheet'>): ReactNode {
  const { t } = useTranslation();
  const logDetailed = useLogging((logging) => logging.logDetailed);
  const giveFeedback = useLogFeedback();
  const [id] = useState(() => uuid());

  return (
    <BottleFormSheet
      title={route.params ? t('history.add') : t('glance.otherAmount')}
      submitLabel={t('form.log')}
      suggestedTime={route.params?.suggestedTime}
      onSubmit={async (details) => {
        const outcome = giveFeedback(await logDetailed(id, details));
        if (outcome === 'blocked') return 'stay';
        return outcome === 'failed' ? 'failed' : 'done';
      }}
    />
  );
}
