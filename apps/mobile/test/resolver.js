const resolveWithReanimated = require("react-native-reanimated/jest/resolver");

/**
 * Selects Reanimated's `react-native` entry point, as Metro does. Gesture Handler imports that
 * build directly, so with `main` Jest would transform and load Reanimated twice.
 */
function selectEntryPoint(manifest) {
  const isReanimated = manifest.name === "react-native-reanimated";
  return isReanimated ? { ...manifest, main: manifest["react-native"] } : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, { ...options, packageFilter: selectEntryPoint });
