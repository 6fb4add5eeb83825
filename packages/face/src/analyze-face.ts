import { classifyShape } from "./classification/classify-shape";
import { toNormalizedPoint, toPixelPoint } from "./geometry/coordinates";
import { calibrateMetrics } from "./measurement/calibration";
import { measureFace, type FaceMeasurement } from "./measurement/measure-face";
import { findPhotoTips } from "./photo-tips";
import type {
  AnalysisOutcome,
  FaceDetection,
  FaceOverlay,
  ImageSize,
  OverlayLine,
  PixelPoint,
} from "./types";

const MAX_YAW_DEG = 15;
const MAX_ROLL_DEG = 15;

/** Measures and classifies the face in `detection`, or returns the reason for rejecting it. */
export function analyzeFace(detection: FaceDetection): AnalysisOutcome {
  const { face, faceCount, imageWidth, imageHeight } = detection;
  if (faceCount > 1) return { status: "multiple_faces" };
  if (!face) return { status: "no_face" };
  const { yawDeg, rollDeg, pitchDeg } = face;
  if (Math.abs(yawDeg) > MAX_YAW_DEG || Math.abs(rollDeg) > MAX_ROLL_DEG) {
    return { status: "not_frontal" };
  }

  const points = face.points.map((point) => toPixelPoint(point, detection));
  const { geometry, ...measurements } = measureFace(points);
  const scores = calibrateMetrics(measurements.measuredMetrics);
  return {
    status: "ok",
    analysis: {
      shape: classifyShape(scores).shape,
      ...scores,
      ...measurements,
      yawDeg,
      rollDeg,
      pitchDeg,
      photoTips: findPhotoTips(face, points, measurements.cheekWidth),
      imageWidth,
      imageHeight,
    },
    points: face.points,
    overlay: createOverlay(geometry, detection),
  };
}

function createOverlay(geometry: FaceMeasurement["geometry"], size: ImageSize): FaceOverlay {
  const normalizePoint = (point: PixelPoint) => toNormalizedPoint(point, size);
  const normalizeLine = ([start, end]: readonly [PixelPoint, PixelPoint]): OverlayLine => [
    normalizePoint(start),
    normalizePoint(end),
  ];
  const [upper, vertex, chin] = geometry.jawAngle;
  return {
    outline: geometry.outline.map(normalizePoint),
    faceLength: normalizeLine(geometry.faceLength),
    foreheadWidth: normalizeLine(geometry.foreheadWidth),
    cheekWidth: normalizeLine(geometry.cheekWidth),
    jawWidth: normalizeLine(geometry.jawWidth),
    jawAngle: [normalizePoint(upper), normalizePoint(vertex), normalizePoint(chin)],
  };
}
