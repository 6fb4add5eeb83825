import type { HaircutLookId } from "@facewise/contract";
import { Box3, MathUtils, Matrix4, Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { computeMean, computeQuantile } from "../../math/statistics";
import { CHIN_INDEX } from "../../scene/face-mesh";
import { projectToImage, transformHead, type Head } from "../../scene/head";
import { SKULL_CENTER_MM, SKULL_RADII_MM } from "../../scene/skull";
import { VERTEX_LAYOUT } from "../../strands/strand-buffer";
import { AVERAGE_TRAITS } from "../bald-person";
import { growStrands } from "../grow-strands";
import { HAIRCUT_STYLES } from "../styles/haircut-styles";
import { BROWN_HAIR, EMPTY_MASKS, MANNEQUIN } from "./fixtures";

const UPRIGHT_HEAD = MANNEQUIN.scene.head;

/** Returns the image-space vertices of the haircut. */
function growVertices(lookId: HaircutLookId, head: Head) {
  const person = { ...AVERAGE_TRAITS, masks: EMPTY_MASKS, hairColor: BROWN_HAIR };
  const { strands, viewport } = growStrands(
    { ...MANNEQUIN.scene, head },
    HAIRCUT_STYLES[lookId],
    person,
  );
  const origin = new Vector3(viewport.region.left, viewport.region.top, 0);
  return Array.from({ length: strands.vertexCount }, (_, index) =>
    new Vector3().fromArray(strands.vertices, index * VERTEX_LAYOUT.stride).add(origin),
  );
}

function measureHeightMm(lookId: HaircutLookId, head: Head, quantile: number) {
  const heights = growVertices(lookId, head).map(
    (vertex) => vertex.applyMatrix4(head.imageToHead).y,
  );
  return computeQuantile(heights, quantile);
}

/** Rolls the head clockwise in the image, around its origin. */
function rollHead(rollDeg: number) {
  const origin = projectToImage(UPRIGHT_HEAD, 0, 0, 0);
  const transform = new Matrix4()
    .makeTranslation(origin)
    .multiply(new Matrix4().makeRotationZ(MathUtils.degToRad(rollDeg)))
    .multiply(new Matrix4().makeTranslation(origin.clone().negate()));
  return transformHead(UPRIGHT_HEAD, transform);
}

function getCentroid(vertices: readonly Vector3[]) {
  return new Vector3(
    computeMean(vertices.map(({ x }) => x)),
    computeMean(vertices.map(({ y }) => y)),
    0,
  );
}

/** Returns the clockwise angle between the image's up direction and the line from `lower` to `upper`. */
function measureTiltDeg(lower: Vector3, upper: Vector3) {
  return MathUtils.radToDeg(Math.atan2(upper.x - lower.x, lower.y - upper.y));
}

describe("growStrands", () => {
  it.each([-84, -108])("ends the bob within 10 mm of a chin at y = %i mm", (chinYMm) => {
    const chin = UPRIGHT_HEAD.points[CHIN_INDEX].clone().setY(chinYMm);
    const head = { ...UPRIGHT_HEAD, points: UPRIGHT_HEAD.points.with(CHIN_INDEX, chin) };

    const tipYMm = measureHeightMm("haircut-bob-with-fringe", head, 0.01);

    expect(Math.abs(tipYMm - chinYMm)).toBeLessThan(10);
  });

  it("raises the afro 40 to 60 mm above the skull", () => {
    const topYMm = measureHeightMm("haircut-afro", UPRIGHT_HEAD, 0.999);

    const thicknessMm = topYMm - SKULL_CENTER_MM.y - SKULL_RADII_MM.y;

    expect(thicknessMm).toBeGreaterThan(40);
    expect(thicknessMm).toBeLessThan(60);
  });

  it("rolls short hair with the head", () => {
    const head = rollHead(25);

    const centroid = getCentroid(growVertices("haircut-buzz-cut", head));

    expect(Math.abs(measureTiltDeg(projectToImage(head, 0, 0, 0), centroid) - 25)).toBeLessThan(3);
  });

  it("lets long hair hang downward from a rolled head", () => {
    const head = rollHead(25);
    const vertices = growVertices("haircut-long-layers", head);

    const [upper, lower] = [-50, -130].map((yMm) => {
      const row = projectToImage(UPRIGHT_HEAD, 0, yMm, 0).y;
      const band = vertices.filter(({ y }) => Math.abs(y - row) < 5 * head.pixelsPerMm);
      return new Box3().setFromPoints(band).getCenter(new Vector3());
    });

    expect(Math.abs(measureTiltDeg(lower, upper))).toBeLessThan(12);
  });
});
