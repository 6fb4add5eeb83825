export const META_COPYRIGHT_HOLDER = "Meta Platforms, Inc. and affiliates.";

/** Packages that Babel and Metro insert into every bundle. */
export const INJECTED_PACKAGES = ["@babel/runtime", "@react-native/js-polyfills", "metro-runtime"];

/**
 * The dependencies that run on the phone, for packages whose `dependencies` field also lists build
 * tools, type declarations or code for entry points that the app does not import.
 */
export const RUNTIME_DEPENDENCIES: Record<string, readonly string[]> = {
  "@facewise/face": [],
  "@react-native-async-storage/async-storage": [],
  "@react-navigation/bottom-tabs": ["@react-navigation/elements", "color"],
  "@react-navigation/native-stack": ["@react-navigation/elements", "color"],
  invariant: [],
  promise: [],
  "react-native": [
    "@react-native/asset-utils",
    "@react-native/normalize-colors",
    "@react-native/virtualized-lists",
    "base64-js",
    "invariant",
    "memoize-one",
    "nullthrows",
    "promise",
    "regenerator-runtime",
    "scheduler",
    "stacktrace-parser",
    "whatwg-fetch",
  ],
  "react-native-actions-sheet": [],
  "react-native-bootsplash": ["react-native-is-edge-to-edge"],
  "react-native-gesture-handler": ["invariant"],
  "react-native-reanimated": ["react-native-is-edge-to-edge"],
  "react-native-svg": [],
  "react-native-worklets": [],
  "stacktrace-parser": [],
};

/** Copyright holders of the packages that are published without a licence file. */
export const COPYRIGHT_HOLDERS: Record<string, string> = {
  "@react-native-async-storage/async-storage": "Facebook, Inc. and its affiliates.",
  "@react-native/asset-utils": META_COPYRIGHT_HOLDER,
  "@react-native/js-polyfills": META_COPYRIGHT_HOLDER,
  "@react-native/normalize-colors": META_COPYRIGHT_HOLDER,
  "@react-native/virtualized-lists": META_COPYRIGHT_HOLDER,
  "fast-base64-decode": "Linus Unnebäck",
  "metro-runtime": META_COPYRIGHT_HOLDER,
  "react-native-nitro-image": "2025 Marc Rousavy",
  "react-native-vision-camera": "2025 Marc Rousavy",
};
