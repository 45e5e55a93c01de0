import {
  getBaseContractType,
  isContractCached,
  isRateAllowed,
  pickRate,
  pickRules,
} from './payTerms';
import { isQuoteWithHours, parseRateQuote, validateRate } from './rateQuote';
import { addDays } from '../dates';
import { isNonUnionContract, isUnionContract } from '../pay/contracts';
import { getScaleRateCents } from '../pay/payRules';
import { findMissedScaleCents } from '../pay/scale';
import { compareCalls } from '../times/shootOrder';

/**
 * @typedef {object} History What the defaults of a new shoot are taken from.
 * @property {object[]} shoots Every shoot.
 * @property {object[]} productionShoots The shoots of the chosen production, if any.
 * @property {object} profile
 * @property {object} rates
 */

const DEFAULT_ROLE_TYPE = 'principal';
const DEFAULT_CONTRACT_TYPE = 'standard';
const STATE_CONTRACT_TYPES = {
  non_union: { CA: 'non_union_california' },
  sag_aftra: { NY: 'sag_aftra_new_york' },
};

function isLaterShoot(shoot, otherShoot) {
  const comparison = compareCalls(shoot, otherShoot);
  return comparison === 0
    ? Date.parse(shoot.updatedAt) > Date.parse(otherShoot.updatedAt)
    : comparison > 0;
}

function findLatestShoot(shoots) {
  if (shoots.length === 0) {
    return null;
  }
  return shoots.reduce((latest, shoot) => (isLaterShoot(shoot, latest) ? shoot : latest));
}

function isRegularShoot({ rateUnit, workType, isCanceled }) {
  return rateUnit !== 'flat' && workType !== 'fitting' && !isCanceled;
}

/** Returns the latest shoot that is not flat, a fitting or canceled, or null. */
export function findTermsShoot(shoots) {
  return findLatestShoot(shoots.filter(isRegularShoot));
}

/** Returns the shoot that supplies the default role and location of a production, or null. */
export function findTemplateShoot(productionShoots) {
  return findTermsShoot(productionShoots) ?? findLatestShoot(productionShoots);
}

/** Returns the cached variant of `baseContractType` for `workState`, or null if none is cached. */
export function getStateContractType(rates, baseContractType, workState) {
  const candidates = [STATE_CONTRACT_TYPES[baseContractType]?.[workState], baseContractType];
  return candidates.find((contractType) => isContractCached(rates, contractType)) ?? null;
}

/** Returns the contract that the profile's union status implies in `workState`. */
export function getProfileContractType({ profile, rates }, workState = profile.workState) {
  return getStateContractType(rates, profile.unionStatus, workState) ?? DEFAULT_CONTRACT_TYPE;
}

/**
 * Returns the contract of `shoot` after `rateText` is typed. A quote with hours ("187/10") selects
 * a non-union contract. A union contract is kept if the quote is for 8 hours and at least scale.
 */
export function getQuoteContractType(rateText, shoot, rates) {
  const { contractType, workState } = shoot;
  const quote = parseRateQuote(rateText);
  if (!isQuoteWithHours(rateText) || validateRate(quote) !== null) {
    return contractType;
  }
  const isUnionQuote =
    isUnionContract(contractType) &&
    quote.guaranteedHours === null &&
    findMissedScaleCents(rates, { ...shoot, ...quote }) === null;
  if (isUnionQuote || isNonUnionContract(contractType)) {
    return contractType;
  }
  return getStateContractType(rates, 'non_union', workState) ?? contractType;
}

/** @param {History} history */
export function getDefaultRoleType({ shoots, productionShoots, profile }) {
  return (
    findTemplateShoot(productionShoots)?.roleType ??
    profile.defaultRoleType ??
    (findTermsShoot(shoots) ?? profile.defaultRates[0])?.roleType ??
    DEFAULT_ROLE_TYPE
  );
}

/** Returns the role's latest contract that matches the profile's union status, else a default. */
function getRoleContractType({ roleType, workState }, history) {
  const { shoots, profile, rates } = history;
  const hasRole = (record) => record.roleType === roleType;
  const matchesUnionStatus = ({ contractType }) =>
    profile.unionStatus === null || getBaseContractType(contractType) === profile.unionStatus;
  const roleShoot = findTermsShoot(shoots.filter(hasRole).filter(matchesUnionStatus));
  const hasQuotedDefaultRate = Boolean(profile.defaultRates.find(hasRole)?.guaranteedHours);
  return (
    roleShoot?.contractType ??
    (hasQuotedDefaultRate ? getStateContractType(rates, 'non_union', workState) : null) ??
    getProfileContractType(history, workState)
  );
}

/** Returns `{ contractType, ruleOverrides }`. Overrides are copied only within a production. */
export function getDefaultRules({ roleType, workState }, history) {
  const productionShoot = findTermsShoot(history.productionShoots);
  const rules = productionShoot
    ? pickRules(productionShoot)
    : { contractType: getRoleContractType({ roleType, workState }, history), ruleOverrides: {} };
  // A shoot synced from another device can have a contract that the cached rates lack.
  return isContractCached(history.rates, rules.contractType)
    ? rules
    : { ...rules, contractType: getProfileContractType(history, workState) };
}

/**
 * Returns the first rate of the role that the contract allows, as `pickRate` fields with a
 * `rateSource` of 'production', 'latest_shoot', 'profile' or 'scale'. Non-union work has no scale:
 * its `rateCents` is then null, and its source 'none'.
 */
export function getDefaultRate({ roleType, contractType, date }, history) {
  const isUsable = (rate) =>
    rate.roleType === roleType && isRateAllowed(rate, { contractType, roleType });
  const candidates = {
    production: findTermsShoot(history.productionShoots.filter(isUsable)),
    latest_shoot: findTermsShoot(history.shoots.filter(isUsable)),
    profile: history.profile.defaultRates.find(isUsable),
  };
  const rateSource = Object.keys(candidates).find((source) => candidates[source]);
  if (rateSource) {
    return { ...pickRate(candidates[rateSource]), rateSource };
  }
  const unit = { rateUnit: 'daily', guaranteedHours: null };
  return isNonUnionContract(contractType)
    ? { ...unit, rateCents: null, rateSource: 'none' }
    : { ...unit, rateCents: getScaleRateCents(history.rates, roleType, date), rateSource: 'scale' };
}

/** Returns the production's last state, else the profile's, which may be null. */
export function getDefaultWorkState({ productionShoots, profile }) {
  const shootsWithState = productionShoots.filter(({ workState }) => workState !== null);
  return findTemplateShoot(shootsWithState)?.workState ?? profile.workState;
}

/** Returns the first date from `startDate` on which none of `shoots` is booked. */
export function findUnbookedDate(shoots, startDate) {
  const bookedDates = new Set(shoots.filter((shoot) => !shoot.isCanceled).map(({ date }) => date));
  let date = startDate;
  while (bookedDates.has(date)) {
    date = addDays(date, 1);
  }
  return date;
}
