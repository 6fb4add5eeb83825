import { expect, it } from "vitest";
import { parseRenderOptions } from "../options";

const parseOptions = (...args) =>
  parseRenderOptions([...args, "--output-directory", "out", "a.jpg"]);

it("expands --look all to the 24 looks", () => {
  expect(parseOptions("--look", "all").variants).toHaveLength(24);
});

it("applies --finish to frames only", () => {
  const { variants } = parseOptions("--look", "frame-oval,beard-goatee", "--finish", "gold");

  expect(variants).toEqual([
    { lookId: "frame-oval", finishId: "gold" },
    { lookId: "beard-goatee" },
  ]);
});

it("rejects an unknown look", () => {
  expect(() => parseOptions("--look", "frame-monocle")).toThrow('--look is "frame-monocle"');
});

it("rejects a finish in which the frame is not offered", () => {
  expect(() => parseOptions("--look", "frame-oval", "--finish", "clear")).toThrow(
    "--finish for frame-oval",
  );
});
