/** Person segmentation of the head and shoulders with the selfie segmenter. */
import type { RunModel } from "@facewise/face";
import type { Photo } from "../image/photo";
import type { Plane } from "../image/plane";
import { resizePlane, type Grid } from "../image/resample";
import { readThumbnail } from "../image/thumbnail";
import type { Head } from "./head";
import { createViewport, type BoundsMm } from "./viewport";

export interface PersonMask {
  readonly grid: Grid;
  readonly probability: Plane;
}

const INPUT_SIZE = { width: 256, height: 256 };
const SAMPLES_PER_AXIS = 2;
const BUST_BOUNDS_MM: BoundsMm = { x: [-300, 300], y: [-440, 240], z: [-30, -30] };

export async function segmentPerson(
  photo: Photo,
  head: Head,
  runSegmenter: RunModel,
): Promise<PersonMask> {
  const { region } = createViewport({ photo, head }, BUST_BOUNDS_MM);
  const { width, height } = INPUT_SIZE;
  const grid = {
    width: Math.min(width, region.width),
    height: Math.min(height, region.height),
    region,
  };
  const image = readThumbnail(photo, grid, SAMPLES_PER_AXIS);
  const input = new Float32Array(width * height * 3);
  image.channels.forEach((channel, channelIndex) => {
    const { data } = resizePlane(channel, INPUT_SIZE);
    for (let index = 0; index < data.length; index++) input[index * 3 + channelIndex] = data[index];
  });
  const [data] = await runSegmenter(input);
  return { grid: { width, height, region }, probability: { width, height, data } };
}
