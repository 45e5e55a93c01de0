import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeWorkDates } from '../../../common/payments/describeCheck';
import { describeRate } from '../../../common/rates/describeRate';
import { DayTimesSheet } from '../../../common/times/DayTimesSheet';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useOpenSheet } from '../../../components/overlay/SheetProvider';
import { RowGroup } from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { formatClockTime, formatShortDate } from '../../../domain/dateFormat';
import { isBookedShoot } from '../../../domain/pay/cancellation';
import { isPaidDay } from '../../../domain/payments/checkStatus';
import { getDirectionsDestination } from '../../../domain/shoots/directions';
import { isWorkedShoot } from '../../../domain/shoots/shootStatus';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectDays, selectOwedCheck } from '../../../store/selectors';
import { useDirections } from '../DirectionsButton';

/**
 * The facts of a shoot that its first card does not give.
 * @param {{ hasCallCard: boolean, isPast: boolean }} props A `CallCard` gives the location, and no
 *   time other than the call.
 */
export function ShootRows({ day, hasCallCard, isPast }) {
  const { t } = useTranslation();
  const { weather } = useServices();
  const { shoot, production } = day;
  const isWorked = useClockSelector((_state, clock) => isWorkedShoot(shoot, clock));
  const bookedCount = useStore(selectDays).filter(
    (other) => other.shoot.productionId === production.id && isBookedShoot(other.shoot),
  ).length;
  const hasLocationRow = !hasCallCard && shoot.locationLabel !== '';
  const hasLaterTimes = shoot.mealBreaks.length > 0 || shoot.wrapTime !== null;
  const openEditor = () => router.navigate(`/shoot/${shoot.id}/edit`);

  return (
    <RowGroup>
      {(isWorked || isPaidDay(day)) && <CheckRow day={day} />}
      {hasCallCard && hasLaterTimes && <PlannedTimesRow shoot={shoot} />}
      <ListRow
        leading={<IconCircle icon="cash-outline" tone="success" />}
        title={describeRate(shoot)}
        subtitle={joinDetails([
          t(`common.contracts.${shoot.contractType}`),
          shoot.workType !== 'shoot' && t(`common.workTypes.${shoot.workType}`),
          production.payrollCompany,
        ])}
        hasChevron
        onPress={openEditor}
      />
      {shoot.notes !== '' && (
        <ListRow
          leading={<IconCircle icon="document-text-outline" tone="plain" />}
          title={t('shoots.detail.notes')}
          subtitle={shoot.notes}
          hasChevron
          onPress={openEditor}
        />
      )}
      {hasLocationRow && <LocationRow shoot={shoot} />}
      {!hasLocationRow && !isPast && shoot.lat === null && (
        <ListRow
          leading={<IconCircle icon="map-outline" tone="info" />}
          title={t(weather ? 'shoots.detail.zoneAndWeather' : 'zone.title')}
          subtitle={t('zone.status.no_coordinates')}
          hasChevron
          onPress={() => router.navigate(`/shoot/${shoot.id}/zone`)}
        />
      )}
      <ListRow
        leading={<IconCircle icon="film-outline" tone="plain" />}
        title={t('shoots.detail.production')}
        subtitle={joinDetails([
          bookedCount > 0 && t('shoots.dayCount', { count: bookedCount }),
          production.studio,
        ])}
        hasChevron
        onPress={() => router.navigate(`/production/${production.id}`)}
      />
    </RowGroup>
  );
}

/** Opens the check that pays a worked or paid Day. */
function CheckRow({ day: { shoot, production, payments } }) {
  const { t } = useTranslation();
  const today = useToday();
  const payment = payments.at(-1);
  const check = useClockSelector((state, clock) =>
    payment ? null : selectOwedCheck(state, clock, shoot.id),
  );
  const details = payment
    ? [
        t('shoots.detail.checkReceived', { date: formatShortDate(payment.receivedDate, today) }),
        payment.payerName !== production.payrollCompany && payment.payerName,
      ]
    : [
        check?.days.length > 1
          ? t('shoots.detail.checkWorkDates', { dates: describeWorkDates(check.days, today) })
          : t('shoots.detail.checkAwaited'),
      ];

  return (
    <ListRow
      leading={<IconCircle icon="wallet-outline" tone="info" />}
      title={t('shoots.detail.check')}
      subtitle={joinDetails(details)}
      hasChevron
      onPress={() => router.navigate(`/paycheck/${shoot.id}`)}
    />
  );
}

function PlannedTimesRow({ shoot }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const describeTime = (name, time) =>
    t('payClock.times.labeledTime', {
      label: t(`payClock.times.${name}`),
      time: formatClockTime(time),
    });

  return (
    <ListRow
      leading={<IconCircle icon="time-outline" tone="primary" />}
      title={t('shoots.detail.plannedTimes')}
      subtitle={joinDetails([
        ...shoot.mealBreaks.map(({ isPaid, start }) =>
          describeTime(isPaid ? 'breakfast' : 'meal', start),
        ),
        shoot.wrapTime && describeTime(shoot.wrapsNextDay ? 'wrapNextDay' : 'wrap', shoot.wrapTime),
      ])}
      hasChevron
      onPress={() => openSheet(DayTimesSheet, { shoot })}
    />
  );
}

function LocationRow({ shoot }) {
  const { t } = useTranslation();
  const openDirections = useDirections(getDirectionsDestination(shoot));

  return (
    <ListRow
      leading={<IconCircle icon="location-outline" tone="info" />}
      title={shoot.locationLabel}
      subtitle={shoot.lat === null && t('zone.status.no_coordinates')}
      actions={
        <IconButton
          icon="navigate-outline"
          label={t('shoots.directions.label')}
          onPress={openDirections}
        />
      }
      onPress={() => router.navigate(`/shoot/${shoot.id}/zone`)}
    />
  );
}
