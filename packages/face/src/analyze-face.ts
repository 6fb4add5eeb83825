import { classifyShape } from "./classification/classify-shape";
import { toFaceGeometry, toNormalizedPoint } from "./geometry/coordinates";
import { calibrateMetrics } from "./measurement/calibration";
import { measureFace } from "./measurement/measure-face";
import type { Line, MeasurementLines } from "./measurement/measurement-lines";
import { findPhotoTips } from "./photo/photo-tips";
import type {
  AnalysisOutcome,
  DetectedFace,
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

  const geometry = toFaceGeometry(face, detection);
  const measurement = measureFace(geometry);
  const { faceLength, cheekWidth, jawWidth, foreheadWidth, measuredMetrics } = measurement;
  const scores = calibrateMetrics(measuredMetrics);
  return {
    status: "ok",
    analysis: {
      shape: classifyShape(scores).shape,
      ...scores,
      faceLength,
      cheekWidth,
      jawWidth,
      foreheadWidth,
      measuredMetrics,
      yawDeg,
      rollDeg,
      pitchDeg,
      photoTips: findPhotoTips(face, geometry.points, measurement),
      imageWidth,
      imageHeight,
    },
    points: face.points,
    overlay: createOverlay(measurement.lines, face, detection),
  };
}

function createOverlay(lines: MeasurementLines, face: DetectedFace, size: ImageSize): FaceOverlay {
  const normalizePoint = (point: PixelPoint) => toNormalizedPoint(point, size);
  const normalizeLine = ([start, end]: Line): OverlayLine => [
    normalizePoint(start),
    normalizePoint(end),
  ];
  const [upper, vertex, chin] = lines.leftJawAngle;
  return {
    outline: face.outline,
    faceLength: normalizeLine(lines.faceLength),
    foreheadWidth: normalizeLine(lines.foreheadWidth),
    cheekWidth: normalizeLine(lines.cheekWidth),
    jawWidth: normalizeLine(lines.jawWidth),
    jawAngle: [normalizePoint(upper), normalizePoint(vertex), normalizePoint(chin)],
  };
}
