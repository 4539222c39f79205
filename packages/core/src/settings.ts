import { defaultUsualMl } from './amount';
import type { Settings } from './schemas/settings';

export function defaultSettings(now: number): Settings {
  const startedAt = new Date(now).toISOString();
  return {
    usualAmountMl: defaultUsualMl('ml'),
    unit: 'ml',
    appearance: 'system',
    onboardedAt: startedAt,
    trialStartedAt: startedAt,
  };
}
