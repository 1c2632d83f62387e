import { fireEvent, screen } from '@testing-library/react-native';
import { restartApp } from '../../../../dev/testing/renderApp';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';
import { listAllItems } from '../service/itemRepository';
import { chooseFromLibrary, listTileLabels, openWardrobe } from './wardrobeActions';
import { createItem, JEANS, listFilePaths, SHIRT } from './wardrobeFixtures';

describe('the grid', () => {
  it('offers to clear a filter that matches nothing', async () => {
    await openWardrobe([SHIRT]);
    await pressButton('Type');
    await pressControl('radio', 'Shoes');
    expect(screen.getByText('No matching clothes')).toBeOnTheScreen();

    await pressButton('Clear filters');
    expect(listTileLabels()).toEqual(['Shirt, not worn yet']);
  });

  it("shows a season's items and the all-season ones", async () => {
    const vest = createItem('Vest', 'top', { seasons: ['summer'] });
    await openWardrobe([SHIRT, vest, createItem('Coat', 'outer', { seasons: ['winter'] })]);
    await pressButton('Season');
    await pressControl('radio', 'Summer');
    expect(listTileLabels()).toEqual(['Vest, not worn yet', 'Shirt, not worn yet']);
  });

  it('sorts by least worn', async () => {
    await openWardrobe([
      SHIRT,
      createItem('Coat', 'outer', { wearCount: 1, lastWornAt: '2027-01-20' }),
    ]);
    await pressButton('Sort');
    await pressControl('radio', 'Least worn first');
    expect(listTileLabels()).toEqual(['Shirt, not worn yet', 'Coat, worn 1 time, last yesterday']);
  });

  it('shows how often and when each item was worn', async () => {
    await openWardrobe([createItem('Coat', 'outer', { wearCount: 3, lastWornAt: '2027-01-12' })]);
    expect(screen.getByText('9 days ago · 3×')).toBeOnTheScreen();
  });
});

describe('the item detail', () => {
  it('shows an edit in the grid', async () => {
    await openWardrobe([SHIRT]);
    await pressButton(/^Shirt/);
    await pressButton('Edit item');
    await enterText('Name', 'Blouse');
    await pressButton('Save');
    await pressButton('Back');
    expect(listTileLabels()).toEqual(['Blouse, not worn yet']);
  });

  it('updates a default name when the color is corrected', async () => {
    await openWardrobe([{ ...SHIRT, name: 'Black top' }]);
    await pressButton(/^Black top/);
    await pressButton('Edit item');
    await pressControl('radio', 'Green');
    await pressButton('Save');
    expect(screen.getByText('Green top')).toBeOnTheScreen();
  });

  it('keeps the edit form and the stored item after a failed write', async () => {
    const { database } = await openWardrobe([SHIRT]);
    await pressButton(/^Shirt/);
    await pressButton('Edit item');
    await enterText('Name', 'Blouse');
    database.failNextCommit();
    await pressButton('Save');

    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blouse');
    expect(await listAllItems(database)).toEqual([SHIRT]);
  });

  it('keeps only the old photo when a replacement is discarded', async () => {
    const services = await openWardrobe([SHIRT]);
    await pressButton(/^Shirt/);
    await pressButton('Edit item');
    await pressButton('Replace photo');
    await chooseFromLibrary(services);
    await pressButton('Close');
    await pressButton('Discard');
    expect(listFilePaths(services)).toEqual(['/data/photos/Shirt.jpg']);
  });

  it('returns to the grid after a confirmed deletion', async () => {
    await openWardrobe([SHIRT, JEANS]);
    await pressButton(/^Shirt/);
    await pressButton('Delete item');
    await pressButton('Delete');
    expect(listTileLabels()).toEqual(['Jeans, not worn yet']);
  });

  it('offers "Replace photo" for a file that does not load', async () => {
    const services = await openWardrobe([SHIRT]);
    await pressButton(/^Shirt/);
    const photo = screen.getByLabelText('Photo of Shirt');
    await runDeviceEvent(() => fireEvent(photo, 'error', { nativeEvent: { error: 'ENOENT' } }));
    await pressButton('Replace photo');
    await chooseFromLibrary(services);

    expect(screen.getByLabelText('Photo of Shirt')).toBeOnTheScreen();
  });

  it('loads the photo from a moved dataDirectory', async () => {
    const services = await openWardrobe([SHIRT]);
    services.fileSystem.dataDirectory = '/moved';
    await restartApp(services);
    await openTab('Wardrobe');
    await pressButton(/^Shirt/);

    expect(screen.getByLabelText('Photo of Shirt')).toHaveProp('source', [
      { uri: 'file:///moved/photos/Shirt.jpg' },
    ]);
  });

  it('adds a wear of the item alone to its history', async () => {
    await openWardrobe([createItem('Scarf', 'accessory')]);
    await pressButton(/^Scarf/);
    await pressButton('Mark worn');
    expect(screen.getByText('Thursday 21 January')).toBeOnTheScreen();
  });
});
