import { Alert, AppRegistry, DevSettings } from 'react-native';
import { launch } from '../src/launch';
import { phoneServices } from '../src/native/phoneServices';
import { loadSampleHistory } from './loadSampleHistory';
import {
  createLocalSubscription,
  endTrial,
  MANAGEMENT_STAND_IN,
  STORE_MOODS,
} from './localSubscription';

let storeMood = 'working';

const { Root, stores } = launch({
  ...phoneServices,
  subscription: createLocalSubscription(
    phoneServices.storage,
    () => storeMood,
    () => Alert.alert(MANAGEMENT_STAND_IN),
  ),
});
AppRegistry.registerComponent('Milkmark', () => Root);

DevSettings.addMenuItem('Load sample history', () => loadSampleHistory(stores));
DevSettings.addMenuItem('End the trial', () => endTrial(stores));
for (const mood of STORE_MOODS) {
  DevSettings.addMenuItem(`Store: ${mood}`, () => (storeMood = mood));
}
