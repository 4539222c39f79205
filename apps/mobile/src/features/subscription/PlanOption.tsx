import type { Plan } from '@milkmark/core';
import { radii, space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../theme/useTheme';

interface PlanOptionProps {
  plan: Plan;
  price: string | undefined;
  isChosen: boolean;
  onChoose: () => void;
}

export function PlanOption({ plan, price = '—', isChosen, onChoose }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const look = isChosen
    ? { backgroundColor: colors.tint, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.line };

  return (
    <Tappable role="radio" aria-checked={isChosen} onPress={onChoose} style={[styles.option, look]}>
      <Icon
        name={isChosen ? 'check-circle' : 'circle-outline'}
        color={isChosen ? 'brand' : 'edge'}
        size={24}
      />
      <View style={styles.terms}>
        <View style={styles.name}>
          <Typography variant="heading">{t(`plan.${plan}.name`)}</Typography>
          <Typography variant="caption" color="soft">
            {t(`plan.${plan}.billing`)}
          </Typography>
        </View>
        <Typography variant="heading">{price}</Typography>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  terms: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
});
