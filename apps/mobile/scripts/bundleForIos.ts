import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '..');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build/release');
export const MAX_BUNDLE_BYTES = 3_300_000;

export function runInAppDirectory(program: string, args: string[]): void {
  execFileSync(program, args, { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Runs Metro in production mode. Returns the bundle's path; its source map is beside it. */
export function bundleForIos(entryFile: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${path.basename(entryFile, '.js')}.jsbundle`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runInAppDirectory('npx', [
    'react-native',
    'bundle',
    '--platform=ios',
    '--dev=false',
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  return bundlePath;
}
