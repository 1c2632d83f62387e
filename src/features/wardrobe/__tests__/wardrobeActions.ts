import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../dev/fakes/FakeImageProcessor';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import { launchApp } from '../../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../../dev/testing/userActions';
import type { ClothingItem } from '../types';
import { createServicesWithItems } from './wardrobeFixtures';

type TestElement = ReturnType<typeof screen.getByRole>;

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

function getLabel({ props }: TestElement): string {
  return String(props.accessibilityLabel);
}

function getCellIndex({ props, parent }: TestElement): number {
  return parent && props.index === undefined ? getCellIndex(parent) : Number(props.index);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
export function listTileLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, (not )?worn / })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(getLabel);
}

export function listSuggestedNames(): string[] {
  return screen
    .queryAllByRole('checkbox', { name: /^Pin / })
    .map(tile => getLabel(tile).replace('Pin ', ''));
}
