import type { Services } from '../../src/services/Services';
import { createLocalSubscription, MANAGEMENT_STAND_IN } from '../localSubscription';
import { browserCompanions } from './adapters/browserCompanions';
import { BrowserDatePicker } from './adapters/BrowserDatePicker';
import { applyAppearance, useTextScale } from './adapters/browserDisplay';
import { browserFiles } from './adapters/browserFiles';
import { onLink } from './adapters/browserLinks';
import { BrowserModalLayer } from './adapters/BrowserModalLayer';
import { browserRegion } from './adapters/browserRegion';
import { browserStorage } from './adapters/browserStorage';
import { standIns } from './standInState';

export const browserServices: Services = {
  now: () => Date.now(),
  storage: browserStorage,
  region: browserRegion,
  companions: browserCompanions,
  files: browserFiles,
  subscription: createLocalSubscription(
    browserStorage,
    () => standIns.getState().storeMood,
    () => alert(MANAGEMENT_STAND_IN),
  ),
  DatePicker: BrowserDatePicker,
  ModalLayer: BrowserModalLayer,
  playLogHaptic: () => undefined,
  applyAppearance,
  useTextScale,
  onLink,
};
