import { removeInvisibleCharacters } from '../text';

// One number, then an extension or menu keys: any further digit ("after 6") would be dialed too.
export const PHONE_PATTERN =
  /^[\s(+]*(\d[\s()./\u2010-\u2015\u2212-]*){3,18}((,\s*)?(ext[a-z]*|x|[#,;])\W*\d[\d,;#*]*\)?)?$/i;

// Dot-separated parts on both sides of the @. Any non-ASCII character counts as a letter.
export const EMAIL_PATTERN =
  /^[^\s@.,;:<>()"]+(\.[^\s@.,;:<>()"]+)*@([a-z\d\u00a1-\uffff-]+\.)+[a-z\u00a1-\uffff][a-z\d\u00a1-\uffff-]+$/i;

const FULL_WIDTH_PATTERN = /[\u3000\uff01-\uff5e]/g;
// Copying from a list or a sentence includes its separator.
const OUTER_PUNCTUATION_PATTERN = /^[\s,;]+|[\s,;.]+$/g;
// Mail apps copy an address as "Dana Cole <dana@example.com>", and browsers copy its link.
const NAMED_ADDRESS_PATTERN = /^[^<>@]*<([^<>]+)>$/;
const LINK_SCHEME_PATTERN = /^(mailto|tel):/i;

/** Returns the email address or phone number in `text`, with full-width characters as ASCII. */
export function extractAddress(text) {
  return removeInvisibleCharacters(text)
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(OUTER_PUNCTUATION_PATTERN, '')
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(LINK_SCHEME_PATTERN, '');
}
