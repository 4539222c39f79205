import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../components/PillButton';
import { BottleFormSheet } from '../features/logging/BottleFormSheet';
import { useLogging } from '../store/hooks';
import type { ScreenProps } from './routes';

export function EditBottleScreen({ route, navigation }: ScreenProps<'EditBottle'>): ReactNode {
  const { t } = useTranslation();
  const editBottle = useLogging((logging) => logging.editBottle);
  const { bottle } = route.params;

  return (
    <BottleFormSheet
      title={t('edit.title')}
      submitLabel={t('action.save')}
      original={bottle}
      onSubmit={(details) => editBottle(bottle, details).then(() => 'done')}
      secondaryAction={
        <PillButton
          look="plainDestructive"
          label={t('action.delete')}
          onPress={() => navigation.navigate('DeleteBottle', { bottle })}
        />
      }
    />
  );
}
