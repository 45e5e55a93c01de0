import { zPaymentKind } from '../../api/schemas';
import { groupBy } from '../../domain/collections';
import { formatMonth } from '../../domain/dateFormat';
import { getStateName } from '../../domain/usStates';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

const NAME_FORMATTERS = { state: getStateName, month: formatMonth };

/** Returns the title of an EarningsGroup of `grouping`. */
export function getGroupTitle(grouping, { name }) {
  if (name === null) {
    return i18n.t(`earnings.unnamedGroups.${grouping}`);
  }
  return NAME_FORMATTERS[grouping]?.(name) ?? name;
}

/** "Gross paid in 2026" or "Estimated gross for work in 2026" */
export function describeYearGross(year, basis, isEstimate) {
  return i18n.t(`earnings.${isEstimate ? 'estimatedGross' : 'gross'}.${basis}`, { year });
}

export function markEstimate(label, isEstimate) {
  return isEstimate ? i18n.t('earnings.estimatedFigure', { label }) : label;
}

function listKindCounts(parts) {
  const partsByKind = groupBy(parts, ({ check }) => check.payment.kind);
  return zPaymentKind.options
    .filter((kind) => partsByKind.has(kind))
    .map((kind) => i18n.t(`earnings.kindCounts.${kind}`, { count: partsByKind.get(kind).length }));
}

/** "W-2 · 14 checks, 6 residuals" */
export function describeGroup({ taxForm, parts }) {
  return joinDetails([
    taxForm && i18n.t(`csvExport.taxForms.${taxForm}`),
    listKindCounts(parts).join(i18n.t('earnings.listSeparator')),
  ]);
}

/** "14 days, 6 residuals" */
export function describeWorkedGroup({ shares }) {
  const checkShares = shares.filter(({ day }) => day === null);
  const dayCount = shares.length - checkShares.length;
  const dayCounts = dayCount > 0 ? [i18n.t('common.dayCount', { count: dayCount })] : [];
  return [...dayCounts, ...listKindCounts(checkShares)].join(i18n.t('earnings.listSeparator'));
}
