import { readFileSync } from "node:fs";
import path from "node:path";
import { getStandardText, type Notice } from "./notice";
import { META_COPYRIGHT_HOLDER } from "./package-overrides";

type Component = readonly [name: string, licence: string, copyrightHolder: string];

const FONTS = [
  { name: "Lexend font", fileName: "Lexend-OFL.txt" },
  { name: "Source Sans 3 font", fileName: "SourceSans3-OFL.txt" },
];

const MODELS: readonly Component[] = [
  ["MediaPipe face detection model", "Apache-2.0", "Google LLC"],
  ["MediaPipe face mesh model", "Apache-2.0", "Google LLC"],
];

/** The main libraries that Gradle and CocoaPods link on behalf of the app's npm packages. */
const NATIVE_LIBRARIES: readonly Component[] = [
  ["AndroidX", "Apache-2.0", "The Android Open Source Project"],
  ["Boost", "BSL-1.0", "The Boost authors"],
  ["double-conversion", "BSD-3-Clause", "2006-2012 The V8 project authors"],
  ["fast_float", "MIT", "2021 The fast_float authors"],
  ["fbjni", "Apache-2.0", META_COPYRIGHT_HOLDER],
  ["fmt", "MIT", "2012 - present, Victor Zverovich and {fmt} contributors"],
  ["Folly", "Apache-2.0", META_COPYRIGHT_HOLDER],
  ["Fresco", "MIT", META_COPYRIGHT_HOLDER],
  ["glog", "BSD-3-Clause", "Google Inc."],
  ["Hermes", "MIT", META_COPYRIGHT_HOLDER],
  ["Kotlin", "Apache-2.0", "JetBrains s.r.o."],
  ["LiteRT", "Apache-2.0", "Google LLC"],
  ["Material Components", "Apache-2.0", "The Android Open Source Project"],
  ["OkHttp", "Apache-2.0", "Square, Inc."],
  ["Okio", "Apache-2.0", "Square, Inc."],
  ["SoLoader", "Apache-2.0", META_COPYRIGHT_HOLDER],
  ["TensorFlow Lite", "Apache-2.0", "The TensorFlow Authors"],
  ["Yoga", "MIT", META_COPYRIGHT_HOLDER],
];

/** Returns the notices of the fonts, models and native libraries, which have no npm manifest. */
export function collectComponentNotices(appDirectory: string): Notice[] {
  const fontNotices = FONTS.map(({ name, fileName }) => ({
    name,
    licence: "OFL-1.1",
    text: readFileSync(path.join(appDirectory, "assets/fonts", fileName), "utf8"),
  }));
  const standardNotices = [...MODELS, ...NATIVE_LIBRARIES].map(([name, licence, holder]) => ({
    name,
    licence,
    text: getStandardText(licence, holder),
  }));
  return [...fontNotices, ...standardNotices];
}
