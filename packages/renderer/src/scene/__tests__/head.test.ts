import { MathUtils, Matrix4 } from "three";
import { describe, expect, it } from "vitest";
import { CANONICAL_POINTS } from "../face-mesh";
import {
  computeCoronalCoordinates,
  fitHead,
  getCameraDirection,
  getEyeCenter,
  getYawDeg,
  projectToImage,
} from "../head";

describe("the canonical face at 2 px/mm, with a yaw of 15 degrees", () => {
  const headToImage = new Matrix4()
    .makeScale(2, -2, 2)
    .multiply(new Matrix4().makeRotationY(MathUtils.degToRad(-15)));
  const head = fitHead(CANONICAL_POINTS.map((point) => point.clone().applyMatrix4(headToImage)));

  it("fitHead recovers the canonical points", () => {
    const errorsMm = head.points.map((point, index) => point.distanceTo(CANONICAL_POINTS[index]));

    // The fitted y axis runs from chin to forehead, 0.7 degrees off that of the canonical face.
    expect(Math.max(...errorsMm)).toBeLessThan(1.5);
  });

  it("getYawDeg recovers the yaw", () => {
    expect(getYawDeg(head)).toBeCloseTo(15);
  });

  it("getCameraDirection leans toward the nearer side of the head", () => {
    expect(getCameraDirection(head).x).toBeCloseTo(Math.sin(MathUtils.degToRad(15)));
  });

  it("getEyeCenter puts side 0 on the image's left", () => {
    expect(getEyeCenter(head, 0).x).toBeLessThan(getEyeCenter(head, 1).x - 100);
  });

  it("computeCoronalCoordinates inverts the projection of a pixel's centre", () => {
    const { x, y } = computeCoronalCoordinates(head, { width: 1, height: 1 }, 40);

    expect(projectToImage(head, x.data[0], y.data[0], 40)).toMatchObject({
      x: expect.closeTo(0.5),
      y: expect.closeTo(0.5),
    });
  });
});
