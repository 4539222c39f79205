import { localDay, newestFirst, summarizeDay } from '@milkmark/core';
import assert from 'node:assert/strict';

const getId = ({ id }) => id.toLowerCase();
const serializeBottle = (bottle) =>
  bottle && `${getId(bottle)} ${bottle.amountMl} ${bottle.loggedAt}`;
const serializeBottles = (bottles) => bottles.map(serializeBottle).join('\n');

/** The user's confirmed actions, and the invariants that the devices must satisfy. */
export class ExpectedHistory {
  private records = new Map();

  recordLog(log) {
    this.records.set(getId(log), { ...log, id: getId(log) });
  }

  recordChange(bottle, changes) {
    Object.assign(this.records.get(getId(bottle)), changes);
  }

  /** An undo that reaches the phone after an edit has no effect. */
  listExpectedBottles() {
    const records = [...this.records.values()];
    return newestFirst(
      records.filter(({ isDeleted, isUndone, isEdited }) => !isDeleted && (isEdited || !isUndone)),
    );
  }

  checkDatabase(liveBottles) {
    const liveIds = liveBottles.map(getId);
    assert.equal(new Set(liveIds).size, liveIds.length, 'The database has a duplicated bottle');

    for (const record of this.records.values()) {
      const isLive = liveIds.includes(record.id);
      assert.ok(!isLive || !record.wasRemoved, `The database has a restored bottle: ${record.id}`);
      record.wasStored ||= isLive;
      record.wasRemoved = record.wasStored && !isLive;
      assert.ok(
        !record.wasRemoved || record.isDeleted || record.isUndone,
        `The database lost the bottle ${record.id}`,
      );
    }
  }

  /** A surface may lag behind the phone, but it always counts its own logs exactly once. */
  checkSurface(source, view, nowMs) {
    const today = localDay(nowMs);
    const { bottles, totalMl } = summarizeDay(view.bottles, today);
    assert.equal(
      view.today.count,
      new Set(bottles.map(getId)).size,
      `The ${source} count is wrong`,
    );
    assert.equal(view.today.totalMl, totalMl, `The ${source} total is wrong`);

    const ownRecords = [...this.records.values()].filter(
      (record) => record.source === source && !record.isEdited && !record.isDeleted,
    );
    for (const { id, isUndone } of summarizeDay(ownRecords, today).bottles) {
      const isCounted = bottles.map(getId).includes(id);
      assert.equal(
        isCounted,
        !isUndone,
        `The ${source} has isCounted=${isCounted} for its log ${id}`,
      );
    }
  }

  checkConvergence(liveBottles, views, nowMs) {
    const expectedBottles = this.listExpectedBottles();
    assert.ok(liveBottles.length <= expectedBottles.length, 'The database has a removed bottle');
    assert.equal(serializeBottles(liveBottles), serializeBottles(expectedBottles));
    const today = summarizeDay(liveBottles, localDay(nowMs));
    for (const view of views) {
      assert.equal(serializeBottle(view.bottles[0]), serializeBottle(liveBottles[0]));
      assert.equal(view.today.count, today.bottles.length);
      assert.equal(view.today.totalMl, today.totalMl);
      assert.equal(view.isPending, false);
    }
  }
}
