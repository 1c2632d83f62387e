import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { listLinkedPackages } from './autolinking';
import { listProjectFiles, readProjectFile } from './project';

export const RESOURCE_DIRECTORY = 'android/app/src/main/res';

interface NamedElement {
  name: string;
}

interface Manifest {
  'uses-permission'?: { name: string; node?: string }[];
  application: NamedElement & Record<'activity' | 'activity-alias' | 'service', NamedElement[]>;
}

const REPEATED_TAGS = [
  'activity',
  'activity-alias',
  'color',
  'exclude',
  'item',
  'service',
  'string',
  'string-array',
  'style',
  'uses-permission',
];

/** Attributes become properties without their namespace prefix: `android:name` is `name`. */
const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: tagName => REPEATED_TAGS.includes(tagName),
  removeNSPrefix: true,
});

export function readManifest(sourceSet: 'main' | 'release'): Manifest {
  return xmlParser.parse(readProjectFile('android/app/src', sourceSet, 'AndroidManifest.xml'))
    .manifest;
}

export function readResource(filePath: string): Record<string, Record<string, NamedElement[]>> {
  return xmlParser.parse(readProjectFile(RESOURCE_DIRECTORY, filePath));
}

/** Returns each resource of the app as `type/name`. */
export function listDefinedResources(): string[] {
  return listProjectFiles(RESOURCE_DIRECTORY, '.xml').flatMap(filePath => {
    const [directoryType] = path.basename(path.dirname(filePath)).split('-');
    if (directoryType === 'values') {
      return Object.entries(readResource(filePath).resources ?? {}).flatMap(([type, elements]) =>
        elements.map(({ name }) => `${type === 'string-array' ? 'array' : type}/${name}`),
      );
    }
    const viewIds = readProjectFile(filePath).match(/(?<=@\+)id\/\w+/g) ?? [];
    return [`${directoryType}/${path.basename(filePath, '.xml')}`, ...viewIds];
  });
}

function readArchivedManifests(archivePath: string): string[] {
  const entries = unzipSync(readFileSync(archivePath), {
    filter: ({ name }) => name === 'AndroidManifest.xml',
  });
  return Object.values(entries).map(bytes => strFromU8(bytes));
}

function readLibraryManifests(packageName: string): Manifest[] {
  const directory = `node_modules/${packageName}/android`;
  return [
    ...listProjectFiles(directory, 'AndroidManifest.xml').map(filePath =>
      readProjectFile(filePath),
    ),
    ...listProjectFiles(directory, '.aar').flatMap(readArchivedManifests),
  ].map(xml => xmlParser.parse(xml).manifest);
}

/**
 * Merges the permissions of the app and its autolinked packages, applying `tools:node="remove"`.
 * Dependencies that Gradle downloads from Maven are not included.
 */
export function listReleasePermissions(): string[] {
  const permissions = [
    readManifest('release'),
    readManifest('main'),
    ...listLinkedPackages('android').flatMap(readLibraryManifests),
  ].flatMap(manifest => manifest['uses-permission'] ?? []);
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const declaredNames = new Set(permissions.map(({ name }) => name));
  return [...declaredNames].filter(name => !removedNames.includes(name)).sort();
}
