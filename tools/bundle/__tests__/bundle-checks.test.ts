import { describe, expect, it } from "vitest";
import { findBundleErrors } from "../bundle-checks";
import { findNativePackageDirectories } from "../bundle-report";

const VALID_REPORT = {
  modulePaths: ["apps/mobile/index.js", "node_modules/react/index.js"],
  nativePackageDirectories: ["node_modules/react-native-svg"],
  autolinkedPackageDirectories: ["node_modules/react-native-svg"],
  registeredComponentName: "Facewise",
  nativeComponentName: "Facewise",
  bytecodeBytes: 5_000_000,
  assetBytes: 8_000_000,
  assetPaths: ["detector.tflite", "mesh.tflite", "font.ttf"],
};

function findErrorsWithModule(modulePath) {
  return findBundleErrors({
    ...VALID_REPORT,
    modulePaths: [...VALID_REPORT.modulePaths, modulePath],
  });
}

describe("findBundleErrors", () => {
  it("accepts a bundle at both size limits", () => {
    expect(findBundleErrors(VALID_REPORT)).toEqual([]);
  });

  it.each([
    "dev/fake-billing.ts",
    "apps/mobile/test/fake-face-landmarker.ts",
    "packages/face/test/index.ts",
    "apps/mobile/src/platform/__tests__/photos.test.ts",
  ])("rejects the module %s", (modulePath) => {
    expect(findErrorsWithModule(modulePath)).toEqual([expect.stringContaining(modulePath)]);
  });

  it("accepts a test directory inside a library", () => {
    expect(findErrorsWithModule("node_modules/library/test/index.js")).toEqual([]);
  });

  it("rejects a second copy of React", () => {
    expect(findErrorsWithModule("apps/mobile/node_modules/react/index.js")).toEqual([
      expect.stringContaining("2 copies of React"),
    ]);
  });

  it.each([
    [{ autolinkedPackageDirectories: [] }, "react-native-svg is bundled but not autolinked"],
    [{ nativeComponentName: "Other" }, 'the native project starts "Other"'],
    [{ bytecodeBytes: 5_000_001 }, "Bytecode of 5000001 bytes"],
    [{ assetBytes: 8_000_001 }, "Assets of 8000001 bytes"],
    [{ assetPaths: [] }, "0 .tflite files"],
  ])("rejects %j", (overrides, expectedMessage) => {
    expect(findBundleErrors({ ...VALID_REPORT, ...overrides })).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });
});

describe("findNativePackageDirectories", () => {
  it("returns each library that has native code once", () => {
    const directories = findNativePackageDirectories([
      "apps/mobile/index.js",
      "node_modules/zod/index.js",
      "node_modules/react-native/index.js",
      "node_modules/@bam.tech/react-native-image-resizer/src/index.tsx",
      "node_modules/@bam.tech/react-native-image-resizer/src/types.ts",
    ]);

    expect(directories).toEqual(["node_modules/@bam.tech/react-native-image-resizer"]);
  });
});
