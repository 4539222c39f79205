import {
  checkEnteredTime,
  MAX_NOTE_LENGTH,
  noteLength,
  toLocalIso,
  toStoredNote,
  type BottleDetails,
  type EnteredTimeProblem,
} from '@milkmark/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
import { useCloseSheet } from '../../components/useCloseSheet';
import { useSubmit, type SubmitResult } from '../../components/useSubmit';
import { useServices } from '../../ServicesContext';
import { useSettings } from '../../store/hooks';
import { draftAmountMl, type AmountDraft } from './amountDraft';
import { AmountField } from './AmountField';
import { NoteField } from './NoteField';
import { TimeField } from './TimeField';

interface BottleFormSheetProps {
  title: string;
  submitLabel: string;
  /** The bottle being corrected. A field that isn't touched keeps its value exactly. */
  original?: BottleDetails;
  /** For a new bottle on another day than today. */
  suggestedTime?: number;
  onSubmit: (details: BottleDetails) => Promise<SubmitResult>;
  secondaryAction?: ReactNode;
}

export function BottleFormSheet(props: BottleFormSheetProps): ReactNode {
  const { title, submitLabel, original, suggestedTime, onSubmit, secondaryAction } = props;
  const { t } = useTranslation();
  const { now } = useServices();
  const { unit, usualAmountMl } = useSettings();
  const navigation = useNavigation();
  const close = useCloseSheet();

  const firstInstant = original ? Date.parse(original.loggedAt) : (suggestedTime ?? null);
  const [amount, setAmount] = useState<AmountDraft>({
    amountMl: original?.amountMl ?? usualAmountMl,
  });
  const [instant, setInstant] = useState(firstInstant);
  const [note, setNote] = useState(original?.note ?? '');
  const [timeProblem, setTimeProblem] = useState<EnteredTimeProblem | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);

  /** The time to store, or null with its problem shown. */
  function resolveTime(chosen: number | null): string | null {
    const kept = chosen === firstInstant ? original?.loggedAt : undefined;
    const problem = kept || chosen === null ? null : checkEnteredTime(chosen, now());
    setTimeProblem(problem);
    return problem ? null : (kept ?? toLocalIso(chosen ?? now()));
  }

  const submission = useSubmit(async () => {
    setSubmitted(true);
    // An error may stand where the keyboard is.
    Keyboard.dismiss();
    const amountMl = draftAmountMl(amount, unit);
    const loggedAt = resolveTime(instant);
    if (amountMl === null || loggedAt === null || noteLength(note) > MAX_NOTE_LENGTH) return 'stay';
    return onSubmit({ amountMl, loggedAt, note: toStoredNote(note) });
  }, close);

  function requestClose(): void {
    // The form must stay mounted to report a failure of the pending write.
    if (submission.isPending()) return;
    const hasUnsavedNote = toStoredNote(note) !== (original?.note ?? null);
    if (hasUnsavedNote) navigation.navigate('DiscardNote');
    else close();
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <>
          <SubmitButton label={submitLabel} submission={submission} />
          {secondaryAction}
        </>
      }
    >
      <AmountField
        label={t('form.amount')}
        unit={unit}
        draft={amount}
        wasSubmitted={wasSubmitted}
        onChange={setAmount}
      />
      <TimeField
        instant={instant}
        problem={timeProblem}
        hasShortcuts={firstInstant === null}
        onChange={(chosen) => {
          setInstant(chosen);
          resolveTime(chosen);
        }}
      />
      <NoteField note={note} onChange={setNote} />
    </Sheet>
  );
}
