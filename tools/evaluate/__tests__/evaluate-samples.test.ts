import { CALIBRATION, toFaceGeometry } from "@facewise/face/evaluation";
import { createFaceDetection, SCORES_BY_SHAPE } from "@facewise/face/test";
import { describe, expect, it } from "vitest";
import { evaluateSamples } from "../evaluate-samples";
import { formatEvaluation } from "../format-report";

function createFace(shape) {
  const detection = createFaceDetection({ scores: SCORES_BY_SHAPE[shape] });
  return toFaceGeometry(detection.face, detection);
}

const evaluation = evaluateSamples(
  [
    {
      path: "labelled/square/1.jpg",
      face: createFace("square"),
      mirroredFace: createFace("round"),
    },
    { path: "labelled/square/2.jpg", face: createFace("round") },
    { path: "labelled/square/3.jpg" },
    { path: "london/neutral/1.jpg", face: createFace("oval") },
    { path: "london/smiling/1.jpg", face: createFace("oval") },
    { path: "pose/person1_pitch0_yaw0.jpg", face: createFace("oval") },
    { path: "pose/person1_pitch15_yaw0.jpg", face: createFace("oval") },
    { path: "pose/person1_pitch-15_yaw0.jpg", face: createFace("heart") },
    { path: "pose/person1_pitch0_yaw15.jpg" },
  ],
  () => CALIBRATION,
);

describe("evaluateSamples", () => {
  it("counts label agreement over accepted photos", () => {
    expect(evaluation.labelAgreement).toEqual({ count: 1, total: 2 });
  });

  it("lists the results and rejections of each label", () => {
    expect(evaluation.confusionRows).toEqual([
      { label: "square", shapeCounts: [0, 1, 1, 0, 0, 0, 0], rejectedCount: 1 },
    ]);
  });

  it("excludes smiling and pose photos from the population", () => {
    expect(evaluation.accepted).toEqual({ count: 3, total: 4 });
    expect(evaluation.shapeCounts).toEqual([1, 1, 1, 0, 0, 0, 0]);
  });

  it.each([
    ["neutral and smiling", { count: 1, total: 1 }],
    ["pitch 0 and 15", { count: 1, total: 2 }],
    ["yaw 0 and 15", { count: 0, total: 0 }],
    ["mirrored", { count: 0, total: 1 }],
  ])("counts agreement of %s pairs", (pairName, expectedProportion) => {
    const agreement = evaluation.pairAgreements.find(({ name }) => name === pairName);

    expect(agreement.sameShape).toEqual(expectedProportion);
  });
});

describe("formatEvaluation", () => {
  it("prints each proportion with its counts", () => {
    expect(formatEvaluation(evaluation)).toMatch(/Label agreement +50\.0% \(1\/2\)/);
  });

  it("prints n/a for a figure without photos", () => {
    expect(formatEvaluation(evaluation)).toMatch(/half size +n\/a \(0\/0\)/);
  });
});
