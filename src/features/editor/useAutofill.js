import { useRef, useState } from 'react';
import { get } from 'react-hook-form';

import { selectRateSources } from './editorSelectors';
import { getLocationValues, getProductionDetailValues, getRateValues } from './shootForm';
import {
  findUnbookedDate,
  getDefaultContractType,
  getDefaultRate,
} from '../../domain/shoots/shootDefaults';
import { normalizeText } from '../../domain/text';
import { useStore } from '../../hooks/useStore';
import { selectPastProductions } from '../../store/selectors';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/**
 * Fills the form from the actor's history, never over a value that the actor entered.
 * @param {?string} options.initialRateSource Where the initial rate came from; null for a saved one.
 * @returns The handlers for the fields, and `rateSource`, which is null once the actor types a rate.
 */
export function useAutofill(form, { initialValues, initialRateSource, isNew }) {
  const rateSources = useStore(selectRateSources);
  const pastProductions = useStore(selectPastProductions);
  const [rateSource, setRateSource] = useState(initialRateSource);
  const filledValuesRef = useRef(new Map());

  function isEdited(name) {
    const { current } = filledValuesRef;
    const filledValue = current.has(name) ? current.get(name) : get(initialValues, name);
    return form.getValues(name) !== filledValue && form.getValues(name) !== '';
  }

  /** Sets `values`, which belong together, unless the actor has edited any of them. */
  function fillValues(values) {
    if (Object.keys(values).some(isEdited)) {
      return;
    }
    for (const [name, value] of Object.entries(values)) {
      filledValuesRef.current.set(name, value);
      form.setValue(name, value, SET_VALUE_OPTIONS);
    }
  }

  function fillProductionDetails(details) {
    Object.entries(details).forEach(([name, value]) =>
      fillValues({ [`production.${name}`]: value }),
    );
  }

  /** Fills the rate and pay rules of the form's role, from `productionShoots` if it has that role. */
  function fillPayTerms(productionShoots = []) {
    const { roleType, date, rate: rateText } = form.getValues();
    const isFromProduction = productionShoots.some((shoot) => shoot.roleType === roleType);
    const shoots = isFromProduction ? productionShoots : rateSources.shoots;
    fillValues({ contractType: getDefaultContractType(shoots, roleType) });
    if (rateSource === null && rateText !== '') {
      return;
    }
    const { source, ...rate } = getDefaultRate({ roleType, date }, { ...rateSources, shoots });
    Object.entries(getRateValues(rate)).forEach(([name, value]) =>
      form.setValue(name, value, SET_VALUE_OPTIONS),
    );
    setRateSource(isFromProduction ? 'production' : source);
  }

  function handleTitleChange(title) {
    const match = pastProductions.find(({ searchText }) => searchText === normalizeText(title));
    fillProductionDetails(getProductionDetailValues(match?.production ?? initialValues.production));
  }

  function selectCredit({ title, ...credit }) {
    form.setValue('production.title', title, SET_VALUE_OPTIONS);
    handleTitleChange(title);
    const details = Object.entries(getProductionDetailValues(credit));
    fillProductionDetails(Object.fromEntries(details.filter(([, value]) => value)));
  }

  function copyProduction({ production, shoots }) {
    form.setValue('production.title', production.title, SET_VALUE_OPTIONS);
    fillProductionDetails(getProductionDetailValues(production));
    if (!isNew) {
      return;
    }
    const [latestShoot] = shoots;
    fillValues({ roleType: latestShoot.roleType });
    fillValues({ date: findUnbookedDate(shoots, initialValues.date) });
    fillValues(getLocationValues(latestShoot));
    // A wrap time or a meal was entered for the call time that the form showed.
    const { wrapTime, mealBreaks } = form.getValues();
    if (wrapTime === null && mealBreaks.length === 0) {
      fillValues({ callTime: latestShoot.callTime });
    }
    fillPayTerms(shoots);
  }

  function handleRoleChange() {
    if (isNew) {
      fillPayTerms();
    }
  }

  function handleDateChange() {
    if (rateSource === 'scale') {
      fillPayTerms();
    }
  }

  return {
    rateSource,
    copyProduction,
    selectCredit,
    handleTitleChange,
    handleRoleChange,
    handleDateChange,
    handleRateChange: () => setRateSource(null),
  };
}
