/**
 * What hangs in front of the forehead and temples, found without the person mask: pixels that
 * resemble the crown more than the face, and that a chain of such pixels links to the crown.
 */
import type { Rgb } from "../image/color";
import { createEdgeAwareBlur } from "../image/edge-aware-blur";
import type { Image } from "../image/image";
import { readImage } from "../image/photo";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { resamplePlane, type Grid } from "../image/resample";
import { lerp, smoothstep } from "../math/scalar";
import { createFaceMask, UPPER_BROW_INDICES } from "../scene/face-regions";
import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createViewport, type BoundsMm, type Viewport } from "../scene/viewport";
import { buildColorModel, computeFeatureBins } from "./color-model";
import { measureTexture } from "./texture-energy";

/** Every array has one value per pixel of `viewport`. */
interface UpperFace {
  readonly viewport: Viewport;
  readonly image: Image;
  /** See `computeFeatureBins`. */
  readonly bins: Uint16Array;
  readonly faceMask: Float32Array;
  /** Head-space coordinates in millimetres, on the plane at `PLANE_Z_MM`. */
  readonly x: Float32Array;
  readonly y: Float32Array;
  readonly foreheadMinYMm: number;
}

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

function readUpperFace(scene: Scene): UpperFace {
  const viewport = createViewport(scene, BOUNDS_MM, PIXELS_PER_MM);
  const { x, y } = computeCoronalCoordinates(viewport.head, viewport, PLANE_Z_MM);
  const image = readImage(scene.photo, viewport);
  const browHeightsMm = UPPER_BROW_INDICES.flat().map((index) => {
    const point = viewport.head.imagePoints[index];
    return samplePlane(y, point.x, point.y);
  });
  return {
    viewport,
    image,
    bins: computeFeatureBins(image, measureTexture(scene, viewport), scene.skinColor),
    faceMask: createFaceMask(viewport).data,
    x: x.data,
    y: y.data,
    foreheadMinYMm: Math.max(...browHeightsMm) + BROW_MARGIN_MM,
  };
}

function isOnCheeks({ faceMask, x, y }: UpperFace, index: number): boolean {
  return (
    faceMask[index] > 0 && y[index] < CHEEK_MAX_Y_MM && Math.abs(x[index]) < CHEEK_HALF_WIDTH_MM
  );
}

function isOnCrown({ x, y }: UpperFace, index: number): boolean {
  const isAtCrownHeight = y[index] > CROWN_MIN_Y_MM && y[index] < CROWN_MAX_Y_MM;
  return isAtCrownHeight && Math.abs(x[index]) < CROWN_HALF_WIDTH_MM;
}

function isOnForehead({ faceMask, y, foreheadMinYMm }: UpperFace, index: number): boolean {
  return faceMask[index] > 0 && y[index] >= foreheadMinYMm;
}

/** Returns the posterior probability, from colour and texture alone, that each pixel is covered. */
function classifyPixels(face: UpperFace, [, skinGreen]: Rgb): Plane {
  const { bins } = face;
  const green = face.image.channels[1].data;
  const indices = [...bins.keys()];
  const cheekIndices = indices.filter((index) => isOnCheeks(face, index));
  const skinModel = buildColorModel(bins, cheekIndices);
  const crownIndices = indices.filter((index) => isOnCrown(face, index));
  // Sheen and shadow give a fringe other colours than the crown, so it adds its own samples.
  const fringeIndices = indices.filter(
    (index) =>
      isOnForehead(face, index) &&
      green[index] < MAX_COVER_BRIGHTNESS * skinGreen &&
      skinModel[bins[index]] < MAX_COVER_SKIN_LIKELIHOOD,
  );
  const coverModel = buildColorModel(bins, [...crownIndices, ...fringeIndices]);
  return generatePlane(face.viewport, (index) => {
    if (green[index] / skinGreen < MAX_SHADED_TIP_BRIGHTNESS) return 1;
    const likelihood = coverModel[bins[index]];
    return likelihood / (likelihood + SKIN_PRIOR * skinModel[bins[index]] + MIN_SKIN_LIKELIHOOD);
  });
}

/** Returns 1 above and beside the eyes, and 0 on and below them. */
function getEyeClearance(xMm: number, yMm: number): number {
  const besideEyes = smoothstep(EYE_OUTER_X_MM[0], EYE_OUTER_X_MM[1], Math.abs(xMm));
  const aboveEyes = smoothstep(EYE_TOP_Y_MM[0], EYE_TOP_Y_MM[1], yMm);
  return lerp(aboveEyes, 1, besideEyes);
}

/** Returns, on `grid`, the opacity of a fringe, of side hair and of a head covering. */
export function findUpperFaceCover(scene: Scene, grid: Grid): Plane {
  const face = readUpperFace(scene);
  const { viewport, image, x, y } = face;
  const smoothPlane = createEdgeAwareBlur(image, SMOOTHING_SIGMA_PX, SMOOTHING_SIGMA_COLOR);
  const probability = smoothPlane(classifyPixels(face, scene.skinColor));
  keepHangingPixels(probability, y, face.foreheadMinYMm);
  const { transparent, opaque } = COVER_PROBABILITY;
  const opacity = generatePlane(
    viewport,
    (index) =>
      smoothstep(transparent, opaque, probability.data[index]) *
      getEyeClearance(x[index], y[index]),
  );
  return resamplePlane(opacity, viewport, grid);
}
