const appConfig = require("../../apps/mobile/metro.config.js");

// A debug build requests index.js from Metro's project root.
module.exports = { ...appConfig, projectRoot: __dirname };
