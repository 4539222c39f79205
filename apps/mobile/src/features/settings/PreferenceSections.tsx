import { appearanceSchema } from '@milkmark/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../components/Choices';
import { IconRow } from '../../components/IconRow';
import { InlineAlert } from '../../components/InlineAlert';
import { PillButton } from '../../components/PillButton';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useJournal, useSettings } from '../../store/hooks';
import type { Preferences } from '../../store/journalStore';
import { UnitChoices } from './UnitChoices';

export function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { usualAmountMl, unit, appearance } = useSettings();
  const savePreferences = useJournal((journal) => journal.savePreferences);
  const [unsaved, setUnsaved] = useState<Partial<Preferences> | null>(null);

  function save(changes: Partial<Preferences>): void {
    setUnsaved(null);
    savePreferences(changes).catch(() => setUnsaved(changes));
  }

  return (
    <>
      <Section title={t('settings.bottle')}>
        <RowGroup>
          <IconRow
            icon="baby-bottle-outline"
            label={t('settings.usualAmount')}
            spokenLabel={`${t('settings.usualAmount')}, ${formats.spokenAmount(usualAmountMl, unit)}`}
            opensPage
            onPress={() => navigation.navigate('UsualAmount')}
          >
            <Typography variant="detail" color="soft">
              {formats.amount(usualAmountMl, unit)}
            </Typography>
          </IconRow>
          <IconRow icon="cup-water" label={t('settings.unit')}>
            <UnitChoices unit={unit} onSelect={(chosen) => save({ unit: chosen })} />
          </IconRow>
        </RowGroup>
      </Section>
      <Section title={t('settings.appearance')}>
        <Choices
          label={t('settings.appearance')}
          options={appearanceSchema.options.map((value) => ({
            value,
            label: t(`appearance.${value}`),
          }))}
          selected={appearance}
          onSelect={(chosen) => save({ appearance: chosen })}
        />
      </Section>
      {unsaved && (
        <>
          <InlineAlert message={t('error.notSaved')} centered />
          <PillButton look="outlined" label={t('action.retry')} onPress={() => save(unsaved)} />
        </>
      )}
    </>
  );
}
