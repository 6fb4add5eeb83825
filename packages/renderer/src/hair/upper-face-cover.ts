/**
 * What hangs in front of the forehead and temples, found without the person mask: pixels that
 * resemble the crown more than the face, and that a chain of such pixels links to the crown.
 */
import { createEdgeAwareBlur } from "../image/edge-aware-blur";
import { readImage } from "../image/photo";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { resamplePlane, type Grid } from "../image/resample";
import { lerp, smoothstep } from "../math/scalar";
import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createViewport, type BoundsMm } from "../scene/viewport";
import { buildColorModel, computeFeatureBins, measureTexture } from "./color-model";
import { createFaceMask, UPPER_BROW_INDICES } from "./face-regions";

const PLANE_Z_MM = 25;
const BOUNDS_MM: BoundsMm = { x: [-95, 95], y: [-25, 125], z: [-20, PLANE_Z_MM] };
const PIXELS_PER_MM = 0.7;

const CROWN_MIN_Y_MM = 100;
const CROWN_MAX_Y_MM = 122;
const CROWN_HALF_WIDTH_MM = 48;
const CHEEK_MAX_Y_MM = 12;
const CHEEK_HALF_WIDTH_MM = 58;
const BROW_MARGIN_MM = 10;
const MAX_COVER_BRIGHTNESS = 0.8;
/** Tips that curl away from the light are darker than any sample of the crown. */
const MAX_SHADED_TIP_BRIGHTNESS = 0.25;
const MAX_COVER_SKIN_LIKELIHOOD = 3e-4;
/** A colour is skin unless the crown has this many times more of it than the cheeks. */
const SKIN_PRIOR = 2;
const MIN_SKIN_LIKELIHOOD = 2e-5;
const SMOOTHING_SIGMA_PX = 2;
const SMOOTHING_SIGMA_COLOR = 0.2;
const COVER_PROBABILITY = { transparent: 0.4, opaque: 0.8 };

/** Eyes and eyelashes have the colour of hair, so the cover ends above them. */
const EYE_TOP_Y_MM = [33, 40] as const;
const EYE_OUTER_X_MM = [52, 60] as const;

/** Limits each pixel to the largest of its three upper neighbours, since hair hangs from above. */
function keepHangingPixels(
  { width, height, data }: Plane,
  y: Float32Array,
  minRootYMm: number,
): void {
  for (let row = 1; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (y[index] > minRootYMm) continue;
      const upperLeft = data[index - width - Math.min(column, 1)];
      const upperRight = data[index - width + Math.min(width - 1 - column, 1)];
      data[index] = Math.min(data[index], Math.max(upperLeft, data[index - width], upperRight));
    }
  }
}

/** Returns, on `grid`, the opacity of a fringe, of side hair and of a head covering. */
export function findUpperFaceCover(scene: Scene, grid: Grid): Plane {
  const viewport = createViewport(scene, BOUNDS_MM, PIXELS_PER_MM);
  const coordinates = computeCoronalCoordinates(viewport.head, viewport, PLANE_Z_MM);
  const x = coordinates.x.data;
  const y = coordinates.y.data;
  const image = readImage(scene.photo, viewport);
  const bins = computeFeatureBins(image, measureTexture(scene, viewport), scene.skinColor);
  const face = createFaceMask(viewport).data;
  const cheekIndices: number[] = [];
  const crownIndices: number[] = [];
  for (let index = 0; index < bins.length; index++) {
    const isOnCheeks = y[index] < CHEEK_MAX_Y_MM && Math.abs(x[index]) < CHEEK_HALF_WIDTH_MM;
    if (face[index] > 0 && isOnCheeks) cheekIndices.push(index);
    const isAtCrownHeight = y[index] > CROWN_MIN_Y_MM && y[index] < CROWN_MAX_Y_MM;
    if (isAtCrownHeight && Math.abs(x[index]) < CROWN_HALF_WIDTH_MM) crownIndices.push(index);
  }
  const skinModel = buildColorModel(bins, cheekIndices);
  // Sheen and shadow give a fringe other colours than the crown, so it adds its own samples.
  const browHeightsMm = UPPER_BROW_INDICES.flat().map((index) => {
    const point = viewport.head.imagePoints[index];
    return samplePlane(coordinates.y, point.x, point.y);
  });
  const foreheadMinYMm = Math.max(...browHeightsMm) + BROW_MARGIN_MM;
  const maxCoverGreen = MAX_COVER_BRIGHTNESS * scene.skinColor[1];
  for (let index = 0; index < bins.length; index++) {
    if (face[index] === 0 || y[index] < foreheadMinYMm) continue;
    const isDark = image.channels[1].data[index] < maxCoverGreen;
    if (isDark && skinModel[bins[index]] < MAX_COVER_SKIN_LIKELIHOOD) crownIndices.push(index);
  }
  const crownModel = buildColorModel(bins, crownIndices);
  const posterior = generatePlane(viewport, (index) => {
    const crown = crownModel[bins[index]];
    const brightness = image.channels[1].data[index] / scene.skinColor[1];
    if (brightness < MAX_SHADED_TIP_BRIGHTNESS) return 1;
    return crown / (crown + SKIN_PRIOR * skinModel[bins[index]] + MIN_SKIN_LIKELIHOOD);
  });
  const cover = createEdgeAwareBlur(image, SMOOTHING_SIGMA_PX, SMOOTHING_SIGMA_COLOR)(posterior);
  keepHangingPixels(cover, y, foreheadMinYMm);
  const opacity = generatePlane(viewport, (index) => {
    const besideEyes = smoothstep(EYE_OUTER_X_MM[0], EYE_OUTER_X_MM[1], Math.abs(x[index]));
    const aboveEyes = smoothstep(EYE_TOP_Y_MM[0], EYE_TOP_Y_MM[1], y[index]);
    return (
      smoothstep(COVER_PROBABILITY.transparent, COVER_PROBABILITY.opaque, cover.data[index]) *
      lerp(aboveEyes, 1, besideEyes)
    );
  });
  return resamplePlane(opacity, viewport, grid);
}
