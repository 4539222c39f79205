import { radii, space } from '@milkmark/theme';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { PillButton } from '../components/PillButton';
import { useEdgePadding } from '../components/screenMetrics';
import { Tappable } from '../components/Tappable';
import type { DatePickerProps } from '../services/DatePicker';
import { useTheme } from '../theme/useTheme';

export function PhoneDatePicker(props: DatePickerProps): ReactNode {
  const { mode, label, valueText, value, latest, onChange, children } = props;
  const { t } = useTranslation();
  const { colors, scheme, scrim } = useTheme();
  const { bottom } = useEdgePadding();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={valueText} onPress={open}>
        {children}
      </Tappable>
      <Modal visible={isOpen} transparent animationType="fade" onRequestClose={close}>
        <View style={[styles.fill, { backgroundColor: scrim }]} onAccessibilityEscape={close}>
          <Pressable accessible={false} style={styles.fill} onPress={close} />
          <View style={[styles.tray, { backgroundColor: colors.page, paddingBottom: bottom }]}>
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={new Date(value)}
              maximumDate={latest === undefined ? undefined : new Date(latest)}
              themeVariant={scheme}
              accentColor={colors.brand}
              onValueChange={(_, date) => onChange(date.getTime())}
            />
            <PillButton label={t('action.done')} onPress={close} style={styles.done} />
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tray: {
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.lg,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  done: { alignSelf: 'stretch', marginHorizontal: space.gutter },
});
