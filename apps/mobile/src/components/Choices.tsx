import { radii, space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

interface ChoicesProps<T> {
  label: string;
  options: { value: T; label: string }[];
  selected: T | null;
  onSelect: (value: T) => void;
  /** Separate buttons that are shortcuts to a value, in place of one control of radio buttons. */
  asChips?: boolean;
}

export function Choices<T>({
  label,
  options,
  selected,
  onSelect,
  asChips,
}: ChoicesProps<T>): ReactNode {
  const { colors } = useTheme();
  const track = [styles.track, { backgroundColor: colors.page, borderColor: colors.line }];
  const chip = [styles.chip, { backgroundColor: colors.card, borderColor: colors.line }];
  const chosen = { backgroundColor: colors.tint, borderColor: colors.brand };

  return (
    <View
      role={asChips ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, asChips ? styles.chips : track]}
    >
      {options.map((option) => {
        const isChosen = option.value === selected;
        return (
          <Tappable
            key={option.label}
            {...(asChips ? { isSelected: isChosen } : { role: 'radio', 'aria-checked': isChosen })}
            onPress={() => onSelect(option.value)}
            style={[styles.option, asChips && chip, isChosen && chosen]}
          >
            <Typography
              variant={asChips ? 'chip' : 'control'}
              color={isChosen ? 'brand' : 'soft'}
              centered
            >
              {option.label}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { borderRadius: radii.panel, borderWidth: 1 },
  chips: { gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: 64,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chip: { minWidth: 54, paddingHorizontal: 6 },
});
