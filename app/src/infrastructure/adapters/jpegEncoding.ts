import type { Pixels } from '@pressleaf/core';

const BMP_HEADER_BYTES = 54;

/** Pixels reach native code only as a file. Both phones read BMP, which needs no slow compression in JavaScript. */
export function toBmp({ data, width, height }: Pixels): Uint8Array {
  const rowBytes = Math.ceil((3 * width) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const [infoBytes, onePlaneOf24Bits] = [40, 1 | (24 << 16)];
  const header = [bmp.length, 0, BMP_HEADER_BYTES, infoBytes, width, height, onePlaneOf24Bits];
  bmp.set([0x42, 0x4d]);
  header.forEach((field, index) => new DataView(bmp.buffer).setUint32(2 + 4 * index, field, true));
  // Rows go from the bottom up, and each pixel is blue, green, red.
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0, to = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes; x < width; x++, from += 4) {
      bmp[to++] = data[from + 2] ?? 0;
      bmp[to++] = data[from + 1] ?? 0;
      bmp[to++] = data[from] ?? 0;
    }
  }
  return bmp;
}

const START_OF_SCAN = 0xda;
/** The segments that hold EXIF and XMP, and IPTC. */
const METADATA_MARKERS = [0xe1, 0xed];

/** iOS writes these segments even for bare pixels, and the server takes no picture that has them. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
  let kept = jpeg.slice();
  for (let at = 2; at < kept.length && kept[at + 1] !== START_OF_SCAN;) {
    const length = 2 + new DataView(kept.buffer).getUint16(at + 2);
    if (METADATA_MARKERS.includes(kept[at + 1] ?? 0)) kept = kept.copyWithin(at, at + length).subarray(0, -length);
    else at += length;
  }
  return kept;
}
