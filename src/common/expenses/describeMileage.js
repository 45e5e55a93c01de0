import { formatMiles } from '../../domain/earnings/mileage';
import { formatMoney } from '../../domain/money';
import { i18n } from '../../i18n';

/** "1,184 mi × $0.725", or "1,184 mi" in a year without a rate. */
export function describeMileage({ miles, centsPerMile }) {
  const distance = describeMiles(miles);
  if (centsPerMile === null) {
    return distance;
  }
  // The rate can have a fraction of a cent, whose digits follow those of the whole cents.
  const [wholeCents, fractionDigits = ''] = String(centsPerMile).split('.');
  const rate = formatMoney(Number(wholeCents)) + fractionDigits;
  return i18n.t('expenses.mileage.distanceAtRate', { distance, rate });
}

/** "1,184 mi" */
export function describeMiles(miles) {
  return i18n.t('expenses.mileage.distance', { miles: formatMiles(miles) });
}
