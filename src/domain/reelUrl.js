import { removeInvisibleCharacters } from './text';

const MAX_URL_LENGTH = 500;
const WEB_SCHEME_PATTERN = /^https?:\/\//i;
const DOMAIN_NAME_PATTERN = /^([^.,]+\.)+[^.,\d][^.,]+$/;

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * Returns an http or https URL for a typed link, with https as the default scheme. Blank text gives
 * a null `url`.
 * @returns {{ url: string | null } | { error: 'invalid_url' | 'url_too_long' }}
 */
export function normalizeReelUrl(text) {
  const link = removeInvisibleCharacters(text).trim();
  if (link === '') return { url: null };
  // Any other scheme then reads as a host without a dot, a bad port or credentials, and is refused.
  const url = parseUrl(WEB_SCHEME_PATTERN.test(link) ? link : `https://${link}`);
  if (
    !url ||
    /\s/.test(link) ||
    url.username ||
    url.password ||
    !DOMAIN_NAME_PATTERN.test(url.hostname)
  ) {
    return { error: 'invalid_url' };
  }
  return url.href.length > MAX_URL_LENGTH ? { error: 'url_too_long' } : { url: url.href };
}
