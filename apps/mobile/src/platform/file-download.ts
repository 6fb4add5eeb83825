import { downloadFile, stopDownload, type DownloadResultT } from "@dr.pogodin/react-native-fs";
import { FileWriteError, type DownloadRequest } from "../app/services/storage";

export const HTTP_STATUS_OK = 200;

/**
 * Android reports a file that cannot be created as ENOENT and a full disk as ENOSPC. The iOS codes
 * are ENOSPC, NSFileWriteOutOfSpaceError and the file errors of NSURLSession.
 */
const WRITE_ERROR_PATTERN =
  /\b(ENOENT|ENOSPC|NSPOSIXErrorDomain:28|NSCocoaErrorDomain:640|NSURLErrorDomain:-300[0-5])\b/;

type NativeError = Error & { readonly code: string };

/**
 * Writes the response body to `path` and returns the HTTP status. Rejects when `request.signal`
 * aborts, or when the body of a response with status 200 is incomplete.
 */
export async function downloadToPath(request: DownloadRequest, path: string): Promise<number> {
  const result = await runAbortableDownload(request, path);
  if (result.statusCode === HTTP_STATUS_OK) {
    assertCompleteBody(result);
  }
  return result.statusCode;
}

function runAbortableDownload(
  { url, headers, signal }: DownloadRequest,
  path: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const download = downloadFile({
      fromUrl: url,
      headers,
      toFile: path,
      cacheable: false,
      // iOS never settles `download.promise` after an interruption that it could resume.
      resumable: () => reject(new Error("The download was interrupted")),
    });
    // After `stopDownload`, Android settles `download.promise` only when the next bytes arrive.
    function abortDownload(): void {
      stopDownload(download.jobId);
      reject(new Error("The download was aborted", { cause: signal.reason }));
    }
    signal.addEventListener("abort", abortDownload);
    download.promise
      .finally(() => signal.removeEventListener("abort", abortDownload))
      .then(resolve, (error: NativeError) => reject(translateNativeError(error)));
  });
}

function translateNativeError(error: NativeError): Error {
  const isWriteError = WRITE_ERROR_PATTERN.test(`${error.code} ${error.message}`);
  return isWriteError ? new FileWriteError(error.message, { cause: error }) : error;
}

function assertCompleteBody({ bytesWritten, headers = {} }: DownloadResultT): void {
  // iOS reports a failed write as a successful download of 0 bytes.
  if (!bytesWritten) {
    throw new FileWriteError("The download wrote 0 bytes");
  }
  const contentLength = new Headers(headers).get("content-length");
  if (contentLength !== null && bytesWritten < Number(contentLength)) {
    throw new Error(`The download wrote ${bytesWritten} of ${contentLength} bytes`);
  }
}
