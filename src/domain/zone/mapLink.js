const LINK_PATTERN =
  /(?:https?:\/\/|\b(?:geo|maps|comgooglemaps):|\b(?:maps|www|google|goo)\.[a-z])\S+/i;
const SHORT_LINK_PATTERN = /\b(?:goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p)\//i;
const DIRECTIONS_PATTERN = /\/dir\/|\/directions\?|[?&][sd]addr=/i;

const LATITUDE = '(?<lat>-?[\\d.]+)';
const LONGITUDE = '(?<lng>-?[\\d.]+)';

function createPattern(source) {
  return new RegExp(source, 'i');
}

// The value can carry a label: "Set@34.1,-118.3", "loc:34.1,-118.3" or "34.1,-118.3 (Set)".
function createParameterPattern(name) {
  return createPattern(`[?&]${name}=(?:[^&#]*[@:])?(?<pair>\\(?[^&#(]*)`);
}

// A directions link also contains the origin and the map center. Only its destination is used.
const DESTINATION_PATTERNS = [
  ...['daddr', 'destination'].map(createParameterPattern),
  createPattern('/dir/(?:[^/@]*/)+?(?<pair>[^/@?=]+)/?(?:$|[@?]|data=)'),
  createPattern(`!2m2!1d${LONGITUDE}!2d${LATITUDE}(?!.*(?:!2m2!1d|!1s0x))`),
];

// By descending priority: the pin, then the center of the view.
const LOCATION_PATTERNS = [
  createPattern(`!3d${LATITUDE}!4d${LONGITUDE}(?!.*!4d)`),
  ...['coordinate', 'q', 'query'].map(createParameterPattern),
  createPattern('/(?:place|search)/(?<pair>[^/?]+)'),
  ...['viewpoint', 'cbll', 'll', 'center'].map(createParameterPattern),
  createPattern(`/@${LATITUDE},${LONGITUDE}`),
  createPattern(`!2d${LONGITUDE}!3d${LATITUDE}`),
  // "geo:0,0?q=" introduces a search.
  createPattern(`^geo:(?!0,0\\?)${LATITUDE},${LONGITUDE}`),
];

function decodeLink(link) {
  // Unlike `decodeURIComponent`, this accepts a link that is truncated inside an escape sequence.
  return new URLSearchParams(`link=${link.replaceAll('&', '%26')}`).get('link');
}

/**
 * Finds a Google Maps, Apple Maps or geo link in `text`, or returns null.
 * @returns {?{ isShort: boolean, candidates: string[] }} `candidates` are the texts that can hold
 *   the coordinates, by descending priority: parts of the link, then the lines shared with it.
 */
export function findMapLink(text) {
  const compactText = text.replace(/, +-/g, ',-');
  const link = LINK_PATTERN.exec(compactText)?.[0];
  if (!link) {
    return null;
  }
  // Punctuation after a link belongs to the surrounding sentence.
  const decodedLink = decodeLink(link.replace(/[.,>]+$/, ''));
  const patterns = DIRECTIONS_PATTERN.test(decodedLink) ? DESTINATION_PATTERNS : LOCATION_PATTERNS;
  const linkParts = patterns
    .flatMap((pattern) => pattern.exec(decodedLink)?.groups ?? [])
    // A comma in a link is never a decimal separator.
    .map(({ pair, lat, lng }) => pair?.replace(',', ', ') ?? `${lat}, ${lng}`);
  return {
    isShort: SHORT_LINK_PATTERN.test(decodedLink),
    candidates: [...linkParts, ...compactText.replace(link, '\n').split('\n')],
  };
}
