import { readFile } from "node:fs/promises";
import { parse } from "node:path";
import { loadFaceModels } from "@facewise/face/node";
import type { Region } from "sharp";
import { createTile, findHeadRegion } from "./contact-sheet";
import type { RenderReport } from "./render-photos";

/** Returns one tile per decodable photo and variant. A refusal shows the photo and its code. */
export async function createReportTiles(reports: readonly RenderReport[]): Promise<Buffer[]> {
  const models = await loadFaceModels();
  const regionByPhotoPath = new Map<string, Region>();
  const tiles: Buffer[] = [];
  for (const { photoPath, lookId, finishId, status, outputPath } of reports) {
    if (status === "invalid_photo") continue;
    const region =
      regionByPhotoPath.get(photoPath) ?? (await findHeadRegion(await readFile(photoPath), models));
    regionByPhotoPath.set(photoPath, region);
    const labelParts = [parse(photoPath).name, lookId, status === "ok" ? finishId : status];
    tiles.push(
      await createTile(await readFile(outputPath ?? photoPath), region, labelParts.join(" ")),
    );
  }
  return tiles;
}
