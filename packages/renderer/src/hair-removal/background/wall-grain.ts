/** Noise for a filled background, with the strength and the coarseness of the wall's own. */
import { blurPlane } from "../../image/blur";
import { readPhotoGreen, type Photo } from "../../image/photo";
import { generatePlane, type Plane, type Point } from "../../image/plane";
import type { Grid } from "../../image/resample";
import { createRandom, sampleNormal } from "../../math/random";
import { clamp, evaluateCurve, type Curve } from "../../math/scalar";
import { computeMean, computeQuantile } from "../../math/statistics";
import type { Scene } from "../../scene/scene";

const SAMPLE_STRIDE = 23;
const RADII_PX = { fine: 1, coarse: 4 };
/** Residuals above this quantile are edges. */
const MAX_QUANTILE = 0.7;
/** For white noise, its standard deviation over the mean of the remaining residuals. */
const SIGMA_PER_RESIDUAL = 1.5;
/** The minimum dithers a smooth gradient, which would show bands in 8 bits. */
const MIN_SIGMA = 0.004;
/** More than this multiple of the noise on the face is texture, which quilting supplies. */
const MAX_SIGMA_PER_FACE_GRAIN = 2.5;
/** Over the ratio of fine to coarse residual: the blur of the noise, in pixels. */
const BLUR_CURVE_PX: Curve = [
  [0.25, 1.3],
  [0.55, 0.7],
  [1, 0.1],
];
const BLACK_OFFSET = 0.03;
const TILE_SIZE = { width: 112, height: 112 };
const random = createRandom(4);
const WHITE_NOISE = generatePlane(TILE_SIZE, () => sampleNormal(random));

function measureResidual(photo: Photo, positions: readonly Point[], radiusPx: number): number {
  const residuals = positions.map(({ x, y }) => {
    const mean =
      (readPhotoGreen(photo, x - radiusPx, y) + readPhotoGreen(photo, x + radiusPx, y)) / 2;
    return Math.abs(readPhotoGreen(photo, x, y) - mean) / (mean + BLACK_OFFSET);
  });
  const maxResidual = computeQuantile(residuals, MAX_QUANTILE);
  return computeMean(residuals.filter((residual) => residual <= maxResidual));
}

/** Returns a tile of relative deviations. `wall`, on `grid`, is 1 where a plain wall shows. */
export function createWallGrain(
  { photo, grainSigma }: Pick<Scene, "photo" | "grainSigma">,
  { region, width, height }: Grid,
  wall: Plane,
): Plane {
  const positions: Point[] = [];
  for (let index = 0; index < wall.data.length; index += SAMPLE_STRIDE) {
    if (wall.data[index] < 0.5) continue;
    positions.push({
      x: region.left + ((index % width) * region.width) / width,
      y: region.top + (Math.floor(index / width) * region.height) / height,
    });
  }
  const fine = measureResidual(photo, positions, RADII_PX.fine);
  const coarse = measureResidual(photo, positions, RADII_PX.coarse);
  const sigma = clamp(
    SIGMA_PER_RESIDUAL * coarse,
    MIN_SIGMA,
    MAX_SIGMA_PER_FACE_GRAIN * grainSigma,
  );
  const ratio = sigma > MIN_SIGMA ? fine / coarse : 1;
  const { data } = blurPlane(WHITE_NOISE, evaluateCurve(BLUR_CURVE_PX, ratio));
  const gain = sigma / Math.sqrt(computeMean(data.map((value) => value * value)));
  return generatePlane(WHITE_NOISE, (index) => gain * data[index]);
}
