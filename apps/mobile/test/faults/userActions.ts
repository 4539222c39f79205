import { createBottle, HOUR_MS, toLocalIso } from '@milkmark/core';
import { exportCsv, unpaced } from '@milkmark/core/transfer';
import { textFile } from '../../../../packages/core/test/readSample';
import { purgeTombstones } from '../../src/db/bottles';
import { pendingLog } from '../support/memoryCompanions';
import { getBottleKey } from './referenceModel';

function pickPastTime({ random, now }) {
  return toLocalIso(now - random.below(200) * HOUR_MS);
}

function generateBottle(context, loggedAt = pickPastTime(context)) {
  const { random, model, now } = context;
  const details = { amountMl: model.allocateKey(), loggedAt, note: null };
  return createBottle({ id: random.uuid(), source: 'phone', ...details }, now);
}

/** Concurrent actions get different bottles, as the UI has one open form at a time. */
function takeLiveBottle({ random, availableBottles }) {
  if (availableBottles.length === 0) return undefined;
  return availableBottles.splice(random.below(availableBottles.length), 1)[0];
}

async function logUsualAndMaybeUndo(context) {
  const { app, model, random, now } = context;
  const bottle = generateBottle(context, toLocalIso(now));
  const isInToast = () => app.logging().toast?.bottle.amountMl === bottle.amountMl;
  const isLogged = await model.trackWrite([bottle], async () => {
    let outcome = await app.logging().logUsual(bottle.amountMl);
    if (outcome === 'failed' && isInToast()) outcome = await app.logging().retryFailedLog();
    return outcome === 'logged';
  });
  if (isLogged && isInToast() && random.below(2) === 0) {
    await model.trackRemoval([bottle], app.logging().undo);
  }
}

async function logFromForm(context) {
  const { app, model } = context;
  const bottle = generateBottle(context);
  const submitForm = async () => (await app.logging().logDetailed(bottle.id, bottle)) === 'logged';
  await model.trackWrite([bottle], async () => (await submitForm()) || submitForm());
}

async function editBottle(context) {
  const { app, model, random } = context;
  const bottle = takeLiveBottle(context);
  if (!bottle) return;
  const changes = {
    amountMl: getBottleKey(bottle) + random.below(10) / 10,
    loggedAt: pickPastTime(context),
  };
  const submitForm = () => app.logging().editBottle(bottle, changes);
  await model.trackWrite([changes], async () => {
    await submitForm().catch(submitForm);
    return true;
  });
}

async function deleteBottle(context) {
  const bottle = takeLiveBottle(context);
  if (!bottle) return;
  await context.model.trackRemoval([bottle], async () => {
    await context.app.logging().deleteBottle(bottle);
    return true;
  });
}

async function logFromWatch(context) {
  const { app, model } = context;
  const bottle = generateBottle(context);
  await model.trackWrite([bottle], async () => {
    const log = pendingLog(Date.parse(bottle.loggedAt), bottle.amountMl, bottle.id);
    app.companions.enqueue('log', log);
    await app.stores.catchUp();
    return !app.companions.queue.has(`${bottle.id}.log.json`);
  });
}

async function importAndMaybeUndo(context) {
  const { app, model, random } = context;
  const bottles = [generateBottle(context), generateBottle(context)];
  const isImported = await model.trackWrite(bottles, async () => {
    await app.transfer().startImport(textFile(await exportCsv(bottles, unpaced)));
    await app.transfer().confirmImport();
    return app.transfer().step.name === 'imported';
  });
  if (!isImported || random.below(2) === 0) return;
  await model.trackRemoval(bottles, async () => {
    await app.transfer().undoImport();
    return app.transfer().step.name === 'undone';
  });
}

async function runPurge({ app }) {
  await Promise.allSettled([app.journal().transact(purgeTombstones)]);
}

async function changeUnit({ app, random }) {
  await Promise.allSettled([app.journal().savePreferences({ unit: random.pick(['ml', 'floz']) })]);
}

export const USER_ACTIONS = [
  logUsualAndMaybeUndo,
  logUsualAndMaybeUndo,
  logFromForm,
  editBottle,
  editBottle,
  deleteBottle,
  logFromWatch,
  importAndMaybeUndo,
  runPurge,
  changeUnit,
];
