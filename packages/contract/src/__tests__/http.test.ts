import { describe, expect, it } from "vitest";
import { createPreviewRequestSchema, errorResponseSchema, previewJobResponseSchema } from "../http";

const QUOTA = { dailyLimit: 50, remainingCount: 0, resetsAt: "2030-06-16T00:00:00.000Z" };

describe("createPreviewRequestSchema", () => {
  const request = { lookId: "frame-aviator", utcOffsetMinutes: -300, photoBase64: "/9j/" };

  it.each([
    ["no receipt, which the server answers with 402", {}],
    ["an offset that the server clamps", { utcOffsetMinutes: 5000 }],
    ["a finish of the frame", { finishId: "gold" }],
    ["a long JWS", { receipt: { store: "apple", purchaseToken: "a".repeat(8000) } }],
  ])("accepts %s", (_name, fields) => {
    const body = { ...request, ...fields };

    expect(createPreviewRequestSchema.parse(body)).toEqual(body);
  });

  it.each([
    ["lookId", { lookId: "frame-monocle", finishId: "gold" }],
    ["lookId", { lookId: 7, finishId: "gold" }],
    ["finishId", { finishId: "honey" }],
    ["finishId", { lookId: "haircut-afro", finishId: "black" }],
    ["utcOffsetMinutes", { utcOffsetMinutes: "60" }],
    ["photoBase64", { photoBase64: "" }],
    ["receipt.store", { receipt: { store: "other", purchaseToken: "a" } }],
    ["receipt.purchaseToken", { receipt: { store: "google", purchaseToken: "" } }],
    ["receipt.purchaseToken", { receipt: { store: "apple", purchaseToken: "a".repeat(16_385) } }],
  ])("reports an invalid %s", (expectedPath, fields) => {
    const { error } = createPreviewRequestSchema.safeParse({ ...request, ...fields });

    expect(error.issues.map((issue) => issue.path.join("."))).toEqual([expectedPath]);
  });
});

describe("responses", () => {
  const job = { id: "3f0c8f0e-5d0b-4c8e-9a53-0d6f1f6f2b11", status: "queued", quota: QUOTA };

  it("ignores a field that a later server adds", () => {
    expect(previewJobResponseSchema.parse({ ...job, queuePosition: 3 })).toEqual(job);
  });

  it("refuses a job without its quota", () => {
    expect(previewJobResponseSchema.safeParse({ ...job, quota: undefined }).success).toBe(false);
  });

  it("keeps the quota of an error", () => {
    const body = { code: "daily_limit_reached", message: "Limit reached", quota: QUOTA };

    expect(errorResponseSchema.parse(body)).toEqual(body);
  });
});
