import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME } from '../../../src/db/format';
import type { KeyValueStorage } from '../../../src/services/KeyValueStorage';
import { standIns } from '../standInState';

const database = createAsyncStorage(DATABASE_NAME);

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  getMany: (keys) => database.getMany(keys),
  setMany: (entries) =>
    standIns.getState().isDiskFull
      ? Promise.reject(new Error('Disk full'))
      : database.setMany(entries),
};

export async function resetEverything(): Promise<void> {
  // Stops the running app from writing into the emptied database.
  standIns.setState({ isDiskFull: true });
  await database.clear();
  standIns.persist.clearStorage();
  location.reload();
}
