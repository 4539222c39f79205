import { createRoot } from 'react-dom/client';
import { chooseLanguage } from '../../src/i18n/translations';
import { launch } from '../../src/launch';
import { createLocalSubscription, MANAGEMENT_STAND_IN } from '../localSubscription';
import { browserCompanions } from './adapters/browserCompanions';
import { BrowserDatePicker } from './adapters/BrowserDatePicker';
import { applyAppearance, useTextScale } from './adapters/browserDisplay';
import { browserFiles } from './adapters/browserFiles';
import { onLink } from './adapters/browserLinks';
import { BrowserModalLayer } from './adapters/BrowserModalLayer';
import { browserRegion } from './adapters/browserRegion';
import { browserStorage } from './adapters/browserStorage';
import { inOnlyTab } from './inOnlyTab';
import { DevPanel } from './panel/DevPanel';
import { standIns } from './standInState';

inOnlyTab(() => {
  const { Root, stores } = launch({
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
  });

  standIns.subscribe(({ isAppInBackground }, previous) => {
    if (isAppInBackground === previous.isAppInBackground) return;
    void (isAppInBackground ? stores.enterBackground() : stores.enterForeground());
  });

  document.documentElement.lang = chooseLanguage(navigator.languages);
  createRoot(document.getElementById('phone') as HTMLElement).render(<Root />);
  createRoot(document.getElementById('panel') as HTMLElement).render(<DevPanel stores={stores} />);
});
