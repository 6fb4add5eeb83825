/** A render thread that loads no models and returns the photo unchanged. */
export const FAKE_RENDER_THREAD_URL = new URL(import.meta.url);

/** A request for this look blocks the thread forever. */
export const BLOCKING_LOOK_ID = "haircut-afro";

export default function renderPreview({ photo, promptKey }) {
  if (promptKey === BLOCKING_LOOK_ID) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return { image: photo };
}
