import { formats } from '../i18n/en/formats';

const PDF_MIME_TYPE = 'application/pdf';
const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

/** In display order. */
export const ATTACHMENT_KINDS = ['call_sheet', 'receipt', 'photo', 'pdf', 'other'];

/** Every other accepted file is an image. */
export function isPdf({ mimeType }) {
  return mimeType === PDF_MIME_TYPE;
}

/** A call sheet or receipt that is a PDF also matches the kind 'pdf'. */
export function matchesKind(attachment, kind) {
  return attachment.kind === kind || (kind === 'pdf' && isPdf(attachment));
}

/** Returns `selectedKind`, except that 'photo' and 'pdf' follow the file's actual type. */
export function resolveAttachmentKind(selectedKind, file) {
  if (selectedKind !== 'photo' && selectedKind !== 'pdf') {
    return selectedKind;
  }
  return isPdf(file) ? 'pdf' : 'photo';
}

/** "240 KB", "2.4 MB" */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < KILOBYTES_PER_MEGABYTE) {
    return `${kilobytes} ${formats.kilobytes}`;
  }
  return `${(kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1)} ${formats.megabytes}`;
}
