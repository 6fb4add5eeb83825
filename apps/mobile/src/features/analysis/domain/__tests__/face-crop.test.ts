import fc from "fast-check";
import {
  computeFaceBounds,
  computeFaceCrop,
  exceedsImage,
  projectToView,
  type Rectangle,
} from "../face-crop";

fc.configureGlobal({ seed: 1, numRuns: 300 });

const TOLERANCE_PX = 1e-6;
const IMAGE_SIZE = { imageWidth: 800, imageHeight: 400 };

const marginArbitrary = fc.integer({ min: 0, max: 400 });
const faceBoundsArbitrary = fc
  .record({
    x: marginArbitrary,
    y: marginArbitrary,
    width: fc.integer({ min: 40, max: 500 }),
    lengthPercent: fc.integer({ min: 100, max: 180 }),
  })
  .map(({ lengthPercent, ...bounds }) => ({
    ...bounds,
    height: (bounds.width * lengthPercent) / 100,
  }));
const geometryArbitrary = fc
  .tuple(faceBoundsArbitrary, marginArbitrary, marginArbitrary)
  .map(([faceBounds, rightMargin, bottomMargin]) => ({
    faceBounds,
    imageWidth: faceBounds.x + faceBounds.width + rightMargin,
    imageHeight: faceBounds.y + faceBounds.height + bottomMargin,
  }));
const aspectRatioArbitrary = fc.integer({ min: 40, max: 250 }).map((percent) => percent / 100);
const framingArbitrary = fc.constantFrom("face", "measurement", "head", "aligned");

function containsRectangle(outer: Rectangle, inner: Rectangle) {
  const margins = [
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.width - (inner.x + inner.width),
    outer.y + outer.height - (inner.y + inner.height),
  ];
  return margins.every((margin) => margin >= -TOLERANCE_PX);
}

describe("computeFaceBounds", () => {
  it("scales each axis by its own image dimension", () => {
    const outline = [
      [0.5, 0.25, 0],
      [0.75, 0.5, 0],
      [0.25, 0.75, 0],
    ] as const;

    expect(computeFaceBounds(outline, IMAGE_SIZE)).toEqual({
      x: 200,
      y: 100,
      width: 400,
      height: 200,
    });
  });
});

describe("computeFaceCrop", () => {
  it("has the aspect ratio of the view", () => {
    fc.assert(
      fc.property(
        geometryArbitrary,
        aspectRatioArbitrary,
        framingArbitrary,
        (geometry, aspectRatio, framing) => {
          const crop = computeFaceCrop(geometry, aspectRatio, framing);

          expect(crop.width / crop.height).toBeCloseTo(aspectRatio, 6);
        },
      ),
    );
  });

  it("contains the whole face", () => {
    fc.assert(
      fc.property(
        geometryArbitrary,
        aspectRatioArbitrary,
        framingArbitrary,
        (geometry, aspectRatio, framing) => {
          const crop = computeFaceCrop(geometry, aspectRatio, framing);

          expect(containsRectangle(crop, geometry.faceBounds)).toBe(true);
        },
      ),
    );
  });

  it("stays inside the image wherever a small face lies", () => {
    const image = { x: 0, y: 0, width: 800, height: 400 };

    fc.assert(
      fc.property(fc.nat(700), fc.nat(270), aspectRatioArbitrary, (x, y, aspectRatio) => {
        const geometry = { ...IMAGE_SIZE, faceBounds: { x, y, width: 100, height: 130 } };

        expect(containsRectangle(image, computeFaceCrop(geometry, aspectRatio, "head"))).toBe(true);
      }),
    );
  });

  it("leaves more room above the face than below it", () => {
    const faceBounds = { x: 350, y: 150, width: 80, height: 100 };

    const crop = computeFaceCrop({ ...IMAGE_SIZE, faceBounds }, 1, "head");

    expect(crop.y + crop.height / 2).toBeLessThan(faceBounds.y + faceBounds.height / 2);
  });

  it("centres an image that is narrower than the crop", () => {
    const faceBounds = { x: 0, y: 100, width: 300, height: 400 };

    const crop = computeFaceCrop({ faceBounds, imageWidth: 400, imageHeight: 800 }, 2, "face");

    expect(crop.x + crop.width / 2).toBeCloseTo(200);
  });

  it("gives any two faces the same height and centre with the aligned framing", () => {
    fc.assert(
      fc.property(geometryArbitrary, geometryArbitrary, (...geometries) => {
        const [first, second] = geometries.map((geometry) => {
          const { x, y, width, height } = geometry.faceBounds;
          const crop = computeFaceCrop(geometry, 0.6, "aligned");
          return [x + width / 2 - crop.x, y - crop.y, height].map((length) => length / crop.height);
        });

        expect(first).toEqual(second.map((fraction) => expect.closeTo(fraction, 6)));
      }),
    );
  });
});

describe("exceedsImage", () => {
  it.each([
    [0, 0, false],
    [-0.4, 0.4, false],
    [-1, 0, true],
    [1, 0, true],
    [0, -1, true],
    [0, 1, true],
  ])("for an image-sized crop at (%d, %d) is %s", (x, y, expectedResult) => {
    expect(exceedsImage({ x, y, width: 800, height: 400 }, IMAGE_SIZE)).toBe(expectedResult);
  });
});

describe("projectToView", () => {
  const crop = { x: 200, y: 100, width: 200, height: 100 };

  it.each([
    [[0.25, 0.25, 0], { x: 0, y: 0 }],
    [[0.5, 0.5, 0], { x: 300, y: 150 }],
  ] as const)("maps the crop's corner %j to the view's corner %j", (point, expectedPoint) => {
    expect(projectToView(point, IMAGE_SIZE, crop, 300)).toEqual(expectedPoint);
  });
});
