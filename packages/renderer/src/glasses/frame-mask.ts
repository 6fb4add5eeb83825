/** Rasterizes the traced parts of a person's glasses. */
import { createPlane, type Plane, type Point } from "../image/plane";
import { drawPolygon } from "../raster/polygon";
import type { Glasses } from "./detect-glasses";
import type { Band, FrameBands } from "./frame-bands";
import { projectFrontPoint, type FrontView } from "./front-view";
import type { LensOutline } from "./lens-outlines";

/** Pads are translucent and hard to trace, so their usual position beside each rim is masked. */
const NOSE_PAD_MM = { minY: -15, maxY: 5, maxX: 22, towardNose: 4.5, towardEye: 2 };

function createNosePadBand({ points }: LensOutline): Band {
  const { minY, maxY, maxX, towardNose, towardEye } = NOSE_PAD_MM;
  const rim = points.filter(({ x, y }) => Math.abs(x) < maxX && y > minY && y < maxY);
  const shiftRim = (offsetMm: number): Point[] =>
    rim.map(({ x, y }) => ({ x: x + Math.sign(x) * offsetMm, y }));
  return [shiftRim(towardEye), shiftRim(-towardNose)];
}

function fillBands(view: FrontView, bands: readonly Band[]): Plane {
  const mask = createPlane(view.viewport);
  for (const [near, far] of bands) {
    drawPolygon(
      mask,
      [...near, ...far.toReversed()].map((point) => projectFrontPoint(view, point)),
    );
  }
  return mask;
}

export function createFrameMask(
  { view, lenses }: Glasses,
  { rims, bars, temples }: FrameBands,
): Plane {
  return fillBands(view, [...rims, ...bars, ...temples, ...lenses.map(createNosePadBand)]);
}
