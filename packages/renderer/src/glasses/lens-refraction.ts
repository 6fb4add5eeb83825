/** A concave lens shrinks the face behind it, which leaves a step in the outline of the face. */
import { computeDistanceMm, computeInsetMm } from "../image/distance";
import { generatePlane, type Plane } from "../image/plane";
import type { Glasses } from "./detect-glasses";

const EYELID_WIDTH_MM = 7;
/** Distance from the outline of the face within which a lens shows what lies beside the face. */
const MAX_REFRACTION_MM = 20;
/** The shaded edge of the face, which a lens displaces with the backdrop. */
const SILHOUETTE_WIDTH_MM = 5;

/** Marks the hair or backdrop that a lens refracts into `skinRegion`. */
export function findRefractedBackdrop(
  { view, features }: Glasses,
  frame: Plane,
  lensMask: Plane,
  skinRegion: Plane,
): Plane {
  const { eyeDistanceMm, brows, skinResemblance } = features;
  const insetsMm = computeInsetMm(skinRegion, view.viewport.head.pixelsPerMm).data;
  const isCandidate = (index: number): boolean =>
    lensMask.data[index] > 0 &&
    brows.data[index] < 0.5 &&
    eyeDistanceMm.data[index] > EYELID_WIDTH_MM &&
    insetsMm[index] > 0 &&
    insetsMm[index] < MAX_REFRACTION_MM;
  const backdrop = generatePlane(lensMask, (index) =>
    Number(
      insetsMm[index] === 0 ||
        (isCandidate(index) && frame.data[index] === 0 && skinResemblance.data[index] < 0.5),
    ),
  );
  const distancesMm = computeDistanceMm(backdrop, view.viewport.head.pixelsPerMm).data;
  return generatePlane(lensMask, (index) =>
    Number(distancesMm[index] < SILHOUETTE_WIDTH_MM && isCandidate(index)),
  );
}
