import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/Sheet';
import { Typography } from '../components/Typography';
import type { ScreenProps } from './routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  const { page } = route.params;
  return (
    <Sheet title={t(`legal.${page}.title`)} fillsScreen>
      <Typography>{t(`legal.${page}.text`)}</Typography>
    </Sheet>
  );
}
