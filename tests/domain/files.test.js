import {
  buildExportFileName,
  buildUniqueFileName,
  detectMimeType,
  formatFileSize,
  getDefaultShootKind,
  listLinkFields,
  resolveAttachmentKind,
  shortenFileName,
} from '../../src/domain/files';

test.each([
  { sizeBytes: 12, expected: '1 KB' },
  { sizeBytes: 240_000, expected: '240 KB' },
  { sizeBytes: 999_999, expected: '1.0 MB' },
  { sizeBytes: 2_440_000, expected: '2.4 MB' },
])('formatFileSize formats $sizeBytes bytes as $expected', ({ sizeBytes, expected }) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  { kind: 'receipt', mimeType: 'application/pdf', expected: 'receipt' },
  { kind: 'photo', mimeType: 'application/pdf', expected: 'pdf' },
  { kind: 'pdf', mimeType: 'image/png', expected: 'photo' },
])(
  'resolveAttachmentKind gives $expected for $kind and $mimeType',
  ({ kind, mimeType, expected }) => {
    expect(resolveAttachmentKind(kind, { mimeType })).toBe(expected);
  },
);

test.each([
  { content: 'a JPEG', header: '\xff\xd8\xff\xe1', expected: 'image/jpeg' },
  { content: 'a PNG', header: '\x89PNG\r\n\x1a\n', expected: 'image/png' },
  { content: 'a HEIC', header: '\0\0\0\x18ftypheic', expected: 'image/heic' },
  { content: 'a 10-bit HEIC', header: '\0\0\0\x18ftypheix', expected: 'image/heic' },
  { content: 'a HEIF', header: '\0\0\0\x18ftypmif1\0\0\0\0mif1heic', expected: 'image/heic' },
  { content: 'a WebP', header: 'RIFF\n\x01\0\0WEBPVP8 ', expected: 'image/webp' },
  { content: 'a PDF after a blank line', header: '\r\n%PDF-1.7', expected: 'application/pdf' },
  { content: 'a video', header: '\0\0\0\x18ftypmp42', expected: null },
  { content: 'HTML', header: '<!doctype html>%PDF', expected: null },
  { content: 'an empty file', header: '', expected: null },
])('detectMimeType returns $expected for $content', ({ header, expected }) => {
  expect(detectMimeType(Buffer.from(header, 'latin1'))).toBe(expected);
});

test.each([
  { name: 'Parking receipt.png', expected: 'Parking receipt.png' },
  { name: 'HARBOR_LIGHTS_CALL_SHEET_DAY_12.pdf', expected: 'HARBOR_LI…DAY_12.pdf' },
  { name: '🎬'.repeat(11), expected: '🎬🎬🎬🎬…🎬🎬🎬🎬🎬' },
])('shortenFileName fits $name into 20 code units as $expected', ({ name, expected }) => {
  expect(shortenFileName(name, 20)).toBe(expected);
});

describe('buildUniqueFileName', () => {
  test.each([
    { usedNames: [], expected: 'Scan.PDF' },
    { usedNames: ['Scan.PDF'], expected: 'Scan (2).PDF' },
    { usedNames: ['Scan.PDF', 'Scan (2).PDF'], expected: 'Scan (3).PDF' },
  ])('returns $expected beside $usedNames', ({ usedNames, expected }) => {
    expect(buildUniqueFileName('Scan.PDF', usedNames)).toBe(expected);
  });

  test('keeps a numbered name within 200 characters', () => {
    const name = 'a'.repeat(200);

    expect(buildUniqueFileName(name, [name])).toMatch(/^.{196} \(2\)$/);
  });
});

describe('buildExportFileName', () => {
  test.each([
    { name: 'Call sheet, Jan 9', expected: 'Call sheet, Jan 9.heic' },
    { name: 'IMG_1.JPEG', expected: 'IMG_1.heic' },
    { name: 'Voucher 1/9 [final]', expected: 'Voucher 1-9 -final-.heic' },
    { name: '../stub', expected: '-stub.heic' },
    { name: '..', expected: 'Callwrap.heic' },
  ])('returns $expected for $name', ({ name, expected }) => {
    expect(buildExportFileName({ name, mimeType: 'image/heic' })).toBe(expected);
  });

  test('returns at most 255 bytes', () => {
    const name = buildExportFileName({ name: '領'.repeat(200), mimeType: 'image/webp' });

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});

test.each([
  { kind: 'pay_stub', expected: ['paymentId'] },
  { kind: 'call_sheet', expected: ['shootId'] },
  { kind: 'receipt', expected: ['expenseId', 'shootId'] },
])('listLinkFields returns $expected for a $kind', ({ kind, expected }) => {
  expect(listLinkFields(kind)).toEqual(expected);
});

describe('getDefaultShootKind', () => {
  const now = Date.parse('2027-01-12T20:00:00Z');
  const callSheet = { kind: 'call_sheet', createdAt: '2027-01-12T19:00:00Z' };

  test.each([
    { day: 'a day without files', attachments: [], isWrapped: false, expected: 'call_sheet' },
    {
      day: 'a day with a call sheet',
      attachments: [callSheet],
      isWrapped: false,
      expected: 'receipt',
    },
    { day: 'a wrapped day', attachments: [callSheet], isWrapped: true, expected: 'voucher' },
  ])('returns $expected for $day', ({ attachments, isWrapped, expected }) => {
    expect(getDefaultShootKind(attachments, { now, isWrapped })).toBe(expected);
  });
});
