/** Draws the hidden part of an ear: the tone of the cheek, shaded by the folds of an average ear. */
import { Box3, SplineCurve, Vector2 } from "three";
import { OUTLINE_Z_MM } from "../hair/bust";
import { blurPlane } from "../image/blur";
import { createRgb, type Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { readImage } from "../image/photo";
import { createPlane, generatePlane, samplePlane, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import type { Fill } from "../inpainting/fill";
import { sampleSkinTexture } from "../inpainting/skin-texture";
import { sampleNoise2D } from "../math/noise";
import { lerp, smoothstep } from "../math/scalar";
import { computeCoronalCoordinates, projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, getPhotoToGrid } from "../scene/viewport";
import { EAR_FOLDS } from "./ear-folds";
import type { Ear } from "./ear-outline";
import { projectOutline } from "./outline-fitting";
import type { Subject } from "./subject";

const SAMPLES_PER_PATH_POINT = 12;
const BASE_BRIGHTNESS = 0.9;
const REFERENCE_SIZE_MM = new Vector2(15, 57);
/** The shading map extends beyond the ear by this fraction of its size. */
const MAP_MARGIN = 0.15;
const MAP_SIZE = { width: 36, height: 110 };

/** Light scatters through the cartilage, so an ear is redder than the cheek, most of all in shadow. */
const TINT: Rgb = [1, 0.96, 0.975];
const SHADOW_EXPONENTS: Rgb = [0.85, 1.12, 1.2];
const MARGIN_MM = 6;
const CHEEK_INSET_MM = 16;
const CHEEK_Y_MM = -8;
const MOTTLE_AMPLITUDE = 0.045;
const MOTTLE_PERIOD_MM = 8;
/** The drawn part fades into the bare part over this distance below the hair. */
const BLEND_HEIGHT_MM = 10;
/** On the bare part, a pixel among this much hair and this dark for its fold is hair too. */
const REMNANT_DENSITY = [0.1, 0.25] as const;
const REMNANT_BRIGHTNESS = [0.92, 0.6] as const;
const DENSITY_SIGMA_MM = 3.5;
/** The drawn ear fades out at these values of the ear mask and of the head mask. */
const EAR_EDGE = { transparent: 0.05, opaque: 0.25 };
const HEAD_EDGE = { transparent: 0.9, opaque: 0.35 };

function renderShadingMap(): Plane {
  const folds = Object.values(EAR_FOLDS).map((fold) => ({
    ...fold,
    points: new SplineCurve(
      fold.path.map(([x, y]) => new Vector2(x, y).multiply(REFERENCE_SIZE_MM)),
    ).getSpacedPoints(SAMPLES_PER_PATH_POINT * fold.path.length),
  }));
  return generatePlane(MAP_SIZE, (_, column, row) => {
    const position = new Vector2((column + 0.5) / MAP_SIZE.width, (row + 0.5) / MAP_SIZE.height)
      .multiplyScalar(1 + 2 * MAP_MARGIN)
      .subScalar(MAP_MARGIN)
      .multiply(REFERENCE_SIZE_MM);
    return folds.reduce((shade, { points, radiusMm, brightness }) => {
      const squaredDistance = Math.min(...points.map((point) => point.distanceToSquared(position)));
      return lerp(shade, brightness, Math.exp(-squaredDistance / radiusMm ** 2));
    }, BASE_BRIGHTNESS);
  });
}

const SHADING_MAP = renderShadingMap();

function sampleShading(ear: Ear, xMm: number, yMm: number): number {
  const across = (ear.side * xMm - ear.rootXMm - ear.rootSlope * yMm) / ear.widthMm;
  const up = (yMm - ear.bottomYMm) / (ear.topYMm - ear.bottomYMm);
  const scale = 1 / (1 + 2 * MAP_MARGIN);
  const shade = samplePlane(
    SHADING_MAP,
    (across + MAP_MARGIN) * scale * MAP_SIZE.width,
    (up + MAP_MARGIN) * scale * MAP_SIZE.height,
  );
  return shade + MOTTLE_AMPLITUDE * sampleNoise2D(xMm / MOTTLE_PERIOD_MM, yMm / MOTTLE_PERIOD_MM);
}

/** Draws slightly beyond the ear's outline, which the background then trims. */
export function drawHiddenEar(
  scene: Scene,
  subject: Subject,
  ear: Ear,
  skin: Fill,
  skinTexture: Plane,
): void {
  const { bust } = subject;
  const bounds = new Box3()
    .setFromPoints(projectOutline(scene, ear.outline, ear.side))
    .expandByScalar(MARGIN_MM * scene.head.pixelsPerMm);
  const viewport = createRegionViewport(scene.head, getEnclosingRegion(bounds, scene.photo));
  const { x, y } = computeCoronalCoordinates(viewport.head, viewport, OUTLINE_Z_MM);
  const head = resamplePlane(subject.headMask, bust, viewport).data;
  const shape = resamplePlane(subject.earMask, bust, viewport).data;
  const cheekXMm = ear.side * (ear.rootXMm - CHEEK_INSET_MM);
  const cheek = projectToImage(scene.head, cheekXMm, CHEEK_Y_MM, OUTLINE_Z_MM).applyMatrix4(
    getPhotoToGrid(skin.grid),
  );
  const tone = createRgb(
    (channelIndex) =>
      TINT[channelIndex] * samplePlane(skin.image.channels[channelIndex], cheek.x, cheek.y),
  );
  const hairDensity = blurPlane(
    resamplePlane(subject.hairMask, bust, viewport),
    DENSITY_SIGMA_MM * viewport.head.pixelsPerMm,
  ).data;
  const image = readImage(scene.photo, viewport);
  const alpha = createPlane(viewport);
  for (let index = 0; index < shape.length; index++) {
    const coverage =
      smoothstep(EAR_EDGE.transparent, EAR_EDGE.opaque, shape[index]) *
      smoothstep(HEAD_EDGE.transparent, HEAD_EDGE.opaque, head[index]);
    if (coverage === 0) continue;
    const texture = sampleSkinTexture(
      skinTexture,
      index % viewport.width,
      Math.floor(index / viewport.width),
    );
    const shade = sampleShading(ear, x.data[index], y.data[index]) * texture;
    const hidden = smoothstep(
      -BLEND_HEIGHT_MM,
      -BLEND_HEIGHT_MM / 3,
      y.data[index] - ear.hiddenAboveYMm,
    );
    const brightness = image.channels[0].data[index] / (tone[0] * shade);
    const remnant =
      smoothstep(REMNANT_DENSITY[0], REMNANT_DENSITY[1], hairDensity[index]) *
      smoothstep(REMNANT_BRIGHTNESS[0], REMNANT_BRIGHTNESS[1], brightness);
    alpha.data[index] = coverage * Math.max(hidden, remnant);
    if (alpha.data[index] === 0) continue;
    image.channels.forEach(({ data }, channelIndex) => {
      data[index] = tone[channelIndex] * shade ** SHADOW_EXPONENTS[channelIndex];
    });
  }
  compositeImage(scene.photo, viewport, image, alpha);
}
