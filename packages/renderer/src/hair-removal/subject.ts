/** The hair analysis together with the fitted anatomy, and its crop to one surface. */
import { Matrix4, Vector3 } from "three";
import type { HairAnalysis } from "../hair/analyze-hair";
import { cropPlane, findMaskBounds } from "../image/crop";
import { mapChannels } from "../image/image";
import { generatePlane, type Plane, type Size } from "../image/plane";
import { smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { transformHead } from "../scene/head";
import { getEnclosingRegion, type Viewport } from "../scene/viewport";
import type { Anatomy } from "./anatomy";

export type Subject = HairAnalysis & Anatomy;

const CROP_FADE_MM = 30;

/**
 * Pixel loops read the result. A literal that adds properties after a leading spread has a new
 * hidden class each time, which would deoptimize those loops on every render.
 */
export function createSubject(analysis: HairAnalysis, anatomy: Anatomy): Subject {
  return Object.assign({}, analysis, anatomy);
}

export function measureAreaMm2({ head }: Viewport, { data }: Plane): number {
  return (computeMean(data) * data.length) / head.pixelsPerMm ** 2;
}

/** Returns the part of `subject` that `mask` covers. Its region is rounded to photo pixels. */
export function cropSubject(
  subject: Subject,
  mask: Plane,
  marginMm: number,
  horizontalMarginMm = marginMm,
): Subject {
  const { bust } = subject;
  const marginPx = new Vector3(horizontalMarginMm, marginMm).multiplyScalar(bust.head.pixelsPerMm);
  const window = getEnclosingRegion(findMaskBounds(mask).expandByVector(marginPx), bust);
  const crop = (plane: Plane) => cropPlane(plane, window);
  const cropValues = (data: Float32Array) =>
    crop({ width: bust.width, height: bust.height, data }).data;
  const scaleX = bust.region.width / bust.width;
  const scaleY = bust.region.height / bust.height;
  return {
    ...subject,
    bust: {
      width: window.width,
      height: window.height,
      region: {
        left: bust.region.left + Math.round(window.left * scaleX),
        top: bust.region.top + Math.round(window.top * scaleY),
        width: Math.round((window.left + window.width) * scaleX) - Math.round(window.left * scaleX),
        height: Math.round((window.top + window.height) * scaleY) - Math.round(window.top * scaleY),
      },
      head: transformHead(bust.head, new Matrix4().makeTranslation(-window.left, -window.top, 0)),
      image: mapChannels(bust.image, crop),
      texture: crop(bust.texture),
      personMask: crop(bust.personMask),
      x: cropValues(bust.x),
      y: cropValues(bust.y),
      faceX: cropValues(bust.faceX),
      faceY: cropValues(bust.faceY),
    },
    hairMask: crop(subject.hairMask),
    skinMask: crop(subject.skinMask),
    clothingMask: crop(subject.clothingMask),
    coveringMask: crop(subject.coveringMask),
    headMask: crop(subject.headMask),
    earMask: crop(subject.earMask),
    bodyMask: crop(subject.bodyMask),
    hairDistanceMm: crop(subject.hairDistanceMm),
  };
}

/** Returns 0 on the borders of `crop` beyond which the photo continues, and 1 away from them. */
export function computeCropFade(photo: Size, crop: Viewport): Float32Array {
  const { width, height, region, head } = crop;
  return generatePlane(crop, (_, column, row) => {
    const insetPx = Math.min(
      region.left > 0 ? column : Infinity,
      region.left + region.width < photo.width ? width - 1 - column : Infinity,
      region.top + region.height < photo.height ? height - 1 - row : Infinity,
    );
    return smoothstep(0, CROP_FADE_MM, insetPx / head.pixelsPerMm);
  }).data;
}
