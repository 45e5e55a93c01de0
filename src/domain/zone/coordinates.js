import { findMapLink } from './mapLink';
import { removeInvisibleCharacters } from '../text';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;
const ARCMINUTES_PER_DEGREE = 60;
const ARCSECONDS_PER_DEGREE = 3600;
const AXIS_BY_HEMISPHERE = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };
// Six decimal digits resolve about 10 cm.
const DECIMAL_DIGIT_COUNT = 6;

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const ARCMINUTE_MARK = "(?:'|(?= ?[NSEW]))";
// Captures the sign, degrees, arcminutes, arcseconds and hemisphere.
const ANGLE = `([+-]?)${NUMBER}(?: ?°(?: ?${NUMBER}${ARCMINUTE_MARK}(?: ?${NUMBER}")?)?)?(?: ?([NSEW]))?`;
const ANGLE_GROUP_COUNT = 5;
const PAIR_PATTERN = new RegExp(`^${ANGLE}(?: ?[,;/] ?| )${ANGLE}$`);
const LEADING_HEMISPHERES_PATTERN = /^([NSEW]) ?(.+?) ?[,;/]? ?([NSEW]) ?(.+)$/;

function normalizeNotation(text) {
  const notation = removeInvisibleCharacters(text)
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .replace(LEADING_HEMISPHERES_PATTERN, '$2$1 $4$3');
  // Without a decimal point, a comma between digits is the decimal separator.
  return notation.includes('.') ? notation : notation.replace(/(\d),(\d)/g, '$1.$2');
}

function roundDegrees(degrees) {
  // Adding 0 turns -0, which JSON cannot represent, into 0.
  return Number(degrees.toFixed(DECIMAL_DIGIT_COUNT)) + 0;
}

function parseAngle([sign, degrees, arcminutes = '0', arcseconds = '0', hemisphere], defaultAxis) {
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W';
  const hasSignConflict = sign === '-' && hemisphere !== undefined && !isSouthOrWest;
  const hasOverflow = Math.max(Number(arcminutes), Number(arcseconds)) >= ARCMINUTES_PER_DEGREE;
  if (hasSignConflict || hasOverflow) {
    return {};
  }
  const magnitude =
    Number(degrees) +
    Number(arcminutes) / ARCMINUTES_PER_DEGREE +
    Number(arcseconds) / ARCSECONDS_PER_DEGREE;
  const axis = AXIS_BY_HEMISPHERE[hemisphere] ?? defaultAxis;
  return { [axis]: roundDegrees(sign === '-' || isSouthOrWest ? -magnitude : magnitude) };
}

function parseAnglePair(text) {
  const groups = PAIR_PATTERN.exec(normalizeNotation(text))?.slice(1);
  if (!groups) {
    return { error: 'invalid_coordinates' };
  }
  const { lat, lng } = {
    ...parseAngle(groups.slice(0, ANGLE_GROUP_COUNT), 'lat'),
    ...parseAngle(groups.slice(ANGLE_GROUP_COUNT), 'lng'),
  };
  if (lat === undefined || lng === undefined) {
    return { error: 'invalid_coordinates' };
  }
  if (Math.abs(lat) > MAX_LATITUDE) {
    return { error: 'latitude_out_of_range' };
  }
  if (Math.abs(lng) > MAX_LONGITUDE) {
    return { error: 'longitude_out_of_range' };
  }
  return { coordinates: { lat, lng } };
}

/**
 * Parses decimal degrees or degrees, minutes and seconds, with signs or hemisphere letters, or a
 * link from a maps app.
 * @returns {{ coordinates: { lat: number, lng: number } } | { error: string }} The errors are
 *   invalid_coordinates, latitude_out_of_range, longitude_out_of_range, short_link and
 *   link_without_coordinates.
 */
export function parseCoordinates(text) {
  const link = findMapLink(text);
  if (!link) {
    return parseAnglePair(text);
  }
  const results = link.candidates.map(parseAnglePair);
  const linkError = link.isShort ? 'short_link' : 'link_without_coordinates';
  return results.find(({ error }) => error !== 'invalid_coordinates') ?? { error: linkError };
}

/** Returns decimal degrees, such as "34.17, -119.11". */
export function formatCoordinates({ lat, lng }) {
  return `${roundDegrees(lat)}, ${roundDegrees(lng)}`;
}
