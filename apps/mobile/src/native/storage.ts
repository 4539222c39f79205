import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME } from '../db/format';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import NativeMilkmark from './NativeMilkmark';

const database = createAsyncStorage(DATABASE_NAME);
let isInBackups = false;

/** The library marks its database as excluded from backups each time that it opens it. */
async function includeInBackups(): Promise<void> {
  isInBackups = await NativeMilkmark.includeInBackups(DATABASE_NAME).then(
    () => true,
    () => false,
  );
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  setMany: (entries) => database.setMany(entries),
  async getMany(keys) {
    const values = await database.getMany(keys);
    if (!isInBackups) void includeInBackups();
    return values;
  },
};
