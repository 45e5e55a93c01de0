import { router } from 'expo-router';
import { use, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationSheet } from './CancellationSheet';
import { DaySections } from './DaySections';
import { DayTotalCard } from './DayTotalCard';
import { ShootMenuSheet } from './ShootMenuSheet';
import { ShootRows } from './ShootRows';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { DayReviewItems } from '../../../common/review/ReviewItems';
import { describeDateAndRole } from '../../../common/shoots/describeShoot';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { EqualRow } from '../../../components/layout/EqualRow';
import { goBack } from '../../../components/layout/goBack';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { DetailPaneContext } from '../../../components/layout/SplitView';
import { useOpenSheet } from '../../../components/overlay/SheetProvider';
import { useSave } from '../../../components/overlay/useSave';
import { isPayableShoot } from '../../../domain/pay/cancellation';
import { hasFinalPay } from '../../../domain/payments/checkStatus';
import { isReleasedHold } from '../../../domain/shoots/holds';
import { getShootStatus, hasOpenClock, isBeforeCall } from '../../../domain/shoots/shootStatus';
import { useActions } from '../../../hooks/useActions';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { selectDay, selectShootHold } from '../../../store/selectors';
import { DayTimesCard } from '../../clock/DayTimesCard';
import { PayClockCard } from '../../clock/PayClockCard';
import { CallCard } from '../CallCard';
import { HoldCard } from '../holds/HoldCard';

export function ShootDetailScreen({ shootId }) {
  const { t } = useTranslation();
  const { deleteShoot } = useActions();
  const saveChange = useSave();
  const isDetailPane = use(DetailPaneContext);
  const day = useStore((state) => selectDay(state, shootId));
  const { isDeleting, runDeletion } = useDeletion((options) => deleteShoot(shootId, options));

  async function deleteAndLeave(options) {
    const isDeleted = await saveChange(() => runDeletion(options), t('shoots.detail.deleted'));
    if (isDeleted && !isDetailPane) {
      goBack();
    }
  }

  if (!day) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ShootDetail day={day} onDelete={deleteAndLeave} />;
}

/** @returns {'canceled' | 'hold' | 'call' | 'clock' | 'total'} The first card of a shoot's screen. */
function getOverviewType(shoot, clock) {
  const status = getShootStatus(shoot, clock);
  if (status === 'canceled') {
    return 'canceled';
  }
  if (status === 'on_hold') {
    return 'hold';
  }
  if (status === 'wrapped') {
    return 'total';
  }
  if (isBeforeCall(shoot, clock)) {
    return 'call';
  }
  return hasOpenClock(shoot, clock) && shoot.workType !== 'idle' ? 'clock' : 'total';
}

function ShootDetail({ day, onDelete }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const openSheet = useOpenSheet();
  const today = useToday();
  const scrollRef = useRef(null);
  const { shoot, production } = day;
  const overviewType = useClockSelector((_state, clock) => getOverviewType(shoot, clock));
  const hasClock = useClockSelector((_state, clock) => hasOpenClock(shoot, clock));
  const isPast = useClockSelector(
    (_state, clock) => shoot.isCanceled || getShootStatus(shoot, clock) === 'wrapped',
  );
  // The sections are most of the screen's views. They mount below the rest, after the first render.
  const hasSections = useDeferredValue(true, false);

  function openMenu() {
    const onCanceled = () => scrollRef.current?.scrollTo({ y: 0 });
    openSheet(ShootMenuSheet, { day, onCanceled, onDelete });
  }

  const header = (
    <ScreenHeader
      title={production.title}
      subtitle={describeDateAndRole(shoot, today)}
      action={
        <IconButton icon="ellipsis-horizontal" label={t('shoots.detail.menu')} onPress={openMenu} />
      }
    />
  );

  return (
    <ScrollScreen
      header={header}
      footer={<FooterButtons day={day} />}
      scrollRef={scrollRef}
      onRefresh={syncNow}
    >
      {overviewType === 'canceled' && <CanceledOverview day={day} />}
      {overviewType === 'hold' && <HoldOverview shootId={shoot.id} />}
      {overviewType === 'call' && <CallCard day={day} hasClock={hasClock} />}
      {overviewType === 'clock' && <PayClockCard day={day} />}
      {overviewType === 'clock' && <DayTimesCard shootId={shoot.id} />}
      {overviewType === 'total' && <DayTotalCard day={day} />}
      <DayReviewItems day={day} />
      <ShootRows day={day} overviewType={overviewType} isPast={isPast} />
      {hasSections && <DaySections shoot={shoot} isPast={isPast} hasClock={hasClock} />}
    </ScrollScreen>
  );
}

function FooterButtons({ day }) {
  const { t } = useTranslation();
  const { restoreShoot } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const { shoot } = day;

  return (
    <EqualRow>
      <Button
        variant="secondary"
        label={t('common.edit')}
        aria-label={t('shoots.detail.editLabel')}
        onPress={() => router.navigate(`/shoot/${shoot.id}/edit`)}
      />
      {shoot.isCanceled ? (
        <Button
          label={t('shoots.detail.restore')}
          onPress={() => saveChange(() => restoreShoot(shoot.id), t('shoots.detail.restored'))}
        />
      ) : (
        <Button
          label={t(`shoots.detail.${hasFinalPay(day, today) ? 'viewPay' : 'calculatePay'}`)}
          onPress={() => router.navigate(`/shoot/${shoot.id}/pay`)}
        />
      )}
    </EqualRow>
  );
}

function HoldOverview({ shootId }) {
  const hold = useClockSelector((state, clock) => selectShootHold(state, clock, shootId));
  return hold ? <HoldCard hold={hold} /> : null;
}

function CanceledOverview({ day }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { shoot } = day;
  const changePay = () => openSheet(CancellationSheet, { day });
  const bannerProps = isReleasedHold(shoot)
    ? { title: t('shoots.canceled.releasedTitle'), message: t('shoots.canceled.releasedMessage') }
    : {
        title: t('shoots.canceled.title'),
        message: t(`shoots.canceled.messages.${shoot.cancellationPayPct}`),
        actions: [{ label: t('shoots.canceled.changePay'), onPress: changePay }],
      };

  return (
    <>
      <Banner tone="plain" icon="close-circle" {...bannerProps} />
      {isPayableShoot(shoot) && <DayTotalCard day={day} />}
    </>
  );
}
