import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import type { ExternalFile } from '../../../../dev/fakes/FakeFileSharing';
import { createFakeJpeg } from '../../../../dev/fakes/FakeImageProcessor';
import { createTestRuntime } from '../../../../dev/testing/createTestRuntime';
import { createTestServices, type TestOptions } from '../../../../dev/testing/createTestServices';
import { insertRows } from '../../../database/queries';
import { getPhotoDirectory, resolvePhotoPath } from '../../wardrobe/service/photoDirectory';
import { prepareRestore } from '../service/prepareRestore';
import { restoreData } from '../service/replaceUserData';
import { deleteExportedRows } from '../service/tableRepository';
import type { RestorePlan, TableName, TableRow } from '../types';
import { EXPORTED_TABLE_NAMES } from '../utils/exportFormat';

export interface UserData {
  tables: Record<TableName, TableRow[]>;
  photos: Record<string, Uint8Array>;
}

/** An export of format version 1. Every later release must restore it, so it is never edited. */
export const VERSION_1_TEXT = readFileSync(join(__dirname, 'fixtures/export-v1.json'), 'utf8');

export const SAMPLE_EXPORT = JSON.parse(VERSION_1_TEXT) as Pick<UserData, 'tables'>;

export const SAMPLE_DATA: UserData = {
  tables: SAMPLE_EXPORT.tables,
  photos: { 'dress.jpg': createFakeJpeg(1), 'sneakers.jpg': createFakeJpeg(2) },
};

/** Differs from `SAMPLE_DATA` in its rows, in one photo's name and in the other photo's bytes. */
export const OTHER_DATA: UserData = {
  tables: { ...changeRow('clothingItems', 1, { photoPath: 'boots.jpg' }).tables, expenses: [] },
  photos: { 'dress.jpg': createFakeJpeg(3), 'boots.jpg': createFakeJpeg(4) },
};

export const EMPTY_TABLES = Object.fromEntries(EXPORTED_TABLE_NAMES.map(name => [name, []]));

export function ignoreProgress(): void {}

/** Returns `SAMPLE_EXPORT` with `changes` applied to one row. */
export function changeRow(tableName: TableName, rowIndex: number, changes: object) {
  const rows = SAMPLE_EXPORT.tables[tableName].map((row, index) =>
    index === rowIndex ? { ...row, ...changes } : row,
  );
  return changeTables({ [tableName]: rows });
}

export function changeTables(changes: object) {
  return { ...SAMPLE_EXPORT, tables: { ...SAMPLE_EXPORT.tables, ...changes } };
}

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

export function createJsonFile(value: unknown = SAMPLE_EXPORT): ExternalFile {
  return { name: 'export.json', bytes: encodeJson(value) };
}

export function createZipFile(entries: Record<string, Uint8Array>): ExternalFile {
  return { name: 'backup.zip', bytes: zipSync(entries) };
}

export function createSampleBackup(): ExternalFile {
  return createZipFile({ 'cloverpace.json': encodeJson(SAMPLE_EXPORT), ...SAMPLE_DATA.photos });
}

export async function createServicesWithData(
  { tables, photos }: UserData,
  options?: TestOptions,
): Promise<FakeServices> {
  const services = await createTestServices(options);
  const { database, fileSystem } = services;
  await deleteExportedRows(database);
  for (const tableName of EXPORTED_TABLE_NAMES) {
    await insertRows(database, tableName, tables[tableName]);
  }
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
  for (const [photoName, bytes] of Object.entries(photos)) {
    fileSystem.writeBytes(resolvePhotoPath(fileSystem, photoName), bytes);
  }
  return services;
}

export async function readUserData({ database, fileSystem }: FakeServices): Promise<UserData> {
  const data = { tables: {}, photos: {} } as UserData;
  for (const tableName of EXPORTED_TABLE_NAMES) {
    data.tables[tableName] = await database.queryRows(`SELECT * FROM ${tableName} NOT INDEXED`);
  }
  for (const photoName of await fileSystem.listDirectory(getPhotoDirectory(fileSystem))) {
    data.photos[photoName] = fileSystem.readBytes(resolvePhotoPath(fileSystem, photoName));
  }
  return data;
}

export function listFilesOutsidePhotoDirectory({ fileSystem }: FakeServices): string[] {
  const photoDirectory = getPhotoDirectory(fileSystem);
  return [...fileSystem.files.keys()].filter(path => !path.startsWith(`${photoDirectory}/`));
}

export function prepareFile(
  services: FakeServices,
  { name, bytes }: ExternalFile,
): Promise<RestorePlan> {
  const copyToCache = async () => services.fileSystem.writeTemporaryFile(name, bytes);
  return prepareRestore(services, { name, sizeBytes: bytes.length, copyToCache }, ignoreProgress);
}

export async function restoreFile(services: FakeServices, file: ExternalFile): Promise<void> {
  await restoreData(createTestRuntime(services), await prepareFile(services, file), ignoreProgress);
}
