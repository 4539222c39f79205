import { middleOf } from '@milkmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../components/InlineAlert';
import { TabPage } from '../components/Page';
import { PillButton } from '../components/PillButton';
import { DayBottles } from '../features/history/DayBottles';
import { DaySelector } from '../features/history/DaySelector';
import { useSelectedDay } from '../features/history/useSelectedDay';
import { useWeek } from '../features/history/useWeek';
import { WeekPanel } from '../features/history/WeekPanel';
import { LogToast } from '../features/logging/LogToast';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, isToday, lastDayOfWeek, select } = useSelectedDay();
  const { days, status, reload } = useWeek(lastDayOfWeek.start);
  const shown = status === 'ready' ? days.find((each) => each.day.start === day.start) : undefined;

  return (
    <TabPage overlay={<LogToast />}>
      <DaySelector day={day} onSelect={select} />
      <WeekPanel days={days} selected={shown} onSelect={select} />
      {shown && (
        <>
          <DayBottles bottles={shown.bottles} />
          <PillButton
            look="outlined"
            icon="plus"
            label={t('history.add')}
            onPress={() =>
              navigation.navigate(
                'AmountSheet',
                isToday ? undefined : { suggestedTime: middleOf(day) },
              )
            }
          />
        </>
      )}
      {status === 'failed' && (
        <>
          <InlineAlert message={t('history.unreadable')} centered />
          <PillButton look="outlined" label={t('action.retry')} onPress={reload} />
        </>
      )}
    </TabPage>
  );
}
