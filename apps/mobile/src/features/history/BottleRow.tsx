import type { Bottle } from '@milkmark/core';
import { space } from '@milkmark/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { SwipeRow } from '../../components/SwipeRow';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useSettings } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { BottleLine } from './BottleLine';

export function BottleRow({ bottle }: { bottle: Bottle }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { unit } = useSettings();
  const time = formats.clockTime(Date.parse(bottle.loggedAt));
  const spoken = [time, formats.spokenAmount(bottle.amountMl, unit), bottle.note];
  const askToDelete = (): void => navigation.navigate('DeleteBottle', { bottle });

  return (
    <SwipeRow
      itemId={bottle.id}
      renderAction={(closeAction) => (
        <Tappable
          onPress={() => {
            closeAction();
            askToDelete();
          }}
          style={[styles.delete, { backgroundColor: colors.danger }]}
        >
          <Icon name="trash-can-outline" color="page" />
          <Typography variant="tab" color="page">
            {t('action.delete')}
          </Typography>
        </Tappable>
      )}
      renderContent={(isActionVisible) => (
        <Pressable
          disabled={isActionVisible}
          testID="bottle-row"
          accessibilityRole="button"
          accessibilityLabel={spoken.filter(Boolean).join(', ')}
          accessibilityHint={t('edit.hint')}
          accessibilityActions={[{ name: 'delete', label: t('action.delete') }]}
          onAccessibilityAction={askToDelete}
          onPress={() => navigation.navigate('EditBottle', { bottle })}
          style={({ pressed }) => ({ backgroundColor: pressed ? colors.tint : colors.card })}
        >
          <BottleLine when={time} amountMl={bottle.amountMl} note={bottle.note}>
            <Icon name="chevron-right" color="soft" />
          </BottleLine>
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  delete: { flex: 1, alignItems: 'center', gap: space.xs },
});
