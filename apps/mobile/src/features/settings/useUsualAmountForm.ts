import { defaultUsualMl, type Unit } from '@milkmark/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit, type Submission } from '../../components/useSubmit';
import { useJournal } from '../../store/hooks';
import { draftAmountMl, type AmountDraft } from '../logging/amountDraft';
import type { AmountField } from '../logging/AmountField';

interface UsualAmountForm {
  field: ComponentProps<typeof AmountField>;
  selectUnit: (unit: Unit) => void;
  submission: Submission;
}

/** The form of both Onboarding and the Usual amount sheet. */
export function useUsualAmountForm(onSaved?: () => void): UsualAmountForm {
  const { t } = useTranslation();
  const settings = useJournal((journal) => journal.settings);
  const savePreferences = useJournal((journal) => journal.savePreferences);
  const [unit, setUnit] = useState(settings?.unit ?? 'ml');
  const [entered, setEntered] = useState<AmountDraft>();
  const [wasSubmitted, setSubmitted] = useState(false);

  const draft = entered ?? { amountMl: settings?.usualAmountMl ?? defaultUsualMl(unit) };
  const usualAmountMl = draftAmountMl(draft, unit);

  return {
    field: { label: t('settings.usualAmount'), unit, draft, wasSubmitted, onChange: setEntered },
    selectUnit: (chosen) => {
      if (entered && usualAmountMl !== null) setEntered({ amountMl: usualAmountMl });
      setUnit(chosen);
    },
    submission: useSubmit(async () => {
      setSubmitted(true);
      if (usualAmountMl === null) return 'stay';
      await savePreferences({ unit, usualAmountMl });
      return 'done';
    }, onSaved),
  };
}
