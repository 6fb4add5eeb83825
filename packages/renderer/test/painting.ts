import type { Sharp } from "sharp";
import type { Rgb } from "../src/image/color";
import { compositeImage } from "../src/image/compositor";
import { createImage } from "../src/image/image";
import { fillPolygon } from "../src/raster/polygon";
import { projectToImage } from "../src/scene/head";
import type { Scene } from "../src/scene/scene";
import { createViewport, type BoundsMm } from "../src/scene/viewport";
import { openScenePhoto } from "./scenes";

/** Fills a rectangle of the head-space plane at `z` with `color`, in `scene.photo`. */
export function paintRectangle(
  scene: Scene,
  { x, y, z }: Omit<BoundsMm, "z"> & { z: number },
  color: Rgb,
): void {
  const viewport = createViewport(scene, { x, y, z: [z, z] });
  const corners = [
    [x[0], y[0]],
    [x[1], y[0]],
    [x[1], y[1]],
    [x[0], y[1]],
  ].map(([cornerX, cornerY]) => projectToImage(viewport.head, cornerX, cornerY, z));
  compositeImage(
    scene.photo,
    viewport,
    createImage(viewport, color),
    fillPolygon(viewport, corners),
  );
}

/** Opens the photo of `scene` with each channel multiplied by its gain. */
export function scaleColors(scene: Scene, gains: Rgb): Sharp {
  return openScenePhoto(scene).linear([...gains], [0, 0, 0]);
}
