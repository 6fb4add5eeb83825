import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { assertReleaseConfig } from "../build-config";

const APP_DIRECTORY = path.resolve(__dirname, "..");

function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath));
}

describe("assertReleaseConfig", () => {
  const VALID_CONFIG = { serverUrl: "https://example.com:8443", productId: "pro.weekly_1" };

  it("accepts an HTTPS origin and a product ID", () => {
    expect(() => assertReleaseConfig(VALID_CONFIG)).not.toThrow();
  });

  it.each(["", "example.com", "http://example.com", "https://example.com/"])(
    "rejects serverUrl %j",
    (serverUrl) => {
      expect(() => assertReleaseConfig({ ...VALID_CONFIG, serverUrl })).toThrow(
        "FACEWISE_SERVER_URL",
      );
    },
  );

  it.each(["", "Pro Weekly"])("rejects productId %j", (productId) => {
    expect(() => assertReleaseConfig({ ...VALID_CONFIG, productId })).toThrow(
      "FACEWISE_PRODUCT_ID",
    );
  });
});

describe("fonts", () => {
  const FONT_FILE_NAMES = readdirSync(path.join(APP_DIRECTORY, "assets/fonts")).filter((fileName) =>
    fileName.endsWith(".ttf"),
  );

  it.each(FONT_FILE_NAMES)("the Android project has a current copy of %s", (fileName) => {
    const copy = readAppFile(`android/app/src/main/assets/fonts/${fileName}`);

    expect(copy.equals(readAppFile(`assets/fonts/${fileName}`))).toBe(true);
  });

  it.each(FONT_FILE_NAMES)("the iOS project bundles and registers %s", (fileName) => {
    const project = readAppFile("ios/Facewise.xcodeproj/project.pbxproj").toString();
    const infoPlist = readAppFile("ios/Facewise/Info.plist").toString();

    expect(project).toContain(`${fileName} in Resources`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  });
});
