import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedShootRow } from './DatedShootRow';
import { createDayMatcher } from '../../../common/shoots/shootSearch';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { SearchInput } from '../../../components/form/SearchInput';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { countDaysBetween } from '../../../domain/dates';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDays } from '../../../store/selectors';

// A month of daily shoots fits, so a search by month and year reaches every shoot.
const MAX_ROW_COUNT = 31;

/** `onSelect` receives a shoot's id, or null to remove the link to `linkedId`. */
export function LinkShootSheet({ linkedId, onSelect, onClose }) {
  const { t } = useTranslation();
  const days = useStore(selectDays);

  return (
    <Sheet title={t('files.link.title')} subtitle={t('files.link.order')} onClose={onClose}>
      {linkedId !== null && (
        <Button variant="secondary" label={t('files.link.unlink')} onPress={() => onSelect(null)} />
      )}
      {days.length > 0 ? (
        <ShootSearch days={days} linkedId={linkedId} onSelect={onSelect} />
      ) : (
        <AppText color="onSurfaceVariant">{t('files.link.noShoots')}</AppText>
      )}
    </Sheet>
  );
}

/** A call sheet comes just before its day and a voucher just after, so the nearest days come first. */
function listNearestDays(days, today) {
  return days
    .map((day) => ({ day, dayCount: Math.abs(countDaysBetween(today, day.shoot.date)) }))
    .sort((first, second) => first.dayCount - second.dayCount)
    .slice(0, MAX_ROW_COUNT)
    .map(({ day }) => day);
}

function ShootSearch({ days, linkedId, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const matchingDays = days.filter(createDayMatcher(query));
  const visibleDays = listNearestDays(matchingDays, today);

  return (
    <>
      <SearchInput label={t('files.link.search')} value={query} onChangeText={setQuery} />
      {visibleDays.length === 0 ? (
        <AppText color="onSurfaceVariant">{t('files.link.noMatches')}</AppText>
      ) : (
        <RowGroup>
          {visibleDays.map((day) => (
            <DatedShootRow
              key={day.shoot.id}
              day={day}
              trailing={
                day.shoot.id === linkedId && (
                  <Badge tone="success" label={t('files.link.current')} />
                )
              }
              onPress={() => onSelect(day.shoot.id)}
            />
          ))}
        </RowGroup>
      )}
      {visibleDays.length < matchingDays.length && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('files.link.searchHint')}
        </AppText>
      )}
    </>
  );
}
