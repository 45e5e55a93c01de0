import { formatMiles } from '../../domain/earnings/mileage';
import { formatRate } from '../../domain/money';
import { i18n } from '../../i18n';

function describePeriod({ miles, centsPerMile }) {
  const distance = describeMiles(miles);
  if (centsPerMile === null) {
    return distance;
  }
  return i18n.t('expenses.mileage.distanceAtRate', { distance, rate: formatRate(centsPerMile) });
}

/** "1,000 mi × $0.725 + 184 mi × $0.76", or "1,184 mi" in a year without a rate. */
export function describeMileage({ periods }) {
  return periods.map(describePeriod).join(' + ');
}

/** "1,184 mi" */
export function describeMiles(miles) {
  return i18n.t('expenses.mileage.distance', { miles: formatMiles(miles) });
}
