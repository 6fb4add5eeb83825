import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createFaceGeometry } from "../../../test/synthetic-face";
import { measurePlanarDistance } from "../../geometry/vectors";
import {
  FACE_CONTOUR_INDICES,
  LOWER_LIP_INNER_INDEX,
  UPPER_LIP_INNER_INDEX,
} from "../../landmarks/landmark-indices";
import { MIRROR_INDICES } from "../../landmarks/mirror-indices";
import { measureFace } from "../measure-face";
import { mapMetrics } from "../metrics";

const METRICS = {
  lengthWidthRatio: 1.4,
  jawCheekRatio: 0.7,
  foreheadCheekRatio: 0.95,
  jawAngleDeg: 132,
};
const FACE = createFaceGeometry({ metrics: METRICS, centerX: 0, centerY: 0, cheekWidth: 200 });

const matchMetrics = (metrics) => mapMetrics((name) => expect.closeTo(metrics[name], 6));

function transformFace(transformPoint) {
  const points = FACE.points.map(transformPoint);
  return { points, outline: FACE_CONTOUR_INDICES.map((index) => points[index]) };
}

describe("measureFace", () => {
  it("returns the four lengths in pixels", () => {
    expect(measureFace(FACE)).toMatchObject({
      faceLength: expect.closeTo(280),
      cheekWidth: expect.closeTo(200),
      jawWidth: expect.closeTo(140),
      foreheadWidth: expect.closeTo(190),
    });
  });

  it("measures the jaw at 80% of the way from the eyes to the chin", () => {
    const { jawWidth, faceLength } = measureFace(FACE).lines;

    expect(jawWidth[0].y / faceLength[1].y).toBeCloseTo(0.8);
  });

  it("is invariant to scale, translation and roll", () => {
    const transforms = fc.record({
      scale: fc.double({ min: 0.1, max: 10, noNaN: true }),
      offset: fc.integer({ min: -2000, max: 2000 }),
      rollRad: fc.integer({ min: -15, max: 15 }).map((degrees) => (degrees * Math.PI) / 180),
    });
    const property = fc.property(transforms, ({ scale, offset, rollRad }) => {
      const face = transformFace(({ x, y, z }) => ({
        x: scale * (x * Math.cos(rollRad) - y * Math.sin(rollRad)) + offset,
        y: scale * (x * Math.sin(rollRad) + y * Math.cos(rollRad)) - offset,
        z: scale * z,
      }));

      expect(measureFace(face).measuredMetrics).toEqual(matchMetrics(METRICS));
    });

    fc.assert(property, { seed: 1 });
  });

  it("gives an asymmetric face and its mirror image the same metrics", () => {
    const face = transformFace(({ x, y, z }) => ({ x: x > 0 ? 1.2 * x : x, y, z }));
    const mirroredFace = transformFace((_, index) => {
      const { x, y, z } = face.points[MIRROR_INDICES[index]];
      return { x: -x, y, z };
    });

    expect(measureFace(mirroredFace).measuredMetrics).toEqual(
      matchMetrics(measureFace(face).measuredMetrics),
    );
  });

  describe("posture correction", () => {
    const chinDownFace = transformFace(({ x, y }) => ({
      x,
      y: y * Math.cos(0.2),
      z: y * Math.sin(0.2),
    }));

    it("undoes the foreshortening of the length by pitch", () => {
      expect(measureFace(chinDownFace).faceLength).toBeGreaterThan(0.99 * 280);
    });

    it("widens the jaw, which a lowered chin narrows", () => {
      const { jawWidth, lines } = measureFace(chinDownFace);

      expect(jawWidth).toBeGreaterThan(1.05 * measurePlanarDistance(...lines.jawWidth));
    });

    it("shortens the face, which an open mouth lengthens", () => {
      const lipShifts = { [UPPER_LIP_INNER_INDEX]: -10, [LOWER_LIP_INNER_INDEX]: 10 };
      const face = transformFace((point, index) => ({
        ...point,
        y: point.y + (lipShifts[index] ?? 0),
      }));

      expect(measureFace(face).faceLength).toBeLessThan(275);
    });

    it("keeps each ratio equal to the quotient of its lengths", () => {
      const { faceLength, cheekWidth, jawWidth, foreheadWidth, measuredMetrics } =
        measureFace(chinDownFace);

      expect(measuredMetrics).toMatchObject({
        lengthWidthRatio: expect.closeTo(faceLength / cheekWidth, 10),
        jawCheekRatio: expect.closeTo(jawWidth / cheekWidth, 10),
        foreheadCheekRatio: expect.closeTo(foreheadWidth / cheekWidth, 10),
      });
    });
  });
});
