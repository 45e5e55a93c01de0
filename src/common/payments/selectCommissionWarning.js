import { sumBy } from '../../domain/collections';
import { listSavedCommissions } from '../../domain/earnings/commissions';
import { i18n } from '../../i18n';

/** Names the commissions that are deleted with `payments`, or returns null without any. */
export function selectCommissionWarning(state, payments) {
  const count = sumBy(payments, ({ id }) => listSavedCommissions(state.expenses, id).length);
  return count > 0 ? i18n.t('payments.deletion.commissions', { count }) : null;
}
