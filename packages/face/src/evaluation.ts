// The internals that tools/evaluate and tools/calibrate need in addition to the main entry point.

export { toFaceGeometry } from "./geometry/coordinates";
export { computeMidpoint, interpolatePoint, measurePlanarDistance } from "./geometry/vectors";
export { CALIBRATION, type Calibration } from "./measurement/calibration";
export { computeApparentMetrics, type FaceMeasurement } from "./measurement/measure-face";
export { intersectContour, JAW_LINE_FRACTION } from "./measurement/measurement-lines";
export { mapMetrics } from "./measurement/metrics";
export { createLumaSampler } from "./photo/luma-sampler";
