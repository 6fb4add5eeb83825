/** The body under long hair. Skin and garment are filled separately and meet in a sharp edge. */
import { compositeLayer } from "../image/compositor";
import { generatePlane, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { compositeFill, getFillRegion, type Fill, type Matte } from "../inpainting/fill";
import { readFineTexture } from "../inpainting/texture-fill";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { reconstructGarment } from "./garment";
import { getEdgeHalfWidthPx } from "./matte";
import { reconstructSkin } from "./neck";
import { cropSubject, measureAreaMm2, type Subject } from "./subject";
import { measureTorsoAreas, type TorsoAreas } from "./torso-areas";
import { createTorsoLayout, GAP_DISTANCE_MM, MIN_HOLE_BODY_VALUE } from "./torso-layout";
import { eraseWisps } from "./wisps";

export interface Torso {
  readonly areas: TorsoAreas;
  /** Draws into `scene.photo`, which must be unedited. */
  readonly drawTorso: (skinTexture: Plane) => void;
}

/** Over the area near hair, in square millimetres: how far around it sources are taken. */
const SOURCE_MARGIN_CURVE_MM: Curve = [
  [1000, 30],
  [6000, 80],
];

/** Returns a matte over `fill` that rises from 0 to 1 between two values of `insetMm`. */
function createEdgeMatte(
  { photo }: Scene,
  fill: Fill,
  insetMm: Plane,
  [zeroMm, oneMm]: readonly [number, number],
): Matte {
  const region = getFillRegion(photo, fill);
  const alpha = resamplePlane(insetMm, fill.grid, {
    width: region.width,
    height: region.height,
    region,
  });
  const { data } = alpha;
  for (let index = 0; index < data.length; index++)
    data[index] = smoothstep(zeroMm, oneMm, data[index]);
  return { region, alpha };
}

/** Returns undefined if no hair has to be removed from the body. */
export function reconstructTorso(scene: Scene, person: Subject): Torso | undefined {
  if (!person.body) return undefined;
  const nearHair = generatePlane(person.bust, (index) =>
    person.hairDistanceMm.data[index] < GAP_DISTANCE_MM
      ? person.bodyMask.data[index] * (1 - person.headMask.data[index])
      : 0,
  );
  if (nearHair.data.every((value) => value < MIN_HOLE_BODY_VALUE)) return undefined;
  const marginMm = evaluateCurve(SOURCE_MARGIN_CURVE_MM, measureAreaMm2(person.bust, nearHair));
  const subject = cropSubject(person, nearHair, marginMm);
  const layout = createTorsoLayout(subject, person.body);
  const skin = reconstructSkin(scene, layout);
  const garment = reconstructGarment(layout);
  return {
    areas: measureTorsoAreas(layout, skin, garment),
    drawTorso: (skinTexture) => {
      const { photo, head } = scene;
      const edgeMm = getEdgeHalfWidthPx(scene) / head.pixelsPerMm;
      const overSkin = createEdgeMatte(scene, skin, layout.garmentInsetMm, [edgeMm, 2 * edgeMm]);
      const overGarment = createEdgeMatte(scene, garment, layout.garmentInsetMm, [edgeMm, -edgeMm]);
      const weave = readFineTexture(photo, subject.bust, garment, overGarment.region);
      compositeFill(photo, eraseWisps(subject), skinTexture);
      compositeLayer(photo, skin.grid, skin.relighting);
      compositeFill(photo, skin, skinTexture, overSkin);
      compositeFill(photo, garment, weave, overGarment);
    },
  };
}
