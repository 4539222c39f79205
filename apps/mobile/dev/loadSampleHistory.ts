import { newBottlesAmong, unpaced } from '@milkmark/core/transfer';
import { addBottles, readEveryBottle } from '../src/db/wholeHistory';
import type { Stores } from '../src/store/createStores';
import { sampleHistory } from './sampleHistory';

/** Also completes onboarding. Loading the same seed twice adds nothing. */
export async function loadSampleHistory({ journal }: Stores, count = 200, seed = 1): Promise<void> {
  const { transact, savePreferences } = journal.getState();
  await transact(async (transaction) => {
    const stored = await readEveryBottle(transaction, unpaced);
    const bottles = newBottlesAmong(sampleHistory(count, transaction.now, seed), stored);
    await addBottles(transaction, bottles, unpaced);
  });
  await savePreferences({});
}
