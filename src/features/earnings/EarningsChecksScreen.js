import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getGroupTitle } from './describeGroup';
import { GrossAmount } from './GrossAmount';
import { formatWorkDates, getCheckHref, getCheckTitle } from '../../common/payments/describeCheck';
import { listMonthSections } from '../../common/years/listMonthSections';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { KeyAmount, KeyCard } from '../../components/KeyCard';
import { CardList } from '../../components/layout/CardList';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { sumBy } from '../../domain/collections';
import { ESTIMATE_LISTS } from '../../domain/earnings/yearEarnings';
import { formatMoney } from '../../domain/money';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectYearEarnings } from '../../store/selectors';

/** Returns the list's `{ title, parts }`. It is empty if an edit removed the group's last check. */
function findCheckList(earnings, list, groupKey) {
  if (ESTIMATE_LISTS.includes(list)) {
    return { title: i18n.t(`earnings.checks.titles.${list}`), parts: earnings[list] };
  }
  const group = earnings.groups[list]?.find(({ key }) => key === groupKey);
  return group
    ? { title: getGroupTitle(list, group), parts: group.parts }
    : { title: i18n.t('earnings.checks.titles.none'), parts: [] };
}

/**
 * The checks behind one row of Earnings.
 * @param {{ list: string }} props One of `ESTIMATE_LISTS`, or the grouping that has `groupKey`.
 */
export function EarningsChecksScreen({ year, list, groupKey }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const earnings = useStore((state) => selectYearEarnings(state, year));
  const { title, parts } = findCheckList(earnings, list, groupKey);
  const sumParts = (items) => sumBy(items, (part) => part.grossCents);
  const isEstimate = parts.some(({ check }) => check.isGrossEstimated);
  const total = (
    <KeyCard>
      <KeyAmount
        label={isEstimate ? t('earnings.estimatedGross', { year }) : t('earnings.gross', { year })}
      >
        {formatMoney(sumParts(parts))}
      </KeyAmount>
    </KeyCard>
  );
  const emptyState = (
    <EmptyState
      icon="checkmark"
      tone="success"
      title={t('earnings.checks.emptyTitle')}
      message={t('earnings.checks.emptyMessage')}
      actionLabel={t('earnings.checks.emptyAction')}
      onAction={() => router.dismissTo('/earnings')}
    />
  );
  return (
    <ListScreen header={<ScreenHeader title={title} subtitle={t('earnings.subtitle')} />}>
      <CardList
        header={parts.length > 0 && total}
        sections={listMonthSections(
          parts,
          ({ check }) => check.payment.receivedDate,
          (items) => formatMoney(sumParts(items)),
        )}
        getItemKey={({ check }) => check.payment.id}
        renderItem={(part) => <CheckPartRow {...part} />}
        emptyState={emptyState}
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}

function CheckPartRow({ check, grossCents }) {
  const { t } = useTranslation();
  const { payment, days } = check;
  return (
    <ListRow
      leading={<DateTile date={payment.receivedDate} />}
      title={getCheckTitle(check)}
      subtitle={joinDetails([
        days.length > 0
          ? t('earnings.checks.worked', { dates: formatWorkDates(days, payment.receivedDate) })
          : t(`payments.kinds.${payment.kind}`),
        grossCents !== check.grossCents &&
          t('earnings.checks.partOf', { amount: formatMoney(check.grossCents) }),
      ])}
      trailing={<GrossAmount grossCents={grossCents} isEstimate={check.isGrossEstimated} />}
      onPress={() => router.navigate(getCheckHref(check))}
    />
  );
}
