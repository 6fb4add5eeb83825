import { FINISH_IDS, LOOK_IDS } from "@facewise/contract";
import * as z from "zod";

export const previewSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.uuid(),
  analysisId: z.uuid(),
  lookId: z.enum(LOOK_IDS),
  /** Set for every frame. */
  finishId: z.enum(FINISH_IDS).optional(),
  status: z.enum(["pending", "ready", "failed"]),
  /** A file name in the `FileStore`, once `status` is `ready`. */
  imagePath: z.string().optional(),
  /** Absent until the server has accepted the request. */
  remoteJobId: z.string().optional(),
  createdAt: z.iso.datetime(),
  isFavourite: z.boolean(),
  errorCode: z.string().optional(),
});

export type Preview = z.infer<typeof previewSchema>;

/** A look on a photo. Each selection has at most one preview. */
export type TryOnSelection = Pick<Preview, "analysisId" | "lookId" | "finishId">;

export function findPreview(
  previews: readonly Preview[],
  { analysisId, lookId, finishId }: TryOnSelection,
): Preview | undefined {
  return previews.find(
    (preview) =>
      preview.analysisId === analysisId &&
      preview.lookId === lookId &&
      preview.finishId === finishId,
  );
}

export function getSelection({ analysisId, lookId, finishId }: Preview): TryOnSelection {
  return { analysisId, lookId, finishId };
}
