/**
 * Synthetic shallow depth of field, as in a phone's portrait mode. Objects that cannot be continued
 * behind the hair would be cut off along its outline, which an even blur conceals.
 */
import { blurPlane } from "../../image/blur";
import { computeDistanceMm } from "../../image/distance";
import { mapChannels } from "../../image/image";
import { readImage } from "../../image/photo";
import { generatePlane, type Plane } from "../../image/plane";
import { resamplePlane } from "../../image/resample";
import type { Fill } from "../../inpainting/fill";
import { fillSmooth } from "../../inpainting/smooth-fill";
import { lerp, smoothstep } from "../../math/scalar";
import type { Scene } from "../../scene/scene";
import { createRegionViewport, type Viewport } from "../../scene/viewport";
import { computeBodyCoordinates } from "../torso/body-space";

const PIXELS_PER_MM = 0.3;
const BLUR_SIGMA_MM = 11;
/** The blur sets in over this distance from the person, whose outline stays as photographed. */
const PERSON_DISTANCE_MM = [0, 7] as const;
/** The person mask ends here, and the ground near the person is in focus anyway. */
const FOREGROUND_Y_MM = [-440, -340] as const;

/** Like `resamplePlane`, but 0 outside the region of `fill`. `target` covers the whole photo. */
function resampleAlpha({ grid, alpha }: Fill, target: Viewport): Plane {
  const { data } = resamplePlane(alpha, grid, target);
  const { left, top, width, height } = grid.region;
  return generatePlane(target, (index, column, row) => {
    const x = ((column + 0.5) * target.region.width) / target.width - left;
    const y = ((row + 0.5) * target.region.height) / target.height - top;
    return x >= 0 && y >= 0 && x <= width && y <= height ? data[index] : 0;
  });
}

/** Returns `behindHair` out of focus, and the fill that defocuses the rest of the background. */
export async function defocusBackground(
  scene: Scene,
  behindHair: Fill,
): Promise<{ behindHair: Fill; surroundings: Fill }> {
  const { photo } = scene;
  const region = { left: 0, top: 0, width: photo.width, height: photo.height };
  const grid = createRegionViewport(scene.head, region, PIXELS_PER_MM);
  const { pixelsPerMm } = grid.head;
  const distancesMm = computeDistanceMm(await scene.readPersonMask(grid), pixelsPerMm).data;
  const filled = resampleAlpha(behindHair, grid).data;
  const focused = mapChannels(readImage(photo, grid), ({ data }, channel) => {
    const fill = resamplePlane(behindHair.image.channels[channel], behindHair.grid, grid).data;
    return generatePlane(grid, (index) =>
      lerp(data[index], fill[index], smoothstep(0, 0.5, filled[index])),
    );
  });
  const known = generatePlane(grid, (index) =>
    Number(distancesMm[index] > PERSON_DISTANCE_MM[1] || filled[index] > 0.5),
  );
  const image = mapChannels(fillSmooth(focused, known), (channel) =>
    blurPlane(channel, BLUR_SIGMA_MM * pixelsPerMm),
  );
  const { y } = computeBodyCoordinates(grid);
  const alpha = generatePlane(
    grid,
    (index) =>
      smoothstep(PERSON_DISTANCE_MM[0], PERSON_DISTANCE_MM[1], distancesMm[index]) *
      smoothstep(FOREGROUND_Y_MM[0], FOREGROUND_Y_MM[1], y[index]),
  );
  return {
    behindHair: {
      grid: behindHair.grid,
      image: mapChannels(image, (channel) => resamplePlane(channel, grid, behindHair.grid)),
      alpha: behindHair.alpha,
    },
    surroundings: { grid, image, alpha },
  };
}
