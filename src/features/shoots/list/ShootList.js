import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildShootSections, createFilterMatcher } from './shootSections';
import { createDayMatcher } from '../../../common/shoots/shootSearch';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChipScroller } from '../../../components/ChipScroller';
import { IconCircle } from '../../../components/IconCircle';
import { CardList } from '../../../components/layout/CardList';
import { ListRow } from '../../../components/ListRow';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { getMonth } from '../../../domain/dates';
import { isBookedShoot } from '../../../domain/pay/cancellation';
import { createSearchMatcher } from '../../../domain/text';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { translateOptions } from '../../../i18n/translateOptions';
import {
  selectDays,
  selectDaysNeedingTimes,
  selectDaysWithoutVoucher,
  selectHolds,
  selectPastProductions,
  selectProductionShoots,
  selectShootHold,
  selectUpcomingDays,
} from '../../../store/selectors';
import { spacing } from '../../../theme';
import { AddUpcomingButton } from '../../calendar/AddUpcomingButton';
import { DayListRow } from '../DayListRow';
import { HoldRow } from '../holds/HoldRow';

const MAX_RESULT_COUNT = 3;
const STATUS_FILTERS = ['upcoming', 'wrapped', 'canceled'];

function getItemId(dayOrHold) {
  return dayOrHold.shoot?.id ?? dayOrHold.id;
}

/** The filter chips and every Day and Hold that matches them and `query`. */
export function ShootList({ query, selectedId, onClearQuery, onSelect }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const today = useToday();
  const days = useStore(selectDays);
  const holds = useClockSelector(selectHolds);
  const selectedHold = useClockSelector((state, clock) =>
    selectShootHold(state, clock, selectedId),
  );
  const upcomingDays = new Set(useClockSelector(selectUpcomingDays));
  const daysNeedingTimes = new Set(useClockSelector(selectDaysNeedingTimes));
  const daysWithoutVoucher = new Set(useClockSelector(selectDaysWithoutVoucher));
  const [filter, setFilter] = useState('all');

  const hasTimesFilter = daysNeedingTimes.size > 0 || filter === 'needsTimes';
  const hasVoucherFilter = daysWithoutVoucher.size > 0 || filter === 'noVoucher';
  const filters = [
    'all',
    ...(hasTimesFilter ? ['needsTimes'] : []),
    ...STATUS_FILTERS,
    ...(hasVoucherFilter ? ['noVoucher'] : []),
  ];
  const matchesFilter = createFilterMatcher(filter, {
    upcomingDays,
    daysNeedingTimes,
    daysWithoutVoucher,
  });
  const matchesQuery = createDayMatcher(query);
  const isVisible = (day) => matchesFilter(day) && matchesQuery(day);
  const sections = buildShootSections(days.filter(isVisible), {
    upcomingDays,
    holds: holds.filter((hold) => hold.days.some(isVisible)),
    today,
  }).map((section) =>
    section.key === 'upcoming' ? { ...section, action: <AddUpcomingButton /> } : section,
  );

  function resetFilters() {
    setFilter('all');
    onClearQuery();
  }

  function renderItem(item) {
    const selectItem = () => onSelect(getItemId(item));
    return item.shoot ? (
      <DayListRow
        day={item}
        hasDate={getMonth(item.shoot.date) > getMonth(today)}
        onPress={selectItem}
      />
    ) : (
      <HoldRow hold={item} onPress={selectItem} />
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <ChipScroller>
          <ChipGroup
            label={t('shoots.list.filterLabel')}
            options={translateOptions('shoots.list.filters', filters)}
            value={filter}
            onChange={setFilter}
          />
        </ChipScroller>
      </View>
      <CardList
        scrollResetKey={`${filter}:${query}`}
        header={query !== '' && <ProductionResults query={query} />}
        sections={sections}
        getItemKey={getItemId}
        selectedKey={selectedHold?.id ?? selectedId}
        renderItem={renderItem}
        emptyState={<NoMatchesState onReset={resetFilters} />}
        onRefresh={syncNow}
      />
    </>
  );
}

/** Links to the latest productions whose titles match `query`. */
function ProductionResults({ query }) {
  const { t } = useTranslation();
  const matchesQuery = createSearchMatcher(query);
  const results = useStore(selectPastProductions)
    .filter(({ searchText }) => matchesQuery(searchText))
    .slice(0, MAX_RESULT_COUNT);

  if (results.length === 0) {
    return null;
  }
  return (
    <Section title={t('shoots.list.sections.productions')}>
      <RowGroup>
        {results.map(({ production }) => (
          <ProductionLink key={production.id} production={production} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A `ListRow` that opens a production's page. */
function ProductionLink({ production }) {
  const { t } = useTranslation();
  const shoots = useStore((state) => selectProductionShoots(state, production.id));
  const count = shoots.filter(isBookedShoot).length;

  return (
    <ListRow
      leading={<IconCircle icon="film-outline" tone="plain" />}
      title={production.title}
      subtitle={joinDetails([
        count > 0 && t('common.dayCount', { count }),
        production.payrollCompany ?? production.studio,
      ])}
      hasChevron
      onPress={() => router.navigate(`/production/${production.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg },
});
