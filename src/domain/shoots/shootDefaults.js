import { hasJobFee } from './jobFee';
import {
  findSuggestedScaleCents,
  getBaseContractType,
  isContractCached,
  isRateAllowed,
  pickRate,
  pickRules,
} from './payTerms';
import { isQuoteWithHours, isScaleQuote, parseRateQuote, validateRate } from './rateQuote';
import { addDays } from '../dates';
import {
  getContractTerms,
  isNonUnionContract,
  isPerformer,
  isUnionContract,
} from '../pay/contracts';
import { getScaleRateCents } from '../pay/payRules';
import { findMissedScaleCents } from '../pay/scale';
import { hasActualWrap } from '../times/plannedTimes';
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

/** Returns the shoot that supplies the default role, terms and location of a production, or null. */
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
 * "scale" selects a union contract, as does a performer's "3252/3 days" under the standard one.
 */
export function getQuoteContractType(rateText, shoot, rates) {
  const { contractType, workState } = shoot;
  const quote = parseRateQuote(rateText);
  const isThreeDayQuote =
    quote?.rateUnit === 'three_day' &&
    contractType === DEFAULT_CONTRACT_TYPE &&
    isPerformer(shoot.roleType);
  if (isThreeDayQuote || (isScaleQuote(rateText) && !isUnionContract(contractType))) {
    return getStateContractType(rates, 'sag_aftra', workState);
  }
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

/** Non-union variants share their rates. Each other contract has rates of its own. */
function sharesRates(contractType, otherContractType) {
  return (
    contractType === otherContractType ||
    (isNonUnionContract(contractType) && isNonUnionContract(otherContractType))
  );
}

/** Returns the profile's rate for `roleType` with the contract that it implies, or null. */
function findProfileTerms({ roleType, workState, contractType }, history) {
  const { profile, rates } = history;
  const rate = profile.defaultRates.find((defaultRate) => defaultRate.roleType === roleType);
  if (!rate) {
    return null;
  }
  if (rate.guaranteedHours !== null) {
    return { ...rate, contractType: getStateContractType(rates, 'non_union', workState) };
  }
  // A default rate is for film and television, so it does not apply under another scale.
  const matchesProfile =
    contractType &&
    getContractTerms(contractType).scaleContractType === 'sag_aftra' &&
    [null, getBaseContractType(contractType)].includes(profile.unionStatus);
  return {
    ...rate,
    contractType: matchesProfile ? contractType : getProfileContractType(history, workState),
  };
}

/** Without a scale, or with one that depends on the budget, `rateCents` is null. */
function buildScaleTerms({ roleType, contractType, budgetTierPct, date }, rates) {
  const terms = { contractType, rateUnit: 'daily', guaranteedHours: null };
  if (isNonUnionContract(contractType)) {
    return { ...terms, rateCents: null, rateSource: 'none' };
  }
  const draft = { ...terms, roleType, date, budgetTierPct };
  const rateCents = isUnionContract(contractType)
    ? findSuggestedScaleCents(rates, draft)
    : getScaleRateCents(rates, roleType, date);
  return { ...terms, rateCents, rateSource: rateCents === null ? null : 'scale' };
}

/**
 * Returns the `pickRate` and `pickRules` fields of a new shoot, with a `rateSource` of 'production',
 * 'latest_shoot', 'profile', 'scale' or 'none'. A rate is never combined with another source's
 * contract: if the actor or the production sets the contract, only rates under it are considered.
 * @param {{ roleType: string, workState: ?string, date: string, contractType?: string }} draft
 *   `contractType` and `budgetTierPct` are present only if the actor entered them.
 * @param {History} history
 */
export function getDefaultTerms(draft, history) {
  const { shoots, productionShoots, profile, rates } = history;
  const { roleType, workState } = draft;
  // A shoot synced from another device can have a contract that the cached rates lack.
  const isCached = ({ contractType }) => isContractCached(rates, contractType);
  const hasRole = (shoot) => shoot.roleType === roleType;
  const cachedShoots = productionShoots.filter(isCached);
  const roleShoots = cachedShoots.filter(hasRole);
  const productionShoot = findTemplateShoot(roleShoots) ?? findTemplateShoot(cachedShoots);
  const requiredType = draft.contractType ?? productionShoot?.contractType;

  const isUsable = (terms) =>
    (requiredType ? sharesRates(terms.contractType, requiredType) : isCached(terms)) &&
    isRateAllowed(terms, terms);
  // Members work only under union contracts, so days from before they joined supply no default.
  const fitsMembership = ({ contractType }) =>
    Boolean(requiredType) || profile.unionStatus !== 'sag_aftra' || isUnionContract(contractType);
  const sources = {
    // A day's share of a fee for the whole job is not a rate.
    production: findTemplateShoot(
      roleShoots.filter((shoot) => isUsable(shoot) && !hasJobFee(shoot)),
    ),
    latest_shoot: findTermsShoot(shoots.filter(hasRole).filter(fitsMembership).filter(isUsable)),
    profile: findProfileTerms({ roleType, workState, contractType: requiredType }, history),
  };
  const rateSource = Object.keys(sources).find((name) => sources[name] && isUsable(sources[name]));
  const source = sources[rateSource];
  const contractType =
    requiredType ?? source?.contractType ?? getProfileContractType(history, workState);

  // Overrides describe one production's deal, so they are copied only within it.
  const hasProductionRules =
    productionShoot !== null && sharesRates(productionShoot.contractType, contractType);
  const rules = hasProductionRules
    ? pickRules(productionShoot)
    : { budgetTierPct: null, ruleOverrides: {} };
  const { budgetTierPct = rules.budgetTierPct } = draft;
  return {
    ...rules,
    budgetTierPct,
    ...(source
      ? { ...pickRate(source), contractType, rateSource }
      : buildScaleTerms({ ...draft, contractType, budgetTierPct }, rates)),
  };
}

/** Returns the production's last state, else the profile's, which may be null. */
export function getDefaultWorkState({ productionShoots, profile }) {
  const shootsWithState = productionShoots.filter(({ workState }) => workState !== null);
  return findTemplateShoot(shootsWithState)?.workState ?? profile.workState;
}

/**
 * Returns the first date on which the production has no shoot, from `today`, or from tomorrow once
 * a shoot of `today` has wrapped.
 */
export function getDefaultDate({ shoots, productionShoots }, today) {
  const bookedDates = new Set(
    productionShoots.filter((shoot) => !shoot.isCanceled).map(({ date }) => date),
  );
  const hasWrapped = shoots.some(
    (shoot) => shoot.date === today && !shoot.isCanceled && hasActualWrap(shoot),
  );
  let date = hasWrapped ? addDays(today, 1) : today;
  while (bookedDates.has(date)) {
    date = addDays(date, 1);
  }
  return date;
}
