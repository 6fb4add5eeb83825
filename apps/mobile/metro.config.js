const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { readBuildConfig } = require("./build-config");

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.resolve(__dirname, "../..")],
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, "tflite"] },
  // Babel inlines these values, so a change must invalidate Metro's transform cache.
  cacheVersion: JSON.stringify(readBuildConfig()),
});
