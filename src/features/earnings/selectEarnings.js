import { selectWorkedYear, selectYearEarnings } from '../../store/selectors';

/** Returns a year's earnings by `basis`, which is 'paid' or 'worked'. */
export function selectEarnings(state, clock, year, basis) {
  return basis === 'paid' ? selectYearEarnings(state, year) : selectWorkedYear(state, clock, year);
}
