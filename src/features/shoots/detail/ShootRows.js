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
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectDays, selectOwedCheck } from '../../../store/selectors';
import { describeZone } from '../../zone/describeZone';
import { selectShootWithDistance } from '../../zone/zoneSelectors';
import { useDirections } from '../DirectionsButton';

/**
 * Lists the details of a shoot that its overview card omits.
 * @param {{ overviewType: string, isPast: boolean }} props The type of that card. A past shoot has
 *   no zone map, so its location row gives the zone.
 */
export function ShootRows({ day, overviewType, isPast }) {
  const { t } = useTranslation();
  const { weather } = useServices();
  const openSheet = useOpenSheet();
  const { shoot, production } = day;
  const isWorked = useClockSelector((_state, clock) => isWorkedShoot(shoot, clock));
  const bookedCount = useStore(selectDays).filter(
    (other) => other.shoot.productionId === production.id && isBookedShoot(other.shoot),
  ).length;
  const hasLocation = shoot.locationLabel !== '' || shoot.lat !== null;
  const hasLocationRow = overviewType !== 'call' && hasLocation;
  const plannedTimes = describePlannedTimes(shoot, overviewType);
  const openEditor = () => router.navigate(`/shoot/${shoot.id}/edit`);

  return (
    <RowGroup>
      {(isWorked || isPaidDay(day)) && <CheckRow day={day} />}
      {plannedTimes.length > 0 && (
        <ListRow
          leading={<IconCircle icon="time-outline" tone="primary" />}
          title={t('shoots.detail.plannedTimes')}
          subtitle={joinDetails(plannedTimes)}
          hasChevron
          onPress={() => openSheet(DayTimesSheet, { shoot })}
        />
      )}
      <ListRow
        leading={<IconCircle icon="cash-outline" tone="success" />}
        title={describeRate(shoot)}
        subtitle={joinDetails([
          t('shoots.detail.contract', {
            context: shoot.contractType,
            contract: t(`common.contracts.${shoot.contractType}`),
          }),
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
      {hasLocationRow && <LocationRow shoot={shoot} hasZone={isPast || shoot.lat === null} />}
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
          bookedCount > 0 && t('common.dayCount', { count: bookedCount }),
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

/** Returns "Meal 1:00 PM" for each time of a booking or hold that its overview card omits. */
function describePlannedTimes(shoot, overviewType) {
  if (overviewType !== 'call' && overviewType !== 'hold') {
    return [];
  }
  return [
    { name: 'call', time: overviewType === 'hold' ? shoot.callTime : null },
    ...shoot.mealBreaks.map(({ isPaid, start }) => ({
      name: isPaid ? 'breakfast' : 'meal',
      time: start,
    })),
    { name: shoot.wrapsNextDay ? 'wrapNextDay' : 'wrap', time: shoot.wrapTime },
  ]
    .filter(({ time }) => time !== null)
    .map(({ name, time }) =>
      i18n.t('payClock.times.labeledTime', {
        label: i18n.t(`payClock.times.${name}`),
        time: formatClockTime(time),
      }),
    );
}

function LocationRow({ shoot, hasZone }) {
  const { t } = useTranslation();
  const zoneSummary = useStore((state) => {
    const measuredShoot = hasZone && selectShootWithDistance(state, shoot.id);
    return measuredShoot && describeZone(measuredShoot).summary;
  });
  const openDirections = useDirections(getDirectionsDestination(shoot));

  return (
    <ListRow
      leading={<IconCircle icon="location-outline" tone="info" />}
      title={shoot.locationLabel || t('shoots.detail.pin')}
      subtitle={zoneSummary}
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
