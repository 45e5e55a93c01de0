import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { ChipScroller } from '../../components/ChipScroller';

/** Chooses among `years`. Hidden when there is only one. */
export function YearChips({ years, value, onChange }) {
  const { t } = useTranslation();
  if (years.length <= 1) {
    return null;
  }
  return (
    <ChipScroller>
      <ChipGroup
        label={t('expenses.year')}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={value}
        onChange={onChange}
      />
    </ChipScroller>
  );
}
