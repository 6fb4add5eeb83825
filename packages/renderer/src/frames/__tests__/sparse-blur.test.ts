import { expect, it } from "vitest";
import { blurLayer } from "../../image/blur";
import { createImage } from "../../image/image";
import { createPlane } from "../../image/plane";
import { blurSparseLayer } from "../sparse-blur";

it("equals the separable blur", () => {
  const size = { width: 5, height: 4 };
  const layer = { color: createImage(size), alpha: createPlane(size) };
  layer.alpha.data.set([1, 0.5], 6);

  const { alpha } = blurSparseLayer(layer, 0.6);

  const expected = [...blurLayer(layer, 0.6).alpha.data];
  expect([...alpha.data]).toEqual(expected.map((value) => expect.closeTo(value, 5)));
});
