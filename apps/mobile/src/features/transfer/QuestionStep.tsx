import { unitSchema } from '@milkmark/core';
import type { ImportAnswers, ImportQuestion } from '@milkmark/core/transfer';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTransfer } from '../../store/hooks';
import { questionText } from './importTexts';

function optionsFor(t: TFunction, question: ImportQuestion): [string, ImportAnswers][] {
  switch (question.about) {
    case 'child':
      return question.children.map((child) => [
        /^\d+$/.test(child) ? t('import.numberedChild', { child }) : child,
        { child },
      ]);
    case 'dateOrder':
      return (['dmy', 'mdy'] as const).map((dateOrder) => [
        t(`import.order.${dateOrder}`),
        { dateOrder },
      ]);
    case 'unit':
      return unitSchema.options.map((unit) => [t(`unit.${unit}`), { unit }]);
  }
}

export function QuestionStep({ question }: { question: ImportQuestion }): ReactNode {
  const { t } = useTranslation();
  const answer = useTransfer((transfer) => transfer.answer);
  const text = questionText(t, question);
  useAnnouncement(text);
  return (
    <>
      <Typography>{text}</Typography>
      {optionsFor(t, question).map(([label, answers]) => (
        <PillButton
          key={label}
          look="outlined"
          label={label}
          onPress={() => void answer(answers)}
        />
      ))}
    </>
  );
}
