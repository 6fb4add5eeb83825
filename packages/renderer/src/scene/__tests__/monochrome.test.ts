import { expect, it } from "vitest";
import { findChangedPixels } from "../../../test/pixels";
import { createScene, openBareFacePhoto } from "../../../test/scenes";
import { decodePhoto } from "../../image/codec";
import { clonePhoto } from "../../image/photo";
import { detectToning, toneChangedPixels } from "../monochrome";

const SEPIA = "#8a7458";

const openPhoto = () => openBareFacePhoto(256);
const colorScene = await createScene(openPhoto());

async function createEditedScene(editedPhoto) {
  return { ...colorScene, photo: await decodePhoto(await editedPhoto.jpeg().toBuffer()) };
}

it.each([
  ["black-and-white", "#808080"],
  ["sepia", SEPIA],
  ["blue-toned", "#6c7c8c"],
])("detects the toning of a %s photo", async (_, tint) => {
  const scene = await createEditedScene(openPhoto().tint(tint));

  expect(detectToning(scene)).toBeDefined();
});

it.each([
  ["normal", {}],
  ["muted", { saturation: 0.4 }],
  ["dark", { brightness: 0.25, saturation: 0.25 }],
])("detects no toning in a %s colour photo", async (_, modulation) => {
  const scene = await createEditedScene(openPhoto().modulate(modulation));

  expect(detectToning(scene)).toBeUndefined();
});

it("turns a blue pixel brown on a sepia photo", async () => {
  const scene = await createEditedScene(openPhoto().tint(SEPIA));
  const photo = clonePhoto(scene.photo);
  photo.data.set([60, 100, 220]);

  toneChangedPixels(photo, scene.photo, detectToning(scene));

  const [red, , blue] = photo.data;
  expect(red - blue).toBeGreaterThan(25);
});

it("leaves unchanged pixels in their own colour", async () => {
  const toning = detectToning(await createEditedScene(openPhoto().tint(SEPIA)));
  const photo = clonePhoto(colorScene.photo);

  toneChangedPixels(photo, colorScene.photo, toning);

  expect(findChangedPixels(photo, colorScene.photo, 0)).toEqual([]);
});
