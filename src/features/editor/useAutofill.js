import isEqual from 'lodash.isequal';
import { useRef, useState } from 'react';
import { get, set } from 'react-hook-form';

import { getFormValues } from './shootForm';
import { getDefaultPaidDate } from '../../domain/payments/payrollDelay';
import { isContractCompatible } from '../../domain/shoots/payTerms';
import { NO_PIN } from '../../domain/shoots/shootLocation';
import { normalizeText } from '../../domain/text';
import { parseCoordinates } from '../../domain/zone/coordinates';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { selectProductionLookup } from '../../store/selectors';

const SET_VALUE_OPTIONS = { shouldDirty: true };
const RATE_FIELD_NAMES = ['rate', 'rateUnit', 'guaranteedHours'];
const AUTOFILL_FIELD_NAMES = [
  ...['year', 'studio', 'payrollCompany', 'invoiceNetDays', 'externalId'].map(
    (name) => `production.${name}`,
  ),
  ...['date', 'dates', 'paidDate', 'timeZone', 'locationLabel', 'coordinates', 'workState'],
  ...['callTime', 'isTentative'],
  ...['roleType', 'contractType', 'budgetTierPct', 'ruleOverrides', ...RATE_FIELD_NAMES],
];
/** Entering the field of a key marks all the listed fields as entered, which stops their autofill. */
const FIELD_GROUPS = {
  rate: RATE_FIELD_NAMES,
  dates: ['dates', 'date'],
  coordinates: ['coordinates', 'locationLabel'],
};

function getEntries(values, enteredNames) {
  const entries = Object.fromEntries([...enteredNames].map((name) => [name, get(values, name)]));
  return enteredNames.has('coordinates')
    ? { ...entries, pin: parseCoordinates(values.coordinates).coordinates ?? NO_PIN }
    : entries;
}

function getCreditDetails(credit, title) {
  const isCurrent = credit !== null && normalizeText(credit.title) === normalizeText(title);
  return isCurrent ? Object.fromEntries(Object.entries(credit).filter(([, value]) => value)) : {};
}

/**
 * Fills the fields that the actor has not entered with defaults, recalculated after each entry.
 * @param {object} options.initialShoot With `initialProduction`, the form's initial records.
 * @param {?object} [options.savedProduction] Supplies the details if the title matches no production.
 * @param {boolean} [options.hasInitialDate] True if the actor chose the date before the form opened.
 * @param {(entries: object, state: object, production: ?object) => object} options.buildShoot
 *   Returns the defaults, as a shoot with a `rateSource`.
 * @returns Beside the handlers, the `production` whose details were loaded, and the `rateSource`,
 *   which is null for an entered or saved rate.
 */
export function useAutofill(form, options) {
  const { initialShoot, initialProduction, savedProduction = null, buildShoot } = options;
  const store = useSession((session) => session.userScope.store);
  const today = useToday();
  const [production, setProduction] = useState(initialProduction);
  const [rateSource, setRateSource] = useState(initialShoot.rateSource ?? null);
  const enteredNamesRef = useRef(new Set());
  const defaultsRef = useRef(getFormValues(initialShoot, initialProduction));
  const creditRef = useRef(null);
  const hasQuoteRef = useRef(false);
  const messageRef = useRef(null);

  function buildDefaultShoot(values, matchingProduction) {
    const entries = { ...getEntries(values, enteredNamesRef.current), message: messageRef.current };
    const shoot = buildShoot(entries, store.getState(), matchingProduction);
    const enteredRate = 'rate' in entries ? values : null;
    const isCompatible = isContractCompatible(
      { contractType: shoot.contractType, roleType: values.roleType },
      { enteredRate, hasQuote: hasQuoteRef.current },
    );
    return isCompatible ? shoot : { ...shoot, contractType: values.contractType };
  }

  function hasMessageDates() {
    return messageRef.current?.dates.length > 0;
  }

  // The time fields are shared with other forms and do not call `recordEntry`.
  function recordCallEntry() {
    if (form.getValues('callTime') !== defaultsRef.current.callTime) {
      enteredNamesRef.current.add('callTime');
    }
  }

  // The edited shoot's own production takes precedence over another one with the same title.
  function findProduction(title) {
    return savedProduction && normalizeText(savedProduction.title) === normalizeText(title)
      ? savedProduction
      : (selectProductionLookup(store.getState()).findByTitle(title) ?? savedProduction);
  }

  function fillDefaults() {
    recordCallEntry();
    const values = form.getValues();
    const { title } = values.production;
    const enteredNames = enteredNamesRef.current;
    const matchingProduction = findProduction(title);
    const shoot = buildDefaultShoot(values, matchingProduction);
    const details = { ...matchingProduction, ...getCreditDetails(creditRef.current, title) };
    const defaults = {
      ...getFormValues(shoot, details),
      ...(hasMessageDates() && { dates: messageRef.current.dates }),
      paidDate: values.isAlreadyPaid
        ? getDefaultPaidDate(values.dates.at(-1) ?? today, today)
        : null,
    };
    // Writes only changed defaults, to keep values that a field component set without `recordEntry`.
    const changedNames = AUTOFILL_FIELD_NAMES.filter(
      (name) =>
        !enteredNames.has(name) && !isEqual(get(defaults, name), get(defaultsRef.current, name)),
    );
    changedNames.forEach((name) => form.setValue(name, get(defaults, name), SET_VALUE_OPTIONS));
    defaultsRef.current = defaults;
    setProduction(matchingProduction);
    setRateSource(enteredNames.has('rate') ? null : shoot.rateSource);
  }

  // Marks an empty rate as not entered, so that `fillDefaults` fills it again.
  function resetEmptyRate() {
    const { rate, rateUnit, guaranteedHours } = form.getValues();
    if (rate === '' && guaranteedHours === null) {
      RATE_FIELD_NAMES.forEach((name) => enteredNamesRef.current.delete(name));
      defaultsRef.current = { ...defaultsRef.current, rate, rateUnit, guaranteedHours };
    }
  }

  // One entry can resolve the errors of other fields.
  function validateInvalidFields(name) {
    const invalidNames = [name, ...AUTOFILL_FIELD_NAMES].filter(
      (field) => form.getFieldState(field).invalid,
    );
    if (invalidNames.length > 0) {
      form.trigger(invalidNames);
    }
  }

  /** Call it after the actor has changed the form value at `name`. */
  function recordEntry(name) {
    (FIELD_GROUPS[name] ?? [name]).forEach((entered) => enteredNamesRef.current.add(entered));
    if (name === 'roleType' || name === 'production.title') {
      resetEmptyRate();
    }
    fillDefaults();
    validateInvalidFields(name);
  }

  function enterValue(name, value) {
    form.setValue(name, value, SET_VALUE_OPTIONS);
    recordEntry(name);
  }

  /** Sets the contract that a quote implies. Autofill may still select another non-union variant. */
  function enterQuoteContract(contractType) {
    hasQuoteRef.current = true;
    enteredNamesRef.current.delete('contractType');
    form.setValue('contractType', contractType, SET_VALUE_OPTIONS);
    recordEntry('rate');
  }

  function isEntered(name) {
    recordCallEntry();
    return enteredNamesRef.current.has(name);
  }

  /**
   * Fills the form from a result of `parseBookingMessage`, in place of any earlier one.
   * @param {string[]} replacedNames The entered fields that are filled again too.
   */
  function fillFromMessage(message, replacedNames) {
    const enteredNames = enteredNamesRef.current;
    const defaults = { ...defaultsRef.current, production: { ...defaultsRef.current.production } };
    for (const name of replacedNames.flatMap((field) => FIELD_GROUPS[field] ?? [field])) {
      enteredNames.delete(name);
      set(defaults, name, form.getValues(name));
    }
    defaultsRef.current = defaults;
    messageRef.current = message;
    hasQuoteRef.current = hasQuoteRef.current && enteredNames.has('rate');
    if (!enteredNames.has('production.title')) {
      const title = message.title ?? initialProduction?.title ?? '';
      form.setValue('production.title', title, SET_VALUE_OPTIONS);
    }
    fillDefaults();
    validateInvalidFields('production.title');
  }

  function selectCredit(credit) {
    creditRef.current = credit;
    enterValue('production.title', credit.title);
  }

  return {
    production,
    rateSource,
    isEntered,
    hasSuggestedDate: () => !isEntered('dates') && !options.hasInitialDate && !hasMessageDates(),
    fillFromMessage,
    recordEntry,
    enterValue,
    enterQuoteContract,
    selectCredit,
  };
}
