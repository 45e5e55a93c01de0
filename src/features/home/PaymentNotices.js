import { useTranslation } from 'react-i18next';

import { NoticeRow } from './NoticeRow';
import { sumBy } from '../../domain/collections';
import { sumGrossCents } from '../../domain/payments/owedPay';
import { findOpenShortfall } from '../../domain/payments/shortfall';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectOverdueRows, selectShortRows } from '../payments/paymentSelectors';
import { useUncalculatedRows } from '../payments/useUncalculatedRows';

/** Late checks, short checks and wrapped days without a paycheck. A single one opens directly. */
export function PaymentNotices() {
  const { t } = useTranslation();
  const today = useToday();
  const overdueRows = useStore((state) => selectOverdueRows(state, today));
  const shortRows = useStore(selectShortRows);
  const uncalculatedRows = useUncalculatedRows();

  return (
    <>
      {overdueRows.length > 0 && (
        <NoticeRow
          tone="error"
          icon="alert-circle"
          message={t('home.overdue', { count: overdueRows.length })}
          amountCents={sumGrossCents(overdueRows)}
          href={getPaychecksHref(overdueRows, 'overdue')}
        />
      )}
      {shortRows.length > 0 && (
        <NoticeRow
          tone="primary"
          icon="remove-circle"
          message={t('home.short', {
            count: shortRows.length,
            production: shortRows[0].production.title,
          })}
          amountCents={sumBy(shortRows, (row) => findOpenShortfall(row).shortfallCents)}
          href={getPaychecksHref(shortRows, 'short')}
        />
      )}
      {uncalculatedRows.length > 0 && (
        <NoticeRow
          tone="info"
          icon="calculator"
          message={t('home.uncalculated', { count: uncalculatedRows.length })}
          href={
            uncalculatedRows.length === 1
              ? `/shoot/${uncalculatedRows[0].shoot.id}/pay`
              : '/payments?filter=all'
          }
        />
      )}
    </>
  );
}

function getPaychecksHref(rows, filter) {
  return rows.length === 1 ? `/paycheck/${rows[0].paycheck.id}` : `/payments?filter=${filter}`;
}
