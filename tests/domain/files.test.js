import { formatFileSize, resolveAttachmentKind } from '../../src/domain/files';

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
