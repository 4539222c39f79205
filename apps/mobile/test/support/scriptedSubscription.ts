type Result = 'trial' | 'active' | 'expired' | 'unknown' | 'unreachable' | 'refused' | 'ok';
type Step = Result | { delayMs: number; result: Result };

const PRICES = { monthly: '€3.49', annual: '€24.00' };

/** Each call takes the next step of its script, and the last step repeats. */
export function scriptedSubscription(script: Record<string, Step[]> = {}) {
  const calls = [];

  async function play(call, usual) {
    const steps = script[call] ?? [usual];
    const step = steps.length > 1 ? steps.shift() : steps[0];
    calls.push(call);
    if (typeof step === 'object') await new Promise((resolve) => setTimeout(resolve, step.delayMs));
    const result = typeof step === 'object' ? step.result : step;
    if (result === 'unreachable' || result === 'refused') throw new Error(result);
    return result;
  }

  const entitlement = (status, plan = 'annual') => ({
    status,
    plan: status === 'active' ? plan : 'none',
    expiresAt: status === 'active' ? new Date(Date.now() + 86_400_000).toISOString() : null,
  });

  return {
    calls,
    getEntitlement: async () => entitlement(await play('getEntitlement', 'trial')),
    purchase: async (plan) => entitlement(await play('purchase', 'active'), plan),
    restore: async () => entitlement(await play('restore', 'expired')),
    getPrices: () => play('getPrices', 'ok').then(() => PRICES),
    openManagement: () => play('openManagement', 'ok').then(() => undefined),
  };
}
