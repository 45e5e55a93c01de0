import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeYearGross, getGroupTitle } from './describeGroup';
import { GrossAmount } from './GrossAmount';
import { selectEarnings } from './selectEarnings';
import { getShareKey, WorkedShareRow } from './WorkedShareRow';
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
import { EARNINGS_GROUPINGS } from '../../domain/earnings/groups';
import { ESTIMATE_LISTS } from '../../domain/earnings/yearEarnings';
import { formatMoney } from '../../domain/money';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useSync } from '../../hooks/useSync';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

const LIST_TYPES = {
  paid: {
    estimateLists: ESTIMATE_LISTS,
    getItems: (group) => group.parts,
    getDate: ({ check }) => check.payment.receivedDate,
    isEstimate: ({ check }) => check.isGrossEstimated,
    renderItem: (part) => <CheckPartRow {...part} />,
  },
  worked: {
    estimateLists: ['estimatedShares'],
    getItems: (group) => group.shares,
    getDate: (share) => share.date,
    isEstimate: (share) => share.isEstimate,
    renderItem: (share) => <WorkedShareRow share={share} />,
  },
};

/** Returns the list's `{ title, parts }`. It is empty if an edit removed the group's last item. */
function findList(earnings, listType, list, groupKey) {
  if (listType.estimateLists.includes(list)) {
    return { title: i18n.t(`earnings.checks.titles.${list}`), parts: earnings[list] };
  }
  const group =
    EARNINGS_GROUPINGS.includes(list) && earnings.groups[list].find(({ key }) => key === groupKey);
  return group
    ? { title: getGroupTitle(list, group), parts: listType.getItems(group) }
    : { title: i18n.t('earnings.checks.titles.none'), parts: [] };
}

/**
 * The checks, or by date worked the days, behind one row of Earnings.
 * @param {{ list: string }} props A list of estimates, or the grouping that has `groupKey`.
 */
export function EarningsChecksScreen({ year, basis, list, groupKey }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const earnings = useClockSelector((state, clock) => selectEarnings(state, clock, year, basis));
  const listType = LIST_TYPES[basis];
  const { title, parts } = findList(earnings, listType, list, groupKey);
  const sumParts = (items) => sumBy(items, (part) => part.grossCents);
  const total = (
    <KeyCard>
      <KeyAmount label={describeYearGross(year, basis, parts.some(listType.isEstimate))}>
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
    <ListScreen header={<ScreenHeader title={title} subtitle={t(`earnings.bases.${basis}`)} />}>
      <CardList
        header={parts.length > 0 && total}
        sections={listMonthSections(parts, listType.getDate, (items) =>
          formatMoney(sumParts(items)),
        )}
        getItemKey={getShareKey}
        renderItem={listType.renderItem}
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
