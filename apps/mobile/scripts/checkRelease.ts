import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  bundleForIos,
  MAX_BUNDLE_BYTES,
  OUTPUT_DIRECTORY,
  runInAppDirectory,
} from './bundleForIos';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

function resolvePackagePath(packageName: string, relativePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function checkSources(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const sourcePaths = sourceMap.sources.map((source) => path.relative(REPOSITORY_ROOT, source));
  if (!sourcePaths.includes('apps/mobile/index.js')) {
    throw new Error(`${bundlePath}.map does not list apps/mobile/index.js`);
  }
  const forbiddenPaths = sourcePaths.filter((source) =>
    /^(apps|packages)\/\w+\/(dev|test|bench)\//.test(source),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The release bundle contains development files: ${forbiddenPaths.join(', ')}`);
  }
}

function checkSize(bundlePath: string): void {
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The release bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const platform = process.platform === 'darwin' ? 'osx' : 'linux64';
  const hermesc = resolvePackagePath('hermes-compiler', `hermesc/${platform}-bin/hermesc`);
  runInAppDirectory(hermesc, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
}

function checkNativeModule(): void {
  const includeDirectory = resolvePackagePath('react-native', 'ReactCommon/jsi');
  const cppFile = 'ios/Milkmark/Bridge/HermesTimeZone.cpp';
  runInAppDirectory('npx', [
    'react-native',
    'codegen',
    '--platform=ios',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);
  runInAppDirectory('c++', ['-std=c++20', '-fsyntax-only', `-I${includeDirectory}`, cppFile]);
}

const releaseBundlePath = bundleForIos('index.js');
checkSources(releaseBundlePath);
checkSize(releaseBundlePath);
compileBytecode(releaseBundlePath);
bundleForIos('dev/device.js');
checkNativeModule();
console.log('The iOS release checks passed.');
