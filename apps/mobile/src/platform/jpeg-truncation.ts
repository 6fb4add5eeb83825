import { read, stat } from "@dr.pogodin/react-native-fs";

const START_OF_IMAGE = "\xff\xd8";
/** The start-of-scan marker and the high byte of its segment length. */
const START_OF_SCAN = "\xff\xda\x00";
/** How scan data encodes the byte 0xFF. */
const STUFFED_BYTE = "\xff\x00";
/** The bytes that can follow 0xFF in scan data: stuffing and the eight restart markers. */
const SCAN_DATA_CODES = "\x00\xd0\xd1\xd2\xd3\xd4\xd5\xd6\xd7";
/** Larger than the index at the end of a motion photo's video, which resembles scan data. */
const TAIL_BYTE_COUNT = 64 * 1024;

/**
 * Returns whether `path` is a JPEG that ends inside its scan data. A complete JPEG need not end with
 * its end-of-image marker: phones append depth maps, videos and padding.
 */
export async function isTruncatedJpeg(path: string): Promise<boolean> {
  const { size } = await stat(path);
  if (size < START_OF_IMAGE.length) {
    return false;
  }
  if ((await readBinaryString(path, 0, START_OF_IMAGE.length)) !== START_OF_IMAGE) {
    return false;
  }

  const tailLength = Math.min(size, TAIL_BYTE_COUNT);
  const tail = await readBinaryString(path, size - tailLength, tailLength);
  const markerIndex = findLastMarkerIndex(tail);
  return markerIndex === -1
    ? tail.includes(STUFFED_BYTE)
    : tail.startsWith(START_OF_SCAN, markerIndex);
}

function findLastMarkerIndex(bytes: string): number {
  for (let index = bytes.length - 2; index >= 0; index--) {
    if (bytes[index] === "\xff" && !SCAN_DATA_CODES.includes(bytes.charAt(index + 1))) {
      return index;
    }
  }
  return -1;
}

/** Returns one character per byte: the library decodes "ascii" as Latin-1. */
function readBinaryString(path: string, offset: number, length: number): Promise<string> {
  return read(path, length, offset, "ascii");
}
