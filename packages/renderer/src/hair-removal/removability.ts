/** The limits beyond which a reconstruction no longer looks like the photo. */
import type { PhotoErrorCode } from "@facewise/contract";
import { MathUtils } from "three";
import { RenderError } from "../render-error";
import { projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import type { Background } from "./background";
import type { Torso } from "./torso";

/** Beyond this yaw, the templates of the ears and the neck no longer fit. */
const MAX_YAW_DEG = 20;
/** A photo that is cropped below this point shows too little of a haircut. */
const HAIRLINE_MM = { y: 95, z: 40 };

const MAX_CLUTTER_AREA_MM2 = 30_000;
/** With less of it in view, what the background looks like is unknown. */
const MIN_BACKGROUND_AREA_MM2 = 500;
/** Over a larger area the neckline is a guess, and hair on the chest is mistaken for clothes. */
const MAX_TORSO_AREA_MM2 = 2300;

function assertAtMost(code: PhotoErrorCode, name: string, value: number, max: number): void {
  if (value <= max) return;
  throw new RenderError(code, `${name}=${Math.round(value)}; expected at most ${max}`);
}

/** Throws `RenderError` with `head_turned` or `head_cropped`. */
export function assertHeadInView({ head }: Scene): void {
  const yawRad = Math.asin(head.headToImage.elements[2] / head.pixelsPerMm);
  assertAtMost("head_turned", "yawDeg", Math.abs(yawRad) * MathUtils.RAD2DEG, MAX_YAW_DEG);
  const hairline = projectToImage(head, 0, HAIRLINE_MM.y, HAIRLINE_MM.z);
  assertAtMost("head_cropped", "croppedForeheadMm", Math.ceil(-hairline.y / head.pixelsPerMm), 0);
}

/** Throws `RenderError` with the code of the first limit that is exceeded. */
export function assertRemovable(
  hiddenEyeCount: number,
  background: Background,
  visibleTorso: Torso | undefined,
): void {
  const torsoAreaMm2 = visibleTorso?.areaMm2 ?? 0;
  assertAtMost("face_covered", "hiddenEyeCount", hiddenEyeCount, 0);
  assertAtMost(
    "background_cluttered",
    "clutterAreaMm2",
    background.synthesizedAreaMm2,
    MAX_CLUTTER_AREA_MM2,
  );
  if (background.sourceAreaMm2 < MIN_BACKGROUND_AREA_MM2) {
    throw new RenderError(
      "head_cropped",
      `backgroundAreaMm2=${Math.round(background.sourceAreaMm2)}; expected at least ${MIN_BACKGROUND_AREA_MM2}`,
    );
  }
  assertAtMost("hair_not_removable", "torsoAreaMm2", torsoAreaMm2, MAX_TORSO_AREA_MM2);
}
