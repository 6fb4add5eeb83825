import type { ComponentType, Ref } from "react";

export type CameraFacing = "front" | "back";

export interface CameraHandle {
  /** Returns the URI of a temporary file, which `FileStore.deleteTemporaryFiles` removes. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  readonly ref: Ref<CameraHandle>;
  readonly facing: CameraFacing;
  /** False releases the camera. */
  readonly isActive: boolean;
  /** Called when the live picture starts or resumes. */
  readonly onReady: () => void;
  /** Called when the system suspends the live picture, for example for another app. */
  readonly onInterrupted: () => void;
  /** Called when no camera has this `facing`, or when it fails. */
  readonly onUnavailable: () => void;
}

export interface Camera {
  /** Shows the system prompt if the user has not decided yet. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never shows a prompt. */
  hasPermission(): boolean;
  /** The live picture. It fills its parent and requires permission. */
  readonly View: ComponentType<CameraViewProps>;
}
