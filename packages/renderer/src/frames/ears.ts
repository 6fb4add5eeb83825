/** Finds where the temples rest. The mesh has no ears, so their tops are searched in the photo. */
import { Vector3 } from "three";
import { readPhotoColor } from "../image/photo";
import { createRange } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { TEMPLE_INDICES } from "../scene/face-mesh";
import type { Scene } from "../scene/scene";
import { createSkinTest } from "../scene/skin-resemblance";
import type { FrameCamera } from "./frame-camera";

export interface Ear {
  /** In frame space. */
  readonly restPoint: Vector3;
  /** False if hair, a head covering or the face itself hides the ear. */
  readonly isVisible: boolean;
}

/** Relative to the temple landmark, with x pointing away from the head. */
const REST_OFFSET_MM = { x: 7, z: -26 };
const AVERAGE_TOP_Y_MM = 7;
const TOP_CANDIDATES_Y_MM = createRange(-14, 24, 1);
const PROBE_OFFSETS_X_MM = createRange(1, 9, 2);
/** Skin is compared over this height below and above a candidate. */
const PROBE_HEIGHT_MM = 10;
const DEVIATION_COST_PER_MM = 0.013;
/** The helix rises this far above the point where the ear joins the head. */
const HELIX_HEIGHT_MM = 4;
const MIN_VISIBLE_SKIN_SHARE = 0.4;
/** Keeps the temple off the backdrop when a close camera hides the ear behind the face. */
const HIDDEN_EAR_INSET_MM = 3;

function locateEar({ photo, skinColor }: Scene, camera: FrameCamera, temple: Vector3): Ear {
  const sign = Math.sign(temple.x);
  const rest = new Vector3(sign * REST_OFFSET_MM.x, 0, REST_OFFSET_MM.z).add(temple);
  const testSkin = createSkinTest(skinColor);
  const rowsMm = createRange(
    TOP_CANDIDATES_Y_MM[0] - PROBE_HEIGHT_MM,
    Math.max(...TOP_CANDIDATES_Y_MM) + PROBE_HEIGHT_MM,
    1,
  );
  const skinShares = rowsMm.map((offsetY) =>
    computeMean(
      PROBE_OFFSETS_X_MM.map((offsetX) => {
        const { x, y } = new Vector3(sign * offsetX, offsetY, 0)
          .add(rest)
          .applyMatrix4(camera.frameToImage);
        return testSkin(...readPhotoColor(photo, x, y));
      }),
    ),
  );
  const scores = TOP_CANDIDATES_Y_MM.map((topY, index) => {
    const below = computeMean(skinShares.slice(index, index + PROBE_HEIGHT_MM));
    const above = computeMean(
      skinShares.slice(index + PROBE_HEIGHT_MM, index + 2 * PROBE_HEIGHT_MM),
    );
    return below - above - DEVIATION_COST_PER_MM * Math.abs(topY - AVERAGE_TOP_Y_MM);
  });
  const topY = TOP_CANDIDATES_Y_MM[scores.indexOf(Math.max(...scores))];
  const topIndex = TOP_CANDIDATES_Y_MM.indexOf(topY);
  const isVisible =
    computeMean(skinShares.slice(topIndex, topIndex + PROBE_HEIGHT_MM)) > MIN_VISIBLE_SKIN_SHARE;
  const offset = new Vector3(
    isVisible ? 0 : -sign * HIDDEN_EAR_INSET_MM,
    topY - HELIX_HEIGHT_MM,
    0,
  );
  return { restPoint: rest.add(offset), isVisible };
}

/** Returns the left and the right ear. `facePoints` is in frame space. */
export function locateEars(
  scene: Scene,
  camera: FrameCamera,
  facePoints: readonly Vector3[],
): Ear[] {
  return TEMPLE_INDICES.map((index) => locateEar(scene, camera, facePoints[index]));
}
