import { FRAME_FINISH_IDS, type FinishId, type FrameLookId } from "@facewise/contract";
import sharp, { type Sharp } from "sharp";
import { Euler, Matrix4, Vector3 } from "three";
import type { Rgb } from "../image/color";
import type { Layer } from "../image/compositor";
import { createImage } from "../image/image";
import type { Size } from "../image/plane";
import { createLights, type Lighting } from "../scene/lighting";
import { bakeEnvironment } from "./environment";
import { createFrameCamera } from "./frame-camera";
import { renderFrameLayer } from "./frame-layer";
import { buildFrame, computeImageBounds } from "./frame-parts";
import { FRAME_STYLES } from "./frame-styles";

const EARS_MM = [new Vector3(-66, 8, -100), new Vector3(66, 8, -100)];
const VIEW_ANGLES_RAD = { pitch: 0.16, yaw: -0.38 };
const ORIENTATION = new Matrix4()
  .makeScale(1, -1, 1)
  .multiply(
    new Matrix4().makeRotationFromEuler(new Euler(VIEW_ANGLES_RAD.pitch, VIEW_ANGLES_RAD.yaw, 0)),
  );
/** The picture's width; one scale for all styles keeps their sizes comparable. */
const FIELD_WIDTH_MM = 170;
const STUDIO_LIGHTING: Lighting = {
  lights: createLights(new Vector3(-0.3, -0.6, 1).normalize()),
  whiteLevel: [1, 1, 1],
  blackLevel: [0, 0, 0],
};
/** Seen only through translucent parts and in reflections. */
const BACKDROP_COLOR: Rgb = [0.82, 0.82, 0.82];

function openLayer({ color, alpha }: Layer): Sharp {
  const { width, height } = alpha;
  const pixels = Uint8ClampedArray.from({ length: width * height * 4 }, (_, offset) => {
    const opacity = alpha.data[offset >> 2];
    return (
      255 * (offset % 4 === 3 ? opacity : color.channels[offset % 4].data[offset >> 2] / opacity)
    );
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Returns a PNG of the frame alone in three-quarter view, centred on transparency. */
export async function renderFramePicture(
  lookId: FrameLookId,
  { width, height }: Size,
  finishId: FinishId = FRAME_FINISH_IDS[lookId][0],
): Promise<Buffer> {
  const style = FRAME_STYLES[lookId];
  const frame = buildFrame(style, EARS_MM);
  const pixelsPerMm = width / FIELD_WIDTH_MM;
  const bounds = computeImageBounds(
    frame.body,
    createFrameCamera(new Vector3(), ORIENTATION, pixelsPerMm),
  );
  const origin = new Vector3(width / 2, height / 2, 0).sub(bounds.getCenter(new Vector3()));
  const solidParts = frame.body.filter(
    ({ surface }) => surface === "acetate" || surface === "metal",
  );
  const frostedParts = frame.body.filter((part) => !solidParts.includes(part));
  const [bottomLayer, ...upperLayers] = [frame.lenses, frostedParts, solidParts].map((parts) =>
    renderFrameLayer({
      style,
      finishId,
      parts,
      camera: createFrameCamera(origin, ORIENTATION, pixelsPerMm),
      lighting: STUDIO_LIGHTING,
      environment: bakeEnvironment(STUDIO_LIGHTING),
      background: createImage({ width, height }, BACKDROP_COLOR),
      getVisibility: () => 1,
    }),
  );
  const overlays = await Promise.all(
    upperLayers.map(async (layer) => ({ input: await openLayer(layer).png().toBuffer() })),
  );
  return openLayer(bottomLayer).composite(overlays).png().toBuffer();
}
