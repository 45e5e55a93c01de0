import { buildPattern, compilePhrases, narrowCandidates } from './patterns';
import { isForOtherRole, isForOtherUnionStatus } from './terms';
import { getTopic, isWithdrawn } from './topics';
import { parseMoney } from '../../money';
import { isPerformer } from '../../pay/contracts';
import { BASE_DAY_HOURS, getDayRateCents } from '../../pay/dayRate';
import { isQuoteWithHours, parseRateQuote, validateRate } from '../rateQuote';

const HOUR_WORDS = {
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
};
const HOUR_COUNT = buildPattern`(?:1[0-6]|[1-9])(?![\d:]|[./]\d)|${compilePhrases(Object.keys(HOUR_WORDS).join(', '))}`;
const HOURS = buildPattern`${HOUR_COUNT}[ -]?(?:hours?|hrs?|h)\b`;
const NUMBER = /(?:\d{1,3}(?:,\d{3})+|\d{1,6})(?:\.\d\d?)?(?!\d)/;
const PER = / ?\/ ?| (?:per|an?|each|for the) /;
const FOR = / (?:for|per) (?:up to |the first |an? |a guaranteed )?/;
const SLASH = / ?\/ ?/;
const PHRASE_END = / ?(?:[^a-z ]|$)| (?:and|plus|with|on|at|in|guaranteed)\b/;
const HOURS_UNIT = buildPattern`${SLASH}(?:${HOURS}|${HOUR_COUNT}(?![a-z]| (?:days?|weeks?|[ap]m)))
  |${FOR}(?:${HOURS}|${HOUR_COUNT}(?=${PHRASE_END}))`;
const NAMED_UNIT = buildPattern`${PER}(?:hour|hr|h|day|week|wk)\b| (?:hourly|daily|weekly|flat)\b`;
const THREE_DAY_UNIT = / ?\/ ?3[ -]?d(?:ays?)?\b/;
const CASH = / (?:in )?cash/;
const UNIT = buildPattern`${CASH}?(?:${THREE_DAY_UNIT}|${HOURS_UNIT}|${NAMED_UNIT})| ?(?:hr|ph)\b`;
const DOLLARS = buildPattern`\$ ?${NUMBER}k?|${NUMBER} ?(?:\$|dollars|bucks|usd)`;
// Without a dollar sign "187/10" is a rate and "12/10" a date. No day rate is below 40.
const BARE_QUOTE = buildPattern`(?=[4-9]\d|\d{3}|\d,\d{3})${NUMBER}${HOURS_UNIT}|(?=\d[\d,])${NUMBER}${NAMED_UNIT}`;
const LABELED_NUMBER = buildPattern`(?<=\b(?:rate|pay|pays|paying|fee)(?: is|:)? )(?=\d{3}|\d,\d{3})${NUMBER}`;
export const AMOUNT = buildPattern`(?<![\d/.#]|\d:)(?:${DOLLARS}${UNIT}?|${BARE_QUOTE}|${LABELED_NUMBER})`;
const AMOUNT_PARTS = buildPattern`^\$? ?(${NUMBER})(k)?(?: ?(?:\$|dollars|bucks|usd))?`;

const EXTRA_PAY =
  compilePhrases(`bumps?, stipends?, allowances?, bonus, adjustments?, adj, per diem,
  mileage, gas, reimbursements?, reimbursed, penalty, penalties, premium, overtime, ot, buyout,
  usage, kit, parking, fitting, covid, test, testing, haircut, wet, smoke, car, cars, vehicle, travel,
  rehearsal, gift card, commission, cancell?ation, kill fee, budget, gross, net, deposit, fine`);
const EXTRA_PAY_BEFORE = buildPattern`${EXTRA_PAY}(?! lot| scene| station)(?:[ :=-]{1,3}[\w<>']+){0,4}[ :=-]{1,3}$`;
const EXTRA_PAY_AFTER = buildPattern`
  ^ (?:for |in |as )?(?:an? |the |your )?(?:[a-z-]+ ){0,2}${EXTRA_PAY}(?! ?(?::|<|after|is |pays?|rate))
  |^ (?:extra|more|additional|if you)\b`;
const NEW_ITEM = /^ (?:plus|and|with|w|no|including|incl|then|but|free)\b/i;
const ADDITION = /(?:\+|plus|additional|extra|another|added)(?: an?)? ?$/i;
const BASE_PAY = compilePhrases('base, day rate, daily rate, your rate, work, shoot, filming');
const ESTIMATE_BEFORE = /(?:up to|as much as|between|usually pays?|<amount> ?(?:-|to|or)) ?$/i;
const ESTIMATE_AFTER = /^ ?- ?(?:<amount>|\d)|^ (?:to|or) <amount>/i;
const NEW_RATE = /(?:now|new rate(?: is|:)?|from <amount> to) $/i;
const TOTAL =
  /^[a-z ]{0,10}\b(?:total|for (?:both|all|the (?:project|job|run|shoot|\w+ days))|for \w+ days)/i;
const THREE_DAY_TOTAL = /^ for (?:the |all )?(?:3|three) days/i;
const UNIT_CUES = {
  hourly: compilePhrases('hourly'),
  weekly: compilePhrases('weekly'),
  '3 days': compilePhrases('(?:3|three)[ -]day (?:rate|deal|contract|player|performer)'),
  flat: compilePhrases('flat'),
  daily: compilePhrases('daily, day rate'),
};
const TRAILING_UNIT = /^[ ,(]{1,2}(?:on |for )?(?:an? |the )?[\w-]+(?: (?:rate|deal|contract))?/;
const OTHER_UNIT_AFTER =
  /^(?: ?\/ ?| per )(?:mi|month|ep|spot|person|year|line|page|\d)|^ for \d+ (?!days?|hours?|hrs?)[a-z]/i;
const GUARANTEE = buildPattern`
  (${HOURS}),? (?:is |are )?(?:guarantee|min)
  |(?:guarantee[ds]?|minimum|min)(?: of| hours| an?)?:? (${HOURS}|${HOUR_COUNT}$)`;
const HOURS_AFTER = buildPattern`^[ ,(]{1,3}(?:for |based on |up to )?(?:an? )?(${HOURS})`;
const MIN_DAY_RATE_CENTS = 4000;

function parseHourCount(text) {
  const [count] = HOUR_COUNT.exec(text);
  return HOUR_WORDS[count.toLowerCase()] ?? Number(count);
}

/** Returns the words between the previous amount or list separator and the mention. */
function getLabel({ before }) {
  return before
    .replace(/\($/, '')
    .split(/<amount>|[,|(]/)
    .at(-1);
}

function isExtraPay(mention) {
  const label = getLabel(mention);
  const isLabeledExtra =
    EXTRA_PAY_BEFORE.test(label) && !BASE_PAY.test(label.split(EXTRA_PAY).at(-1));
  // An amount with its hours is a day's pay, whatever follows it: "187/10 parking provided".
  const hasExtraAfter =
    EXTRA_PAY_AFTER.test(mention.after) &&
    !NEW_ITEM.test(mention.after) &&
    (!HOURS_UNIT.test(mention.text) || /^ (?:for|fit)/i.test(mention.after));
  const isUnderSideEvent = getTopic({ ...mention, before: '', after: '' }) === 'other';
  return ADDITION.test(label) || isLabeledExtra || hasExtraAfter || isUnderSideEvent;
}

function isExact({ before, after }) {
  return NEW_RATE.test(before) || !(ESTIMATE_BEFORE.test(before) || ESTIMATE_AFTER.test(after));
}

/** Returns the unit as text for `parseRateQuote`, such as '10h' or 'weekly', or undefined. */
function getUnitText(mention, unitText) {
  if (THREE_DAY_UNIT.test(unitText)) {
    return '3 days';
  }
  if (HOUR_COUNT.test(unitText)) {
    return `${parseHourCount(unitText)}${HOURS.test(unitText) ? 'h' : ''}`;
  }
  const statedUnit = /[a-z]+$/i.exec(unitText)?.[0].replace(/^ph$/i, 'hr');
  const label = `${getLabel(mention)} ${TRAILING_UNIT.exec(mention.after)?.[0] ?? ''}`;
  return statedUnit ?? Object.keys(UNIT_CUES).find((unit) => UNIT_CUES[unit].test(label));
}

function parseRate(mention) {
  const [prefix, amountText, thousands] = AMOUNT_PARTS.exec(mention.text);
  const unitText = getUnitText(mention, mention.text.slice(prefix.length));
  const isDayRate = parseMoney(amountText) >= MIN_DAY_RATE_CENTS;
  const quote = `${amountText}/${unitText ?? 'day'}`;
  const rate = thousands || (!unitText && !isDayRate) ? null : parseRateQuote(quote);
  if (!rate || validateRate(rate)) {
    return null;
  }
  const hoursAfter = HOURS_AFTER.exec(mention.after)?.[1];
  const quotedHours = isQuoteWithHours(quote) ? (rate.guaranteedHours ?? BASE_DAY_HOURS) : null;
  const guaranteedHours = quotedHours ?? (hoursAfter ? parseHourCount(hoursAfter) : null);
  return { ...rate, guaranteedHours, hasUnit: Boolean(unitText) };
}

/** Restates a union performer's "$3,252 for 3 days" as the three-day rate that it is. */
function markThreeDayRate(mention, { roleType, isUnion }) {
  const isThreeDayRate =
    isUnion === true &&
    isPerformer(roleType) &&
    THREE_DAY_TOTAL.test(mention.after) &&
    !UNIT.test(mention.text);
  return isThreeDayRate
    ? {
        ...mention,
        text: `${mention.text}/3 days`,
        after: mention.after.replace(THREE_DAY_TOTAL, ''),
      }
    : mention;
}

/** Returns true if both quote the same pay, such as "$15/hr" and "$120/8". */
function isSameRate(first, second) {
  if (first.rateUnit === second.rateUnit) {
    return first.rateCents === second.rateCents;
  }
  return getDayRateCents(first) === getDayRateCents(second);
}

function findGuaranteedHours(sentences) {
  const match = sentences.map((sentence) => GUARANTEE.exec(sentence)).find(Boolean);
  return match ? parseHourCount(match[1] ?? match[2]) : null;
}

/**
 * Returns the actor's `{ rateCents, rateUnit, guaranteedHours }`, or null if the message has no
 * rate or several that could apply. Unlike a stored shoot, it states a guarantee of 8 hours.
 */
export function findRate({ mentions, sentences }, { dates, roleType, isUnion }) {
  const candidates = mentions
    .filter(({ type }) => type === 'amount')
    .map((mention) => markThreeDayRate(mention, { roleType, isUnion }))
    .filter(
      (mention) =>
        isExact(mention) &&
        !isExtraPay(mention) &&
        !OTHER_UNIT_AFTER.test(mention.after) &&
        !isWithdrawn(mention) &&
        !isForOtherRole(mention, roleType) &&
        !isForOtherUnionStatus(mention, isUnion) &&
        !(dates.length !== 1 && TOTAL.test(mention.after) && !HOURS_UNIT.test(mention.text)),
    )
    .map((mention) => ({ ...mention, rate: parseRate(mention) }))
    .filter(({ rate }) => rate !== null);
  const rates = narrowCandidates(candidates, [
    ({ before }) => NEW_RATE.test(before),
    ({ before }) => /\b(?:your rate|yours)\b[^<]*$/i.test(before),
    ({ rate }) => rate.hasUnit,
  ]).map(({ rate }) => rate);
  if (rates.length === 0 || !rates.every((rate) => isSameRate(rate, rates[0]))) {
    return null;
  }
  const { rateCents, rateUnit } = rates[0];
  const quotedHours = rates.find((rate) => rate.guaranteedHours)?.guaranteedHours;
  const canHaveGuarantee = rateUnit === 'daily' || rateUnit === 'hourly';
  const guaranteedHours = canHaveGuarantee ? (quotedHours ?? findGuaranteedHours(sentences)) : null;
  return { rateCents, rateUnit, guaranteedHours };
}
