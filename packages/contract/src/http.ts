import * as z from "zod";
import { FINISH_IDS, getFinishIds, LOOK_IDS } from "./looks";

/** Causes of a failed job that lie in the photo. Another photo can succeed. */
export const PHOTO_ERROR_CODES = [
  "invalid_photo",
  "no_face",
  "multiple_faces",
  "glasses_detected",
  "head_covered",
  "head_turned",
  "head_cropped",
  "face_covered",
  "background_cluttered",
  "hair_not_removable",
  "beard_not_removable",
] as const;

export const JOB_ERROR_CODES = [
  "timeout",
  "render_failed",
  "image_lost",
  ...PHOTO_ERROR_CODES,
] as const;

export const HTTP_ERROR_CODES = [
  "invalid_request",
  "invalid_install_id",
  "subscription_required",
  "forbidden",
  "not_found",
  "payload_too_large",
  "invalid_photo",
  "daily_limit_reached",
  "rate_limited",
  "internal_error",
  "store_unavailable",
  "service_unavailable",
] as const;

/** An App Store JWS with its certificate chain is about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 16_384;

export const receiptSchema = z.object({
  store: z.enum(["apple", "google"]),
  purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
});

export const quotaSchema = z.object({
  dailyLimit: z.int(),
  remainingCount: z.int(),
  resetsAt: z.iso.datetime(),
});

export const createPreviewRequestSchema = z
  .object({
    lookId: z.enum(LOOK_IDS),
    finishId: z.enum(FINISH_IDS).optional(),
    /** East-positive. */
    utcOffsetMinutes: z.int(),
    photoBase64: z.string().min(1),
    receipt: receiptSchema.optional(),
  })
  .refine(({ lookId, finishId }) => !finishId || getFinishIds(lookId).includes(finishId), {
    path: ["finishId"],
    error: "finishId is not offered for lookId",
  });

export const previewJobResponseSchema = z.object({
  id: z.uuid(),
  status: z.enum(["queued", "running", "done", "failed"]),
  resultUrl: z.string().optional(),
  errorCode: z.enum(JOB_ERROR_CODES).optional(),
  quota: quotaSchema,
});

export const errorResponseSchema = z.object({
  code: z.enum(HTTP_ERROR_CODES),
  message: z.string(),
  quota: quotaSchema.optional(),
});

export type PhotoErrorCode = (typeof PHOTO_ERROR_CODES)[number];
export type JobErrorCode = (typeof JOB_ERROR_CODES)[number];
export type HttpErrorCode = (typeof HTTP_ERROR_CODES)[number];
export type Receipt = z.infer<typeof receiptSchema>;
export type Quota = z.infer<typeof quotaSchema>;
export type CreatePreviewRequest = z.infer<typeof createPreviewRequestSchema>;
export type PreviewJobResponse = z.infer<typeof previewJobResponseSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
