export interface NetworkStatus {
  /**
   * Calls `listener` with the current state and on each change. Sends no request. Returns the
   * function that removes `listener`.
   */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export type SaveOutcome = "saved" | "cancelled" | "permission_denied";

/** `fileName` names a JPEG in the `FileStore`. Both methods reject on failure. */
export interface Sharing {
  /** Also resolves when the user dismisses the share sheet. */
  shareImage(fileName: string): Promise<void>;
  saveImageToPhotos(fileName: string): Promise<SaveOutcome>;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export type HapticEffect = "selection" | "impact" | "success" | "error";

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface SystemUi {
  hideSplashScreen(): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
