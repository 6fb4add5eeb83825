import type { PhotoErrorCode } from "@facewise/contract";

/** The photo cannot give a correct picture of the look; `code` names the cause. */
export class RenderError extends Error {
  override readonly name = "RenderError";
  readonly code: PhotoErrorCode;

  constructor(code: PhotoErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
