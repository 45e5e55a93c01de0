import { MONTH, WEEKDAY } from './dateSyntax';
import { buildPattern, compilePhrases, narrowCandidates } from './patterns';
import { getTopic, isWithdrawn } from './topics';
import { MAX_TEXT_LENGTH } from '../../limits';
import { US_STATES } from '../../usStates';

const STREET_TYPE =
  compilePhrases(`st, street, ave?, avenue, blvd, boulevard, rd, road, dr, drive, ln,
  lane, way, pl, place, ct, court, pkwy, parkway, hwy, highway, plaza, terrace, circle, cir, trail,
  row, wharf, pier, square, sq, pike, turnpike, loop, alley, expressway, broadway, concourse`);
const NON_NAME = buildPattern`${WEEKDAY}|${compilePhrases(`am, pm, a, at, on, in, to, for, and, or, the,
  of, is, by, from, with, per, hours?, hrs?, mins?, minutes?, miles?, days?, people, extras, bg, call`)}`;
const HOUSE_NUMBER = buildPattern`(?<![\d/$:.#-]|${MONTH} |(?:season|episode|ep) |[a-z])\d{1,5}(?:-\d{1,3})?`;
const NAME_WORD = buildPattern`(?!${NON_NAME})(?:[nsew]\.|st\.|[a-zà-ÿ][a-zà-ÿ'-]{0,20}|\d{1,3}(?:st|nd|rd|th))`;
const STREET = buildPattern`
  (?:county|state|farm) (?:road|rd|route|highway) \d{1,4}
  |(?:${NAME_WORD} ){1,4}${STREET_TYPE}(?: (?:[ns][ew]|[nsew])\b(?!/))?
  |(?:[nsew]\.? )?(?:broadway|(?:highway|hwy|route) \d{1,3}|avenue of the [a-z]+)`;
const UNIT = /\.?,? (?:(?:suite|ste|unit|stage|building|bldg|floor) |#)[a-z]?\d{0,4}\b/;
const STATE = compilePhrases(Object.entries(US_STATES).flat().join(', '));
const CITY = buildPattern`(?:st\. )?${NAME_WORD}(?: ${NAME_WORD}){0,2}`;
const ZIP = / \d{5}(?:-\d{4})?\b/;
const FIELD_END = /(?= ?(?:[,.;!|)\n]|$)| (?:at|on|by|for|-) )/;
const LOCALITY = buildPattern`\.?(?:,? |,?\n)(?:in )?${CITY},? ${STATE}(?:${ZIP}|${FIELD_END})`;
export const ADDRESS = buildPattern`${HOUSE_NUMBER} ${STREET}${UNIT}?${LOCALITY}?`;

// Without a state, only capital letters tell a city from the rest of the sentence.
const CITY_AFTER =
  /^\.?(?:,| in) ([A-Z][a-z]+(?: [A-Z][a-z]+){0,2}(?: \d{5})?)(?= ?(?:[,.;!|)]|$)| (?:at|on|by|for|-) )/;
const PARKING = compilePhrases('parking, park, lot, shuttle');
const OFFICE = compilePhrases(
  'office, mail, casting(?! here), talent, agency, management, inc, llc, unsubscribe',
);
const SIGNATURE_LENGTH = 20;
const LOCATION = compilePhrases(
  'report, holding, location, address, where, check.?in, base ?camp, set',
);

/** Returns the street address of the work, preferring where to report over where to park. */
export function findAddress({ mentions }) {
  const candidates = mentions.filter(
    (mention) =>
      mention.type === 'address' &&
      getTopic(mention) !== 'other' &&
      !isWithdrawn(mention) &&
      (LOCATION.test(mention.before) ||
        !OFFICE.test(mention.before.slice(-SIGNATURE_LENGTH) || mention.heading)),
  );
  const [mention] = narrowCandidates(candidates, [
    ({ before }) => !PARKING.test(before.split('<address>').at(-1)),
    ({ before }) => LOCATION.test(before),
  ]);
  if (!mention) {
    return null;
  }
  const city = LOCALITY.test(mention.text) ? undefined : CITY_AFTER.exec(mention.after)?.[1];
  const lines = [...mention.text.split(/,?\n/), city].filter(Boolean);
  return lines.join(', ').slice(0, MAX_TEXT_LENGTH);
}
