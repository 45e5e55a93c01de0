const DESK = 'B98B5E';
const PAPER = 'FFFDF7';
const INK = '334155';
const FADED_INK = 'B6BEC9';
const WALL = 'E9E1D3';
const WOOL = '1E3559';
const WOOL_SHADOW = '142542';
const BRASS = 'D9A441';

const RECEIPT_LINE_TOPS = [30, 36, 42, 48];
const BARCODE_LEFTS = [35, 37, 38, 41, 43, 46, 47, 50, 52, 53, 56, 59, 60, 62, 64];
const BUTTON_TOPS = [42, 52, 62];

export const RECEIPT_PICTURE = [
  [DESK, 0, 0, 100, 100],
  [PAPER, 26, 8, 48, 84],
  [INK, 37, 15, 26, 3],
  [FADED_INK, 41, 21, 18, 1.5],
  ...RECEIPT_LINE_TOPS.flatMap((top) => [
    [FADED_INK, 31, top, 20, 1.5],
    [FADED_INK, 61, top, 8, 1.5],
  ]),
  [FADED_INK, 31, 55, 38, 0.25],
  [INK, 31, 59, 12, 2.5],
  [INK, 58, 59, 11, 2.5],
  ...BARCODE_LEFTS.map((left) => [INK, left, 72, 1, 11]),
];

export const PEACOAT_PICTURE = [
  [WALL, 0, 0, 100, 100],
  [FADED_INK, 0, 9, 100, 1.5],
  [INK, 49.5, 8, 1, 10],
  [WOOL_SHADOW, 21, 24, 58, 52],
  [WOOL, 31, 22, 38, 66],
  [WOOL_SHADOW, 39, 17, 22, 12],
  [WOOL_SHADOW, 44, 29, 12, 7],
  [WOOL_SHADOW, 49.75, 36, 0.5, 52],
  [WOOL_SHADOW, 34, 71, 10, 2],
  [WOOL_SHADOW, 56, 71, 10, 2],
  ...BUTTON_TOPS.flatMap((top) => [
    [BRASS, 42.5, top, 2.5, 2.5],
    [BRASS, 55, top, 2.5, 2.5],
  ]),
];
