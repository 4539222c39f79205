import { AMOUNT_SHEET_LINK } from '@milkmark/core';
import { fonts } from '@milkmark/theme';
import { existsSync, readFileSync } from 'node:fs';
import { codegenConfig } from '../../package.json';
import { renderSwiftResources } from '../../scripts/swiftResources';
import {
  IOS_DIRECTORY,
  listReferencedFiles,
  listSourceFiles,
  readIosFile,
  readPlist,
  readTarget,
  TARGET_NAMES,
} from './xcodeProject';

const PLUGINS_DIRECTORY_SPEC = 13;
const PRODUCTS_DIRECTORY_SPEC = 16;
const PNG_COLOR_TYPE_RGB = 2;

const app = readTarget('Milkmark');

test('every file that the project references exists', () => {
  expect(listReferencedFiles().filter((file) => !existsSync(`${IOS_DIRECTORY}/${file}`))).toEqual(
    [],
  );
});

test('the generated Swift resources match the theme and the locale files', () => {
  for (const [file, expectedContent] of Object.entries(renderSwiftResources())) {
    expect(readIosFile(file)).toBe(expectedContent);
  }
});

test('every shared source file is compiled by a target', () => {
  const compiledFiles = TARGET_NAMES.flatMap((name) => readTarget(name).sources);
  expect(compiledFiles).toEqual(expect.arrayContaining(listSourceFiles('Shared')));
});

describe.each(TARGET_NAMES)('the %s target', (targetName) => {
  const target = readTarget(targetName);

  test('compiles its own directory, and no other target’s', () => {
    const ownSources = target.sources.filter((file) => !file.startsWith('Shared/'));
    expect(ownSources.sort()).toEqual(listSourceFiles(targetName).sort());
  });

  test('compiles every shared file whose types it uses', () => {
    const identifiers = new Set(target.sources.map(readIosFile).join('\n').match(/\w+/g));
    const requiredFiles = listSourceFiles('Shared').filter((file) => {
      const typeNames = readIosFile(file).match(/(?<=^(struct|enum) )\w+/gm);
      return typeNames.some((typeName) => identifiers.has(typeName));
    });
    expect(target.sources).toEqual(expect.arrayContaining(requiredFiles));
  });

  test('has one entry point', () => {
    expect(target.sources.filter((file) => readIosFile(file).includes('@main'))).toHaveLength(1);
  });

  test('links MilkmarkKit', () => {
    expect(target.linkedPackages).toContain('MilkmarkKit');
  });

  test('bundles its privacy manifest, the theme and the strings', () => {
    expect(target.resources).toEqual(
      expect.arrayContaining([
        `${targetName}/PrivacyInfo.xcprivacy`,
        'Shared/Theme.xcassets',
        'Shared/Generated/Localizable.strings',
      ]),
    );
  });

  test('has the App Group that it opens as its only entitlement', () => {
    expect(readPlist(target.settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      'com.apple.security.application-groups': [target.info.MilkmarkAppGroup],
    });
  });

  test('has no permission strings', () => {
    expect(Object.keys(target.info).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });
});

test.each([
  ['Milkmark', '', 'iphoneos'],
  ['Widgets', '.widgets', 'iphoneos'],
  ['Watch', '.watchkitapp', 'watchos'],
  ['WatchWidgets', '.watchkitapp.widgets', 'watchos'],
])('%s has the bundle id suffix "%s" and the SDK %s', (targetName, suffix, sdk) => {
  for (const configurationName of ['Debug', 'Release']) {
    expect(readTarget(targetName, configurationName).settings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `$(MILKMARK_BUNDLE_ID)${suffix}`,
      SDKROOT: sdk,
    });
  }
});

test.each(['Widgets', 'WatchWidgets'])('%s is a WidgetKit extension', (targetName) => {
  expect(readTarget(targetName).info.NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the app builds and embeds the widgets and the watch app', () => {
  expect(app.dependencies).toEqual(['Widgets', 'Watch']);
  expect(app.embeddedProducts).toEqual([
    ['MilkmarkWidgets.appex', PLUGINS_DIRECTORY_SPEC, ''],
    ['MilkmarkWatch.app', PRODUCTS_DIRECTORY_SPEC, '$(CONTENTS_FOLDER_PATH)/Watch'],
  ]);
});

test('the watch app builds and embeds the complications', () => {
  const { dependencies, embeddedProducts } = readTarget('Watch');
  expect(dependencies).toEqual(['WatchWidgets']);
  expect(embeddedProducts).toEqual([['MilkmarkWatchWidgets.appex', PLUGINS_DIRECTORY_SPEC, '']]);
});

test('the watch app names the phone app as its companion', () => {
  expect(readTarget('Watch').info).toMatchObject({
    WKApplication: true,
    WKCompanionAppBundleIdentifier: app.settings.PRODUCT_BUNDLE_IDENTIFIER,
  });
});

test('embedding precedes the script phases, which avoids a dependency cycle', () => {
  const { phaseTypes } = app;
  const sourcesIndex = phaseTypes.indexOf('PBXSourcesBuildPhase');
  expect(phaseTypes.lastIndexOf('PBXCopyFilesBuildPhase')).toBeLessThan(
    phaseTypes.indexOf('PBXShellScriptBuildPhase', sourcesIndex),
  );
});

test('Debug bundles the device dev entry, and Release the release entry', () => {
  expect(readTarget('Milkmark', 'Debug').settings.ENTRY_FILE).toBe('dev/device.js');
  expect(app.settings.ENTRY_FILE).toBe('index.js');
});

test('the app registers the URL scheme of the widget’s link', () => {
  expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    AMOUNT_SHEET_LINK.split(':')[0],
  ]);
});

test('Info.plist permits the background task that the app registers', () => {
  expect(app.info.UIBackgroundModes).toEqual(['fetch']);
  expect(app.info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    '$(PRODUCT_BUNDLE_IDENTIFIER).merge',
  ]);
  expect(readIosFile('Milkmark/BackgroundRefresh.swift')).toMatch(/bundleIdentifier.*\)\.merge"/);
});

test('every theme font is bundled and registered', () => {
  for (const fontName of Object.values(fonts)) {
    expect(app.resources).toContain(`../assets/fonts/${fontName}.ttf`);
    expect(app.info.UIAppFonts).toContain(`${fontName}.ttf`);
  }
});

test('the class that codegen names implements every method of the TurboModule spec', () => {
  const implementation = readIosFile(
    `Milkmark/Bridge/${codegenConfig.ios.modulesProvider.NativeMilkmark}.mm`,
  );
  const specMethods = readIosFile('../src/native/NativeMilkmark.ts').match(/(?<=^ {2})\w+(?=\()/gm);
  expect(implementation.match(/(?<=^- \([^)]+\))\w+/gm)).toEqual(
    expect.arrayContaining(specMethods),
  );
});

test.each(['Milkmark', 'Watch'])(
  'the %s icon is 1024 pixels square, without alpha',
  (targetName) => {
    const png = readFileSync(
      `${IOS_DIRECTORY}/${targetName}/Assets.xcassets/AppIcon.appiconset/AppIcon.png`,
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };
    expect(header).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
  },
);
