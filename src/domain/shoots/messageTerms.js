// `message` is a result of `parseBookingMessage`, with the message itself as `text`.
import { getBaseContractType, isContractCached, isRateAllowed } from './payTerms';
import { buildDailyUnit } from './rateQuote';
import { getDefaultTerms, getStateContractType } from './shootDefaults';
import { isUnionContract } from '../pay/contracts';
import { BASE_DAY_HOURS } from '../pay/dayRate';
import { findMissedScaleCents, listScaleRates } from '../pay/scale';

const COMMERCIAL_TYPE = 'sag_aftra_commercial';
// Excludes addresses, such as "Commercial St", and signatures, such as "Commercial Casting".
const COMMERCIAL_PATTERN =
  /(?<!non[ -])\bcommercial\b(?! (?:st|street|ave|avenue|blvd|dr|drive|rd|road|way|building|kitchen|casting|agent|agency|talent|dept|department|division)\b)/i;
const OTHER_FORMAT_PATTERN = /\b(?:episode|episodic|series|season|pilot|feature|movie)\b/i;

/** Returns the `pickRate` fields of the message's rate, or null. */
export function getMessageRate({ rateCents, rateUnit, guaranteedHours }) {
  if (rateCents === null) {
    return null;
  }
  return (rateUnit ?? 'daily') === 'daily'
    ? { rateCents, ...buildDailyUnit(guaranteedHours ?? BASE_DAY_HOURS) }
    : { rateCents, rateUnit, guaranteedHours: null };
}

/** Returns 'sag_aftra' or 'non_union' if the rate suggests one for `shoot`, else null. */
function inferBaseType(message, shoot, rates) {
  const ratedShoot = { ...shoot, ...getMessageRate(message) };
  const isScale = listScaleRates(rates, { ...ratedShoot, contractType: 'sag_aftra' }).includes(
    message.rateCents,
  );
  if (isScale || !isRateAllowed(ratedShoot, { ...shoot, contractType: 'non_union' })) {
    return 'sag_aftra';
  }
  if (isUnionContract(shoot.contractType)) {
    return findMissedScaleCents(rates, ratedShoot) === null ? 'sag_aftra' : 'non_union';
  }
  return message.guaranteedHours === null ? null : 'non_union';
}

/**
 * Returns 'sag_aftra' or 'non_union' if the message implies one for `shoot`, else null. A guarantee
 * other than 8 hours exists only in non-union work, so it outranks `message.isUnion`.
 */
function findBaseType(message, shoot, rates) {
  const rate = getMessageRate(message);
  if (rate?.guaranteedHours) {
    return 'non_union';
  }
  if (message.isUnion !== null) {
    return message.isUnion ? 'sag_aftra' : 'non_union';
  }
  return rate && inferBaseType(message, shoot, rates);
}

/** Returns the contract of `shoot` unless the message contradicts it, and then the one it implies. */
export function getMessageContractType(message, shoot, rates) {
  const baseType = findBaseType(message, shoot, rates);
  return baseType === null || baseType === getBaseContractType(shoot.contractType)
    ? shoot.contractType
    : (getStateContractType(rates, baseType, shoot.workState) ?? shoot.contractType);
}

/** Returns true if the message books a commercial, and that is union work for `shoot`. */
function isUnionCommercial(message, shoot, rates) {
  const rate = getMessageRate(message);
  const commercialShoot = { ...shoot, ...rate, contractType: COMMERCIAL_TYPE };
  if (
    !COMMERCIAL_PATTERN.test(message.text) ||
    OTHER_FORMAT_PATTERN.test(message.text) ||
    !isContractCached(rates, COMMERCIAL_TYPE) ||
    (rate && !isRateAllowed(rate, commercialShoot))
  ) {
    return false;
  }
  const isScale = listScaleRates(rates, commercialShoot).includes(message.rateCents);
  const isBelowScale = rate !== null && findMissedScaleCents(rates, commercialShoot) !== null;
  return message.isUnion ?? (isScale || (isUnionContract(shoot.contractType) && !isBelowScale));
}

/**
 * Returns `getDefaultTerms` with the message's contract and rate, whose `rateSource` is 'message'.
 * If the actor entered a contract that does not allow that rate, the contract's default is used.
 */
export function getMessageTerms(message, draft, history) {
  const { rates, productionShoots } = history;
  const rate = getMessageRate(message);
  const shoot = { ...draft, ...getDefaultTerms(draft, history) };
  // Another production's union variant, such as low budget, says nothing about the message's terms.
  const hasForeignVariant =
    productionShoots.length === 0 &&
    isUnionContract(shoot.contractType) &&
    (rate !== null || message.isUnion !== null);
  const defaultType = hasForeignVariant
    ? getStateContractType(rates, 'sag_aftra', draft.workState)
    : shoot.contractType;
  const messageType =
    productionShoots.length === 0 && isUnionCommercial(message, shoot, rates)
      ? COMMERCIAL_TYPE
      : getMessageContractType(message, { ...shoot, contractType: defaultType }, rates);
  const contractType = draft.contractType ?? messageType;
  const terms = getDefaultTerms({ ...draft, contractType }, history);
  return rate && isRateAllowed(rate, { ...draft, contractType })
    ? { ...terms, ...rate, rateSource: 'message' }
    : terms;
}
