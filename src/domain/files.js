import { MS_PER_MINUTE } from './dates';
import { MAX_TEXT_LENGTH } from './limits';
import { truncateText } from './text';
import { formats } from '../i18n/en/formats';

const PDF_MIME_TYPE = 'application/pdf';
const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;
const RECENT_FILE_AGE_MS = 30 * MS_PER_MINUTE;

/** The extension of each MIME type. Other apps detect a file's type by its extension. */
export const FILE_EXTENSIONS = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/heic': '.heic',
  'image/heif': '.heic',
  'image/webp': '.webp',
  [PDF_MIME_TYPE]: '.pdf',
};

/** The number of leading bytes that `detectMimeType` needs. */
export const FILE_HEADER_BYTES = 256;

// The types that the server accepts, as patterns over one character per byte.
const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/heic': /^.{4}ftyp(hei[cx]|m[is]f1.*heic)/s,
  'image/webp': /^RIFF.{4}WEBPVP/s,
  [PDF_MIME_TYPE]: /^\s*(\xef\xbb\xbf)?%PDF/,
};

const OPTIONAL_EXTENSION_PATTERN = /(\.(jpe?g|png|hei[cf]|webp|pdf))?$/i;
// Reserved by a file system, or illegal in the java.net.URI that Android builds from a path.
const RESERVED_CHARACTER_PATTERN = /[\0-\x1f/\\:*?"<>|[\]^]/g;
// A file name holds 255 bytes, and a UTF-16 code unit takes up to three.
const MAX_EXPORT_STEM_LENGTH = 80;
const DEFAULT_EXPORT_STEM = 'Callwrap';

/** In display order. */
export const ATTACHMENT_KINDS = [
  'call_sheet',
  'voucher',
  'receipt',
  'pay_stub',
  'photo',
  'pdf',
  'other',
];

/** Returns the type of a file that starts with the bytes of `header`, or null if unsupported. */
export function detectMimeType(header) {
  const text = String.fromCharCode(...header);
  return Object.keys(SIGNATURES).find((mimeType) => SIGNATURES[mimeType].test(text)) ?? null;
}

/** Returns true for a PDF. Every other accepted MIME type is an image. */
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

/** Returns the fields through which an attachment of `kind` can be linked to another record. */
export function listLinkFields(kind) {
  if (kind === 'pay_stub') {
    return ['paymentId'];
  }
  return kind === 'call_sheet' || kind === 'voucher' ? ['shootId'] : ['expenseId', 'shootId'];
}

/**
 * Returns the kind to preselect for a new file. Within 30 minutes of `latestAttachment`, the file
 * is probably its next page and takes its kind. Otherwise it takes `fallbackKind`.
 */
export function getDefaultKind(latestAttachment, fallbackKind, now) {
  const isRecent =
    latestAttachment && now - Date.parse(latestAttachment.createdAt) < RECENT_FILE_AGE_MS;
  return isRecent ? latestAttachment.kind : fallbackKind;
}

/**
 * Like `getDefaultKind`, for a shoot with `attachments`, newest first. A wrapped day defaults to a
 * voucher. Before that, a call sheet comes first.
 */
export function getDefaultShootKind(attachments, { now, isWrapped }) {
  if (isWrapped) {
    return getDefaultKind(attachments[0], 'voucher', now);
  }
  const hasCallSheet = attachments.some(({ kind }) => kind === 'call_sheet');
  return getDefaultKind(attachments[0], hasCallSheet ? 'receipt' : 'call_sheet', now);
}

/** "240 KB", "2.4 MB" */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < KILOBYTES_PER_MEGABYTE) {
    return `${kilobytes} ${formats.kilobytes}`;
  }
  return `${(kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1)} ${formats.megabytes}`;
}

/** Truncates the middle of `name`, since related files differ at the end. Keeps surrogate pairs. */
export function shortenFileName(name, maxLength) {
  if (name.length <= maxLength) {
    return name;
  }
  const suffixLength = Math.floor(maxLength / 2);
  const prefix = truncateText(name, maxLength - suffixLength - 1);
  const suffix = name.slice(-suffixLength).replace(/^[\udc00-\udfff]/, '');
  return `${prefix}…${suffix}`;
}

/** Returns `name` within the length limit, numbered like "Scan (2).pdf" if it is in `usedNames`. */
export function buildUniqueFileName(name, usedNames) {
  let uniqueName = shortenFileName(name, MAX_TEXT_LENGTH);
  for (let number = 2; usedNames.includes(uniqueName); number += 1) {
    const numberedName = name.replace(OPTIONAL_EXTENSION_PATTERN, ` (${number})$&`);
    uniqueName = shortenFileName(numberedName, MAX_TEXT_LENGTH);
  }
  return uniqueName;
}

/** Returns the name under which another app receives an attachment. */
export function buildExportFileName({ name, mimeType }) {
  const stem = name
    .replace(OPTIONAL_EXTENSION_PATTERN, '')
    .replace(RESERVED_CHARACTER_PATTERN, '-')
    .replace(/^[\s.]+/, '');
  const shortStem = shortenFileName(stem || DEFAULT_EXPORT_STEM, MAX_EXPORT_STEM_LENGTH);
  return `${shortStem}${FILE_EXTENSIONS[mimeType] ?? ''}`;
}
