import { createRoot } from 'react-dom/client';
import { chooseLanguage } from '../../src/i18n/translations';
import { launch } from '../../src/launch';
import { browserServices } from './browserServices';
import { inOnlyTab } from './inOnlyTab';
import { DevPanel } from './panel/DevPanel';
import { standIns } from './standInState';

inOnlyTab(() => {
  const { Root, stores } = launch(browserServices);

  standIns.subscribe(({ isAppInBackground }, previous) => {
    if (isAppInBackground === previous.isAppInBackground) return;
    void (isAppInBackground ? stores.enterBackground() : stores.enterForeground());
  });

  document.documentElement.lang = chooseLanguage(navigator.languages);
  createRoot(document.getElementById('phone') as HTMLElement).render(<Root />);
  createRoot(document.getElementById('panel') as HTMLElement).render(<DevPanel stores={stores} />);
});
