import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { MessagePage } from '../components/MessagePage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePage
      title={t('error.crash.title')}
      text={t('error.crash.text')}
      action={{ label: t('error.crash.back'), onPress: () => resetErrorBoundary() }}
    />
  );
}
