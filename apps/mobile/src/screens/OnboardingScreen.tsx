import { TRIAL_DAYS } from '@milkmark/core';
import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Intro } from '../components/Intro';
import { FullPage } from '../components/Page';
import { Panel } from '../components/Panel';
import { SubmitButton } from '../components/SubmitButton';
import { Typography } from '../components/Typography';
import { AmountField } from '../features/logging/AmountField';
import { UnitChoices } from '../features/settings/UnitChoices';
import { useUsualAmountForm } from '../features/settings/useUsualAmountForm';
import { useSubscription } from '../store/hooks';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { field, selectUnit, submission } = useUsualAmountForm();
  const hasTrial = useSubscription((subscription) => subscription.isOffered);

  return (
    <FullPage
      footer={<SubmitButton label={t('onboarding.start')} submission={submission} />}
      smallPrint={
        <Typography variant="caption" color="soft" centered>
          {hasTrial && `${t('onboarding.trial', { days: TRIAL_DAYS })}\n`}
          {t('onboarding.privacy')}
        </Typography>
      }
    >
      <View style={styles.intro}>
        <Intro title={t('onboarding.title')} text={t('onboarding.text')} />
      </View>
      <Panel style={styles.form}>
        <Typography variant="overline" color="soft">
          {t('onboarding.usualBottle')}
        </Typography>
        <UnitChoices unit={field.unit} onSelect={selectUnit} />
        <AmountField {...field} />
      </Panel>
    </FullPage>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center' },
  form: { gap: space.md, padding: space.lg },
});
