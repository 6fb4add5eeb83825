module.exports = {
  // `npx react-native-asset` links these files into both native projects.
  assets: [
    "./assets/fonts/Lexend-Medium.ttf",
    "./assets/fonts/Lexend-SemiBold.ttf",
    "./assets/fonts/SourceSans3-Regular.ttf",
    "./assets/fonts/SourceSans3-SemiBold.ttf",
  ],
  dependencies: {
    // Its pod links AssetsLibrary, which the iOS 26 SDK removed.
    "@bam.tech/react-native-image-resizer": { platforms: { ios: null } },
    // On iOS it reads each saved photo back, which fails with add-only access.
    "@react-native-camera-roll/camera-roll": { platforms: { ios: null } },
  },
};
