import { FRAME_FINISH_IDS, type FinishId, type FrameLookId } from "@facewise/contract";
import { Vector3 } from "three";
import { blurPlane } from "../image/blur";
import { scaleRgb, type Rgb } from "../image/color";
import { compositeLayer, compositeShadow } from "../image/compositor";
import { mapChannels } from "../image/image";
import { readImage } from "../image/photo";
import type { Plane } from "../image/plane";
import { resizePlane, type Grid } from "../image/resample";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, getPhotoToGrid } from "../scene/viewport";
import { locateEars } from "./ears";
import { FINISH_MATERIALS } from "./finishes";
import { transformCamera, type FrameCamera } from "./frame-camera";
import { fitFrameCamera } from "./frame-fit";
import { renderFrameLayer } from "./frame-layer";
import { createVisibilityTest, renderHeadDepth } from "./frame-occlusion";
import { buildFrame, computeImageBounds, type FramePart } from "./frame-parts";
import { renderFrameShadow, SHADOW_PIXELS_PER_MM } from "./frame-shadow";
import { FRAME_STYLES } from "./frame-styles";

/** Room for the shadow around the frame, in image axes. */
const LEADING_MARGIN_MM = new Vector3(4, 7, 0);
const TRAILING_MARGIN_MM = new Vector3(4, 20, 0);
const SHADOW_ABSORPTION: Rgb = [0.82, 0.92, 0.95];
const CRYSTAL_SHADOW_OPACITY = 0.45;

function createFrameGrid(scene: Scene, parts: readonly FramePart[], camera: FrameCamera): Grid {
  const bounds = computeImageBounds(parts, camera);
  bounds.min.addScaledVector(LEADING_MARGIN_MM, -camera.pixelsPerMm);
  bounds.max.addScaledVector(TRAILING_MARGIN_MM, camera.pixelsPerMm);
  const region = getEnclosingRegion(bounds, scene.photo);
  return { width: region.width, height: region.height, region };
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
  const parts = buildFrame(
    style,
    ears.map((ear) => ear.restPoint),
  );

  const grid = createFrameGrid(scene, parts, photoCamera);
  const camera = transformCamera(photoCamera, getPhotoToGrid(grid));
  const headDepth = renderHeadDepth(grid, facePoints, camera);
  const background = readImage(photo, grid);
  const getVisibility = createVisibilityTest(scene, {
    grid,
    headDepth,
    background,
    ears,
    pixelsPerMm: camera.pixelsPerMm,
  });
  const layer = renderFrameLayer({
    style,
    finishId,
    parts,
    camera,
    lighting,
    background,
    getVisibility,
  });

  const shadowGrid = createRegionViewport(head, grid.region, SHADOW_PIXELS_PER_MM);
  const shadowCamera = transformCamera(photoCamera, getPhotoToGrid(shadowGrid));
  const shadow = renderFrameShadow(
    resizePlane(layer.alpha, shadowGrid),
    renderHeadDepth(shadowGrid, facePoints, shadowCamera),
    shadowCamera,
    lighting.lights[0].direction,
  );
  const opacity = FINISH_MATERIALS[finishId].kind === "crystal" ? CRYSTAL_SHADOW_OPACITY : 1;
  compositeShadow(photo, shadowGrid, shadow, scaleRgb(SHADOW_ABSORPTION, opacity));

  const blur = (plane: Plane) => blurPlane(plane, scene.blurSigmaPx);
  compositeLayer(
    photo,
    grid,
    { color: mapChannels(layer.color, blur), alpha: blur(layer.alpha) },
    scene.grainSigma,
  );
}
