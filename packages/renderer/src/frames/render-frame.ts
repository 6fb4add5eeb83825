import { FRAME_FINISH_IDS, type FinishId, type FrameLookId } from "@facewise/contract";
import { Vector3 } from "three";
import { findUpperFaceCover } from "../hair/upper-face-cover";
import { createRgb, scaleRgb, type Rgb } from "../image/color";
import { compositeColor, compositeLayer, compositeShadow, type Layer } from "../image/compositor";
import { createImage, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { createPlane, type Plane } from "../image/plane";
import { resamplePlane, type Grid } from "../image/resample";
import { computeMean } from "../math/statistics";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, getPhotoToGrid } from "../scene/viewport";
import { locateEars, type Ear } from "./ears";
import { bakeEnvironment } from "./environment";
import { FINISH_MATERIALS } from "./finishes";
import { transformCamera, type FrameCamera } from "./frame-camera";
import { fitFrameCamera } from "./frame-fit";
import { renderFrameLayer } from "./frame-layer";
import { createVisibilityTest, renderHeadDepth, type Occluders } from "./frame-occlusion";
import { buildFrame, computeImageBounds, type FramePart } from "./frame-parts";
import { renderFrameShadow } from "./frame-shadow";
import { FRAME_STYLES, type FrameStyle } from "./frame-styles";
import { hasFringe } from "../hair/forehead-cover";
import { createHairOcclusion } from "./hair-occlusion";
import { assertEyesVisible } from "./hidden-eye";
import { drawSideLocks, findSideLocks } from "./side-locks";
import { blurSparseLayer } from "./sparse-blur";

interface Appearance {
  readonly style: FrameStyle;
  readonly finishId: FinishId;
  readonly environment: Plane;
}

/** A grid to draw on, with the camera and the occluders in its pixels. */
interface Target {
  readonly grid: Grid;
  readonly camera: FrameCamera;
  readonly occluders: Occluders;
}

/** Lenses and shadows have no fine detail. */
const SOFT_PIXELS_PER_MM = 0.55;
const BLUR_MARGIN_PX = 4;
/** Room for the shadow before and after the frame, along the image's axes. */
const SHADOW_MARGIN_MM = { before: new Vector3(3, 5, 0), after: new Vector3(3, 16, 0) };
/** A lock has a sharp edge against the skin, but merges with a fringe. */
const LOCK_SIGMA_MM = { onSkin: 0.9, inFringe: 2.5 };
const SHADOW_ABSORPTION: Rgb = [0.82, 0.92, 0.95];
const CRYSTAL_SHADOW_OPACITY = 0.45;

/** Returns a target at the photo's resolution, and a coarse one that also covers the shadow. */
function createTargets(
  scene: Scene,
  parts: readonly FramePart[],
  photoCamera: FrameCamera,
  facePoints: readonly Vector3[],
  ears: readonly Ear[],
): Target[] {
  const { photo, head } = scene;
  const bounds = computeImageBounds(parts, photoCamera).expandByScalar(BLUR_MARGIN_PX);
  const sharpGrid = createRegionViewport(head, getEnclosingRegion(bounds, photo));
  bounds.min.addScaledVector(SHADOW_MARGIN_MM.before, -photoCamera.pixelsPerMm);
  bounds.max.addScaledVector(SHADOW_MARGIN_MM.after, photoCamera.pixelsPerMm);
  const softGrid = createRegionViewport(
    head,
    getEnclosingRegion(bounds, photo),
    SOFT_PIXELS_PER_MM,
  );
  const fringe = hasFringe(scene) ? findUpperFaceCover(scene, softGrid) : undefined;
  const getHairOpacity = fringe && createHairOcclusion(scene, photoCamera, softGrid, fringe);
  const locks = findSideLocks(scene, photoCamera, facePoints);
  const lockSigmaMm = fringe ? LOCK_SIGMA_MM.inFringe : LOCK_SIGMA_MM.onSkin;
  return [sharpGrid, softGrid].map((grid) => {
    const camera = transformCamera(photoCamera, getPhotoToGrid(grid));
    const occluders = {
      cover: fringe ? resamplePlane(fringe, softGrid, grid) : createPlane(grid),
      getHairOpacity,
      sideLocks:
        locks.length > 0 ? drawSideLocks(grid, locks, lockSigmaMm * camera.pixelsPerMm) : undefined,
      headDepth: renderHeadDepth(grid, facePoints, camera),
      ears,
    };
    return { grid, camera, occluders };
  });
}

function renderParts(
  scene: Scene,
  appearance: Appearance,
  parts: readonly FramePart[],
  { camera, occluders }: Target,
  background: Image,
): Layer {
  const getVisibility = createVisibilityTest(scene, occluders, background, camera);
  return renderFrameLayer({
    ...appearance,
    parts,
    camera,
    lighting: scene.lighting,
    background,
    getVisibility,
  });
}

/** A lens varies only in opacity, and one colour is faster to composite than an image. */
function computeMeanColor({ color, alpha }: Layer): Rgb {
  const meanAlpha = Math.max(computeMean(alpha.data), Number.EPSILON);
  return createRgb((channelIndex) => computeMean(color.channels[channelIndex].data) / meanAlpha);
}

/**
 * Draws the frame on a bare face. Throws `RangeError` if it is not offered in `finishId`, and
 * `RenderError` if hair hides an eye.
 */
export function renderFrame(
  scene: Scene,
  lookId: FrameLookId,
  finishId: FinishId = FRAME_FINISH_IDS[lookId][0],
): void {
  if (!FRAME_FINISH_IDS[lookId].includes(finishId)) {
    throw new RangeError(`finishId=${finishId} is not a finish of lookId=${lookId}`);
  }
  assertEyesVisible(scene);
  const { photo, head, lighting } = scene;
  const style = FRAME_STYLES[lookId];
  const photoCamera = fitFrameCamera(head);
  const photoToFrame = photoCamera.frameToImage.clone().invert();
  const facePoints = head.imagePoints.map((point) => point.clone().applyMatrix4(photoToFrame));
  const ears = locateEars(scene, photoCamera, facePoints);
  const frame = buildFrame(
    style,
    ears.map((ear) => ear.restPoint),
  );

  const appearance = { style, finishId, environment: bakeEnvironment(lighting) };
  const [sharp, soft] = createTargets(scene, frame.body, photoCamera, facePoints, ears);
  const body = renderParts(scene, appearance, frame.body, sharp, readImage(photo, sharp.grid));
  const lenses = renderParts(scene, appearance, frame.lenses, soft, createImage(soft.grid));
  const coverage = resamplePlane(body.alpha, sharp.grid, soft.grid);
  const shadow = renderFrameShadow(
    coverage,
    soft.occluders.headDepth,
    soft.camera,
    lighting.lights[0].direction,
  );

  const shadowOpacity = FINISH_MATERIALS[finishId].kind === "crystal" ? CRYSTAL_SHADOW_OPACITY : 1;
  compositeShadow(photo, soft.grid, shadow, scaleRgb(SHADOW_ABSORPTION, shadowOpacity));
  compositeColor(photo, soft.grid, computeMeanColor(lenses), lenses.alpha);
  compositeLayer(photo, sharp.grid, blurSparseLayer(body, scene.blurSigmaPx), scene.grainSigma);
}
