import type { ComponentType, Ref } from 'react';
import type { Permission } from './permission';
import type { TemporaryImage } from './temporaryImages';

export type CameraSubject = 'document_front' | 'document_back' | 'portrait';

export interface ViewfinderHandle {
  /** Takes an upright photo with no shutter sound. Call it only after `onReady`. */
  captureImage(): Promise<TemporaryImage>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  subject: CameraSubject;
  isTorchOn: boolean;
  onReady: () => void;
  /** The camera could not start, for example because another app holds it. */
  onError: () => void;
}

export interface Camera {
  permission: Permission;
  /** The back camera's live picture. It covers its parent; draw overlays as later siblings. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
