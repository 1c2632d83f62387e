import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../../dev/fakes/FakeImageProcessor';
import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { createServicesWithItems, listFilePaths, SHIRT } from '../../__tests__/wardrobeFixtures';
import { wardrobeLifecycle } from '../../lifecycle';
import { NEW_ITEM_ATTRIBUTES } from '../../utils/itemSchema';
import { createDraftPhotos } from '../draftPhotos';
import { addItem, deleteItem, replaceItemPhoto } from '../itemOperations';
import { findItem, listAllItems } from '../itemRepository';
import { removeOrphanedPhotos } from '../photoDirectory';

const SHIRT_PATH = '/data/photos/Shirt.jpg';
const attributes = { ...NEW_ITEM_ATTRIBUTES, name: 'Tee' };

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithItems([SHIRT]);
});

function createDraft(): string {
  return services.fileSystem.writeTemporaryFile('draft.jpg', createFakeJpeg(7));
}

/** Stands for a kill: the code that awaits it never continues. */
function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

async function startWardrobe(): Promise<void> {
  await wardrobeLifecycle.startFeature?.(createTestRuntime(services));
}

describe('createDraftPhotos', () => {
  it('resizes to 1,280 px', async () => {
    const resizeToJpeg = jest.spyOn(services.imageProcessor, 'resizeToJpeg');
    await createDraftPhotos(services, [createDraft()]);
    expect(resizeToJpeg).toHaveBeenCalledWith('/cache/1-draft.jpg', 1280);
  });

  it('continues after an unreadable source, and removes both sources', async () => {
    const unreadablePath = services.fileSystem.writeTemporaryFile('a.jpg', Uint8Array.of(1));
    const drafts = await createDraftPhotos(services, [unreadablePath, createDraft()]);
    expect(drafts).toEqual({ draftPaths: ['/cache/3-resized.jpg'], failedCount: 1 });
    expect(listFilePaths(services)).toEqual([SHIRT_PATH, '/cache/3-resized.jpg']);
  });
});

describe('addItem', () => {
  it('moves the draft into the photo directory as UUID.jpg', async () => {
    await addItem(services, { attributes, draftPath: createDraft() });
    const [, item] = await listAllItems(services.database);
    expect(item?.photoPath).toMatch(/^[0-9a-f-]{36}\.jpg$/);
    expect(listFilePaths(services)).toEqual([SHIRT_PATH, `/data/photos/${item?.photoPath}`]);
  });

  it.each([0, 1])('leaves only the draft when write %i fails', async skippedWriteCount => {
    const draftPath = createDraft();
    services.database.failNextWrite(skippedWriteCount);
    await expect(addItem(services, { attributes, draftPath })).rejects.toThrow('disk I/O error');
    expect(listFilePaths(services)).toEqual([SHIRT_PATH, draftPath]);
  });

  it('succeeds, and keeps the photo at the next launch, when only the cleanup fails', async () => {
    services.database.failNextWrite(2);
    await addItem(services, { attributes, draftPath: createDraft() });
    await startWardrobe();
    expect(listFilePaths(services)).toHaveLength(2);
  });
});

describe('replaceItemPhoto', () => {
  it('stores the photo under a new name and removes the old one', async () => {
    await replaceItemPhoto(services, { item: SHIRT, draftPath: createDraft() });
    const item = await findItem(services.database, 'Shirt');
    expect(item?.photoPath).not.toBe('Shirt.jpg');
    expect(listFilePaths(services)).toEqual([`/data/photos/${item?.photoPath}`]);
  });

  it.each([0, 1, 2])('keeps only the old photo when write %i fails', async skippedWriteCount => {
    services.database.failNextWrite(skippedWriteCount);
    const replacement = replaceItemPhoto(services, { item: SHIRT, draftPath: createDraft() });
    await expect(replacement).rejects.toThrow('disk I/O error');
    expect(await findItem(services.database, 'Shirt')).toEqual(SHIRT);
    expect(listFilePaths(services)).toEqual([SHIRT_PATH]);
  });
});

describe('deleteItem', () => {
  it('removes the photo', async () => {
    await deleteItem(services, SHIRT);
    expect(listFilePaths(services)).toEqual([]);
  });

  it('keeps the photo when the commit fails', async () => {
    services.database.failNextCommit();
    await expect(deleteItem(services, SHIRT)).rejects.toThrow('disk I/O error');
    expect(listFilePaths(services)).toEqual([SHIRT_PATH]);
  });
});

describe('startFeature', () => {
  it('removes a photo after a kill between its move and the commit', async () => {
    const movePath = services.fileSystem.movePath.bind(services.fileSystem);
    jest
      .spyOn(services.fileSystem, 'movePath')
      .mockImplementationOnce((...paths) => movePath(...paths).then(createPendingPromise));
    void addItem(services, { attributes, draftPath: createDraft() });
    await waitForMacrotask();

    await startWardrobe();
    expect(listFilePaths(services)).toEqual([SHIRT_PATH]);
  });

  it("removes a photo after a kill between its item's deletion and its removal", async () => {
    jest.spyOn(services.fileSystem, 'removePath').mockImplementationOnce(createPendingPromise);
    void deleteItem(services, SHIRT);
    await waitForMacrotask();

    await startWardrobe();
    expect(listFilePaths(services)).toEqual([]);
  });

  it('does not list the photo directory', async () => {
    const listDirectory = jest.spyOn(services.fileSystem, 'listDirectory');
    await startWardrobe();
    expect(listDirectory).not.toHaveBeenCalled();
  });
});

describe('removeOrphanedPhotos', () => {
  it('removes only the photos that no item refers to', async () => {
    services.fileSystem.writeBytes('/data/photos/orphan.jpg', createFakeJpeg());
    await removeOrphanedPhotos(services);
    expect(listFilePaths(services)).toEqual([SHIRT_PATH]);
  });
});
