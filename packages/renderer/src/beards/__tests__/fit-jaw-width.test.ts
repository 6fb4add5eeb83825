import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { createPlane } from "../../image/plane";
import { fillPolygon } from "../../raster/polygon";
import { CANONICAL_POINTS, JAW_CONTOUR_INDICES } from "../../scene/face-mesh";
import { fitHead, projectToImage } from "../../scene/head";
import { renderBeardChart } from "../beard-surface";
import { fitJawWidth } from "../fit-jaw-width";

const JAW_ANGLE_INDICES = [58, 288];
const PHOTO_SIZE = { width: 300, height: 300 };

const head = fitHead(CANONICAL_POINTS.map(({ x, y, z }) => new Vector3(150 + x, 100 - y, z)));
const chart = renderBeardChart({ photo: PHOTO_SIZE, head });
const { surface, viewport } = chart;

describe("fitJawWidth", () => {
  it.each(JAW_ANGLE_INDICES)("moves landmark %i outward on a wider jaw", (index) => {
    const { points } = fitJawWidth(chart, createPlane(viewport, 1));

    expect(Math.abs(points[index].x) - Math.abs(surface.points[index].x)).toBeGreaterThan(3);
  });

  it.each(JAW_ANGLE_INDICES)("moves landmark %i onto a jaw that is 4 mm narrower", (index) => {
    const outline = JAW_CONTOUR_INDICES.map((jawIndex) => {
      const { x, y, z } = surface.points[jawIndex];
      return projectToImage(viewport.head, x - 4 * Math.sign(x), y, z);
    });

    const { points } = fitJawWidth(chart, fillPolygon(viewport, outline));

    const insetMm = Math.abs(surface.points[index].x) - Math.abs(points[index].x);
    expect(insetMm).toBeGreaterThan(3.5);
    expect(insetMm).toBeLessThan(6);
  });
});
