import type { FeatureLifecycle } from '../../types/runtime';
import { insertMissingSettings } from './service/settingsRepository';

export const preferencesLifecycle: FeatureLifecycle = {
  startFeature: ({ services }) => insertMissingSettings(services.database, services.region),
};
