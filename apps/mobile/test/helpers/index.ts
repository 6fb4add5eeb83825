export { createDevice, type FakeDevice } from "../fakes/fake-device";
export { createPhoto } from "../fakes/fake-photos";
export { createPreviewImage } from "../fakes/fake-preview-server";
export * from "./actions";
export * from "./queries";
export * from "./records";
export * from "./system";
