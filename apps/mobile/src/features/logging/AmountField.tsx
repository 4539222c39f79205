import { AMOUNT_SCALES, parseDecimal, stepAmountMl, toShownValue, type Unit } from '@milkmark/core';
import { MIN_TOUCH_TARGET, space } from '@milkmark/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { InlineAlert } from '../../components/InlineAlert';
import { RepeatButton } from '../../components/RepeatButton';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormats } from '../../i18n/useFormats';
import { useTheme, useTypeStyle } from '../../theme/useTheme';
import { draftAmountMl, type AmountDraft } from './amountDraft';

interface AmountFieldProps {
  label: string;
  unit: Unit;
  draft: AmountDraft;
  wasSubmitted: boolean;
  onChange: (draft: AmountDraft) => void;
}

export function AmountField({
  label,
  unit,
  draft,
  wasSubmitted,
  onChange,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useTheme();
  const typeStyle = useTypeStyle('entry');
  const [lastStep, setLastStep] = useState<string | null>(null);
  useAnnouncement(lastStep);

  const text = draft.typed ?? formats.amountNumber(draft.amountMl, unit);
  const value = parseDecimal(text);
  // "1" is on its way to "120", so a small number is no error until the form is sent.
  const mayBeUnfinished = value === null ? /^[.,]?$/.test(text) : value < AMOUNT_SCALES[unit].min;
  const showsError = draftAmountMl(draft, unit) === null && (wasSubmitted || !mayBeUnfinished);

  function step(direction: 1 | -1): void {
    const amountMl = stepAmountMl(value ?? toShownValue(draft.amountMl, unit), unit, direction);
    onChange({ amountMl });
    setLastStep(formats.spokenAmount(amountMl, unit));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <RepeatButton label={t('form.decrease')} icon="minus" onStep={() => step(-1)} />
        <View style={[styles.entry, { borderColor: showsError ? colors.danger : colors.edge }]}>
          <View style={styles.number}>
            {/* Unseen: it gives the input the width of its text. */}
            <Typography aria-hidden variant="entry" numberOfLines={1} style={styles.sizer}>
              {text || '0'}
            </Typography>
            <TextInput
              accessibilityLabel={label}
              accessibilityHint={t(`unitName.${unit}`)}
              value={text}
              onChangeText={(typed) => onChange({ ...draft, typed })}
              inputMode="decimal"
              selectTextOnFocus
              allowFontScaling={false}
              selectionColor={colors.brand}
              style={[
                styles.input,
                {
                  fontFamily: typeStyle.fontFamily,
                  fontSize: typeStyle.fontSize,
                  color: colors.ink,
                },
              ]}
            />
          </View>
          <Typography aria-hidden variant="suffix" color="soft" style={styles.unit}>
            {t(`unit.${unit}`)}
          </Typography>
        </View>
        <RepeatButton label={t('form.increase')} icon="plus" onStep={() => step(1)} />
      </View>
      <InlineAlert
        message={showsError ? t('form.amountRange', formats.amountLimits(unit)) : null}
        centered
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  entry: {
    flex: 1,
    maxWidth: 168,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderBottomWidth: 1,
  },
  number: { flexShrink: 1, minWidth: MIN_TOUCH_TARGET },
  sizer: { opacity: 0, paddingHorizontal: 3 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0, textAlign: 'center' },
  unit: { flexShrink: 0, marginLeft: 2, marginBottom: space.sm },
});
