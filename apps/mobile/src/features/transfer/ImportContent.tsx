import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/InlineAlert';
import type { ImportStep } from '../../store/transferStore';
import { refusalText } from './importTexts';
import { Outcome } from './Outcome';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { TransferProgress } from './TransferProgress';

export function ImportContent({ step }: { step: ImportStep }): ReactNode {
  const { t } = useTranslation();
  switch (step.name) {
    case 'reading':
    case 'saving':
      return <TransferProgress label={t(`import.${step.name}`)} />;
    case 'refused':
      return <InlineAlert message={refusalText(t, step.refusal)} />;
    case 'question':
      return <QuestionStep question={step.question} />;
    case 'preview':
      return <PreviewStep {...step.preview} />;
    case 'imported':
      return (
        <Outcome
          title={t('import.imported', { count: step.bottles.length })}
          details={[t('import.seeHistory')]}
        />
      );
    case 'undone':
      return <Outcome title={t('import.undone')} details={[t('import.asBefore')]} />;
  }
}
