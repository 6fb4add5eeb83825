/** SLIC superpixels (Achanta et al. 2012): k-means over colour and position, seeded on a grid. */
import type { Image } from "./image";
import type { Plane } from "./plane";

export interface Superpixels {
  readonly count: number;
  /** Per pixel, the index of its superpixel, or `NO_SUPERPIXEL`. */
  readonly labels: Int16Array;
}

/** The border between the superpixels with the indices `first` and `second`. */
export interface Border {
  readonly first: number;
  readonly second: number;
  length: number;
}

export const NO_SUPERPIXEL = -1;

/** The sRGB distance that costs as much as the distance between two seeds. */
const COMPACTNESS = 0.13;
const ITERATION_COUNT = 2;
/** A centre holds red, green, blue, column, row and the pixel count. */
const CENTER_STRIDE = 6;

function computeCenters(image: Image, { labels, count }: Superpixels): Float32Array {
  const { width, height } = image;
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const centers = new Float32Array(count * CENTER_STRIDE);
  for (let row = 0; row < height; row++) {
    for (let column = 0, index = row * width; column < width; column++, index++) {
      if (labels[index] === NO_SUPERPIXEL) continue;
      const offset = labels[index] * CENTER_STRIDE;
      centers[offset] += red[index];
      centers[offset + 1] += green[index];
      centers[offset + 2] += blue[index];
      centers[offset + 3] += column;
      centers[offset + 4] += row;
      centers[offset + 5]++;
    }
  }
  // An empty centre becomes NaN, so it is never the nearest one.
  for (let offset = 0; offset < centers.length; offset += CENTER_STRIDE) {
    for (let field = 0; field < 5; field++) centers[offset + field] /= centers[offset + 5];
  }
  return centers;
}

/** Moves each pixel to the nearest of the four centres whose seeds surround it. */
function reassignPixels(image: Image, cells: Superpixels, sizePx: number, columnCount: number) {
  const { width, height } = image;
  const { labels } = cells;
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const centers = computeCenters(image, cells);
  const spatialWeight = (COMPACTNESS / sizePx) ** 2;
  for (let row = 0; row < height; row++) {
    const rowCell = ((row / sizePx + 0.5) | 0) * columnCount;
    for (let column = 0, index = row * width; column < width; column++, index++) {
      if (labels[index] === NO_SUPERPIXEL) continue;
      const firstCell = rowCell + ((column / sizePx + 0.5) | 0);
      let minCost = Infinity;
      for (let corner = 0; corner < 4; corner++) {
        const cell = firstCell + (corner & 1) + (corner >> 1) * columnCount;
        const offset = cell * CENTER_STRIDE;
        const cost =
          (centers[offset] - red[index]) ** 2 +
          (centers[offset + 1] - green[index]) ** 2 +
          (centers[offset + 2] - blue[index]) ** 2 +
          ((centers[offset + 3] - column) ** 2 + (centers[offset + 4] - row) ** 2) * spatialWeight;
        if (cost < minCost) {
          minCost = cost;
          labels[index] = cell;
        }
      }
    }
  }
}

/** Renumbers the superpixels without gaps, in the order of their first pixels. */
function removeEmpty({ labels, count: cellCount }: Superpixels): Superpixels {
  const newLabels = new Int16Array(cellCount).fill(NO_SUPERPIXEL);
  let count = 0;
  for (let index = 0; index < labels.length; index++) {
    const cell = labels[index];
    if (cell === NO_SUPERPIXEL) continue;
    if (newLabels[cell] === NO_SUPERPIXEL) newLabels[cell] = count++;
    labels[index] = newLabels[cell];
  }
  return { labels, count };
}

/** Divides the pixels at which `mask` exceeds 0.5 into superpixels about `sizePx` wide. */
export function computeSuperpixels(image: Image, mask: Plane, sizePx: number): Superpixels {
  const { width, height } = image;
  // A border of empty cells gives every pixel four cells around it.
  const columnCount = Math.ceil(width / sizePx) + 2;
  const rowCount = Math.ceil(height / sizePx) + 2;
  const labels = new Int16Array(width * height).fill(NO_SUPERPIXEL);
  for (let row = 0; row < height; row++) {
    const rowCell = (((row / sizePx) | 0) + 1) * columnCount + 1;
    for (let column = 0, index = row * width; column < width; column++, index++) {
      if (mask.data[index] > 0.5) labels[index] = rowCell + ((column / sizePx) | 0);
    }
  }
  const cells = { labels, count: columnCount * rowCount };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    reassignPixels(image, cells, sizePx, columnCount);
  }
  return removeEmpty(cells);
}

/** Returns the pixel indices of each superpixel. */
export function listMembers({ labels, count }: Superpixels): Int32Array[] {
  const starts = new Int32Array(count + 1);
  for (let index = 0; index < labels.length; index++) {
    if (labels[index] !== NO_SUPERPIXEL) starts[labels[index] + 1]++;
  }
  for (let label = 0; label < count; label++) starts[label + 1] += starts[label];
  const indices = new Int32Array(starts[count]);
  const ends = starts.slice(0, count);
  for (let index = 0; index < labels.length; index++) {
    if (labels[index] !== NO_SUPERPIXEL) indices[ends[labels[index]]++] = index;
  }
  return Array.from(ends, (end, label) => indices.subarray(starts[label], end));
}

/** Returns each pair of adjacent superpixels once, with the length of its border in pixels. */
export function findBorders({ labels, count }: Superpixels, width: number): Border[] {
  const bordersByFirst = Array.from({ length: count }, (): Border[] => []);
  const addContact = (first: number, second: number) => {
    if (first === NO_SUPERPIXEL) return;
    const border = bordersByFirst[first].find((candidate) => candidate.second === second);
    if (border) border.length++;
    else bordersByFirst[first].push({ first, second, length: 1 });
  };
  for (let rowOffset = 0; rowOffset < labels.length; rowOffset += width) {
    for (let index = rowOffset; index < rowOffset + width; index++) {
      const label = labels[index];
      const left = index > rowOffset ? labels[index - 1] : label;
      const above = rowOffset > 0 ? labels[index - width] : label;
      if (left !== label) addContact(Math.min(label, left), Math.max(label, left));
      if (above !== label) addContact(Math.min(label, above), Math.max(label, above));
    }
  }
  return bordersByFirst.flat();
}
