import { fileURLToPath } from "node:url";

/** 512 x 512: a small, smiling face against a cluttered background. */
export const ASTRONAUT_PHOTO_PATH = fileURLToPath(new URL("photos/astronaut.png", import.meta.url));

/** 512 x 600: a large face with glasses and a cap. */
export const GRACE_HOPPER_PHOTO_PATH = fileURLToPath(
  new URL("photos/grace-hopper.jpg", import.meta.url),
);
