import { downloadFile, mkdir, stopDownload, unlink } from "@dr.pogodin/react-native-fs";
import { FileWriteError } from "../../app/services/storage";
import { createFileStore } from "../file-store";

/** File content by path. Like iOS, the mock does not move onto an existing file. */
const mockFiles = new Map();

jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/App Data",
  TemporaryDirectoryPath: "/temporary/",
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  mkdir: jest.fn(),
  exists: async (path) => mockFiles.has(path),
  readdir: async (directory) =>
    [...mockFiles.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1)),
  unlink: jest.fn(async (path) => {
    if (!mockFiles.delete(path)) {
      throw new Error("File does not exist");
    }
  }),
  moveFile: async (sourcePath, targetPath) => {
    if (mockFiles.has(targetPath) || !mockFiles.has(sourcePath)) {
      throw new Error("Move failed");
    }
    mockFiles.set(targetPath, mockFiles.get(sourcePath));
    mockFiles.delete(sourcePath);
  },
}));

const PREVIEW_PATH = "/App Data/photos/preview.jpg";
const COMPLETE_RESULT = { statusCode: 200, bytesWritten: 4, headers: { "Content-Length": "4" } };

/** Starts a download that has written its temporary file and waits for `nativeDownload`. */
function startDownload(fileStore, signal = new AbortController().signal) {
  const nativeDownload = {};
  downloadFile.mockImplementation(({ toFile }) => {
    mockFiles.set(toFile, "jpeg");
    const promise = new Promise((resolve, reject) => {
      Object.assign(nativeDownload, { resolve, reject });
    });
    return { jobId: 7, promise };
  });
  const request = { url: "https://example.com/r", headers: {}, fileName: "preview.jpg", signal };
  return { download: fileStore.downloadFile(request), nativeDownload };
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

describe("photo directory", () => {
  it("percent-encodes the URI of a file", () => {
    expect(createFileStore().getUri("a.jpg")).toBe("file:///App%20Data/photos/a.jpg");
  });

  it("is excluded from backups", async () => {
    await createFileStore().listFileNames();

    expect(mkdir).toHaveBeenCalledWith("/App Data/photos", { NSURLIsExcludedFromBackupKey: true });
  });
});

describe("deleteFile", () => {
  it("resolves when the file does not exist", async () => {
    await expect(createFileStore().deleteFile("preview.jpg")).resolves.toBeUndefined();
  });

  it("also deletes the copy made for sharing", async () => {
    mockFiles.set(PREVIEW_PATH, "jpeg").set("/temporary/facewise-preview.jpg", "jpeg");

    await createFileStore().deleteFile("preview.jpg");

    expect(mockFiles.size).toBe(0);
  });

  it("rejects when the file remains", async () => {
    mockFiles.set(PREVIEW_PATH, "jpeg");
    unlink.mockRejectedValueOnce(new Error("I/O error"));

    await expect(createFileStore().deleteFile("preview.jpg")).rejects.toThrow("I/O error");
  });
});

describe("downloadFile", () => {
  it("does not list the file while the download runs", async () => {
    const fileStore = createFileStore();
    startDownload(fileStore);

    expect(await fileStore.listFileNames()).toEqual([]);
  });

  it("replaces an existing file with the complete response", async () => {
    mockFiles.set(PREVIEW_PATH, "previous");
    const { download, nativeDownload } = startDownload(createFileStore());

    nativeDownload.resolve(COMPLETE_RESULT);

    expect(await download).toBe(200);
    expect([...mockFiles]).toEqual([[PREVIEW_PATH, "jpeg"]]);
  });

  it("returns an error status and stores nothing", async () => {
    const { download, nativeDownload } = startDownload(createFileStore());

    nativeDownload.resolve({ statusCode: 404 });

    expect(await download).toBe(404);
    expect(mockFiles.size).toBe(0);
  });

  it.each([
    { bytesWritten: 3, expectedMessage: "wrote 3 of 4 bytes" },
    { bytesWritten: 0, expectedMessage: "wrote 0 bytes" },
  ])("stores nothing after $bytesWritten of 4 bytes", async ({ bytesWritten, expectedMessage }) => {
    const { download, nativeDownload } = startDownload(createFileStore());

    nativeDownload.resolve({ ...COMPLETE_RESULT, bytesWritten });

    await expect(download).rejects.toThrow(expectedMessage);
    expect(mockFiles.size).toBe(0);
  });

  it("stores nothing after a network failure", async () => {
    const { download, nativeDownload } = startDownload(createFileStore());

    nativeDownload.reject(new Error("Connection reset"));

    await expect(download).rejects.toThrow("Connection reset");
    expect(mockFiles.size).toBe(0);
  });

  it.each([
    ["RNFS", "write failed: ENOSPC (No space left on device)", "FileWriteError"],
    ["ENOENT", "no such file or directory", "FileWriteError"],
    ["NSPOSIXErrorDomain:28", "No space left on device", "FileWriteError"],
    ["NSURLErrorDomain:-3003", "Cannot write file", "FileWriteError"],
    ["RNFS", "Connection reset", "Error"],
    ["NSURLErrorDomain:-1005", "The network connection was lost.", "Error"],
  ])("maps the native error %s (%s) to %s", async (code, message, expectedName) => {
    const { download, nativeDownload } = startDownload(createFileStore());

    nativeDownload.reject(Object.assign(new Error(message), { code }));

    await expect(download).rejects.toMatchObject({ name: expectedName });
  });

  it("rejects with FileWriteError when iOS reports a download of 0 bytes", async () => {
    const { download, nativeDownload } = startDownload(createFileStore());

    nativeDownload.resolve({ ...COMPLETE_RESULT, bytesWritten: 0 });

    await expect(download).rejects.toThrow(FileWriteError);
  });

  it("rejects with FileWriteError when the photo directory cannot be created", async () => {
    mkdir.mockRejectedValueOnce(new Error("Directory could not be created"));
    const { download, nativeDownload } = startDownload(createFileStore());

    nativeDownload.resolve(COMPLETE_RESULT);

    await expect(download).rejects.toThrow(FileWriteError);
  });

  it("rejects when iOS suspends an interrupted download", async () => {
    const { download } = startDownload(createFileStore());

    downloadFile.mock.lastCall[0].resumable();

    await expect(download).rejects.toThrow("interrupted");
  });

  it("stops a stalled download when the signal aborts", async () => {
    const controller = new AbortController();
    const { download } = startDownload(createFileStore(), controller.signal);

    controller.abort();

    await expect(download).rejects.toThrow("aborted");
    expect(stopDownload).toHaveBeenCalledWith(7);
    expect(mockFiles.size).toBe(0);
  });

  it("sends no request when the signal has already aborted", async () => {
    const { download } = startDownload(createFileStore(), AbortSignal.abort());

    await expect(download).rejects.toMatchObject({ name: "AbortError" });
    expect(downloadFile).not.toHaveBeenCalled();
  });
});

describe("deleteTemporaryFiles", () => {
  it.each([
    "rn_image_picker_lib_temp_1.avif",
    "VisionCamera_1.jpg",
    "resizer-output.JPEG",
    "picker-copy.png",
  ])("deletes %s", async (fileName) => {
    mockFiles.set(`/temporary/${fileName}`, "image");

    await createFileStore().deleteTemporaryFiles();

    expect(mockFiles.size).toBe(0);
  });

  it("keeps stored photos and the files of other libraries", async () => {
    const paths = [PREVIEW_PATH, "/temporary/CFNetworkDownload_1.tmp", "/temporary/http-cache"];
    paths.forEach((path) => mockFiles.set(path, "content"));

    await createFileStore().deleteTemporaryFiles();

    expect([...mockFiles.keys()]).toEqual(paths);
  });

  it("keeps the file of a running download", async () => {
    const fileStore = createFileStore();
    const { download, nativeDownload } = startDownload(fileStore);

    await fileStore.deleteTemporaryFiles();
    nativeDownload.resolve(COMPLETE_RESULT);
    await download;

    expect(mockFiles.get(PREVIEW_PATH)).toBe("jpeg");
  });
});
