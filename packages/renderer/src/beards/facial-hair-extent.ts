/** The areas of the chart that facial hair can occupy, once it is detected in a zone. */
import { generatePlane, type Plane } from "../image/plane";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import type { BeardChart } from "./beard-surface";
import type { ZoneOutline } from "./beard-zones";
import { createDensityMap, sampleDensity } from "./density-map";

/** Per zone, the confidence from 0 to 1 that it has facial hair. */
export interface ZoneConfidences {
  readonly upperLip: number;
  readonly chin: number;
  readonly jaw: number;
}

/** The farthest that hair found in each zone may extend. */
const UPPER_LIP_EXTENT: ZoneOutline = [
  [-9, -19],
  [6, -18.5],
  [15, -15],
  [24, -16],
  [35, -26],
  [42, -40],
  [40, -56],
  [-9, -46],
];
const CHIN_EXTENT: ZoneOutline = [
  [-9, -36],
  [41, -34],
  [48, -55],
  [50, -110],
  [-9, -110],
];
const JAW_EXTENT: ZoneOutline = [
  [26, -24],
  [42, -18],
  [56, -9],
  [69, 1],
  [80, 2],
  [115, -4],
  [115, -110],
  [26, -110],
];
const EXTENT_FEATHER_MM = 1.5;
/** How far hair may extend beyond the outline of the face: down the neck, but not onto the ears. */
const REACH_BY_V_MM: Curve = [
  [-75, 55],
  [-45, 30],
  [-28, 23],
  [-15, 15],
  [0, 9],
];
/** The confidence starts to fall at this fraction of that distance. */
const REACH_FADE_START = 0.6;

/** Returns, for each pixel of the chart, the confidence of the zones that extend over it. */
export function renderZoneConfidences(
  { u, v }: Pick<BeardChart, "u" | "v">,
  outlineDistanceMm: Plane,
  { upperLip, chin, jaw }: ZoneConfidences,
): Plane {
  const zones = [
    { outline: UPPER_LIP_EXTENT, density: upperLip, featherMm: EXTENT_FEATHER_MM },
    { outline: CHIN_EXTENT, density: chin, featherMm: EXTENT_FEATHER_MM },
    { outline: JAW_EXTENT, density: jaw, featherMm: EXTENT_FEATHER_MM },
  ];
  const map = createDensityMap({ zones, necklineMm: 0 });
  return generatePlane(u, (index) => {
    const reachMm = evaluateCurve(REACH_BY_V_MM, v.data[index]);
    const fade = smoothstep(1, REACH_FADE_START, outlineDistanceMm.data[index] / reachMm);
    return sampleDensity(map, u.data[index], v.data[index], 0) * fade;
  });
}
