import { expect, it } from "vitest";
import type { Cell } from "../segmentation/cell-graph";
import { createDiffusion } from "../segmentation/diffusion";
import { createLocalCues } from "../segmentation/local-cues";
import { measureMissedHairMm2 } from "../segmentation/missed-hair";
import { createResemblanceMeasure } from "../segmentation/resemblance";

const DARK = -2;
const LIGHT = 0;

function createCell(x: number, y: number, logLuminance: number): Cell {
  return {
    areaMm2: 100,
    x,
    y,
    faceX: x,
    faceY: y,
    faceDistanceMm: 10,
    lowerFaceFraction: 0,
    color: { logLuminance, redness: 0.1, yellowness: 0.1 },
    strands: { logContrast: -2, coherence: 0.5, verticality: 0.5 },
    texture: 0.3,
  };
}

it("diffuses a value to a similar neighbour and hardly to a different one", () => {
  const diffuse = createDiffusion({
    superpixels: { count: 3, labels: Int16Array.of(0, 1, 2) },
    cells: [createCell(0, 0, DARK), createCell(10, 0, DARK), createCell(20, 0, LIGHT)],
    borders: [
      { first: 0, second: 1, length: 1 },
      { first: 1, second: 2, length: 1 },
    ],
  });

  const [similar, , different] = diffuse(Float32Array.of(0, 1, 0));

  expect(similar).toBeGreaterThan(20 * different);
});

it("gives a higher resemblance to a cell that has the colour of the samples", () => {
  const cells = [createCell(0, 0, DARK), createCell(50, 0, DARK), createCell(100, 0, LIGHT)];

  const [, similar, different] = createResemblanceMeasure(cells)([1, 0, 0]);

  expect(similar).toBeGreaterThan(different + 3);
});

it("compares cells with the temples if the crown is cropped", () => {
  const cells = [createCell(85, 35, DARK), createCell(85, -100, DARK)];

  const cues = createLocalCues(cells, createResemblanceMeasure(cells), false);

  expect(cues.contrastExcess(cells[1])).toBeCloseTo(0);
});

it.each([
  [100, "the same strands", createCell(80, -160, DARK)],
  [0, "another colour", createCell(80, -160, LIGHT)],
  [
    0,
    "no strands",
    { ...createCell(80, -160, DARK), strands: { logContrast: -2, coherence: 0.1, verticality: 0 } },
  ],
])(
  "measures %i mm² of missed hair on clothing with %s below a lock",
  (expected, _, clothingCell) => {
    const graph = {
      cells: [createCell(80, -150, DARK), clothingCell],
      borders: [{ first: 0, second: 1, length: 1 }],
    };

    expect(measureMissedHairMm2(graph, { hair: [1, 0], clothing: [0, 1] })).toBe(expected);
  },
);
