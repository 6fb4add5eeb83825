export interface DownscaleOptions {
  readonly maxEdgePx: number;
  /** From 0 to 100. */
  readonly jpegQuality: number;
}

/**
 * Decodes and scales `sourceUri` natively, and returns the path of a temporary JPEG that is upright
 * and has none of the source's metadata. Never upscales. Rejects with `UnreadablePhotoError` when
 * decoding fails.
 */
export function downscalePhoto(sourceUri: string, options: DownscaleOptions): Promise<string>;
