import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TripSheet } from './TripSheet';
import { describeMileage, describeMiles } from '../../../common/expenses/describeMileage';
import { ReadOnlyBanner } from '../../../common/subscription/ReadOnlyBanner';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { listMonthSections } from '../../../common/years/listMonthSections';
import { AppText } from '../../../components/AppText';
import { DateTile } from '../../../components/DateTile';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { InverseCaption, KeyAmount, KeyCard } from '../../../components/KeyCard';
import { CardList } from '../../../components/layout/CardList';
import { ListScreen } from '../../../components/layout/ListScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ListRow } from '../../../components/ListRow';
import { sumBy } from '../../../domain/collections';
import { getYear } from '../../../domain/dates';
import { MILEAGE_CATEGORY } from '../../../domain/earnings/expenses';
import { getLastElapsedDate } from '../../../domain/earnings/years';
import { formatMoney } from '../../../domain/money';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectYearSpending } from '../../../store/selectors';

/** The trips of one year. After a save it shows the year of that trip. */
export function MileageScreen({ initialYear }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const { hasPro, requirePro } = useProAccess();
  const today = useToday();
  const [year, setYear] = useState(initialYear ?? getYear(today));
  const [editedTrip, setEditedTrip] = useState(null);
  const { mileageLog } = useStore((state) => selectYearSpending(state, year));
  const hasTrips = mileageLog.entries.length > 0;

  function openEditor(trip) {
    if (requirePro()) {
      setEditedTrip(trip);
    }
  }

  function renderEntry({ trip }) {
    return (
      <ListRow
        leading={<DateTile date={trip.date} />}
        title={trip.note}
        trailing={<AppText variant="amount">{describeMiles(trip.miles)}</AppText>}
        onPress={() => openEditor(trip)}
      />
    );
  }

  const addTrip = () =>
    openEditor({ category: MILEAGE_CATEGORY, date: getLastElapsedDate(year, today), note: '' });
  const addButton = (
    <IconButton icon="add" tone="solid" label={t('expenses.mileage.add')} onPress={addTrip} />
  );
  const summary = (
    <>
      {!hasPro && <ReadOnlyBanner message={t('expenses.locked.readOnly')} />}
      <MileageCard mileageLog={mileageLog} year={year} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="car-outline"
      title={t('expenses.mileage.emptyTitle', { year })}
      message={t('expenses.mileage.emptyMessage')}
      actionLabel={t('expenses.mileage.add')}
      onAction={addTrip}
    />
  );
  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('expenses.mileage.title')}
          subtitle={String(year)}
          action={hasTrips && addButton}
        />
      }
    >
      <CardList
        header={hasTrips && summary}
        sections={listMonthSections(
          mileageLog.entries,
          ({ trip }) => trip.date,
          (entries) => describeMiles(sumBy(entries, ({ trip }) => trip.miles)),
        )}
        getItemKey={({ trip }) => trip.id}
        renderItem={renderEntry}
        emptyState={emptyState}
        onRefresh={syncNow}
      />
      {editedTrip && (
        <TripSheet
          trip={editedTrip}
          onSaved={({ date }) => setYear(getYear(date))}
          onClose={() => setEditedTrip(null)}
        />
      )}
    </ListScreen>
  );
}

function MileageCard({ mileageLog, year }) {
  const { t } = useTranslation();
  const hasRate = mileageLog.valueCents !== null;
  return (
    <KeyCard>
      <View accessible>
        <InverseCaption>
          {hasRate ? t('expenses.mileage.value', { year }) : t('expenses.mileage.driven', { year })}
        </InverseCaption>
        <KeyAmount>
          {hasRate ? formatMoney(mileageLog.valueCents) : describeMiles(mileageLog.miles)}
        </KeyAmount>
        <InverseCaption>
          {hasRate
            ? joinDetails([describeMileage(mileageLog), t('expenses.mileage.excludedFromSpending')])
            : t('expenses.mileage.noRate', { year })}
        </InverseCaption>
      </View>
    </KeyCard>
  );
}
