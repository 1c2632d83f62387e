import { screen } from '@testing-library/react-native';
import { createFakeJpeg } from '../../../../dev/fakes/FakeImageProcessor';
import { enterText, pressButton, pressControl } from '../../../../dev/testing/userActions';
import { openNewItemForm } from './wardrobeActions';

const THREE_PHOTOS = [1, 2, 3].map(id => createFakeJpeg(id));

async function saveAndTakeNextPhoto() {
  await pressButton('Save & add another');
  await pressButton('Take photo');
  await pressButton('Use photo');
}

describe('several library photos', () => {
  it('shows a form for each photo, and stores all but the skipped one', async () => {
    const { fileSystem } = await openNewItemForm(THREE_PHOTOS);
    await pressButton('Save');
    expect(screen.getByText('New item 2 of 3')).toBeOnTheScreen();
    await pressButton('Skip photo');
    await pressButton('Save');

    expect([...fileSystem.files.values()]).toEqual([createFakeJpeg(1), createFakeJpeg(3)]);
  });

  it('focuses the name in the second form', async () => {
    await openNewItemForm(THREE_PHOTOS);
    await pressButton('Save');
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });
});

describe('"Save & add another"', () => {
  it('keeps type, seasons and formality', async () => {
    await openNewItemForm();
    await enterText('Name', 'Loafers');
    await pressControl('radio', 'Shoes');
    await pressControl('checkbox', 'Summer');
    await pressControl('radio', 'Smart');
    await saveAndTakeNextPhoto();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Shoes' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Summer' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Smart' })).toBeChecked();
  });

  it('focuses the name in the next form', async () => {
    await openNewItemForm();
    await saveAndTakeNextPhoto();
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });
});
