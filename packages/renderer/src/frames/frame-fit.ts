/** Places frame space on the face: centred on the pupils and resting on the nose. */
import { Matrix4, Vector3 } from "three";
import { lerp } from "../math/scalar";
import { NOSE_BRIDGE_INDEX, TEMPLE_INDICES } from "../scene/face-mesh";
import { getEyeCenter, type Head } from "../scene/head";
import { CAMERA_DISTANCE_MM, createFrameCamera, type FrameCamera } from "./frame-camera";

/** The head for which the styles are drawn. Scaling to it amounts to choosing the size that fits. */
const PUPIL_DISTANCE_MM = 63;
const FACE_WIDTH_MM = 137;
const FACE_WIDTH_WEIGHT = 0.55;

const MIN_EYE_CLEARANCE_MM = 17;
const NOSE_CLEARANCE_MM = 3;
const PUPIL_HEIGHT_ABOVE_CORNERS_MM = 1.3;
/** The pitch of the landmarks is noisy, so only this share of its parallax is applied. */
const PITCH_PARALLAX_WEIGHT = 0.5;

/** Returns the camera from frame space to the image space of `head`. */
export function fitFrameCamera(head: Head): FrameCamera {
  const { imagePoints, headToImage } = head;
  const [leftEye, rightEye] = [0, 1].map((side) => getEyeCenter(head, side));
  const faceWidth = imagePoints[TEMPLE_INDICES[0]].distanceTo(imagePoints[TEMPLE_INDICES[1]]);
  const pixelsPerMm = lerp(
    leftEye.distanceTo(rightEye) / PUPIL_DISTANCE_MM,
    faceWidth / FACE_WIDTH_MM,
    FACE_WIDTH_WEIGHT,
  );

  const right = rightEye.clone().sub(leftEye).normalize();
  const up = new Vector3().setFromMatrixColumn(headToImage, 1).projectOnPlane(right).normalize();
  const forward = up.clone().cross(right);
  const orientation = new Matrix4().makeBasis(right, up, forward);

  const eyeCenter = leftEye.clone().lerp(rightEye, 0.5);
  const bridge = imagePoints[NOSE_BRIDGE_INDEX].clone().sub(eyeCenter).divideScalar(pixelsPerMm);
  const z = Math.max(bridge.dot(forward) + NOSE_CLEARANCE_MM, MIN_EYE_CLEARANCE_MM);
  const y = PUPIL_HEIGHT_ABOVE_CORNERS_MM + (1 - PITCH_PARALLAX_WEIGHT) * z * forward.y;
  const offset = new Vector3(bridge.dot(right) / 2, y, z).applyMatrix4(orientation);
  return createFrameCamera(
    eyeCenter.addScaledVector(offset, pixelsPerMm),
    orientation,
    (pixelsPerMm * (CAMERA_DISTANCE_MM + z)) / CAMERA_DISTANCE_MM,
  );
}
