import type { FeatureLifecycle } from '../../types/runtime';
import { runPhotoCleanup } from './service/photoStore';

export const wardrobeLifecycle: FeatureLifecycle = {
  startFeature: ({ services }) => runPhotoCleanup(services),
};
