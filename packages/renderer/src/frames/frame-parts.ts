/** Assembles a frame in frame space, with its surface patterns baked into the vertices. */
import { Box2, Box3, Vector2, Vector3, type BufferGeometry } from "three";
import { sampleNoise2D, sampleNoise3D } from "../math/noise";
import { lerp, smoothstep } from "../math/scalar";
import { buildAcetateFront, buildRivet } from "./acetate-parts";
import type { FrameCamera } from "./frame-camera";
import type { FrameStyle } from "./frame-styles";
import { bendToFront } from "./front-surface";
import { parsePath } from "./outline";
import { loftRings, sweepOutline } from "./sweep";
import { buildTemple } from "./temple";
import { buildNosePad, buildWireParts } from "./wire-parts";

export type Surface = "acetate" | "metal" | "lens" | "mountedLensEdge" | "bareLensEdge" | "nosePad";

export interface FramePart {
  readonly surface: Surface;
  readonly positions: Float32Array;
  readonly normals: Float32Array;
  readonly indices: Uint32Array;
  /** Per vertex, the weight of the dark patches of mottled acetate. */
  readonly patchWeights: Float32Array;
  /** Per vertex in [-1, 1], how much brighter or darker the room that it mirrors is. */
  readonly glints: Float32Array;
}

const LENS_RING_SCALES = [1, 0.5, 0.001];
const LENS_HALF_THICKNESS_MM = 0.7;
const LENS_EDGE_HALF_WIDTH_MM = 0.5;

const PATCH_CYCLES_PER_MM = 0.085;
const FLECK_CYCLES_PER_MM = 0.3;
const FLECK_WEIGHT = 0.22;
/** Patches are drawn out diagonally when the sheet is pressed. */
const PATCH_SHEAR = 0.5;
const PATCH_NOISE_EDGES = { none: -0.85, full: 0.15 };
const GLINT_CYCLES_PER_MM = 0.03;
const SPARKLE_CYCLES_PER_MM = 0.11;
const SPARKLE_WEIGHT = 0.42;

/** Two octaves of noise, of which the finer also warps the coarser. */
function computePatchWeight(x: number, y: number, z: number): number {
  const fleck =
    FLECK_WEIGHT * sampleNoise2D((x + z) * FLECK_CYCLES_PER_MM, y * FLECK_CYCLES_PER_MM);
  const patch = sampleNoise3D(
    (x + PATCH_SHEAR * y) * PATCH_CYCLES_PER_MM + fleck / 2,
    y * PATCH_CYCLES_PER_MM,
    z * PATCH_CYCLES_PER_MM,
  );
  return smoothstep(PATCH_NOISE_EDGES.none, PATCH_NOISE_EDGES.full, patch + fleck);
}

function computeGlint(x: number, y: number): number {
  const glint = sampleNoise2D(x * GLINT_CYCLES_PER_MM, y * GLINT_CYCLES_PER_MM);
  const sparkle = sampleNoise2D(x * SPARKLE_CYCLES_PER_MM, y * SPARKLE_CYCLES_PER_MM);
  return lerp(glint, sparkle, SPARKLE_WEIGHT);
}

/** Returns the part whose x has the given `sign` from `geometry`, which has x >= 0. */
function createPart(surface: Surface, geometry: BufferGeometry, sign: number): FramePart {
  const positions = new Float32Array(geometry.attributes.position.array);
  const normals = new Float32Array(geometry.attributes.normal.array);
  const patchWeights = new Float32Array(positions.length / 3);
  const glints = new Float32Array(patchWeights.length);
  for (let vertex = 0; vertex < glints.length; vertex++) {
    positions[vertex * 3] *= sign;
    normals[vertex * 3] *= sign;
    const x = positions[vertex * 3];
    const y = positions[vertex * 3 + 1];
    const z = positions[vertex * 3 + 2];
    if (surface === "acetate") patchWeights[vertex] = computePatchWeight(x, y, z);
    glints[vertex] = computeGlint(x, y + z);
  }
  const indices = new Uint32Array(geometry.index?.array ?? []);
  return { surface, positions, normals, indices, patchWeights, glints };
}

function buildLens(outline: Vector2[]): BufferGeometry {
  const center = new Box2().setFromPoints(outline).getCenter(new Vector2());
  const rings = LENS_RING_SCALES.map((scale) =>
    outline.map((point) => new Vector3(...center.clone().lerp(point, scale).toArray(), 0)),
  );
  return loftRings(rings);
}

function buildFront(style: FrameStyle): FramePart[] {
  const { acetate, wire } = style;
  const lens = parsePath(style.lensPath);
  const parts: FramePart[] = [];
  function addPair(surface: Surface, geometry: BufferGeometry): void {
    bendToFront(geometry);
    parts.push(createPart(surface, geometry, -1), createPart(surface, geometry, 1));
  }

  addPair("lens", buildLens(lens));
  addPair(
    wire?.rimRadiusMm === 0 ? "bareLensEdge" : "mountedLensEdge",
    sweepOutline(
      lens,
      LENS_HALF_THICKNESS_MM,
      (wire?.rimRadiusMm ?? 0) + LENS_EDGE_HALF_WIDTH_MM,
    ).translate(0, 0, -LENS_HALF_THICKNESS_MM),
  );
  if (acetate) addPair("acetate", buildAcetateFront(acetate, lens));
  if (acetate?.hasRivets) addPair("metal", buildRivet(style.hingeMm));
  if (wire) {
    for (const geometry of buildWireParts(style, wire, lens)) addPair("metal", geometry);
    addPair("nosePad", buildNosePad(lens));
  }
  return parts;
}

const frontByStyle = new WeakMap<FrameStyle, FramePart[]>();

interface Frame {
  /** Drawn in a pass of their own, because the body shows through them. */
  readonly lenses: readonly FramePart[];
  readonly body: readonly FramePart[];
}

/** Builds the frame with a temple to each of the frame-space `ears`. */
export function buildFrame(style: FrameStyle, ears: readonly Vector3[]): Frame {
  const front = frontByStyle.get(style) ?? buildFront(style);
  frontByStyle.set(style, front);
  const templeSurface = style.acetate ? "acetate" : "metal";
  const temples = ears.map((ear) =>
    createPart(templeSurface, buildTemple(style, ear), Math.sign(ear.x)),
  );
  return {
    lenses: front.filter((part) => part.surface === "lens"),
    body: [...front.filter((part) => part.surface !== "lens"), ...temples],
  };
}

export function computeImageBounds(parts: readonly FramePart[], camera: FrameCamera): Box3 {
  const bounds = new Box3();
  const point = new Vector3();
  for (const { positions } of parts) {
    for (let offset = 0; offset < positions.length; offset += 3) {
      point.set(positions[offset], positions[offset + 1], positions[offset + 2]);
      bounds.expandByPoint(point.applyMatrix4(camera.frameToImage));
    }
  }
  return bounds;
}
