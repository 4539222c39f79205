const ABSENT = 'absent';

/** Each bottle of a run has a unique integer amount, and edits change only its decimal. */
export const getBottleKey = ({ amountMl }) => Math.floor(amountMl);

const serializeBottle = ({ amountMl, loggedAt }) => `${amountMl} at ${Date.parse(loggedAt)}`;

/**
 * Maps each bottle to its allowed states. A confirmed action leaves exactly one. An action that
 * failed or never resolved allows both the old state and the new one.
 */
export class ReferenceModel {
  allowedStates = new Map<number, string[]>();
  confirmedActionCount = 0;

  /** `performAction` resolves to true when the app confirms the action to the user. */
  async trackAction(bottles, getNewState, performAction) {
    for (const bottle of bottles) {
      this.allowedStates.get(getBottleKey(bottle)).push(getNewState(bottle));
    }
    const isConfirmed = await performAction().catch(() => false);
    if (!isConfirmed) return false;

    for (const bottle of bottles) {
      this.allowedStates.set(getBottleKey(bottle), [getNewState(bottle)]);
    }
    this.confirmedActionCount++;
    return true;
  }

  trackWrite(bottles, performAction) {
    return this.trackAction(bottles, serializeBottle, performAction);
  }

  trackRemoval(bottles, performAction) {
    return this.trackAction(bottles, () => ABSENT, performAction);
  }

  allocateKey() {
    const key = this.allowedStates.size + 5;
    this.allowedStates.set(key, [ABSENT]);
    return key;
  }

  findViolations(liveBottles) {
    const violations = [];
    for (const [key, allowedStates] of this.allowedStates) {
      const matches = liveBottles.filter((bottle) => getBottleKey(bottle) === key);
      const actualState = matches.map(serializeBottle).join(' and ') || ABSENT;
      if (!allowedStates.includes(actualState)) violations.push({ actualState, allowedStates });
    }
    return violations;
  }
}
