import { useTranslation } from 'react-i18next';

import { DatedShootRow } from './DatedShootRow';
import { createDayMatcher } from './shootSearch';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { SearchListSheet } from '../../components/overlay/SearchListSheet';
import { countDaysBetween } from '../../domain/dates';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectDays } from '../../store/selectors';

// One month of daily shoots, so that a search by month and year can reach every shoot.
const MAX_ROW_COUNT = 31;

/**
 * Lists the shoots nearest to today first. `onSelect` receives a shoot's id, or null to remove the
 * link to `linkedId`.
 */
export function ShootPickerSheet({ linkedId, onSelect, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const days = useStore(selectDays);
  const sortedDays = days
    .map((day) => ({ day, dayCount: Math.abs(countDaysBetween(today, day.shoot.date)) }))
    .sort((first, second) => first.dayCount - second.dayCount)
    .map(({ day }) => day);

  return (
    <SearchListSheet
      title={t('files.link.title')}
      subtitle={t('files.link.order')}
      header={
        linkedId !== null && (
          <Button
            variant="secondary"
            label={t('files.link.unlink')}
            onPress={() => onSelect(null)}
          />
        )
      }
      searchLabel={t('files.link.search')}
      emptyMessage={t('files.link.noShoots')}
      maxRowCount={MAX_ROW_COUNT}
      listMatches={(query) => sortedDays.filter(createDayMatcher(query))}
      renderRow={(day) => (
        <DatedShootRow
          key={day.shoot.id}
          day={day}
          trailing={
            day.shoot.id === linkedId && <Badge tone="success" label={t('files.link.current')} />
          }
          onPress={() => onSelect(day.shoot.id)}
        />
      )}
      onClose={onClose}
    />
  );
}
