import { moveFile, read, stat } from "@dr.pogodin/react-native-fs";
import { UnreadablePhotoError } from "../../app/services/photos";
import { photoImporter } from "../photo-importer";

jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/documents",
  TemporaryDirectoryPath: "/temporary",
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock("react-native-nitro-image", () => {
  const image = {
    width: 600,
    height: 800,
    resizeAsync: async () => image,
    saveToTemporaryFileAsync: async () => "/temporary/downscaled.jpg",
    dispose: jest.fn(),
  };
  return { Images: { loadFromFileAsync: async () => image } };
});

// Files are hexadecimal strings. The header contains a thumbnail with its own end-of-image marker.
const HEADER = "ffd8" + "ffe10006ffd8ffd9" + "ffda000c";
const SHORT_SCAN = "12ff0034ffd0";
const LONG_SCAN = SHORT_SCAN.repeat(20_000);
const COMPLETE_JPEG = HEADER + LONG_SCAN + "ffd9";

function importFile(hexContent) {
  const bytes = Buffer.from(hexContent, "hex");
  stat.mockResolvedValue({ size: bytes.length });
  read.mockImplementation(async (_path, length, offset) =>
    bytes.subarray(offset, offset + length).toString("latin1"),
  );
  return photoImporter.importPhoto("file:///temporary/my%20photo.jpg", "a.jpg");
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ["a complete JPEG", COMPLETE_JPEG],
  ["a JPEG followed by a video", COMPLETE_JPEG + "9aff41".repeat(30_000) + "000012ff".repeat(90)],
  ["a JPEG followed by padding", COMPLETE_JPEG + "00".repeat(70_000)],
  ["a PNG that resembles scan data", "89504e47" + LONG_SCAN],
])("stores the downscaled copy of %s", async (_description, hexContent) => {
  await importFile(hexContent);

  expect(moveFile).toHaveBeenCalledWith("/temporary/downscaled.jpg", "/documents/photos/a.jpg");
});

it.each([
  ["small", HEADER + SHORT_SCAN],
  ["large", HEADER + LONG_SCAN],
])("rejects a %s truncated JPEG and stores nothing", async (_description, hexContent) => {
  await expect(importFile(hexContent)).rejects.toThrow(UnreadablePhotoError);
  expect(moveFile).not.toHaveBeenCalled();
});

it("decodes sourceUri to a path", async () => {
  await importFile(COMPLETE_JPEG);

  expect(stat).toHaveBeenCalledWith("/temporary/my photo.jpg");
});
