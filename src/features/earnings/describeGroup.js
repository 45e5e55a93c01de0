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

/** "W-2 · 14 checks, 6 residuals" */
export function describeGroup({ taxForm, parts }) {
  const partsByKind = groupBy(parts, ({ check }) => check.payment.kind);
  const counts = zPaymentKind.options
    .filter((kind) => partsByKind.has(kind))
    .map((kind) => i18n.t(`earnings.kindCounts.${kind}`, { count: partsByKind.get(kind).length }));
  return joinDetails([
    taxForm && i18n.t(`csvExport.taxForms.${taxForm}`),
    counts.join(i18n.t('earnings.listSeparator')),
  ]);
}
