import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GUARANTEED_HOURS, MIN_GUARANTEED_HOURS } from './rateForm';
import { Select } from '../../components/form/Select';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { BASE_DAY_HOURS } from '../../domain/pay/dayRate';
import { buildDailyUnit } from '../../domain/shoots/rateQuote';
import { translateOptions } from '../../i18n/translateOptions';

const COMMON_HOURS = [BASE_DAY_HOURS, 10, 12];
const ALL_HOURS = Array.from(
  { length: MAX_GUARANTEED_HOURS - MIN_GUARANTEED_HOURS + 1 },
  (_item, index) => MIN_GUARANTEED_HOURS + index,
);
const OTHER_HOURS = 'otherHours';

/** Selects a rate's unit. An option's value is a number of hours for a daily rate, else a `rateUnit`. */
export function RateUnitSelect({ rateUnit, guaranteedHours, allowedUnits, error, onChange }) {
  const { t } = useTranslation();
  const [isHoursSheetOpen, setIsHoursSheetOpen] = useState(false);
  const { rateUnits, allowsGuarantee } = allowedUnits;
  const hours = (allowsGuarantee ? guaranteedHours : null) ?? BASE_DAY_HOURS;
  const value = rateUnit === 'daily' ? hours : rateUnit;
  const listedHours = allowsGuarantee ? [...new Set([...COMMON_HOURS, hours])] : [hours];
  const otherUnits = [...new Set([...rateUnits, rateUnit])].filter((unit) => unit !== 'daily');
  const otherValues = allowsGuarantee ? [OTHER_HOURS, ...otherUnits] : otherUnits;

  function buildHoursOption(count) {
    return { value: count, label: t('editor.rate.hours', { count }) };
  }

  function selectOption(option) {
    if (option === OTHER_HOURS) {
      setIsHoursSheetOpen(true);
    } else if (typeof option === 'number') {
      onChange(buildDailyUnit(option));
    } else {
      onChange({ rateUnit: option, guaranteedHours: null });
    }
  }

  return (
    <>
      <Select
        label={t('editor.rate.unitLabel')}
        sheetTitle={t('editor.rate.unitTitle')}
        error={error}
        options={[
          ...listedHours.map(buildHoursOption),
          ...translateOptions('editor.rate.units', otherValues),
        ]}
        value={value}
        onChange={selectOption}
      />
      {isHoursSheetOpen && (
        <OptionSheet
          title={t('editor.rate.units.otherHours')}
          options={ALL_HOURS.map(buildHoursOption)}
          value={value}
          onChange={selectOption}
          onClose={() => setIsHoursSheetOpen(false)}
        />
      )}
    </>
  );
}
