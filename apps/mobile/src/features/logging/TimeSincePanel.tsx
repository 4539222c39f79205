import { elapsedSince } from '@milkmark/core';
import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Figure } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { useIsShortScreen } from '../../components/screenMetrics';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useClock, useJournal } from '../../store/hooks';

export function TimeSincePanel(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isShort = useIsShortScreen();
  const now = useClock((clock) => clock.now);
  const lastAt = useJournal((journal) => journal.recent[0]?.loggedAt);

  const elapsed = lastAt ? elapsedSince(Date.parse(lastAt), now) : null;
  const spoken = elapsed ? formats.spokenElapsed(elapsed) : t('glance.noBottles');
  const [before, after] = elapsed ? formats.wordsAroundElapsed : [];
  const variant = isShort || !elapsed || elapsed.days > 0 ? 'entry' : 'hero';

  return (
    <Panel
      tinted
      accessible
      role="timer"
      aria-label={`${t('home.timeSince')}: ${spoken}`}
      style={[styles.panel, isShort && styles.short]}
    >
      <Typography variant="overline" color="brand" centered>
        {t('home.timeSince')}
      </Typography>
      <Figure
        testID="time-since"
        variant={variant}
        before={before}
        value={elapsed ? formats.elapsed(elapsed) : '—'}
        after={after}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 176,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    paddingTop: space.gutter,
  },
  short: { minHeight: 0 },
});
