import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixtures/format-1');

export function readFixtureDatabase() {
  const json = readFileSync(path.join(FIXTURE_DIRECTORY, 'database.json'), 'utf8');
  return new Map(Object.entries(JSON.parse(json)));
}

/** Returns `{ path, text }` for each file under `subdirectory`, with paths relative to it. */
export function readFixtureFiles(subdirectory) {
  const directory = path.join(FIXTURE_DIRECTORY, subdirectory);
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.json'))
    .map((file) => ({ path: file, text: readFileSync(path.join(directory, file), 'utf8') }));
}
