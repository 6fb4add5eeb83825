import {
  DAILY_PREVIEW_LIMIT,
  PHOTO_ERROR_CODES,
  type HttpErrorCode,
  type JobErrorCode,
  type PhotoErrorCode,
} from "@facewise/contract";

export type PreviewErrorCode =
  | JobErrorCode
  | HttpErrorCode
  | "unreachable"
  | "consent_withdrawn"
  | "photo_missing"
  | "storage_full"
  /** The server answered 402 although the store reports Pro. */
  | "subscription_problem";

interface FailureText {
  readonly title: string;
  readonly message?: string;
}

export const DAILY_LIMIT_TEXT = `Daily limit reached (${DAILY_PREVIEW_LIMIT}). Resets at midnight local time.`;

const DEFAULT_TEXT: FailureText = {
  title: "This preview failed",
  message: "The problem is on our side. Trying again will not use an extra preview.",
};

const FAILURE_TEXT: Partial<Record<string, FailureText>> = {
  timeout: {
    title: "This preview took too long",
    message: "Try again. It will not be counted twice.",
  },
  unreachable: {
    title: "We could not reach our server",
    message: "Check your connection and try again. It will not be counted twice.",
  },
  daily_limit_reached: { title: DAILY_LIMIT_TEXT },
  rate_limited: {
    title: "Too many previews at once",
    message: "Wait a little while, then try again.",
  },
  store_unavailable: {
    title: "We could not check your subscription",
    message: "The store is not answering. Try again in a moment.",
  },
  subscription_required: {
    title: "Your subscription has ended",
    message: "Subscribe again to see this look on your face.",
  },
  subscription_problem: {
    title: "We could not confirm your subscription",
    message: "Try again in a few minutes, or use Restore purchases in Settings.",
  },
  consent_withdrawn: {
    title: "This preview was stopped",
    message: "You turned off “Send my photo for previews” in Settings.",
  },
  storage_full: {
    title: "This preview could not be saved",
    message: "Free up some space on your phone, then try again.",
  },
  photo_missing: {
    title: "Your photo is no longer on this phone",
    message: "Add a new photo to try on this look.",
  },
  invalid_photo: {
    title: "We could not read this photo",
    message: "Add it again, or use another one.",
  },
  no_face: {
    title: "We could not find your face",
    message: "Use a clear, front-facing photo.",
  },
  multiple_faces: {
    title: "There is more than one face",
    message: "Use a photo of you on your own.",
  },
  glasses_detected: {
    title: "Your glasses are in the way",
    message: "Use a photo without glasses to try on frames.",
  },
  head_covered: {
    title: "Your hair is covered",
    message: "A haircut needs a photo with uncovered hair. Frames and beards work with this one.",
  },
  head_turned: {
    title: "Your head is turned",
    message: "Use a photo in which you face the camera straight on.",
  },
  head_cropped: {
    title: "Your head does not fit in the photo",
    message: "A haircut needs a photo with some space around your head.",
  },
  face_covered: {
    title: "Part of your face is hidden",
    message: "Use a photo with your hair clear of your eyes and your hands down.",
  },
  background_cluttered: {
    title: "The background is too busy",
    message: "This cut would show what is behind your hair. Use a photo against a plain wall.",
  },
  hair_not_removable: {
    title: "Your hair hides your neck and shoulders",
    message: "Use a photo with your hair tied back, behind your shoulders.",
  },
  beard_not_removable: {
    title: "Your beard hides this style",
    message: "Try a fuller style, or use a photo with a shorter beard.",
  },
} satisfies Record<PhotoErrorCode, FailureText> & Partial<Record<PreviewErrorCode, FailureText>>;

const NEW_PHOTO_ERROR_CODES: readonly string[] = [...PHOTO_ERROR_CODES, "photo_missing"];

export function describeFailure(errorCode = ""): FailureText & { needsNewPhoto: boolean } {
  return {
    ...(FAILURE_TEXT[errorCode] ?? DEFAULT_TEXT),
    needsNewPhoto: NEW_PHOTO_ERROR_CODES.includes(errorCode),
  };
}
