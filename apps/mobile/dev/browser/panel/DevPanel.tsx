import { useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { LocaleProvider } from '../../../src/i18n/LocaleProvider';
import type { Stores } from '../../../src/store/createStores';
import { StoresContext } from '../../../src/store/hooks';
import { DevControls } from './DevControls';
import './panel.css';
import { WatchStandIn } from './WatchStandIn';
import { WidgetStandIns } from './WidgetStandIns';

const wideWindow = matchMedia('(min-width: 820px)');

function onWidthChange(listener: () => void): () => void {
  wideWindow.addEventListener('change', listener);
  return () => wideWindow.removeEventListener('change', listener);
}

export function DevPanel({ stores }: { stores: Stores }): ReactNode {
  const region = useStore(stores.clock, (clock) => clock.region);
  const isWide = useSyncExternalStore(onWidthChange, () => wideWindow.matches);
  if (!isWide) return null;

  return (
    <StoresContext value={stores}>
      <LocaleProvider region={region}>
        <div className="panel">
          <h2>Dev controls</h2>
          <DevControls />
          <h2>Widget and watch stand-ins</h2>
          <p>They draw the app’s snapshot and feed its real merge. The real ones are Swift.</p>
          <div className="surfaces">
            <WidgetStandIns />
            <WatchStandIn />
          </div>
        </div>
      </LocaleProvider>
    </StoresContext>
  );
}
