import { radii, space } from '@milkmark/theme';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormats } from '../../i18n/useFormats';
import { useLogging, useSettings } from '../../store/hooks';
import { offersUndo, type Toast } from '../../store/loggingStore';
import { useTheme } from '../../theme/useTheme';
import { useLogFeedback } from './useLogFeedback';

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, floatingShadow } = useTheme();
  const { unit } = useSettings();
  const { undo, retryFailedLog, dismissToast } = useLogging((logging) => logging);
  const giveFeedback = useLogFeedback();

  const { kind, bottle } = toast;
  const canUndo = offersUndo(toast);
  const spoken = t(`toast.${kind}`, { amount: formats.spokenAmount(bottle.amountMl, unit) });
  useAnnouncement(canUndo ? `${spoken}. ${t('toast.undoAvailable')}` : spoken);

  async function act(): Promise<void> {
    if (kind === 'logFailed') giveFeedback(await retryFailedLog());
    else if (await undo()) AccessibilityInfo.announceForAccessibility(t('toast.undone'));
  }

  return (
    <View
      role={canUndo ? undefined : 'alert'}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.edge, boxShadow: floatingShadow },
      ]}
    >
      <Icon
        name={canUndo ? 'check-circle' : 'alert-circle'}
        color={canUndo ? 'brand' : 'danger'}
        size={20}
      />
      <Typography variant="toast" style={styles.message}>
        {t(`toast.${kind}`, { amount: formats.amount(bottle.amountMl, unit) })}
      </Typography>
      <PillButton
        look="plain"
        label={canUndo ? t('glance.undo') : t('action.retry')}
        onPress={() => void act()}
      />
      {!canUndo && (
        <Tappable aria-label={t('action.dismiss')} onPress={dismissToast}>
          <Icon name="close" color="soft" />
        </Tappable>
      )}
    </View>
  );
}

/** Takes no room, and floats `gap` above its place, so that nothing moves when it appears. */
export function LogToast({ gap = space.lg }: { gap?: number }): ReactNode {
  const isFocused = useIsFocused();
  const toast = useLogging((logging) => (isFocused ? logging.toast : null));
  return (
    <View>
      <View aria-live="polite" style={[styles.floating, { bottom: gap }]}>
        {toast && <ToastBar key={toast.bottle.id} toast={toast} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, right: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  message: { flex: 1, marginLeft: space.sm, paddingVertical: space.xs },
});
