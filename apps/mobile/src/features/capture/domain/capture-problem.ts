export type PhotoSource = "camera" | "library";

export const CAPTURE_PROBLEM_TEXT = {
  no_face: {
    title: "No face found — use a clear, front-facing photo.",
    message: "Show your whole face, in good light.",
  },
  multiple_faces: {
    title: "One face only.",
    message: "Use a photo of you on your own.",
  },
  not_frontal: {
    title: "Face the camera straight on.",
    message: "Keep your head level and look at the lens.",
  },
  unreadable_photo: {
    title: "That photo could not be opened.",
    message: "The file may be damaged. Try another photo.",
  },
  storage_full: {
    title: "That photo could not be saved.",
    message: "Free up some space on your phone, then try again.",
  },
  library_failed: {
    title: "That photo could not be loaded.",
    message:
      "If it is stored in the cloud, connect to the internet. Otherwise free up some space, or choose another.",
  },
  capture_failed: {
    title: "The photo was not taken.",
    message: "Press the shutter again. If it keeps failing, free up some space on your phone.",
  },
} as const;

export type CaptureProblem = keyof typeof CAPTURE_PROBLEM_TEXT;
