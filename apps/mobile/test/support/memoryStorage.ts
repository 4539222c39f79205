import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

type Call = 'read' | 'write';

export class MemoryStorage implements KeyValueStorage {
  bytesRead = 0;
  bytesWritten = 0;
  writes = 0;
  /** Wraps every call, so that a test can delay it, fail it, or die before or after it. */
  around: <T>(call: Call, perform: () => T) => T | Promise<T> = (_, perform) => perform();

  constructor(public values = new Map<string, string>()) {}

  fail(failing: Call | null) {
    this.around = (call, perform) =>
      call === failing ? Promise.reject(new Error(call)) : perform();
  }

  async getAllKeys() {
    return this.around('read', () => {
      const keys = [...this.values.keys()];
      this.bytesRead += keys.join('').length;
      return keys;
    });
  }

  // Like the phone's database, it leaves missing keys out.
  async getMany(keys: string[]) {
    return this.around('read', () => {
      const found: Record<string, string> = {};
      for (const key of keys) {
        const value = this.values.get(key);
        if (value === undefined) continue;
        found[key] = value;
        this.bytesRead += Buffer.byteLength(value);
      }
      return found;
    });
  }

  async setMany(entries: Record<string, string>) {
    return this.around('write', () => {
      this.writes++;
      for (const [key, value] of Object.entries(entries)) {
        this.values.set(key, value);
        this.bytesWritten += Buffer.byteLength(value);
      }
    });
  }
}
