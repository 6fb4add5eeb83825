import { FRAME_FINISH_IDS, type FinishId, type FrameLookId } from "@facewise/contract";
import { Vector3 } from "three";
import { findUpperFaceCover } from "../hair/upper-face-cover";
import { blurLayer } from "../image/blur";
import { scaleRgb, type Rgb } from "../image/color";
import { compositeLayer, compositeShadow, type Layer } from "../image/compositor";
import { createImage, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { createPlane, type Plane } from "../image/plane";
import { resamplePlane, type Grid } from "../image/resample";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, getPhotoToGrid } from "../scene/viewport";
import { locateEars, type Ear } from "./ears";
import { bakeEnvironment } from "./environment";
import { FINISH_MATERIALS } from "./finishes";
import { transformCamera, type FrameCamera } from "./frame-camera";
import { fitFrameCamera } from "./frame-fit";
import { renderFrameLayer } from "./frame-layer";
import { createVisibilityTest, renderHeadDepth } from "./frame-occlusion";
import { buildFrame, computeImageBounds, type FramePart } from "./frame-parts";
import { renderFrameShadow } from "./frame-shadow";
import { FRAME_STYLES, type FrameStyle } from "./frame-styles";
import { hasFringe } from "./fringe";

/** A frame placed on one face. */
interface Fitting {
  readonly style: FrameStyle;
  readonly finishId: FinishId;
  readonly environment: Plane;
  readonly ears: readonly Ear[];
}

/** A grid to draw on, with the camera and the occluders in its pixels. */
interface Target {
  readonly grid: Grid;
  readonly camera: FrameCamera;
  readonly headDepth: Plane;
  readonly cover: Plane;
}

/** Lenses and shadows have no fine detail. */
const SOFT_PIXELS_PER_MM = 0.7;
const BLUR_MARGIN_PX = 4;
/** Room for the shadow before and after the frame, along the image's axes. */
const SHADOW_MARGIN_MM = { before: new Vector3(3, 5, 0), after: new Vector3(3, 16, 0) };
const SHADOW_ABSORPTION: Rgb = [0.82, 0.92, 0.95];
const CRYSTAL_SHADOW_OPACITY = 0.45;

/** Returns a target at the photo's resolution, and a coarse one that also covers the shadow. */
function createTargets(
  scene: Scene,
  parts: readonly FramePart[],
  photoCamera: FrameCamera,
  facePoints: readonly Vector3[],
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
  return [sharpGrid, softGrid].map((grid) => {
    const camera = transformCamera(photoCamera, getPhotoToGrid(grid));
    const cover = fringe ? resamplePlane(fringe, softGrid, grid) : createPlane(grid);
    return { grid, camera, cover, headDepth: renderHeadDepth(grid, facePoints, camera) };
  });
}

function renderParts(
  scene: Scene,
  fitting: Fitting,
  parts: readonly FramePart[],
  target: Target,
  background: Image,
): Layer {
  const { camera, headDepth, cover } = target;
  const occluders = {
    headDepth,
    cover,
    background,
    ears: fitting.ears,
    pixelsPerMm: camera.pixelsPerMm,
  };
  const getVisibility = createVisibilityTest(scene, occluders);
  return renderFrameLayer({
    ...fitting,
    parts,
    camera,
    lighting: scene.lighting,
    background,
    getVisibility,
  });
}

/** Draws the frame on a bare face. Throws `RangeError` if it is not offered in `finishId`. */
export function renderFrame(
  scene: Scene,
  lookId: FrameLookId,
  finishId: FinishId = FRAME_FINISH_IDS[lookId][0],
): void {
  if (!FRAME_FINISH_IDS[lookId].includes(finishId)) {
    throw new RangeError(`finishId=${finishId} is not a finish of lookId=${lookId}`);
  }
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

  const fitting = { style, finishId, ears, environment: bakeEnvironment(lighting) };
  const [sharp, soft] = createTargets(scene, frame.body, photoCamera, facePoints);
  const body = renderParts(scene, fitting, frame.body, sharp, readImage(photo, sharp.grid));
  const lenses = renderParts(scene, fitting, frame.lenses, soft, createImage(soft.grid));
  const coverage = resamplePlane(body.alpha, sharp.grid, soft.grid);
  const shadow = renderFrameShadow(
    coverage,
    soft.headDepth,
    soft.camera,
    lighting.lights[0].direction,
  );

  const shadowOpacity = FINISH_MATERIALS[finishId].kind === "crystal" ? CRYSTAL_SHADOW_OPACITY : 1;
  compositeShadow(photo, soft.grid, shadow, scaleRgb(SHADOW_ABSORPTION, shadowOpacity));
  compositeLayer(photo, soft.grid, lenses);
  compositeLayer(photo, sharp.grid, blurLayer(body, scene.blurSigmaPx), scene.grainSigma);
}
