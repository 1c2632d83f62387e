import { uuid } from 'expo-modules-core';

/** Hermes has no `crypto.randomUUID`. */
export function generateId(): string {
  return uuid.v4();
}
