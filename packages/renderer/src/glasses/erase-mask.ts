import { compositeImage } from "../image/compositor";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { createSkinTexture, sampleSkinTexture } from "../inpainting/skin-texture";
import { lerp } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Glasses } from "./detect-glasses";
import { fillBehindFrame } from "./face-fill";
import { featherDistance } from "./feature-masks";

/** Covers the frame's blur, its sharpening halo and its contact shadow. */
const HOLE_MARGIN_MM = { full: 1.2, none: 2.6 };

/** Inpaints `mask` and a margin around it in `scene.photo`. Returns the weight of the fill. */
export function eraseMask(scene: Scene, glasses: Glasses, mask: Plane): Plane {
  const { viewport } = glasses.view;
  const { region, head } = viewport;
  const margin = featherDistance(computeDistanceMm(mask, head.pixelsPerMm), HOLE_MARGIN_MM).data;
  const hole = generatePlane(
    viewport,
    (index) => margin[index] * (1 - glasses.features.eyes.data[index]),
  );
  const { image, skinWeight } = fillBehindFrame(glasses, hole);

  const tile = createSkinTexture(scene);
  const weights = resizePlane(skinWeight, region).data;
  const texture = generatePlane(region, (index, column, row) =>
    lerp(1, sampleSkinTexture(tile, column, row), weights[index]),
  );
  const fill = mapChannels(image, (channel) =>
    multiplyPlanes(resizePlane(channel, region), texture),
  );
  compositeImage(scene.photo, viewport, fill, resizePlane(hole, region));
  return hole;
}
