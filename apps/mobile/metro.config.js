const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.resolve(__dirname, "../..")],
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, "tflite"] },
});
