import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import appConfig from "../../apps/mobile/app.json";
import {
  APP_DIRECTORY,
  WORKSPACE_DIRECTORY,
  type AutolinkingEntry,
  type BuildOutput,
  type Platform,
} from "./build-steps";
import type { BundleReport } from "./bundle-checks";

/** Matches up to the innermost package, so a nested copy counts as another package. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NATIVE_CODE_PATTERN = /^(android|ios)$|\.podspec$/;
const REACT_NATIVE_DIRECTORY = "node_modules/react-native";

const NATIVE_ENTRY_POINTS: Record<Platform, { filePath: string; namePattern: RegExp }> = {
  android: {
    filePath: "android/app/src/main/java/app/facewise/MainActivity.kt",
    namePattern: /getMainComponentName\(\): String = "(.+)"/,
  },
  ios: { filePath: "ios/Facewise/SceneDelegate.swift", namePattern: /withModuleName: "(.+)"/ },
};

export function createBundleReport(
  platform: Platform,
  output: BuildOutput,
  autolinkingEntries: readonly AutolinkingEntry[],
): BundleReport {
  const modulePaths = readModulePaths(output.sourceMapPath);
  const fontPaths = listFiles(path.join(APP_DIRECTORY, "assets/fonts")).filter((filePath) =>
    filePath.endsWith(".ttf"),
  );
  const assetPaths = [...listFiles(output.assetDirectory), ...fontPaths];

  return {
    modulePaths,
    nativePackageDirectories: findNativePackageDirectories(modulePaths),
    autolinkedPackageDirectories: autolinkingEntries
      .filter((entry) => entry.platforms[platform])
      .map((entry) => toWorkspacePath(entry.root)),
    registeredComponentName: appConfig.name,
    nativeComponentName: readNativeComponentName(platform),
    bytecodeBytes: statSync(output.bytecodePath).size,
    assetBytes: assetPaths.reduce((sum, assetPath) => sum + statSync(assetPath).size, 0),
    assetPaths: assetPaths.map(toWorkspacePath),
  };
}

/** Metro writes an index map with one section per module. */
function readModulePaths(sourceMapPath: string): string[] {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as {
    sections: { map: { sources: string[] } }[];
  };
  return sections.flatMap((section) => section.map.sources).map(toWorkspacePath);
}

/** Returns the packages of `modulePaths` that have native code, except React Native itself. */
export function findNativePackageDirectories(modulePaths: readonly string[]): string[] {
  const directories = new Set(
    modulePaths.flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []),
  );
  directories.delete(REACT_NATIVE_DIRECTORY);
  return [...directories].filter(hasNativeCode);
}

function hasNativeCode(packageDirectory: string): boolean {
  const entryNames = readdirSync(path.join(WORKSPACE_DIRECTORY, packageDirectory));
  return entryNames.some((entryName) => NATIVE_CODE_PATTERN.test(entryName));
}

function readNativeComponentName(platform: Platform): string | undefined {
  const { filePath, namePattern } = NATIVE_ENTRY_POINTS[platform];
  return namePattern.exec(readFileSync(path.join(APP_DIRECTORY, filePath), "utf8"))?.[1];
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function toWorkspacePath(absolutePath: string): string {
  return path.relative(WORKSPACE_DIRECTORY, absolutePath).replaceAll(path.sep, "/");
}
