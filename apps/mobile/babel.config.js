const { assertReleaseConfig, readBuildConfig } = require("./build-config");

module.exports = (api) => {
  const buildConfig = readBuildConfig();
  if (api.env("production")) {
    assertReleaseConfig(buildConfig);
  }

  return {
    presets: ["module:@react-native/babel-preset"],
    plugins: [
      [
        "babel-plugin-transform-define",
        {
          "process.env.FACEWISE_SERVER_URL": buildConfig.serverUrl,
          "process.env.FACEWISE_PRODUCT_ID": buildConfig.productId,
        },
      ],
      // zod 4 uses `export * as`, which the preset does not transform.
      "@babel/plugin-transform-export-namespace-from",
      // The worklets plugin must be last.
      "react-native-worklets/plugin",
    ],
  };
};
