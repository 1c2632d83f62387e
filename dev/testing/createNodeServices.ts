import type { Database } from 'sql.js';
import type { Region } from '../../src/services/Region';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { FakeImageProcessor } from '../fakes/FakeImageProcessor';

let generatedIdCount = 0;

function generateId(): string {
  generatedIdCount += 1;
  return `00000000-0000-4000-8000-${String(generatedIdCount).padStart(12, '0')}`;
}

/** Creates fakes that need no browser and render no views. */
export function createNodeServices(connection: Database, region: Region): FakeServices {
  const fileSystem = new FakeFileSystem();
  return createFakeServices({
    CameraView: () => null,
    DatePicker: () => null,
    connection,
    fileSystem,
    generateId,
    imageProcessor: new FakeImageProcessor(fileSystem),
    region,
  });
}
