import { useState } from 'react';

import { getYear } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';

/**
 * Holds the actor's choice among `years`, which are latest first. Until there is one, or when its
 * year leaves the list, the result is `defaultYear`, else the current one.
 */
export function useSelectedYear(years, defaultYear = years[0]) {
  const currentYear = getYear(useToday());
  const [selectedYear, setSelectedYear] = useState(null);
  const year = years.includes(selectedYear) ? selectedYear : (defaultYear ?? currentYear);
  return [year, setSelectedYear];
}
