import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeJpeg } from '../../../../dev/fakes/FakeImageProcessor';
import { US_REGION } from '../../../../dev/testing/regions';
import { pressButton, pressControl, runDeviceEvent } from '../../../../dev/testing/userActions';
import {
  chooseFromLibrary,
  listSuggestedNames,
  openSuggestion,
  openWardrobe,
} from './wardrobeActions';
import { BOOTS, createItem, JEANS, SHIRT } from './wardrobeFixtures';

const TEE = createItem('Tee', 'top', { warmth: 3 });
const SHORTS = createItem('Shorts', 'bottom', { warmth: 1 });

describe('the suggestion', () => {
  it('defaults to summer in January in Australia', async () => {
    await openSuggestion([SHIRT], { region: { ...US_REGION, countryCode: 'AU' } });
    expect(screen.getByRole('radio', { name: 'Summer' })).toBeChecked();
  });

  it('says that it starts over once the session has shown every pair', async () => {
    await openSuggestion([SHIRT, TEE, JEANS, BOOTS]);
    await pressButton('Back');
    await pressButton('Suggest outfit');
    expect(listSuggestedNames()).toEqual(['Tee', 'Jeans', 'Boots']);

    await pressButton('Another');
    expect(screen.getByText("You've seen them all. Starting over.")).toBeOnTheScreen();
  });

  it('offers the best outfit again on the next day without a restart', async () => {
    const { appVisibility } = await openSuggestion([SHIRT, TEE, JEANS, BOOTS]);
    await pressButton('Back');
    await runDeviceEvent(() => appVisibility.setForeground(false));
    jest.setSystemTime(new Date('2027-01-22T08:00:00'));
    await runDeviceEvent(() => appVisibility.setForeground(true));
    await pressButton('Suggest outfit');
    expect(listSuggestedNames()).toEqual(['Shirt', 'Jeans', 'Boots']);
  });

  it('keeps a pinned item on Another', async () => {
    await openSuggestion([SHIRT, TEE, JEANS, SHORTS, BOOTS]);
    await pressControl('checkbox', 'Pin Shirt');
    await pressButton('Another');
    expect(listSuggestedNames()).toEqual(['Shirt', 'Shorts', 'Boots']);
  });

  it("starts from an item's detail, in that item's season", async () => {
    await openWardrobe([SHIRT, JEANS, BOOTS, createItem('Vest', 'top', { seasons: ['summer'] })]);
    await pressButton(/^Vest/);
    await pressButton(/^Style it/);
    expect(screen.getByRole('checkbox', { name: 'Pin Vest' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Summer' })).toBeChecked();
  });

  it('stays on screen after Mark worn', async () => {
    await openSuggestion([SHIRT, TEE, JEANS, BOOTS]);
    await pressButton('Mark worn');
    expect(screen.getByRole('button', { name: 'Worn today' })).toBeOnTheScreen();
    expect(listSuggestedNames()).toEqual(['Shirt', 'Jeans', 'Boots']);
  });

  it.each(['Save outfit', 'Mark worn'])('still offers "%s" after a failed write', async label => {
    const { database } = await openSuggestion([SHIRT, JEANS, BOOTS]);
    database.failNextCommit();
    await pressButton(label);
    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
  });

  it('offers another attempt when undoing Mark worn fails', async () => {
    const { database } = await openSuggestion([SHIRT, JEANS, BOOTS]);
    await pressButton('Mark worn');
    database.failNextCommit();
    await pressButton('Undo');
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Mark worn' })).toBeOnTheScreen();
  });

  it('stops calling an item unworn after Mark worn', async () => {
    await openSuggestion([SHIRT, JEANS, BOOTS]);
    await pressButton('Mark worn');
    expect(
      screen.getByText('The warmth suits winter, and the colours go together.'),
    ).toBeOnTheScreen();
  });

  it('is announced to a screen reader on Another', async () => {
    await openSuggestion([SHIRT, TEE, JEANS, BOOTS]);
    await pressButton('Another');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Tee, Jeans, Boots',
    );
  });

  it('appears as soon as the missing type is added', async () => {
    const services = await openSuggestion([SHIRT, BOOTS]);
    await pressButton('Add item');
    await chooseFromLibrary(services);
    await pressButton('Save');
    expect(listSuggestedNames()).toEqual(['Shirt', 'Black bottom', 'Boots']);
  });

  it('does not start over while the rest of a photo batch is saved', async () => {
    const services = await openSuggestion([SHIRT, JEANS]);
    await pressButton('Add item');
    await chooseFromLibrary(services, [createFakeJpeg(1), createFakeJpeg(2)]);
    await pressButton('Save');
    await pressButton('Save');
    expect(screen.queryByText(/Starting over/)).toBeNull();
  });

  it('explains a formality clash', async () => {
    await openSuggestion([createItem('Tuxedo', 'top', { formality: 'formal' }), JEANS, BOOTS]);
    expect(screen.getByText("Casual and formal don't mix")).toBeOnTheScreen();
  });
});

describe('a saved outfit', () => {
  beforeEach(async () => {
    await openSuggestion([SHIRT, JEANS, BOOTS]);
    await pressButton('Save outfit');
    await pressButton('Back');
  });

  it('can be marked worn, and the mark undone', async () => {
    await pressButton('Saved outfits');
    await pressButton('Mark worn');
    expect(screen.getByText('Last worn today')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('Not worn yet')).toBeOnTheScreen();
  });

  it('marks the slot of a deleted item as removed', async () => {
    await pressButton(/^Jeans/);
    await pressButton('Delete item');
    await pressButton('Delete');
    await pressButton('Saved outfits');
    expect(screen.getByText('Shirt, Boots')).toBeOnTheScreen();
    expect(screen.getByText('Removed')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Saved outfits');
    await pressButton('Delete outfit');
    await pressButton('Delete');
    expect(screen.getByText('No saved outfits yet')).toBeOnTheScreen();
  });
});
