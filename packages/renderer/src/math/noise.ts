/** Simplex noise in [-1, 1]. A peak and the next trough are about 0.7 units apart. */
import { createNoise2D, createNoise3D } from "simplex-noise";
import { createRandom } from "./random";

export const sampleNoise2D = createNoise2D(createRandom(2));
export const sampleNoise3D = createNoise3D(createRandom(3));
