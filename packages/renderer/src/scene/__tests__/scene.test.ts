import { expect, it } from "vitest";
import { cloneScene, createScene, openScenePhoto } from "../../../test/scenes";
import { compositeShadow } from "../../image/compositor";
import { generatePlane, samplePlane } from "../../image/plane";
import { projectToImage } from "../head";
import { createViewport } from "../viewport";

const scene = await createScene();

it("puts the key light on the brighter side of the face", async () => {
  const shaded = cloneScene(scene);
  const face = createViewport(scene, { x: [-80, 80], y: [-100, 100], z: [0, 50] });
  compositeShadow(
    shaded.photo,
    face,
    generatePlane(face, (_, column) => (0.6 * column) / face.width),
  );

  const { lighting } = await createScene(openScenePhoto(shaded));

  expect(lighting.lights[0].direction.x).toBeLessThan(scene.lighting.lights[0].direction.x - 0.1);
});

it("measures more blur in a blurred photo", async () => {
  const blurred = await createScene(openScenePhoto(scene).blur(2));

  expect(blurred.blurSigmaPx).toBeGreaterThan(1.3 * scene.blurSigmaPx);
});

it("separates the person from the backdrop", async () => {
  const viewport = createViewport(scene, { x: [-220, 220], y: [-100, 100], z: [0, 0] }, 0.3);

  const mask = await scene.readPersonMask(viewport);

  const [onFace, besideHead] = [0, 190].map((x) => projectToImage(viewport.head, x, 30, 0));
  expect(samplePlane(mask, onFace.x, onFace.y)).toBeGreaterThan(0.9);
  expect(samplePlane(mask, besideHead.x, besideHead.y)).toBeLessThan(0.1);
});
