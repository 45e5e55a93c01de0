import { useState } from 'react';

import { getYear } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';

/**
 * Returns `[year, setYear]` for a choice among `years`, which are latest first. While no year in the
 * list is selected, `year` is `defaultYear`, or the current year if that is undefined.
 */
export function useSelectedYear(years, defaultYear = years[0]) {
  const currentYear = getYear(useToday());
  const [selectedYear, setSelectedYear] = useState(null);
  const year = years.includes(selectedYear) ? selectedYear : (defaultYear ?? currentYear);
  return [year, setSelectedYear];
}
