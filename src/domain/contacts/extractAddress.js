import { removeInvisibleCharacters } from '../text';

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
