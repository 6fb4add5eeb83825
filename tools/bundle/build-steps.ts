/** Runs the JavaScript steps of a native release build, with the flags that Gradle and Xcode use. */
import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";
import path from "node:path";

export const PLATFORMS = ["android", "ios"] as const;
export type Platform = (typeof PLATFORMS)[number];

export const WORKSPACE_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const APP_DIRECTORY = path.join(WORKSPACE_DIRECTORY, "apps/mobile");

const REACT_NATIVE_CLI_PATH = path.join(WORKSPACE_DIRECTORY, "node_modules/react-native/cli.js");
const HERMESC_DIRECTORY = path.join(WORKSPACE_DIRECTORY, "node_modules/hermes-compiler/hermesc");
const HERMESC_FILES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

/** These bundles are only inspected. Gradle and Xcode build their own, with the real values. */
const EXAMPLE_BUILD_CONFIG = {
  FACEWISE_SERVER_URL: "https://previews.example.com",
  FACEWISE_PRODUCT_ID: "com.example.weekly",
};

export interface AutolinkingEntry {
  readonly root: string;
  readonly platforms: Record<Platform, object | null>;
}

export interface BuildOutput {
  readonly sourceMapPath: string;
  readonly bytecodePath: string;
  readonly assetDirectory: string;
}

export function readAutolinkingEntries(): AutolinkingEntry[] {
  const config = JSON.parse(runReactNativeCommand("config", {})) as {
    dependencies: Record<string, AutolinkingEntry>;
  };
  return Object.values(config.dependencies);
}

/** Replaces build/`platform` with generated native code, the bundle, its assets and its bytecode. */
export function buildPlatform(platform: Platform): BuildOutput {
  const outputDirectory = path.join(WORKSPACE_DIRECTORY, "build", platform);
  const bundlePath = path.join(outputDirectory, "index.bundle");
  const output = {
    sourceMapPath: path.join(outputDirectory, "index.bundle.map"),
    bytecodePath: path.join(outputDirectory, "index.hbc"),
    assetDirectory: path.join(outputDirectory, "assets"),
  };

  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCommand("codegen", {
    path: APP_DIRECTORY,
    platform,
    outputPath: path.join(outputDirectory, "codegen"),
  });
  runReactNativeCommand("bundle", {
    platform,
    dev: "false",
    minify: "false",
    "entry-file": "index.js",
    "bundle-output": bundlePath,
    "sourcemap-output": output.sourceMapPath,
    "assets-dest": output.assetDirectory,
  });
  compileBytecode(bundlePath, output.bytecodePath);
  return output;
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescFile = HERMESC_FILES[process.platform];
  if (!hermescFile) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  const flags = [
    "-emit-binary",
    "-O",
    "-output-source-map",
    "-w",
    "-out",
    bytecodePath,
    bundlePath,
  ];
  execFileSync(path.join(HERMESC_DIRECTORY, hermescFile), flags, { stdio: "inherit" });
}

/** Returns the command's standard output. Throws when its exit code is not 0. */
function runReactNativeCommand(command: string, options: Record<string, string>): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, command, ...flags], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...EXAMPLE_BUILD_CONFIG },
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
}
