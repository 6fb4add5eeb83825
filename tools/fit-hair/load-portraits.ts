import { readFile } from "node:fs/promises";
import {
  buildCellGraph,
  listMembers,
  loadSceneModels,
  measureStrandField,
  readBust,
  readScene,
  type CellGraph,
  type Resolution,
  type Scene,
} from "@facewise/renderer/hair-fitting";
import sharp from "sharp";

export const LABELS_SUFFIX = ".labels.png";
/** Class indices, which are also the channels of a label image. */
export const [HAIR, SKIN, CLOTHING] = [0, 1, 2];
const CLASSES = [HAIR, SKIN, CLOTHING];
const MIN_LABEL_LEVEL = 128;
const MM2_PER_CM2 = 100;

export interface LabelledGraph extends CellGraph {
  /** The labelled area by class index and cell index. */
  readonly areasCm2: readonly Float32Array[];
}

export interface Portrait {
  readonly fine: LabelledGraph;
  readonly coarse: LabelledGraph;
}

async function readLabelledGraph(
  scene: Scene,
  labelsPath: string,
  resolution: Resolution,
): Promise<LabelledGraph> {
  const bust = await readBust(scene, resolution);
  const graph = buildCellGraph(bust, measureStrandField(scene, bust, bust.personMask));
  const labels = await sharp(labelsPath)
    .extract(bust.region)
    .resize(bust.width, bust.height, { fit: "fill", kernel: "nearest" })
    .removeAlpha()
    .raw()
    .toBuffer();
  const pixelsPerCm2 = MM2_PER_CM2 * bust.head.pixelsPerMm ** 2;
  const members = listMembers(graph.superpixels);
  const areasCm2 = CLASSES.map((classIndex) => {
    const isInClass = (index: number) =>
      labels[index * CLASSES.length + classIndex] >= MIN_LABEL_LEVEL;
    return Float32Array.from(members, (indices) => indices.filter(isInClass).length / pixelsPerCm2);
  });
  return { ...graph, areasCm2 };
}

/** Throws if a photo has no single face or differs in size from its label image. */
export async function loadPortraits(labelsPaths: readonly string[]): Promise<Portrait[]> {
  const models = await loadSceneModels();
  const portraits: Portrait[] = [];
  for (const labelsPath of labelsPaths) {
    const photoPath = labelsPath.replace(LABELS_SUFFIX, ".jpg");
    const scene = await readScene(await readFile(photoPath), models).catch((cause: unknown) => {
      throw new Error(`${photoPath} is not a portrait`, { cause });
    });
    const { width, height } = await sharp(labelsPath).metadata();
    if (width !== scene.photo.width || height !== scene.photo.height) {
      throw new RangeError(
        `${labelsPath} is ${width}x${height}; expected ${scene.photo.width}x${scene.photo.height}`,
      );
    }
    portraits.push({
      fine: await readLabelledGraph(scene, labelsPath, "fine"),
      coarse: await readLabelledGraph(scene, labelsPath, "coarse"),
    });
  }
  return portraits;
}
