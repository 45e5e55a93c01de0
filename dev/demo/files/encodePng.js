import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// Bit depth 8, RGB, default compression and filtering, no interlacing.
const PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);
const BYTES_PER_PIXEL = 3;
const GRID_SIZE = 100;
const PIXELS_PER_CELL = 8;
const IMAGE_SIZE = GRID_SIZE * PIXELS_PER_CELL;
const FILTER_BYTE_COUNT = 1;
const BYTES_PER_ROW = FILTER_BYTE_COUNT + IMAGE_SIZE * BYTES_PER_PIXEL;

function encodeUint32(value) {
  const bytes = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, ...parts) {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([
    encodeUint32(content.length - type.length),
    content,
    encodeUint32(crc32(content)),
  ]);
}

function rasterizeRectangles(rectangles) {
  const rows = Buffer.alloc(IMAGE_SIZE * BYTES_PER_ROW);
  for (const [color, ...cells] of rectangles) {
    const [left, top, width, height] = cells.map((cellCount) => cellCount * PIXELS_PER_CELL);
    for (let rowIndex = top; rowIndex < top + height; rowIndex += 1) {
      const offset = rowIndex * BYTES_PER_ROW + FILTER_BYTE_COUNT + left * BYTES_PER_PIXEL;
      rows.fill(color, offset, offset + width * BYTES_PER_PIXEL, 'hex');
    }
  }
  return rows;
}

/**
 * Returns a square PNG.
 * @param {Array} rectangles `['RRGGBB', left, top, width, height]` on a 100 × 100 grid, back to front.
 */
export function encodePng(rectangles) {
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', encodeUint32(IMAGE_SIZE), encodeUint32(IMAGE_SIZE), PIXEL_FORMAT),
    encodeChunk('IDAT', deflateSync(rasterizeRectangles(rectangles))),
    encodeChunk('IEND'),
  ]);
}
