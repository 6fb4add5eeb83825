import { calibrateMetrics } from "@facewise/face";
import { CALIBRATION, toFaceGeometry } from "@facewise/face/evaluation";
import { createFaceDetection } from "@facewise/face/test";
import { describe, expect, it } from "vitest";
import { fitFolds } from "../cross-validation";
import { fitCalibration } from "../fit-calibration";

const JAW_PITCH_SENSITIVITY = -0.005;

/** The population is uniform: each metric is linear in `quantile`. */
const getMetricsAt = (quantile) => ({
  lengthWidthRatio: 1.3 + 0.2 * quantile,
  jawCheekRatio: 0.65 + 0.1 * quantile,
  foreheadCheekRatio: 0.9 + 0.08 * quantile,
  jawAngleDeg: 128 + 8 * quantile,
});

function createFace(options) {
  const detection = createFaceDetection(options);
  return toFaceGeometry(detection.face, detection);
}

function createPitchedFace(metrics, pitchDeg) {
  const jawCheekRatio = metrics.jawCheekRatio * Math.exp(JAW_PITCH_SENSITIVITY * pitchDeg);
  const { points, outline } = createFace({ measuredMetrics: { ...metrics, jawCheekRatio } });
  const pitchRad = (pitchDeg * Math.PI) / 180;
  const rotatePoint = ({ x, y }) => ({ x, y: y * Math.cos(pitchRad), z: y * Math.sin(pitchRad) });
  return { points: points.map(rotatePoint), outline: outline.map(rotatePoint) };
}

const SAMPLES = Array.from({ length: 11 }, (_, index) => {
  const measuredMetrics = getMetricsAt(index / 10);
  const expression = index % 2 === 0 ? { isSmiling: true } : { isMouthOpen: true };
  return [
    { path: `london/neutral/${index}.jpg`, face: createFace({ measuredMetrics }) },
    { path: `london/smiling/${index}.jpg`, face: createFace({ measuredMetrics, ...expression }) },
    { path: `pose/person${index}_pitch0_yaw0.jpg`, face: createPitchedFace(measuredMetrics, 0) },
    { path: `pose/person${index}_pitch-15_yaw0.jpg`, face: createPitchedFace(measuredMetrics, 15) },
    { path: `pose/person${index}_pitch15_yaw0.jpg`, face: createPitchedFace(measuredMetrics, -15) },
  ];
}).flat();

describe("fitCalibration", () => {
  const calibration = fitCalibration(SAMPLES);

  it("recovers the sensitivity that generated the faces", () => {
    expect(calibration.jawCheekRatio.sensitivity).toEqual({
      ...CALIBRATION.jawCheekRatio.sensitivity,
      pitchDeg: JAW_PITCH_SENSITIVITY,
      squaredPitch: expect.closeTo(0, 8),
    });
  });

  it("puts the heart rule's forehead threshold at the median", () => {
    expect(calibrateMetrics(getMetricsAt(0.5), calibration).foreheadCheekRatio).toBe(0.95);
  });

  it("throws without pitch pairs", () => {
    const londonSamples = SAMPLES.filter(({ path }) => path.startsWith("london/"));

    expect(() => fitCalibration(londonSamples)).toThrow("pitchPairCount=0");
  });
});

describe("fitFolds", () => {
  const getTrainingPaths = fitFolds(SAMPLES, (samples) => samples.map(({ path }) => path));

  it.each([
    ["london/neutral/3.jpg", "london/smiling/3.jpg", "london/smiling/4.jpg"],
    [
      "pose/person3_pitch0_yaw0.jpg",
      "pose/person3_pitch-15_yaw0.jpg",
      "pose/person4_pitch0_yaw0.jpg",
    ],
  ])("fits the fold of %s on other people only", (path, samePersonPath, otherPersonPath) => {
    const trainingPaths = getTrainingPaths({ path });

    expect(trainingPaths).not.toContain(path);
    expect(trainingPaths).not.toContain(samePersonPath);
    expect(trainingPaths).toContain(otherPersonPath);
  });
});
