/** Finds where the temples rest. The mesh has no ears, so their tops are searched in the photo. */
import { Vector3 } from "three";
import type { Rgb } from "../image/color";
import { readPhotoColor, type Photo } from "../image/photo";
import { createRange } from "../math/scalar";
import { computeMean, findMaxIndex } from "../math/statistics";
import { TEMPLE_INDICES } from "../scene/face-mesh";
import type { Scene } from "../scene/scene";
import { createSkinTest } from "../scene/skin-resemblance";
import type { FrameCamera } from "./frame-camera";

export interface Ear {
  /** In frame space. */
  readonly restPoint: Vector3;
  /** False if hair, a head covering or the face itself hides the ear. */
  readonly isVisible: boolean;
  readonly isUnderFairHair: boolean;
}

interface Probe {
  /** Outward from the head. */
  readonly columnsMm: readonly number[];
  readonly rowsMm: readonly number[];
}

/** Relative to the temple landmark, with x pointing away from the head. */
const REST_OFFSET_MM = { x: 7, z: -26 };
const AVERAGE_TOP_Y_MM = 7;
const TOP_PROBE: Probe = { columnsMm: createRange(0, 8, 2), rowsMm: createRange(-24, 34, 1) };
/** The second lies beyond a sideburn. */
const BODY_PROBES: readonly Probe[] = [
  { columnsMm: createRange(-3, 3, 2), rowsMm: createRange(-28, -2, 2) },
  { columnsMm: createRange(3, 7, 2), rowsMm: createRange(-22, -2, 2) },
];
const ABOVE_PROBE: Probe = { columnsMm: createRange(8, 16, 4), rowsMm: createRange(6, 18, 3) };
const ROOT_PROBE: Probe = { columnsMm: createRange(0, 10, 1), rowsMm: createRange(-8, -2, 2) };
const ROOT_EDGE_RADIUS_MM = 1.5;
const ROOT_COST_PER_SQUARE_MM = 0.002;
const COMPARED_ROW_COUNT = 10;
const DEVIATION_COST_PER_SQUARE_MM = 0.0018;
/** The helix rises this far above the point where the ear joins the head. */
const HELIX_HEIGHT_MM = 4;
const MIN_VISIBLE_SKIN_SHARE = 0.5;
/** Fair hair has the colour of skin, but continues above the position of the ear. */
const MAX_SKIN_SHARE_ABOVE = 0.5;
/** Keeps the temple off the backdrop when a close camera hides the ear behind the face. */
const HIDDEN_EAR_INSET_MM = 3;

function readProbeColor(
  photo: Photo,
  camera: FrameCamera,
  origin: Vector3,
  outwardMm: number,
  upwardMm: number,
): Rgb {
  const point = new Vector3(Math.sign(origin.x) * outwardMm, upwardMm, 0).add(origin);
  point.applyMatrix4(camera.frameToImage);
  return readPhotoColor(photo, point.x, point.y);
}

/** Returns the share of skin in each row of a frame-space grid around `origin`. */
function measureSkinRows(
  { photo, skinColor }: Scene,
  camera: FrameCamera,
  origin: Vector3,
  probe: Probe,
): number[] {
  const testSkin = createSkinTest(skinColor);
  return probe.rowsMm.map((y) =>
    computeMean(
      probe.columnsMm.map((x) => testSkin(...readProbeColor(photo, camera, origin, x, y))),
    ),
  );
}

/** Returns the row of `TOP_PROBE` that has the most skin below it and the least above. */
function findTopY(skinShares: readonly number[]): number {
  const candidatesMm = TOP_PROBE.rowsMm.slice(COMPARED_ROW_COUNT, -COMPARED_ROW_COUNT);
  const scores = candidatesMm.map((topY, index) => {
    const rows = skinShares.slice(index, index + 2 * COMPARED_ROW_COUNT);
    const contrast =
      computeMean(rows.slice(0, COMPARED_ROW_COUNT)) - computeMean(rows.slice(COMPARED_ROW_COUNT));
    return contrast - DEVIATION_COST_PER_SQUARE_MM * (topY - AVERAGE_TOP_Y_MM) ** 2;
  });
  return candidatesMm[findMaxIndex(scores)];
}

/** Returns the column of `ROOT_PROBE` at which the shaded side of the head meets the lit helix. */
function findRootX({ photo, skinColor }: Scene, camera: FrameCamera, top: Vector3): number {
  const { columnsMm, rowsMm } = ROOT_PROBE;
  const testSkin = createSkinTest(skinColor);
  const readSkinBrightness = (x: number): number =>
    computeMean(
      rowsMm
        .map((y) => readProbeColor(photo, camera, top, x, y))
        .map((color) => color[0] * testSkin(...color)),
    );
  const scores = columnsMm.map(
    (x) =>
      readSkinBrightness(x + ROOT_EDGE_RADIUS_MM) -
      readSkinBrightness(x - ROOT_EDGE_RADIUS_MM) -
      ROOT_COST_PER_SQUARE_MM * x * x,
  );
  return columnsMm[findMaxIndex(scores)] - ROOT_EDGE_RADIUS_MM;
}

function locateEar(scene: Scene, camera: FrameCamera, temple: Vector3): Ear {
  const sign = Math.sign(temple.x);
  const top = new Vector3(sign * REST_OFFSET_MM.x, 0, REST_OFFSET_MM.z).add(temple);
  top.y += findTopY(measureSkinRows(scene, camera, top, TOP_PROBE));
  const measureShare = (probe: Probe): number =>
    computeMean(measureSkinRows(scene, camera, top, probe));
  const isUnderFairHair = measureShare(ABOVE_PROBE) > MAX_SKIN_SHARE_ABOVE;
  const isVisible =
    Math.max(...BODY_PROBES.map(measureShare)) > MIN_VISIBLE_SKIN_SHARE && !isUnderFairHair;
  const outwardMm = isVisible ? findRootX(scene, camera, top) : -HIDDEN_EAR_INSET_MM;
  const offset = new Vector3(sign * outwardMm, -HELIX_HEIGHT_MM, 0);
  return { restPoint: top.add(offset), isVisible, isUnderFairHair };
}

/** Returns the left and the right ear. `facePoints` is in frame space. */
export function locateEars(
  scene: Scene,
  camera: FrameCamera,
  facePoints: readonly Vector3[],
): Ear[] {
  return TEMPLE_INDICES.map((index) => locateEar(scene, camera, facePoints[index]));
}
