import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../dev/fakes/FakeImageProcessor';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import { launchApp } from '../../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../../dev/testing/userActions';
import type { ClothingItem } from '../types';
import { createServicesWithItems } from './wardrobeFixtures';

export async function openWardrobe(items: ClothingItem[] = [], options?: TestOptions) {
  const services = await createServicesWithItems(items, options);
  await launchApp(services);
  await openTab('Wardrobe');
  return services;
}

export function chooseFromLibrary(services: FakeServices, photos = [createFakeJpeg()]) {
  services.photoPicker.photosToPick = photos;
  return pressButton(/^Choose from library/);
}

export async function openNewItemForm(photos?: Uint8Array[]) {
  const services = await openWardrobe();
  await pressButton('Add item');
  await chooseFromLibrary(services, photos);
  return services;
}

export async function openSuggestion(items: ClothingItem[], options?: TestOptions) {
  const services = await openWardrobe(items, options);
  await pressButton('Suggest outfit');
  return services;
}

function listLabels(role: string, name: RegExp): string[] {
  return screen.queryAllByRole(role, { name }).map(({ props }) => String(props.accessibilityLabel));
}

export function listTileLabels(): string[] {
  return listLabels('button', /, (not )?worn /);
}

export function listSuggestedNames(): string[] {
  return listLabels('checkbox', /^Pin /).map(label => label.replace('Pin ', ''));
}
