import { Vector3 } from "three";
import { TEMPLE_INDICES, UPPER_TEMPLE_INDICES } from "../scene/face-mesh";
export function locateEars(facePoints: readonly Vector3[]): Vector3[] {
  return TEMPLE_INDICES.map((index, side) =>
    facePoints[index]
      .clone()
      .lerp(facePoints[UPPER_TEMPLE_INDICES[side]], 0.35)
      .add(new Vector3(side ? 5 : -5, 0, -22)),
  );
}
