import { isLive, newestFirst } from '@milkmark/core';
import { headlessApp, NOW, storedBottles } from '../support/headlessApp';
import { MemoryStorage } from '../support/memoryStorage';
import { createPendingPromise, flushMicrotasks } from '../support/promises';

/** The real TypeScript stores and the real Swift code, with a network that the test controls. */
export class SimulatedDevices {
  nowMs = NOW;
  timeZone = 'UTC';
  /** Null while JavaScript is not running. */
  app = null;
  /** Sent and not yet delivered, as `{ command, payload }`. */
  messages = [];
  widgetReloadCount = 0;
  /** Runs before each side effect of JavaScript, so that a test can observe a merge in progress. */
  beforeAppEffect = async () => {};

  private storedValues = new Map();
  private remainingAppEffects = Infinity;
  private pendingCalls = new Set();
  private mergeListener = () => {};

  constructor(private driver) {}

  async completeOnboarding() {
    await this.runSwift('reset');
    await this.startApp();
    await this.runInApp((app) => app.journal().savePreferences({}));
    await this.deliverAllMessages();
  }

  changeTimeZone(timeZone) {
    this.timeZone = timeZone;
    setTimeZone(timeZone);
  }

  readLiveBottles() {
    return newestFirst(storedBottles(new MemoryStorage(this.storedValues)).filter(isLive));
  }

  async readView(command) {
    return (await this.runSwift(command)).view;
  }

  async runSwift(command, args = {}, killAfter = undefined) {
    const { nowMs, timeZone } = this;
    const response = await this.driver.sendCommand(command, args, { nowMs, timeZone, killAfter });
    this.messages.push(
      ...response.messagesToPhone.map((payload) => ({ command: 'deliverToPhone', payload })),
      ...response.messagesToWatch.map((payload) => ({ command: 'deliverToWatch', payload })),
    );
    if (response.didReloadWidgets) this.widgetReloadCount++;
    if (response.didRequestMerge && this.app) await this.runInApp(this.mergeListener);
    return response;
  }

  async deliverAllMessages() {
    while (this.messages.length > 0) {
      const { command, payload } = this.messages.shift();
      await this.runSwift(command, { payload });
    }
  }

  /** Resolves when JavaScript is idle or has been killed. */
  async runInApp(action) {
    void action(this.app);
    do {
      await Promise.all(this.pendingCalls);
      await flushMicrotasks();
    } while (this.pendingCalls.size > 0);
  }

  /** Kills JavaScript in place of the side effect that follows the next `effectCount`. */
  scheduleAppKill(effectCount) {
    this.remainingAppEffects = effectCount;
  }

  killApp() {
    this.app = null;
    this.remainingAppEffects = Infinity;
  }

  startApp() {
    this.app ??= this.createApp();
    return this.runInApp((app) => app.stores.catchUp());
  }

  private createApp() {
    const trackCall = async (performCall) => {
      const call = performCall();
      this.pendingCalls.add(call);
      const result = await call;
      this.pendingCalls.delete(call);
      return this.app === app ? result : createPendingPromise();
    };
    const trackEffect = (performEffect) =>
      trackCall(async () => {
        await this.beforeAppEffect();
        if (this.app === app && this.remainingAppEffects-- === 0) this.killApp();
        return this.app === app ? performEffect() : undefined;
      });

    const storage = new MemoryStorage(this.storedValues);
    storage.around = (callType, performCall) =>
      callType === 'write' ? trackEffect(performCall) : performCall();
    const companions = {
      readQueue: () => trackCall(async () => (await this.runSwift('readQueue')).files),
      readSnapshot: () => trackCall(async () => (await this.runSwift('readSnapshot')).text ?? null),
      publishSnapshot: (text) => trackEffect(() => this.runSwift('publishSnapshot', { text })),
      removeFromQueue: async (names) => {
        // Each file is a separate effect, so that a kill can interrupt the removal.
        for (const name of names) {
          await trackEffect(() => this.runSwift('removeFromQueue', { names: [name] }));
        }
      },
      onMergeRequest: (listener) => (this.mergeListener = listener),
      finishMerge() {},
    };
    const app = headlessApp({ now: () => this.nowMs, storage, companions });
    return app;
  }
}
