import { removeInvisibleCharacters } from './text';
import { zProfile } from '../api/schemas';

const MAX_URL_LENGTH = zProfile.shape.reelUrl.unwrap().maxLength;
const WEB_PROTOCOLS = ['http:', 'https:'];
// A colon before a digit starts a port.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const DOMAIN_NAME_PATTERN = /^([^.,]+\.)+[^.,\d][^.,]+$/;

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function isWebUrl({ protocol, hostname, username, password }) {
  const hasCredentials = username !== '' || password !== '';
  return WEB_PROTOCOLS.includes(protocol) && DOMAIN_NAME_PATTERN.test(hostname) && !hasCredentials;
}

/**
 * Returns an http or https URL for a typed link, with https as the default scheme. Blank text gives
 * a null `url`.
 * @returns {{ url: string | null } | { error: 'invalid_url' | 'url_too_long' }}
 */
export function normalizeReelUrl(text) {
  const link = removeInvisibleCharacters(text).trim();
  if (link === '') {
    return { url: null };
  }
  const url = parseUrl(SCHEME_PATTERN.test(link) ? link : `https://${link}`);
  if (url === null || /\s/.test(link) || !isWebUrl(url)) {
    return { error: 'invalid_url' };
  }
  return url.href.length > MAX_URL_LENGTH ? { error: 'url_too_long' } : { url: url.href };
}
