import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { ChipScroller } from '../../../components/ChipScroller';

const FILTERS = ['all', 'overdue', 'short', 'expected', 'paid'];

/** Returns the available filters, which include 'short' only if `shortCount` is above 0. */
export function listFilters({ shortCount }) {
  return FILTERS.filter((filter) => filter !== 'short' || shortCount > 0);
}

export function PaymentFilters({ summary, value, onChange }) {
  const { t } = useTranslation();
  const { overdueCount, shortCount, expectedCount } = summary;
  const checkCounts = { overdue: overdueCount, short: shortCount, expected: expectedCount };

  function buildOption(filter) {
    const name = t(`payments.list.filters.${filter}`);
    const checkCount = checkCounts[filter];
    return {
      value: filter,
      label: checkCount ? t('payments.list.filterWithCount', { name, checkCount }) : name,
    };
  }

  return (
    <ChipScroller>
      <ChipGroup
        label={t('payments.list.filterLabel')}
        options={listFilters(summary).map(buildOption)}
        value={value}
        onChange={onChange}
      />
    </ChipScroller>
  );
}
