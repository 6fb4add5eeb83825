/** The body under long hair. Skin and garment are filled separately and meet in a sharp edge. */
import { compositeLayer } from "../../image/compositor";
import { createPlane, generatePlane, type Plane } from "../../image/plane";
import { resamplePlane } from "../../image/resample";
import { compositeFill, getFillRegion, type Fill, type Matte } from "../../inpainting/fill";
import { readFineTexture } from "../../inpainting/fine-texture";
import { evaluateCurve, smoothstep, type Curve } from "../../math/scalar";
import type { Scene } from "../../scene/scene";
import { reconstructGarment } from "./garment";
import { getEdgeHalfWidthPx } from "../matte";
import { reconstructSkin } from "./neck";
import { cropSubject, measureAreaMm2, type Subject } from "../subject";
import { measureTorsoAreas, type TorsoAreas } from "./torso-areas";
import { createTorsoLayout, GAP_DISTANCE_MM, MIN_HOLE_BODY_VALUE } from "./torso-layout";
import { createWispFill } from "./wisps";

interface Torso {
  readonly areas: TorsoAreas;
  /** Draws into `scene.photo`, whose torso must be unedited. */
  readonly drawTorso: (skinTexture: Plane) => void;
}

/** Over the area near hair, in square millimetres: how far around it sources are taken. */
const SOURCE_MARGIN_CURVE_MM: Curve = [
  [1000, 30],
  [9000, 80],
];
/** Horizontally the margin reaches the opposite arm, from which a hidden one is mirrored. */
const HORIZONTAL_MARGIN_CURVE_MM: Curve = [...SOURCE_MARGIN_CURVE_MM, [14_000, 300]];

/** Less than the true distance, which makes the jaw softer than a hem. */
const JAW_MM_PER_LOGIT = 0.8;
const MIN_ODDS = 1e-4;
const NO_TEXTURE = createPlane({ width: 1, height: 1 });
/** Skin continues this far under the garment, so that no hair shows between them. */
const SKIN_OVERLAP_MM = 2;

function convertMaskToInsetMm(value: number): number {
  return JAW_MM_PER_LOGIT * Math.log((value + MIN_ODDS) / (1 - value + MIN_ODDS));
}

/** Returns the matte over `fill` of what lies in front of it, where `getInsetMm` is positive. */
function createEdgeMatte(scene: Scene, fill: Fill, getInsetMm: (index: number) => number): Matte {
  const region = getFillRegion(scene.photo, fill);
  const halfWidthMm = getEdgeHalfWidthPx(scene) / scene.head.pixelsPerMm;
  const grid = { width: region.width, height: region.height, region };
  const alpha = resamplePlane(generatePlane(fill.grid, getInsetMm), fill.grid, grid);
  const { data } = alpha;
  for (let index = 0; index < data.length; index++)
    data[index] = smoothstep(-halfWidthMm, halfWidthMm, data[index]);
  return { region, alpha };
}

/** Returns undefined if no hair has to be removed from the body. */
export function reconstructTorso(scene: Scene, fullSubject: Subject): Torso | undefined {
  if (!fullSubject.body) return undefined;
  const nearHair = generatePlane(fullSubject.bust, (index) =>
    fullSubject.hairDistanceMm.data[index] < GAP_DISTANCE_MM
      ? fullSubject.bodyMask.data[index] * (1 - fullSubject.headMask.data[index])
      : 0,
  );
  if (nearHair.data.every((value) => value < MIN_HOLE_BODY_VALUE)) return undefined;
  const areaMm2 = measureAreaMm2(fullSubject.bust, nearHair);
  const subject = cropSubject(
    fullSubject,
    nearHair,
    evaluateCurve(SOURCE_MARGIN_CURVE_MM, areaMm2),
    evaluateCurve(HORIZONTAL_MARGIN_CURVE_MM, areaMm2),
  );
  const layout = createTorsoLayout(scene, subject, fullSubject.body);
  const skin = reconstructSkin(scene, layout);
  const wisps = createWispFill(subject);
  const garment = reconstructGarment(layout, wisps.alpha);
  return {
    areas: measureTorsoAreas(layout, skin, garment),
    drawTorso: (skinTexture) => {
      const { photo } = scene;
      const garmentInsetsMm = layout.garmentInsetMm.data;
      const getJawInsetMm = (index: number) => convertMaskToInsetMm(subject.headMask.data[index]);
      const overSkin = createEdgeMatte(scene, skin, (index) =>
        Math.max(getJawInsetMm(index), garmentInsetsMm[index] - SKIN_OVERLAP_MM),
      );
      const overGarment = createEdgeMatte(scene, garment, (index) =>
        Math.max(getJawInsetMm(index), -garmentInsetsMm[index]),
      );
      const fabricTexture = readFineTexture(photo, subject.bust, garment, overGarment.region);
      compositeFill(photo, wisps, NO_TEXTURE);
      compositeLayer(photo, skin.grid, skin.relighting);
      compositeFill(photo, skin, skinTexture, overSkin);
      compositeFill(photo, garment, fabricTexture, overGarment);
    },
  };
}
