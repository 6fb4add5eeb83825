import { describe, expect, it } from "vitest";
import { findChangedPixels } from "../../../test/pixels";
import { cloneScene } from "../../../test/scenes";
import { projectToImage } from "../../scene/head";
import { AVERAGE_TRAITS } from "../bald-person";
import { growStrands } from "../grow-strands";
import { LONG_LAYERS } from "../styles/long-layers";
import { paintUnderlay } from "../underlay";
import { BROWN_HAIR, MANNEQUIN } from "./fixtures";

describe("paintUnderlay", () => {
  it("does not tint the cheeks below y = 8 mm", () => {
    const scene = cloneScene(MANNEQUIN.scene);
    const style = { ...LONG_LAYERS, isClipped: true };
    const person = { ...AVERAGE_TRAITS, masks: MANNEQUIN.masks, hairColor: BROWN_HAIR };
    const hair = growStrands(scene, style, person);

    paintUnderlay(scene, hair, style, person.hairline, BROWN_HAIR.pigment);

    const lowestPixel = findChangedPixels(MANNEQUIN.scene.photo, scene.photo, 4).at(-1);
    expect(lowestPixel?.y).toBeLessThan(projectToImage(scene.head, 0, 8, 0).y);
  });
});
