/**
 * Continues the border of the skin behind a frame. It is traced as an inset from the face mesh
 * where it is visible, and bridged where the frame hides it or a lens displaces it.
 */
import { createPlane, type Plane, type Point } from "../image/plane";
import { findSmoothPath, type PathConstraints } from "../image/smooth-path";
import { createRange, lerp, smoothstep } from "../math/scalar";
import { fillPolygon } from "../raster/polygon";
import type { Glasses } from "./detect-glasses";
import { projectFrontPoint } from "./front-view";
import { getRayPoint, sampleStrip, STEP_MM, toColumnCount, type Ray } from "./strips";

/** In frame space. */
const ROWS_Y_MM = createRange(-48, 42, 3);
const SILHOUETTE_X_MM = { minOffsetMm: 0, maxOffsetMm: 120 };
const INSET_MM = { minOffsetMm: -5, maxOffsetMm: 24 };
/** Extends the outline beyond the view. */
const OVERSHOOT_MM = 60;
const EDGE_RADIUS_MM = 1.5;
/** sRGB distance between the two sides of the border. */
const EDGE_DISTANCE = { none: 0.06, full: 0.3 };
/** Per millimetre of hair or backdrop, and of edges, that a border leaves on the face. */
const NON_SKIN_COST_PER_MM = 0.12;
const EDGE_COST_PER_MM = 0.15;
const SKIN_REWARD_PER_MM = 0.07;
const OFF_MESH_COST_PER_MM = 0.05;
const MIN_EYE_DISTANCE_MM = 8;
const USUAL_INSET_MM = 2;
const INSET_COST_PER_MM = 0.003;
const PATH: PathConstraints = {
  maxSlope: 6,
  maxBend: 2,
  slopeCost: 0.01,
  bendCost: 0.08,
  isClosed: false,
};

/** Returns inward rays from the silhouette of the face mesh on the side of `sign`. */
function createInwardRays({ view, features }: Glasses, sign: number): Ray[] {
  const rays = ROWS_Y_MM.map((y) => ({ origin: { x: 0, y }, direction: { x: sign, y: 0 } }));
  const { width, data } = sampleStrip(view, features.faceInsetMm, { rays, ...SILHOUETTE_X_MM });
  return ROWS_Y_MM.map((y, row) => {
    const insetsMm = data.subarray(row * width, (row + 1) * width);
    const column = insetsMm.findLastIndex((insetMm) => insetMm > STEP_MM);
    return { origin: { x: sign * column * STEP_MM, y }, direction: { x: -sign, y: 0 } };
  });
}

function scoreInsets({ view, features }: Glasses, rays: readonly Ray[], hidden: Plane): Plane {
  const sample = (plane: Plane) => sampleStrip(view, plane, { rays, ...INSET_MM });
  const [red, green, blue] = view.image.channels.map((channel) => sample(channel).data);
  const eyeDistancesMm = sample(features.eyeDistanceMm).data;
  const skin = sample(features.skinResemblance).data;
  const { width, height, data: hiddenShares } = sample(hidden);
  const radius = toColumnCount(EDGE_RADIUS_MM);
  const scores = createPlane({ width, height }, -Infinity);
  for (let row = 0; row < height; row++) {
    let enclosedCost = 0;
    for (let column = width - 1 - radius; column >= radius; column--) {
      const index = row * width + column;
      const inner = index + radius;
      const outer = index - radius;
      const visibility = 1 - Math.max(hiddenShares[inner], hiddenShares[outer]);
      const distance = Math.sqrt(
        (red[inner] - red[outer]) ** 2 +
          (green[inner] - green[outer]) ** 2 +
          (blue[inner] - blue[outer]) ** 2,
      );
      const edge = visibility * smoothstep(EDGE_DISTANCE.none, EDGE_DISTANCE.full, distance);
      const insetMm = INSET_MM.minOffsetMm + column * STEP_MM;
      const eyeCost = smoothstep(MIN_EYE_DISTANCE_MM, 0, eyeDistancesMm[index]);
      scores.data[index] =
        edge - eyeCost - enclosedCost - INSET_COST_PER_MM * Math.abs(insetMm - USUAL_INSET_MM);
      const regionCost = lerp(NON_SKIN_COST_PER_MM, -SKIN_REWARD_PER_MM, skin[index]);
      const isOnMesh = insetMm > 0;
      enclosedCost +=
        STEP_MM *
        ((isOnMesh ? (1 - hiddenShares[index]) * regionCost : OFF_MESH_COST_PER_MM) +
          EDGE_COST_PER_MM * edge);
    }
  }
  return scores;
}

function traceSide(glasses: Glasses, hidden: Plane, sign: number): Point[] {
  const rays = createInwardRays(glasses, sign);
  const points = findSmoothPath(scoreInsets(glasses, rays, hidden), PATH).map((column, row) =>
    getRayPoint(rays[row], INSET_MM.minOffsetMm + column * STEP_MM),
  );
  const bottom = points[0];
  const top = points[points.length - 1];
  return [
    { x: bottom.x, y: bottom.y - OVERSHOOT_MM },
    ...points,
    { x: top.x, y: top.y + OVERSHOOT_MM },
  ];
}

/** Returns 1 between the left and the right border of the skin. `hidden` pixels give no evidence. */
export function traceFaceRegion(glasses: Glasses, hidden: Plane): Plane {
  const { view } = glasses;
  const outline = [...traceSide(glasses, hidden, -1), ...traceSide(glasses, hidden, 1).reverse()];
  return fillPolygon(
    view.viewport,
    outline.map((point) => projectFrontPoint(view, point)),
  );
}
