import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessagePage } from '../components/MessagePage';
import { useStores } from '../store/hooks';

export function UnopenedScreen({ reason }: { reason: 'unreadable' | 'tooNew' }): ReactNode {
  const { t } = useTranslation();
  const { catchUp } = useStores();
  const retry = { label: t('action.retry'), onPress: () => void catchUp() };
  return (
    <MessagePage
      title={t(`error.${reason}.title`)}
      text={t(`error.${reason}.text`)}
      action={reason === 'unreadable' ? retry : undefined}
    />
  );
}
