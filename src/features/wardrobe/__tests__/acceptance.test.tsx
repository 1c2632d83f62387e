import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { enterText, pressButton, pressControl } from '../../../../dev/testing/userActions';
import { chooseFromLibrary, listSuggestedNames, openWardrobe } from './wardrobeActions';

async function addItem(services: FakeServices, name: string, type: string, season: string) {
  await pressButton('Add item');
  await chooseFromLibrary(services);
  await enterText('Name', name);
  await pressControl('radio', type);
  await pressControl('checkbox', season);
  await pressButton('Save');
}

it('asks for a bottom when the wardrobe has only a winter top', async () => {
  const services = await openWardrobe();
  await addItem(services, 'Sweater', 'Top', 'Winter');

  await pressButton('Suggest outfit');

  expect(screen.getByRole('radio', { name: 'Winter' })).toBeChecked();
  expect(screen.getByText('Add a bottom to complete outfits')).toBeOnTheScreen();
});

it('leaves a winter coat out of a summer outfit', async () => {
  const services = await openWardrobe();
  await addItem(services, 'Tee', 'Top', 'Summer');
  await addItem(services, 'Shorts', 'Bottom', 'Summer');
  await addItem(services, 'Sandals', 'Shoes', 'Summer');
  await addItem(services, 'Coat', 'Outer', 'Winter');

  await pressButton('Suggest outfit');
  await pressControl('radio', 'Summer');

  expect(listSuggestedNames()).toEqual(['Tee', 'Shorts', 'Sandals']);
});
