/** Moves a haircut's parting, which is described on the image's left, to the person's own. */
import { clamp } from "../../math/scalar";
import type { Direction, HaircutStyle, Section } from "../haircut-style";

function mirrorDirection([x, y, z]: Direction): Direction {
  return [-x, y, z];
}

function mirrorShape(shape: Section["shape"]): Section["shape"] {
  if (shape.kind === "draped") return { ...shape, side: shape.side === 1 ? -1 : 1 };
  if (shape.isMirrored) return shape;
  return {
    ...shape,
    points: shape.points.map((point) => ({
      ...point,
      azimuthDeg: -point.azimuthDeg,
      rootDirection: mirrorDirection(point.rootDirection),
      tipDirection: mirrorDirection(point.tipDirection),
    })),
  };
}

export function mirrorBounds(bounds: Section["bounds"]): Section["bounds"] {
  return bounds.map((bound) => ({ ...bound, normal: mirrorDirection(bound.normal) }));
}

function mirrorSection(section: Section): Section {
  return {
    ...section,
    bounds: mirrorBounds(section.bounds),
    partingSide: section.partingSide && (section.partingSide === 1 ? -1 : 1),
    shape: mirrorShape(section.shape),
  };
}

/** Returns `style` parted as near to `ownXMm` as it allows. Without either parting, it is unchanged. */
export function moveParting(style: HaircutStyle, ownXMm: number | undefined): HaircutStyle {
  const { parting, sections } = style;
  if (!parting || ownXMm === undefined) return style;
  const offsetMm = clamp(Math.abs(ownXMm), parting.minOffsetMm, parting.maxOffsetMm);
  return ownXMm > 0
    ? { ...style, parting: { ...parting, xMm: offsetMm }, sections: sections.map(mirrorSection) }
    : { ...style, parting: { ...parting, xMm: -offsetMm } };
}
