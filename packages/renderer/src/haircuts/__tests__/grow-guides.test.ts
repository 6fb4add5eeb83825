import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { computeMean } from "../../math/statistics";
import { growGuides } from "../guides/grow-guides";
import type { Guide } from "../guides/guide";
import { limitOutline } from "../guides/outline-limit";
import type { HaircutStyle } from "../haircut-style";
import { AVERAGE_HAIRLINE } from "../scalp/hairline";
import { applyHairTexture } from "../styles/hair-textures";
import { HAIRCUT_STYLES } from "../styles/haircut-styles";
import { LONG_LAYERS } from "../styles/long-layers";
import { moveParting } from "../styles/parting";
import { SIDE_PART_QUIFF } from "../styles/side-part-quiff";

/** Returns the finest guides of the style's first section. */
function growFirstSection({ sections: [section], parting }: HaircutStyle) {
  const context = {
    hairline: AVERAGE_HAIRLINE,
    partingXMm: parting?.xMm ?? 0,
    gravity: new Vector3(0, -1, 0),
    cameraDirection: new Vector3(0, 0, 1),
    browOffsetMm: 0,
    chinOffsetMm: 0,
    skullExcessMm: 0,
  };
  return growGuides(section, context, 1)[section.levels.length - 1];
}

function getChord({ points }: Guide) {
  return new Vector3().fromArray(points, points.length - 3).sub(new Vector3().fromArray(points));
}

describe("applyHairTexture", () => {
  it("winds long hair more with each grade of curliness", () => {
    const [straight, wavy, curly] = [0, 0.35, 0.7].map((curliness) => {
      const guides = growFirstSection(applyHairTexture(LONG_LAYERS, curliness));
      return computeMean(guides.map((guide) => guide.lengthMm / getChord(guide).length()));
    });

    expect(wavy).toBeGreaterThan(1.02 * straight);
    expect(curly).toBeGreaterThan(1.2 * wavy);
  });

  it.each(Object.entries(HAIRCUT_STYLES))("coils all visible hair of %s", (_, style) => {
    const { sections } = applyHairTexture(style, 1);

    expect(sections.filter(({ card, isFiller }) => !card.coilRadiusMm && !isFiller)).toEqual([]);
  });
});

describe("limitOutline", () => {
  it("draws a detached lock back toward the others", () => {
    const guides = growFirstSection(LONG_LAYERS);
    const { points } = guides[0];
    const middleOffset = 3 * Math.floor(points.length / 6);
    points[middleOffset] = -200;

    limitOutline(guides, -1);

    expect(points[middleOffset]).toBeGreaterThan(-160);
  });
});

describe("moveParting", () => {
  it.each([-40, 40])("sweeps the quiff away from a parting at x = %i mm", (partingXMm) => {
    const guides = growFirstSection(moveParting(SIDE_PART_QUIFF, partingXMm));

    const sweepMm = computeMean(guides.map((guide) => getChord(guide).x));

    expect(-Math.sign(partingXMm) * sweepMm).toBeGreaterThan(15);
  });

  it("keeps the quiff's parting at the side for a centre parting", () => {
    expect(moveParting(SIDE_PART_QUIFF, 0).parting?.xMm).toBeLessThan(-40);
  });
});
