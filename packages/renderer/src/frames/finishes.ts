import type { FinishId } from "@facewise/contract";
import type { Rgb } from "../image/color";

/** All colours in this file are linear. */
export interface AcetateMaterial {
  readonly kind: "acetate";
  readonly albedo: Rgb;
  /** Albedo of the dark patches of a mottled sheet. */
  readonly patchAlbedo?: Rgb;
  /** Exponent of the weight of the patches. Either they or the base must contrast with any skin. */
  readonly patchSparseness?: number;
  /** Fraction of the diffuse light that comes from behind the frame. */
  readonly translucency: number;
}

export interface CrystalMaterial {
  readonly kind: "crystal";
  readonly transmittance: Rgb;
}

export interface MetalMaterial {
  readonly kind: "metal";
  readonly reflectance: Rgb;
}

export type FinishMaterial = AcetateMaterial | CrystalMaterial | MetalMaterial;
export type MetalFinishId = Extract<FinishId, "gold" | "silver" | "gunmetal">;

export const FINISH_MATERIALS: Readonly<Record<FinishId, FinishMaterial>> = {
  black: { kind: "acetate", albedo: [0.003, 0.003, 0.0035], translucency: 0 },
  tortoiseshell: {
    kind: "acetate",
    albedo: [0.48, 0.16, 0.015],
    patchAlbedo: [0.005, 0.003, 0.002],
    translucency: 0.1,
  },
  honey: {
    kind: "acetate",
    albedo: [0.85, 0.39, 0.04],
    patchAlbedo: [0.13, 0.032, 0.003],
    patchSparseness: 2.6,
    translucency: 0.15,
  },
  clear: { kind: "crystal", transmittance: [0.9, 0.91, 0.93] },
  navy: { kind: "acetate", albedo: [0.006, 0.021, 0.075], translucency: 0.2 },
  burgundy: { kind: "acetate", albedo: [0.125, 0.004, 0.015], translucency: 0.25 },
  gold: { kind: "metal", reflectance: [1, 0.65, 0.32] },
  silver: { kind: "metal", reflectance: [0.7, 0.71, 0.73] },
  gunmetal: { kind: "metal", reflectance: [0.26, 0.26, 0.28] },
};
