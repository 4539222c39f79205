import { isLive, toLocalIso, type Bottle } from '@milkmark/core';
import { v4 as uuid } from 'uuid';
import type { DataServices } from '../../src/services/Services';
import { createStores } from '../../src/store/createStores';
import { MemoryCompanions } from './memoryCompanions';
import { MemoryStorage } from './memoryStorage';

export const NOW = Date.parse('2027-01-07T14:57:00Z');

export const BRITISH_REGION = {
  languageTags: ['en-GB'],
  country: 'GB',
  decimalSeparator: '.',
  uses24HourClock: true,
  timeZone: 'UTC',
};

type Overrides = Partial<DataServices> & { storage?: MemoryStorage; companions?: MemoryCompanions };

/** The real stores and database, over stand-ins. */
export function headlessApp(overrides: Overrides = {}) {
  const sharedFiles: string[] = [];
  const services = {
    now: () => Date.now(),
    storage: new MemoryStorage(),
    companions: new MemoryCompanions(),
    region: { read: () => BRITISH_REGION, onChange() {} },
    files: {
      pickFile: async () => null,
      shareCsv: async (_: string, text: string) => void sharedFiles.push(text),
    },
    ...overrides,
  };
  const stores = createStores(services);

  return {
    services,
    stores,
    sharedFiles,
    storage: services.storage,
    companions: services.companions,
    journal: stores.journal.getState,
    logging: stores.logging.getState,
    subscription: stores.subscription.getState,
    transfer: stores.transfer.getState,
    async logAt(instant: number, amountMl = 120, note: string | null = null) {
      const bottle = { id: uuid(), amountMl, loggedAt: toLocalIso(instant), note };
      await stores.logging.getState().logDetailed(bottle.id, bottle);
      return bottle;
    },
  };
}

export async function startedApp(overrides: Overrides = {}) {
  const app = headlessApp(overrides);
  await app.stores.catchUp();
  return app;
}

export async function onboardedApp(overrides: Overrides = {}) {
  const app = await startedApp(overrides);
  await app.journal().savePreferences({});
  return app;
}

/** Straight from the stored text, past the app's own reading. Tombstones included. */
export function storedBottles({ values }: MemoryStorage): Bottle[] {
  return [...values].flatMap(([key, text]) =>
    key.startsWith('day:') ? JSON.parse(text).bottles : [],
  );
}

export function liveAmounts(storage: MemoryStorage) {
  return storedBottles(storage)
    .filter(isLive)
    .map(({ amountMl }) => amountMl)
    .sort((a, b) => a - b);
}
