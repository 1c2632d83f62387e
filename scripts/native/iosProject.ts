import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { readProjectFile } from './project';

/** The fields of a project.pbxproj object that the checks read. */
interface ProjectObject {
  isa: string;
  buildSettings?: Record<string, unknown>;
  fileRef?: string;
  files?: string[];
  path?: string;
}

function readProjectObjects(): Record<string, ProjectObject> {
  const { objects } = parse(readProjectFile('ios/Cloverpace.xcodeproj/project.pbxproj'));
  return objects as Record<string, ProjectObject>;
}

export function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readProjectFile('ios/Cloverpace', fileName));
}

/** Returns the app target's build settings, one element for each configuration. */
export function listTargetBuildSettings(): Record<string, unknown>[] {
  return Object.values(readProjectObjects())
    .map(({ buildSettings }) => buildSettings ?? {})
    .filter(buildSettings => buildSettings.PRODUCT_NAME === 'Cloverpace');
}

/** Returns paths relative to ios/, without build products and the files of `pod install`. */
export function listReferencedPaths(): string[] {
  return Object.values(readProjectObjects())
    .filter(({ isa }) => isa === 'PBXFileReference')
    .flatMap(({ path }) => path ?? [])
    .filter(path => !path.includes('Pods-Cloverpace') && path !== 'Cloverpace.app');
}

/** Returns the paths, relative to ios/, of the resources that Xcode copies into the app. */
export function listBundledPaths(): string[] {
  const objects = readProjectObjects();
  return Object.values(objects)
    .filter(({ isa }) => isa === 'PBXResourcesBuildPhase')
    .flatMap(({ files }) => files ?? [])
    .flatMap(buildFileId => objects[buildFileId]?.fileRef ?? [])
    .flatMap(fileReferenceId => objects[fileReferenceId]?.path ?? []);
}
