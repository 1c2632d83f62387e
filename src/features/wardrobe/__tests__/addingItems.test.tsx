import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createFakeJpeg } from '../../../../dev/fakes/FakeImageProcessor';
import {
  enterText,
  pressButton,
  pressControl,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';
import { listAllItems } from '../service/itemRepository';
import {
  chooseFromLibrary,
  listTileLabels,
  openNewItemForm,
  openWardrobe,
} from './wardrobeActions';
import { listFilePaths } from './wardrobeFixtures';

const UNREADABLE_IMAGE = Uint8Array.of(1, 2, 3);

async function openCamera() {
  await pressButton('Add item');
  await pressButton(/^Take a photo/);
}

describe('the item form', () => {
  it('stores every field', async () => {
    const { database } = await openNewItemForm();
    await enterText('Name', " Mum's 100% 羊毛 ");
    await enterText('Notes', 'Dry clean');
    await pressControl('radio', 'Outer');
    await pressControl('checkbox', 'Winter');
    await pressControl('checkbox', 'Autumn');
    await pressControl('radio', 'Navy');
    await runDeviceEvent(() => fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 5));
    await pressControl('radio', 'Formal');
    await pressButton('Save');

    expect(await listAllItems(database)).toMatchObject([
      {
        name: "Mum's 100% 羊毛",
        notes: 'Dry clean',
        type: 'outer',
        seasons: ['autumn', 'winter'],
        color: 'navy',
        warmth: 5,
        formality: 'formal',
      },
    ]);
  });

  it.each([
    ['increment', '4 · Warm'],
    ['decrement', '2 · Light'],
  ])("applies a screen reader's %s action to the warmth", async (actionName, expectedText) => {
    await openNewItemForm();
    const slider = screen.getByRole('adjustable', { name: 'Warmth' });
    await runDeviceEvent(() =>
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
    );
    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  });

  it('closes the keyboard on a press of the type that is already selected', async () => {
    await openNewItemForm();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressControl('radio', 'Top');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('asks before it discards its only photo', async () => {
    await openNewItemForm();
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('saves one item for two quick presses', async () => {
    await openNewItemForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await runDeviceEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(listTileLabels()).toEqual(['Black top, not worn yet']);
  });

  it('keeps its values and photo for another attempt after a failed write', async () => {
    const services = await openNewItemForm();
    await enterText('Name', 'Sweater');
    services.database.failNextWrite(1);
    await pressButton('Save');
    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();

    await pressButton('Save');
    expect(listTileLabels()).toEqual(['Sweater, not worn yet']);
    expect(listFilePaths(services)).toEqual([expect.stringMatching(/^\/data\/photos\//)]);
  });

  it('names a full disk as the cause of a failed write', async () => {
    const { database } = await openNewItemForm();
    jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
    await pressButton('Save');
    expect(screen.getByText(/Your phone's storage is full/)).toBeOnTheScreen();
  });

  it('leaves no file when it is discarded', async () => {
    const services = await openNewItemForm([createFakeJpeg(1), createFakeJpeg(2)]);
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('Add clothes to get suggestions')).toBeOnTheScreen();
    expect(listFilePaths(services)).toEqual([]);
  });
});

describe('the library', () => {
  it('reports an unreadable image before the form opens', async () => {
    await openNewItemForm([UNREADABLE_IMAGE]);
    expect(screen.getByText("Couldn't read that photo. Try a different one.")).toBeOnTheScreen();
    expect(screen.queryByText('New item')).toBeNull();
  });

  it('reports a full disk', async () => {
    const services = await openWardrobe();
    services.fileSystem.freeSpaceBytes = 0;
    await pressButton('Add item');
    await chooseFromLibrary(services);
    expect(screen.getByText(/^Your phone's storage is full/)).toBeOnTheScreen();
  });

  it('explains denied access and offers settings', async () => {
    const services = await openWardrobe();
    services.photoPicker.photosToPick = 'denied';
    await pressButton('Add item');
    await pressButton(/^Choose from library/);
    expect(screen.getByText('Photo access off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('leaves no file after a retake and a close', async () => {
    const services = await openWardrobe();
    await openCamera();
    await pressButton('Take photo');
    await pressButton('Retake');
    await pressButton('Take photo');
    await pressButton('Close');
    expect(listFilePaths(services)).toEqual([]);
  });

  it('links to settings after the user refuses the permission prompt', async () => {
    const { camera, systemSettings } = await openWardrobe([], { cameraPermission: 'denied' });
    camera.permissionStatus = 'undetermined';
    const openAppSettings = jest.spyOn(systemSettings, 'openAppSettings');
    await openCamera();
    await pressButton('Open settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('offers another attempt after the permission prompt fails', async () => {
    const { camera } = await openWardrobe();
    camera.permissionStatus = 'undetermined';
    jest.spyOn(camera, 'requestPermission').mockRejectedValueOnce(new Error('No activity'));
    await openCamera();
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('offers another attempt after a session error', async () => {
    const { camera } = await openWardrobe();
    await openCamera();
    const cameraView = screen.UNSAFE_getByType(camera.View);
    await runDeviceEvent(() => fireEvent(cameraView, 'error', new Error('Camera is in use')));
    expect(screen.getByText('Camera not available')).toBeOnTheScreen();

    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
