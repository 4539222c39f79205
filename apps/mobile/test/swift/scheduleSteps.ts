import { DAY_MS, HOUR_MS, localDay, toLocalIso } from '@milkmark/core';
import { purgeTombstones } from '../../src/db/bottles';

const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

/** One Swift command in five is killed, after `minEffectCount` to three side effects. */
function pickKillPoint(random, minEffectCount = 0) {
  return random.below(5) === 0 ? Math.max(minEffectCount, random.below(4)) : undefined;
}

async function logOnSurface({ devices, history, random, visibleUndos }, surface, args) {
  devices.nowMs += random.pick([1000, 4000, 4000]);
  const { log } = await devices.runSwift(`logOn${surface}`, args, pickKillPoint(random));
  if (!log) return;
  history.recordLog(log);
  visibleUndos.set(surface, log);
}

function logOnWidget(context) {
  return logOnSurface(context, 'Widget', { inAppProcess: context.random.pick([true, false]) });
}

function logOnWatch(context) {
  return logOnSurface(context, 'Watch', { crownSteps: context.random.pick([0, 0, -3, 5]) });
}

async function undoOnSurface({ devices, history, random, visibleUndos }) {
  if (visibleUndos.size === 0) return;
  const [surface, log] = random.pick([...visibleUndos]);
  visibleUndos.delete(surface);
  history.recordChange(log, { isUndone: true });
  const args = { id: log.id, inAppProcess: random.pick([true, false]) };
  // The first side effect is the write that confirms the undo.
  await devices.runSwift(`undoOn${surface}`, args, pickKillPoint(random, 1));
}

async function logOnPhone({ devices, history, random }) {
  if (!devices.app) return;
  const bottle = {
    id: random.uuid(),
    amountMl: 96.1,
    loggedAt: toLocalIso(++devices.nowMs),
    note: null,
  };
  await devices.runInApp((app) => app.logging().logDetailed(bottle.id, bottle));
  const wasCommitted = devices.readLiveBottles().some(({ id }) => id === bottle.id);
  if (devices.app || wasCommitted) history.recordLog(bottle);
}

/** If JavaScript is killed during `applyChange`, the change counts only if it was committed. */
async function changeOnPhone({ devices, history, random }, applyChange, expectedChanges) {
  const candidates = devices.readLiveBottles().slice(0, 3);
  if (!devices.app || candidates.length === 0) return;
  const bottle = random.pick(candidates);
  const previousHook = devices.beforeAppEffect;
  // The history is updated afterwards, so the surfaces are not checked during the change.
  devices.beforeAppEffect = async () => {};
  await devices.runInApp((app) => applyChange(app.logging(), bottle));
  devices.beforeAppEffect = previousHook;

  const storedBottle = devices.readLiveBottles().find(({ id }) => id === bottle.id);
  const wasCommitted = storedBottle?.updatedAt !== bottle.updatedAt;
  if (devices.app || wasCommitted) history.recordChange(bottle, expectedChanges);
}

function editOnPhone(context) {
  const { devices, random } = context;
  const loggedAt = toLocalIso(++devices.nowMs - random.pick([0, 2 * HOUR_MS, 3 * DAY_MS]));
  const changes = { amountMl: 20 + random.below(80), loggedAt };
  return changeOnPhone(context, (logging, bottle) => logging.editBottle(bottle, changes), {
    ...changes,
    isEdited: true,
  });
}

function deleteOnPhone(context) {
  return changeOnPhone(context, (logging, bottle) => logging.deleteBottle(bottle), {
    isDeleted: true,
  });
}

async function purgeOnPhone({ devices }) {
  if (devices.app) await devices.runInApp((app) => app.journal().transact(purgeTombstones));
}

/** Picks any message in flight, which reorders them. One in three stays to be repeated. */
async function deliverMessage({ devices, random }) {
  if (devices.messages.length === 0) return;
  const index = random.below(devices.messages.length);
  const { command, payload } = devices.messages[index];
  if (random.below(3) > 0) devices.messages.splice(index, 1);
  await devices.runSwift(command, { payload }, pickKillPoint(random));
}

function dropMessage({ devices, random }) {
  if (devices.messages.length > 0)
    devices.messages.splice(random.below(devices.messages.length), 1);
}

function openWatchApp({ devices }) {
  return devices.runSwift('openWatchApp');
}

function openPhoneApp({ devices, random }) {
  if (random.below(2) === 0) devices.scheduleAppKill(random.below(7));
  return devices.startApp();
}

function killPhoneApp({ devices }) {
  devices.killApp();
}

function moveClock({ devices, random, visibleUndos }) {
  const untilMidnightMs = localDay(devices.nowMs).end - devices.nowMs;
  devices.nowMs += random.pick([
    HOUR_MS,
    -HOUR_MS + 1,
    untilMidnightMs - 2000,
    untilMidnightMs,
    31 * DAY_MS,
  ]);
  visibleUndos.clear();
}

function changeTimeZone({ devices, random }) {
  devices.changeTimeZone(random.pick(TIME_ZONES));
}

const STEP_WEIGHTS = [
  [deliverMessage, 10],
  [logOnWatch, 4],
  [logOnWidget, 3],
  [openPhoneApp, 3],
  [undoOnSurface, 2],
  [editOnPhone, 2],
  [deleteOnPhone, 2],
  [logOnPhone, 1],
  [purgeOnPhone, 1],
  [dropMessage, 2],
  [openWatchApp, 1],
  [killPhoneApp, 1],
  [moveClock, 1],
  [changeTimeZone, 1],
];

export const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array(weight).fill(step));
