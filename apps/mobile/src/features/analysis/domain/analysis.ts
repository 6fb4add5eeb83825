import { FACE_SHAPES, PHOTO_TIPS } from "@facewise/face";
import * as z from "zod";

const metricsSchema = z.object({
  lengthWidthRatio: z.number(),
  jawCheekRatio: z.number(),
  foreheadCheekRatio: z.number(),
  jawAngleDeg: z.number(),
});

/** A stored `FaceAnalysis`. Its own metrics are the calibrated scores. */
export const analysisSchema = metricsSchema.extend({
  schemaVersion: z.literal(1),
  id: z.uuid(),
  /** A file name in the `FileStore`. */
  photoPath: z.string(),
  createdAt: z.iso.datetime(),
  shape: z.enum(FACE_SHAPES),
  faceLength: z.number(),
  cheekWidth: z.number(),
  jawWidth: z.number(),
  foreheadWidth: z.number(),
  measuredMetrics: metricsSchema,
  yawDeg: z.number(),
  rollDeg: z.number(),
  pitchDeg: z.number(),
  photoTips: z.array(z.enum(PHOTO_TIPS)).readonly(),
  imageWidth: z.number().positive(),
  imageHeight: z.number().positive(),
  /** Bounds of the outline in pixels, so that a thumbnail needs no landmarks. */
  faceBounds: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number().positive(),
    height: z.number().positive(),
  }),
});

const pointSchema = z.tuple([z.number(), z.number(), z.number()]).readonly();
const lineSchema = z.tuple([pointSchema, pointSchema]).readonly();

export const overlaySchema = z.object({
  outline: z.array(pointSchema).readonly(),
  faceLength: lineSchema,
  foreheadWidth: lineSchema,
  cheekWidth: lineSchema,
  jawWidth: lineSchema,
  jawAngle: z.tuple([pointSchema, pointSchema, pointSchema]).readonly(),
});

export const landmarksSchema = z.object({
  schemaVersion: z.literal(1),
  points: z.array(pointSchema).readonly(),
  overlay: overlaySchema,
});

export type Analysis = z.infer<typeof analysisSchema>;
export type Landmarks = z.infer<typeof landmarksSchema>;
