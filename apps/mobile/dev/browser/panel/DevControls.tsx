import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useJournal, useStores } from '../../../src/store/hooks';
import { loadSampleHistory } from '../../loadSampleHistory';
import { endTrial, STORE_MOODS, type StoreMood } from '../../localSubscription';
import { setPhoneReachable } from '../adapters/browserCompanions';
import { resetEverything } from '../adapters/browserStorage';
import { standIns } from '../standInState';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <label>
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
      {label}
    </label>
  );
}

export function DevControls(): ReactNode {
  const stores = useStores();
  const isOnboarded = useJournal((journal) => journal.settings !== null);
  const { storeMood, isDiskFull, isPhoneReachable, isAppInBackground } = useStore(standIns);

  return (
    <>
      <div className="controls">
        <button onClick={() => void loadSampleHistory(stores)}>Load sample history</button>
        <button disabled={!isOnboarded} onClick={() => void endTrial(stores)}>
          End the trial
        </button>
        <button onClick={() => void resetEverything()}>Reset</button>
        <label>
          Store
          <select
            value={storeMood}
            onChange={({ target }) => standIns.setState({ storeMood: target.value as StoreMood })}
          >
            {STORE_MOODS.map((mood) => (
              <option key={mood}>{mood}</option>
            ))}
          </select>
        </label>
      </div>
      <div className="controls">
        <Switch label="Phone reachable" isOn={isPhoneReachable} onChange={setPhoneReachable} />
        <Switch
          label="App in background"
          isOn={isAppInBackground}
          onChange={(isOn) => standIns.setState({ isAppInBackground: isOn })}
        />
        <Switch
          label="Disk full"
          isOn={isDiskFull}
          onChange={(isOn) => standIns.setState({ isDiskFull: isOn })}
        />
      </div>
    </>
  );
}
