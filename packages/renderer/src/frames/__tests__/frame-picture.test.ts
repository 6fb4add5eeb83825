import sharp from "sharp";
import { expect, it } from "vitest";
import { renderFramePicture } from "../frame-picture";

it.each(["frame-oversized", "frame-rimless"] as const)(
  "%s fills the picture inside a transparent margin",
  async (lookId) => {
    const picture = await renderFramePicture(lookId, { width: 100, height: 50 });

    const { info } = await sharp(picture)
      .trim({ background: "transparent" })
      .toBuffer({ resolveWithObject: true });

    expect(info.width).toBeGreaterThan(75);
    expect(info.width).toBeLessThan(100);
    expect(info.height).toBeLessThan(50);
  },
);
