/** The picture's solid mass of hair and person, as a blurred occupancy map built from the guides. */
import { Vector3 } from "three";
import { blurPlane } from "../../image/blur";
import { generatePlane, samplePlane, type Plane } from "../../image/plane";
import type { Viewport } from "../../scene/viewport";

const SIGMA_MM = 5.5;
/** A cell is fully occupied by this many layers of hair. */
const FULL_LAYER_COUNT = 2;

/** Coarse planes that cover `viewport`, with the share of each cell's neighbourhood that is occupied. */
export interface HairMass {
  readonly viewport: Viewport;
  readonly hairShare: Plane;
  /** Hair or person: about 0.5 on their outline and 1 well inside it. */
  readonly filledShare: Plane;
}

const point = new Vector3();

/** `layerCounts` holds the layers of hair in each cell; it and `personAlpha` cover `viewport`. */
export function createHairMass(
  viewport: Viewport,
  layerCounts: Plane,
  personAlpha: Plane,
): HairMass {
  const stepX = personAlpha.width / layerCounts.width;
  const stepY = personAlpha.height / layerCounts.height;
  const hair = generatePlane(layerCounts, (index) =>
    Math.min(1, layerCounts.data[index] / FULL_LAYER_COUNT),
  );
  const filled = generatePlane(hair, (index, column, row) =>
    Math.max(
      hair.data[index],
      samplePlane(personAlpha, (column + 0.5) * stepX, (row + 0.5) * stepY),
    ),
  );
  const sigmaCells = (SIGMA_MM * viewport.head.pixelsPerMm * hair.width) / viewport.width;
  return {
    viewport,
    hairShare: blurPlane(hair, sigmaCells),
    filledShare: blurPlane(filled, sigmaCells),
  };
}

/** Samples `share`, a plane of `mass`, at the head-space point at `offset` in `points`. */
export function sampleHairMass(
  { viewport }: HairMass,
  share: Plane,
  points: Float32Array,
  offset: number,
): number {
  const { x, y } = point.fromArray(points, offset).applyMatrix4(viewport.head.headToImage);
  return samplePlane(
    share,
    (x * share.width) / viewport.width,
    (y * share.height) / viewport.height,
  );
}
