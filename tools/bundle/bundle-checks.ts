const MAX_BYTECODE_BYTES = 5_000_000;
const MAX_ASSET_BYTES = 8_000_000;
const FACE_MODEL_COUNT = 2;
const DEVELOPMENT_PATH_PATTERN = /^(dev|e2e|tools)\/|(^|\/)(test|__tests__)\//;
const REACT_ENTRY_PATTERN = /(^|\/)node_modules\/react\/index\.js$/;

/** Paths are relative to the workspace root and use forward slashes. */
export interface BundleReport {
  readonly modulePaths: readonly string[];
  /** The bundled packages that contain native code for either platform. */
  readonly nativePackageDirectories: readonly string[];
  readonly autolinkedPackageDirectories: readonly string[];
  readonly registeredComponentName: string;
  readonly nativeComponentName: string | undefined;
  readonly bytecodeBytes: number;
  /** Includes the fonts, which the native projects link themselves. */
  readonly assetBytes: number;
  readonly assetPaths: readonly string[];
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleErrors(report: BundleReport): string[] {
  return [...findModuleErrors(report), ...findLinkingErrors(report), ...findOutputErrors(report)];
}

function findModuleErrors({ modulePaths }: BundleReport): string[] {
  const errors = modulePaths
    .filter((path) => !path.includes("node_modules/") && DEVELOPMENT_PATH_PATTERN.test(path))
    .map((path) => `The bundle contains the development module ${path}`);

  const reactPaths = modulePaths.filter((path) => REACT_ENTRY_PATTERN.test(path));
  if (reactPaths.length !== 1) {
    errors.push(`The bundle contains ${reactPaths.length} copies of React, expected 1`);
  }
  return errors;
}

function findLinkingErrors(report: BundleReport): string[] {
  const errors = report.nativePackageDirectories
    .filter((directory) => !report.autolinkedPackageDirectories.includes(directory))
    .map((directory) => `${directory} is bundled but not autolinked`);

  const { registeredComponentName, nativeComponentName } = report;
  if (registeredComponentName !== nativeComponentName) {
    errors.push(
      `index.js registers "${registeredComponentName}", but the native project starts "${nativeComponentName}"`,
    );
  }
  return errors;
}

function findOutputErrors({ bytecodeBytes, assetBytes, assetPaths }: BundleReport): string[] {
  const errors = [];
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`Bytecode of ${bytecodeBytes} bytes exceeds ${MAX_BYTECODE_BYTES}`);
  }
  if (assetBytes > MAX_ASSET_BYTES) {
    errors.push(`Assets of ${assetBytes} bytes exceed ${MAX_ASSET_BYTES}`);
  }
  const modelCount = assetPaths.filter((path) => path.endsWith(".tflite")).length;
  if (modelCount !== FACE_MODEL_COUNT) {
    errors.push(`The assets contain ${modelCount} .tflite files, expected ${FACE_MODEL_COUNT}`);
  }
  return errors;
}
