import { MAX_NOTE_LENGTH, noteLength } from '@milkmark/core';
import { radii, space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { InlineAlert } from '../../components/InlineAlert';
import { Typography } from '../../components/Typography';
import { useTheme, useTypeStyle } from '../../theme/useTheme';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const typeStyle = useTypeStyle('body');
  const length = noteLength(note);
  const limit = t('form.noteLimit', { max: MAX_NOTE_LENGTH });
  const isTooLong = length > MAX_NOTE_LENGTH;

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.labels}>
        <Typography variant="chip" color="soft">
          {t('form.note')}
        </Typography>
        <Typography variant="caption" color={isTooLong ? 'danger' : 'soft'}>
          {length} / {MAX_NOTE_LENGTH}
        </Typography>
      </View>
      <TextInput
        accessibilityLabel={t('form.note')}
        accessibilityHint={limit}
        value={note}
        onChangeText={onChange}
        multiline
        allowFontScaling={false}
        selectionColor={colors.brand}
        style={[
          typeStyle,
          styles.input,
          {
            color: colors.ink,
            backgroundColor: colors.card,
            borderColor: isTooLong ? colors.danger : colors.edge,
          },
        ]}
      />
      <InlineAlert message={isTooLong ? limit : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: 76,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
  },
});
