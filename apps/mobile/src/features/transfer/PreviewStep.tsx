import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useFormats } from '../../i18n/useFormats';
import type { ImportPreview } from '../../store/transferStore';
import { BottleLine } from '../history/BottleLine';
import { Outcome } from './Outcome';
import { RemarkList } from './RemarkList';

const SAMPLE_ROWS = 3;

export function PreviewStep({ newBottles, alreadyHere, remarks }: ImportPreview): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const dateOf = (loggedAt: string): string => formats.dateWithYear(Date.parse(loggedAt));
  const ends = [...newBottles.slice(-1), ...newBottles.slice(0, 1)];
  const dates = [...new Set(ends.map(({ loggedAt }) => dateOf(loggedAt)))].join(' – ');

  return (
    <>
      <Outcome
        title={
          newBottles.length > 0
            ? t('import.found', { count: newBottles.length })
            : t('import.nothingNew')
        }
        details={[dates, t('import.alreadyHere', { count: alreadyHere })].filter(Boolean)}
      />
      {newBottles.length > 0 && (
        <Section title={t('import.samples')}>
          <RowGroup>
            {newBottles.slice(0, SAMPLE_ROWS).map(({ id, loggedAt, amountMl, note }) => (
              <BottleLine
                key={id}
                when={`${dateOf(loggedAt)}\n${formats.clockTime(Date.parse(loggedAt))}`}
                amountMl={amountMl}
                note={note}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RemarkList
        kind="leftOut"
        remarks={remarks.filter(({ reason }) => reason !== 'noteShortened')}
      />
      <RemarkList
        kind="shortened"
        remarks={remarks.filter(({ reason }) => reason === 'noteShortened')}
      />
    </>
  );
}
