import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { ChipScroller } from '../../../components/ChipScroller';

const COUNTED_FILTERS = ['overdue', 'short', 'expected'];

/** One chip for each key of `rowsByFilter`, in a row that scrolls on a narrow window. */
export function PaymentFilters({ rowsByFilter, value, onChange }) {
  const { t } = useTranslation();

  function buildOption([filter, rows]) {
    const name = t(`payments.list.filters.${filter}`);
    const hasCount = COUNTED_FILTERS.includes(filter) && rows.length > 0;
    return {
      value: filter,
      label: hasCount ? t('payments.list.filterWithCount', { name, rowCount: rows.length }) : name,
    };
  }

  return (
    <ChipScroller>
      <ChipGroup
        label={t('payments.list.filterLabel')}
        options={Object.entries(rowsByFilter).map(buildOption)}
        value={value}
        onChange={onChange}
      />
    </ChipScroller>
  );
}
