import { weakMapMemoize } from 'reselect';

import { createCalendarExporter } from './createCalendarExporter';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';

const getCalendarExporter = weakMapMemoize(createCalendarExporter);

/** Returns the session's one exporter, so that every caller shares its queue. */
export function useCalendarExporter() {
  const { calendar } = useServices();
  const userScope = useSession((session) => session.userScope);
  return getCalendarExporter(userScope, calendar);
}
