import { parseJson } from '@milkmark/core';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { EMPTY_INDEX, indexDay, type DayIndex } from './dayIndex';
import { dayRecordSchema, EMPTY_DAY, salvageDay, type DayRecord } from './dayRecord';
import {
  damagedKey,
  dayKey,
  daysAmongKeys,
  FORMAT_VERSION,
  refuseNewerFormat,
  type UtcDay,
} from './format';
import { ROOT_SCHEMAS, salvageSettings, type RootKey, type RootValues } from './rootValues';

/** Reads stored values, repairs damaged ones, and gathers changes for one atomic write. */
export class Transaction {
  private readonly writes: Record<string, string> = {};

  constructor(
    private readonly storage: KeyValueStorage,
    readonly now: number,
    readonly root: RootValues = {},
    private readonly days = new Map<UtcDay, DayRecord>(),
  ) {}

  get index(): DayIndex {
    return this.root.index ?? EMPTY_INDEX;
  }

  async readRoot(): Promise<void> {
    const keys = Object.keys(ROOT_SCHEMAS) as RootKey[];
    const texts = await this.storage.getMany(keys);
    refuseNewerFormat(texts.format);

    const damaged: [RootKey, string][] = [];
    for (const key of keys) {
      const text = texts[key];
      if (typeof text !== 'string') continue;
      const parsed = ROOT_SCHEMAS[key].safeParse(parseJson(text));
      if (parsed.success) Object.assign(this.root, { [key]: parsed.data });
      else damaged.push([key, text]);
    }
    for (const [key, text] of damaged) this.repairRoot(key, text);

    // Reading a day indexes it, so this rebuilds an index that is missing or was damaged.
    if (this.index === EMPTY_INDEX) {
      await this.readDays(daysAmongKeys(await this.storage.getAllKeys()));
    }
  }

  async readDays(days: UtcDay[]): Promise<Map<UtcDay, DayRecord>> {
    const unread = days.filter((day) => !this.days.has(day));
    if (unread.length > 0) {
      const texts = await this.storage.getMany(unread.map(dayKey));
      for (const day of unread) this.acceptDay(day, texts[dayKey(day)]);
    }
    return new Map(days.map((day) => [day, this.days.get(day) ?? EMPTY_DAY]));
  }

  async readDay(day: UtcDay): Promise<DayRecord> {
    return this.days.get(day) ?? (await this.readDays([day])).get(day) ?? EMPTY_DAY;
  }

  write<Key extends RootKey>(key: Key, value: Required<RootValues>[Key]): void {
    this.root[key] = value;
    this.writes[key] = JSON.stringify(value);
  }

  writeDay(day: UtcDay, record: DayRecord): void {
    this.holdDay(day, record);
    this.writes[dayKey(day)] = JSON.stringify(record);
  }

  /** Resolves to whether there was anything to write. */
  async commit(): Promise<boolean> {
    if (Object.keys(this.writes).length === 0) return false;
    if (!this.root.format) this.write('format', { version: FORMAT_VERSION });
    await this.storage.setMany(this.writes);
    return true;
  }

  private holdDay(day: UtcDay, record: DayRecord): void {
    this.days.set(day, record);
    const index = indexDay(this.index, day, record);
    if (index !== this.index) this.write('index', index);
  }

  private acceptDay(day: UtcDay, text: string | null | undefined): void {
    if (typeof text !== 'string') return this.holdDay(day, EMPTY_DAY);
    const parsed = dayRecordSchema.safeParse(parseJson(text));
    if (parsed.success) return this.holdDay(day, parsed.data);
    this.setAside(dayKey(day), text);
    this.writeDay(day, salvageDay(text));
  }

  private repairRoot(key: RootKey, text: string): void {
    this.setAside(key, text);
    if (key === 'settings') this.write(key, salvageSettings(text, this.now));
    if (key === 'entitlement') this.write(key, null);
    if (key === 'index') this.write(key, EMPTY_INDEX);
  }

  private setAside(key: string, text: string): void {
    this.writes[damagedKey(key, this.now)] = text;
    this.write('notice', { hasUnseenDamage: true });
  }
}
