import type { FakeServices } from '../fakes/createFakeServices';

const STORAGE_KEY = 'device';
const PERMISSION_FIELDS = ['permissionStatus', 'permissionAnswer'] as const;

/** The state that a phone keeps outside the app, and which must therefore survive a reload. */
const STORED_FIELDS: { [Name in keyof FakeServices]?: readonly (keyof FakeServices[Name])[] } = {
  camera: PERMISSION_FIELDS,
  clock: ['offsetMs'],
  healthStore: [...PERMISSION_FIELDS, 'availability', 'stepsByDate'],
  locationSource: PERMISSION_FIELDS,
  notifications: [...PERMISSION_FIELDS, 'displayed', 'scheduled'],
  pedometer: PERMISSION_FIELDS,
};

type StoredField = [serviceName: keyof FakeServices, fieldName: string, value: unknown];

export function saveDeviceState(services: FakeServices): void {
  const fields = Object.entries(STORED_FIELDS).flatMap(([serviceName, fieldNames]) =>
    fieldNames.map(fieldName => [
      serviceName,
      fieldName,
      Reflect.get(Reflect.get(services, serviceName), fieldName),
    ]),
  );
  localStorage.setItem(STORAGE_KEY, JSON.stringify(fields));
}

export function restoreDeviceState(services: FakeServices): void {
  const fields = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as StoredField[];
  for (const [serviceName, fieldName, value] of fields) {
    Reflect.set(services[serviceName], fieldName, value);
  }
}
