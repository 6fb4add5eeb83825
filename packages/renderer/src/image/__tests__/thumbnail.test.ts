import { expect, it } from "vitest";
import { readImage } from "../photo";
import { readThumbnail } from "../thumbnail";

it("equals readImage if the samples cover every pixel of the region", () => {
  const data = Uint8ClampedArray.from({ length: 6 * 6 * 4 }, (_, index) => (index * 37) % 256);
  const photo = { width: 6, height: 6, data };
  const grid = { width: 2, height: 2, region: { left: 1, top: 2, width: 4, height: 4 } };

  const { channels } = readThumbnail(photo, grid, 2);

  const expected = readImage(photo, grid).channels.flatMap((channel) => [...channel.data]);
  expect(channels.flatMap((channel) => [...channel.data])).toEqual(
    expected.map((value) => expect.closeTo(value, 5)),
  );
});
