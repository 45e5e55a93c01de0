import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { describeDateCell, describeMonthGross, filterDayGroups } from './describeMonth';
import { ADD_SHOOT_HREF } from '../../../common/navigation/destinations';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { Card } from '../../../components/Card';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { RowGroup } from '../../../components/RowGroup';
import { RowSection } from '../../../components/RowSection';
import { Section } from '../../../components/Section';
import { formatFullDate } from '../../../domain/dateFormat';
import { getMonth } from '../../../domain/dates';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import {
  selectBookedDays,
  selectDays,
  selectEarnedDays,
  selectHolds,
} from '../../../store/selectors';
import { spacing } from '../../../theme';
import { DayListRow } from '../DayListRow';
import { HoldRow } from '../holds/HoldRow';

/** A month's days with their amounts, above the selected date's shoots and the month's holds. */
export function MonthView({ onSelect }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const { isWide } = useBreakpoints();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(syncNow);
  const today = useToday();
  const days = useStore(selectDays);
  const workedDays = useClockSelector(selectEarnedDays);
  const bookedDays = useClockSelector(selectBookedDays);
  const holds = useClockSelector(selectHolds);
  const [pressedDate, setPressedDate] = useState(null);

  const selectedDate = pressedDate ?? today;
  const month = getMonth(selectedDate);
  const heldDays = holds.flatMap((hold) => hold.days);
  const monthGroups = filterDayGroups({ workedDays, bookedDays, heldDays }, month);
  const monthHolds = holds.filter((hold) =>
    hold.days.some((day) => monthGroups.heldDays.includes(day)),
  );
  const listDaysOn = (date) => days.filter(({ shoot }) => shoot.date === date);

  function selectDate(date) {
    setPressedDate(date);
    const [firstDay] = listDaysOn(date);
    if (isWide && firstDay) {
      onSelect(firstDay.shoot.id);
    }
  }

  function changeMonth(newMonth) {
    const firstDay = days.find(
      ({ shoot }) => getMonth(shoot.date) === newMonth && !shoot.isCanceled,
    );
    selectDate(newMonth === getMonth(today) ? today : (firstDay?.shoot.date ?? `${newMonth}-01`));
  }

  function getCellProps(date) {
    const isSelected = date === selectedDate;
    return {
      ...describeDateCell(filterDayGroups(monthGroups, date)),
      ...(isSelected && { tone: 'solid' }),
      role: 'radio',
      'aria-checked': isSelected,
    };
  }

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[contentPadding, styles.content]}
    >
      <Card style={styles.gridCard}>
        <MonthGrid
          month={month}
          today={today}
          caption={describeMonthGross(monthGroups)}
          getCellProps={getCellProps}
          onChangeMonth={changeMonth}
          onPressDate={selectDate}
        />
      </Card>
      <RowSection
        title={formatFullDate(selectedDate)}
        buttonProps={{
          'aria-label': t('shoots.month.add', { date: formatFullDate(selectedDate) }),
        }}
        emptyRow={{
          icon: 'calendar-clear-outline',
          title: t('shoots.month.emptyTitle'),
          subtitle: t('shoots.month.emptyMessage'),
        }}
        onAdd={() => router.navigate(`${ADD_SHOOT_HREF}?date=${selectedDate}`)}
      >
        {listDaysOn(selectedDate).map((day) => (
          <DayListRow key={day.shoot.id} day={day} onPress={() => onSelect(day.shoot.id)} />
        ))}
      </RowSection>
      {monthHolds.length > 0 && (
        <Section title={t('shoots.list.sections.holds')}>
          <RowGroup>
            {monthHolds.map((hold) => (
              <HoldRow key={hold.id} hold={hold} onPress={() => onSelect(hold.id)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  gridCard: { padding: spacing.md, paddingTop: spacing.sm },
});
