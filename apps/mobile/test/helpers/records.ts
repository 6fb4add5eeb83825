/** Writes what an earlier launch would have stored, and reads what the app has stored since. */
import { analyzeFace } from "@facewise/face";
import { createFaceDetection, type FaceDetectionOptions } from "@facewise/face/test";
import { v4 as createUuid } from "uuid";
import { computeFaceBounds } from "../../src/features/analysis/domain/face-crop";
import type { Install } from "../../src/features/install/data/install-record";
import type { Preview } from "../../src/features/previews/domain/preview";
import { createDevice, type FakeDevice } from "../fakes/fake-device";
import { createPhoto } from "../fakes/fake-photos";
import { createPreviewImage } from "../fakes/fake-preview-server";

export const INSTALL_ID = "11111111-1111-4111-8111-111111111111";

function writeRecord({ keyValueStore }: FakeDevice, key: string, record: object) {
  keyValueStore.entries.set(key, JSON.stringify({ schemaVersion: 1, ...record }));
}

/** Advances the clock, so that a record that is seeded later is newer. */
function createTimestamp() {
  jest.setSystemTime(Date.now() + 1_000);
  return new Date().toISOString();
}

export function listKeys({ keyValueStore }: FakeDevice) {
  return [...keyValueStore.entries.keys()].sort();
}

/** Returns the names of the stored files, then the URIs of the temporary files. */
export function listFiles({ fileStore }: FakeDevice) {
  return [...fileStore.files.keys(), ...fileStore.temporaryFiles.keys()];
}

/** Returns the records of `type`, in the order of their creation. */
export function readRecords(
  { keyValueStore }: FakeDevice,
  type: "install" | "analysis" | "preview",
) {
  return [...keyValueStore.entries]
    .filter(([key]) => key.startsWith(type))
    .map(([, json]) => JSON.parse(json));
}

export function seedInstall(device: FakeDevice, fields: Partial<Install> = {}) {
  const install = { id: INSTALL_ID, createdAt: createTimestamp(), isPro: false };
  writeRecord(device, "install", { ...install, ...fields });
}

export function seedConsent(device: FakeDevice, hasUploadConsent: boolean) {
  writeRecord(device, "preferences", { hasUploadConsent, showsBeards: true });
}

export function seedAnalysis(device: FakeDevice, face: FaceDetectionOptions = {}) {
  const outcome = analyzeFace(createFaceDetection(face));
  if (outcome.status !== "ok") throw new Error(`analyzeFace returned status ${outcome.status}`);

  const { points, overlay } = outcome;
  const id = createUuid();
  const analysis = {
    ...outcome.analysis,
    id,
    photoPath: `${id}.jpg`,
    createdAt: createTimestamp(),
    faceBounds: computeFaceBounds(overlay.outline, outcome.analysis),
  };
  device.fileStore.files.set(analysis.photoPath, createPhoto(face));
  writeRecord(device, `landmarks:${id}`, { points, overlay });
  writeRecord(device, `analysis:${id}`, analysis);
  return analysis;
}

/** The default is a ready preview of the buzz cut, on the latest analysis. */
export function seedPreview(device: FakeDevice, fields: Partial<Preview> = {}) {
  const id = createUuid();
  const { lookId = "haircut-buzz-cut", finishId, status = "ready" } = fields;
  const imagePath = status === "ready" ? `${id}.jpg` : undefined;
  const preview = {
    id,
    analysisId: readRecords(device, "analysis").at(-1).id,
    lookId,
    status,
    imagePath,
    createdAt: createTimestamp(),
    isFavourite: false,
    ...fields,
  };
  const key = `preview:${preview.analysisId}:${id}`;
  if (imagePath) device.fileStore.files.set(imagePath, createPreviewImage(lookId, finishId));
  writeRecord(device, key, preview);
  return { ...preview, key };
}

/** Its user has passed Welcome. */
export function createInstalledDevice() {
  const device = createDevice();
  seedInstall(device);
  return device;
}

/** Its user has one oval analysis and has consented to uploads. */
export function createFreeDevice() {
  const device = createInstalledDevice();
  seedConsent(device, true);
  seedAnalysis(device);
  return device;
}

/** Like `createFreeDevice`, with a subscription whose cached status is fresh. */
export function createProDevice() {
  const device = createFreeDevice();
  device.billing.isPro = true;
  seedInstall(device, { isPro: true, proCheckedAt: createTimestamp() });
  return device;
}
