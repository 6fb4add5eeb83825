import { compositeImage } from "../image/compositor";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane, multiplyPlanes } from "../image/plane";
import { resizePlane } from "../image/resample";
import { createSkinTexture, sampleSkinTexture } from "../inpainting/skin-texture";
import type { Scene } from "../scene/scene";
import type { Glasses } from "./detect-glasses";
import { fillBehindFrame } from "./face-fill";
import { featherDistance } from "./feature-masks";
import { traceFrameBands } from "./frame-bands";
import { createFrameMask } from "./frame-mask";

/** Covers the frame's blur, its sharpening halo and its contact shadow. */
const HOLE_MARGIN_MM = { full: 1.2, none: 2.6 };

export function eraseGlasses(scene: Scene, glasses: Glasses) {
  const { viewport } = glasses.view;
  const bands = traceFrameBands(glasses);
  const distanceMm = computeDistanceMm(createFrameMask(glasses, bands), viewport.head.pixelsPerMm);
  const margin = featherDistance(distanceMm, HOLE_MARGIN_MM).data;
  const hole = generatePlane(
    viewport,
    (index) => margin[index] * (1 - glasses.features.eyes.data[index]),
  );
  const { region } = viewport;
  const tile = createSkinTexture(scene);
  const texture = generatePlane(region, (_, column, row) => sampleSkinTexture(tile, column, row));
  const fill = mapChannels(fillBehindFrame(glasses, hole), (channel) =>
    multiplyPlanes(resizePlane(channel, region), texture),
  );
  compositeImage(scene.photo, viewport, fill, resizePlane(hole, region));
  return hole;
}
