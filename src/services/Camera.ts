import type { ComponentType, Ref } from 'react';
import type { PermissionControl } from './Permission';

export interface CameraViewHandle {
  /** Resolves with the path of a temporary image file, which the caller must remove. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraViewHandle>;
  isActive: boolean;
  /** `capturePhoto` may be called only after this event. */
  onReady: () => void;
  /** The device has no camera, or the session failed. */
  onError: (error: Error) => void;
}

export interface Camera extends PermissionControl {
  /** The back camera's live image. It fills its parent and has no controls. */
  View: ComponentType<CameraViewProps>;
}
