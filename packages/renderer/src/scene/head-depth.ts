/** Depth maps of the head, in the pixels of a viewport. Uncovered pixels hold `FAR_DEPTH`. */
import { SphereGeometry, Vector3 } from "three";
import type { Plane } from "../image/plane";
import { createMesh, rasterizeMesh } from "../raster/triangles";
import { FACE_TRIANGLES } from "./face-mesh";
import { getSkullPoint } from "./skull";
import type { Viewport } from "./viewport";

/** The skull mesh ends this far from the crown, below the ears. */
const SKULL_POLAR_EXTENT_RAD = (2 * Math.PI) / 3;

const sphere = new SphereGeometry(1, 48, 16, 0, 2 * Math.PI, 0, SKULL_POLAR_EXTENT_RAD);
const SKULL_POINTS = Array.from({ length: sphere.attributes.position.count }, (_, index) =>
  getSkullPoint(new Vector3().fromBufferAttribute(sphere.attributes.position, index)),
);
const SKULL_TRIANGLES = sphere.index?.array ?? [];

export function renderFaceDepth(viewport: Viewport): Plane {
  return rasterizeMesh(viewport, createMesh(viewport.head.imagePoints, FACE_TRIANGLES)).depth;
}

export function renderSkullDepth(viewport: Viewport): Plane {
  const points = SKULL_POINTS.map((point) => point.clone().applyMatrix4(viewport.head.headToImage));
  return rasterizeMesh(viewport, createMesh(points, SKULL_TRIANGLES)).depth;
}
