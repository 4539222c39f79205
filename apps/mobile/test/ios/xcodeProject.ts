import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');
export const TARGET_NAMES = ['Milkmark', 'Widgets', 'Watch', 'WatchWidgets'];

export const readIosFile = (file) => readFileSync(path.join(IOS_DIRECTORY, file), 'utf8');
export const readPlist = (file) => plist.parse(readIosFile(file));

export function listSourceFiles(directory) {
  return readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true })
    .filter((file) => /\.(swift|mm|cpp)$/.test(file))
    .map((file) => `${directory}/${file}`);
}

const { objects, rootObject } = parse(readIosFile('Milkmark.xcodeproj/project.pbxproj'));
const project = objects[rootObject];
const resolveIds = (ids) => ids.map((id) => objects[id]);

/** Paths relative to ios/, by object id. */
const pathsById = new Map();

function collectPaths(id, parentPath) {
  const { isa, name, path: ownPath = '', children = [] } = objects[id];
  const fullPath = path.join(parentPath, ownPath);
  pathsById.set(id, isa === 'PBXVariantGroup' ? path.join(fullPath, name) : fullPath);
  for (const childId of children) collectPaths(childId, fullPath);
}
collectPaths(project.mainGroup, '');

export function listReferencedFiles() {
  return Object.entries(objects)
    .filter(([, { isa, sourceTree }]) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map(([id]) => pathsById.get(id))
    .filter((file) => !file.startsWith('Pods/'));
}

function getOwnSettings(owner, configurationName) {
  const configurations = resolveIds(objects[owner.buildConfigurationList].buildConfigurations);
  return configurations.find(({ name }) => name === configurationName).buildSettings;
}

export function readTarget(targetName, configurationName = 'Release') {
  const target = resolveIds(project.targets).find(({ name }) => name === targetName);
  const phases = resolveIds(target.buildPhases).map((phase) => ({
    ...phase,
    paths: resolveIds(phase.files).map(({ fileRef }) => pathsById.get(fileRef)),
  }));
  const findPhases = (type) => phases.filter(({ isa }) => isa === `PBX${type}BuildPhase`);
  const settings = {
    ...getOwnSettings(project, configurationName),
    ...getOwnSettings(target, configurationName),
  };

  return {
    settings,
    info: readPlist(settings.INFOPLIST_FILE),
    phaseTypes: phases.map(({ isa }) => isa),
    sources: findPhases('Sources')[0].paths,
    resources: findPhases('Resources')[0].paths,
    embeddedProducts: findPhases('CopyFiles').map(({ paths, dstSubfolderSpec, dstPath }) => [
      ...paths,
      dstSubfolderSpec,
      dstPath,
    ]),
    dependencies: resolveIds(target.dependencies).map(({ target: id }) => objects[id].name),
    linkedPackages: resolveIds(findPhases('Frameworks')[0].files).map(
      ({ productRef }) => objects[productRef]?.productName,
    ),
  };
}
