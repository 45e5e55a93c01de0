import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationSheet } from './CancellationSheet';
import { PastDaySections, UpcomingDaySections } from './DaySections';
import { DayTotalCard } from './DayTotalCard';
import { DeleteShootButton } from './DeleteShootButton';
import { ADD_SHOOT_HREF } from '../../../common/navigation/destinations';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { describeWorkDates } from '../../../common/payments/describeCheck';
import { DayReviewItems } from '../../../common/review/ReviewItems';
import { describeDateAndRole } from '../../../common/shoots/describeShoot';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EditButton } from '../../../components/EditButton';
import { IconCircle } from '../../../components/IconCircle';
import { EqualRow } from '../../../components/layout/EqualRow';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { ListRow } from '../../../components/ListRow';
import { useSave } from '../../../components/overlay/useSave';
import { RowGroup } from '../../../components/RowGroup';
import { formatShortDate } from '../../../domain/dateFormat';
import { isPayableShoot } from '../../../domain/pay/cancellation';
import { getDayPay } from '../../../domain/pay/dayPay';
import { hasFinalPay } from '../../../domain/payments/checkStatus';
import { getDirectionsDestination } from '../../../domain/shoots/directions';
import { isReleasedHold } from '../../../domain/shoots/holds';
import {
  getShootStatus,
  isTodayShoot,
  isUpcomingShoot,
  isWorkedShoot,
} from '../../../domain/shoots/shootStatus';
import { useActions } from '../../../hooks/useActions';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectDay, selectOwedCheck, selectShootHold } from '../../../store/selectors';
import { AddToCalendarButton } from '../../calendar/AddToCalendarButton';
import { DayTimesCard } from '../../clock/DayTimesCard';
import { PayClockCard } from '../../clock/PayClockCard';
import { CallCard } from '../CallCard';
import { DirectionsButton } from '../DirectionsButton';
import { HoldCard } from '../holds/HoldCard';

export function ShootDetailScreen({ shootId }) {
  const { deleteShoot } = useActions();
  const day = useStore((state) => selectDay(state, shootId));
  const { isDeleting, runDeletion } = useDeletion((options) => deleteShoot(shootId, options));

  if (!day) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ShootDetail day={day} onDelete={runDeletion} />;
}

function ShootDetail({ day, onDelete }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const { releaseHold, restoreShoot } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const { shoot, production } = day;
  const status = useClockSelector((_state, clock) => getShootStatus(shoot, clock));
  const hasClock = useClockSelector((_state, clock) => isTodayShoot(shoot, clock));
  const [isCanceling, setIsCanceling] = useState(false);
  const scrollRef = useRef(null);

  const isUpcoming = useClockSelector((_state, clock) => isUpcomingShoot(shoot, clock));
  const destination = getDirectionsDestination(shoot);
  const isPast = status === 'wrapped' || status === 'canceled';

  function showCancellation() {
    setIsCanceling(false);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  async function releaseDay() {
    if (await saveChange(() => releaseHold([shoot.id]))) {
      showCancellation();
    }
  }

  const header = (
    <ScreenHeader
      title={production.title}
      subtitle={describeDateAndRole(shoot, today)}
      action={
        <EditButton
          variant="bodyStrong"
          aria-label={t('shoots.detail.editLabel')}
          onPress={() => router.navigate(`/shoot/${shoot.id}/edit`)}
        />
      }
    />
  );

  const directionsButton = destination !== null && (
    <DirectionsButton variant="secondary" destination={destination} />
  );
  const calendarButton = <AddToCalendarButton shootId={shoot.id} />;
  const bookAgainButton = (
    <Button
      variant="secondary"
      label={t('shoots.detail.bookAgain')}
      onPress={() => router.navigate(`${ADD_SHOOT_HREF}?productionId=${production.id}`)}
    />
  );

  const footer = shoot.isCanceled ? (
    <Button
      icon="arrow-undo-outline"
      label={t('shoots.detail.restore')}
      onPress={() => saveChange(() => restoreShoot(shoot.id), t('shoots.detail.restored'))}
    />
  ) : (
    <EqualRow>
      {status === 'wrapped' ? bookAgainButton : calendarButton}
      <Button
        label={
          hasFinalPay(day, today) ? t('shoots.detail.viewPay') : t('shoots.detail.calculatePay')
        }
        onPress={() => router.navigate(`/shoot/${shoot.id}/pay`)}
      />
    </EqualRow>
  );

  return (
    <ScrollScreen header={header} footer={footer} scrollRef={scrollRef} onRefresh={syncNow}>
      {shoot.isCanceled && (
        <CanceledBanner shoot={shoot} onChangePay={() => setIsCanceling(true)} />
      )}
      <DayOverview day={day} hasClock={hasClock} />
      {isUpcoming && hasClock && directionsButton}
      <DayReviewItems day={day} />
      <DayCheckRow day={day} />
      {isPast ? (
        <PastDaySections day={day} />
      ) : (
        <UpcomingDaySections day={day} hasClock={hasClock} />
      )}
      <EqualRow>
        {!isUpcoming && directionsButton}
        {status === 'wrapped' ? calendarButton : bookAgainButton}
      </EqualRow>
      <EqualRow>
        {status === 'on_hold' && (
          <Button variant="secondary" label={t('shoots.hold.releaseDay')} onPress={releaseDay} />
        )}
        {(isUpcoming || status === 'wrapped') && (
          <Button
            variant="secondary"
            label={t('shoots.detail.cancel')}
            onPress={() => setIsCanceling(true)}
          />
        )}
        <DeleteShootButton day={day} onDelete={onDelete} />
      </EqualRow>
      {isCanceling && (
        <CancellationSheet
          day={day}
          onSaved={showCancellation}
          onClose={() => setIsCanceling(false)}
        />
      )}
    </ScrollScreen>
  );
}

function CanceledBanner({ shoot, onChangePay }) {
  const { t } = useTranslation();
  const bannerProps = isReleasedHold(shoot)
    ? { title: t('shoots.canceled.releasedTitle'), message: t('shoots.canceled.releasedMessage') }
    : {
        title: t('shoots.canceled.title'),
        message: t(`shoots.canceled.messages.${shoot.cancellationPayPct}`),
        actions: [{ label: t('shoots.canceled.changePay'), onPress: onChangePay }],
      };

  return <Banner tone="plain" icon="close-circle" {...bannerProps} />;
}

/** The first cards of a shoot's screen: its hold, pay clock, call or total. */
function DayOverview({ day, hasClock }) {
  const { shoot } = day;
  const hold = useClockSelector((state, clock) => selectShootHold(state, clock, shoot.id));
  const isWorked = useClockSelector((_state, clock) => isWorkedShoot(shoot, clock));

  if (hold) {
    return <HoldCard hold={hold} />;
  }
  if (shoot.isCanceled) {
    return isPayableShoot(shoot) && <DayTotalCard day={day} />;
  }
  if (shoot.workType === 'idle' || (isWorked && !hasClock)) {
    return <DayTotalCard day={day} />;
  }
  const hasTimes = shoot.callTime !== null || getDayPay(day).basis === 'invalid';
  return (
    <>
      {hasClock ? <PayClockCard day={day} /> : <CallCard day={day} />}
      {(hasClock || hasTimes) && <DayTimesCard shootId={shoot.id} />}
    </>
  );
}

/** Opens the check that pays a worked Day. It renders nothing for a day that is owed nothing yet. */
function DayCheckRow({ day: { shoot, production, payments } }) {
  const { t } = useTranslation();
  const today = useToday();
  const check = useClockSelector((state, clock) => selectOwedCheck(state, clock, shoot.id));
  const payment = payments.at(-1);

  if (!check && !payment) {
    return null;
  }
  const dates = payment
    ? t('shoots.detail.checkReceived', { date: formatShortDate(payment.receivedDate, today) })
    : t('shoots.detail.checkWorkDates', { dates: describeWorkDates(check.days, today) });

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="wallet-outline" tone="info" />}
        title={t('shoots.detail.check')}
        subtitle={joinDetails([dates, payment?.payerName ?? production.payrollCompany])}
        hasChevron
        onPress={() => router.navigate(`/paycheck/${shoot.id}`)}
      />
    </RowGroup>
  );
}
