import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingSection } from './BookingSection';
import { DeleteShootButton } from './DeleteShootButton';
import { PaycheckLink } from './PaycheckLink';
import { useCancellation } from './useCancellation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EditButton } from '../../../components/EditButton';
import { EqualRow } from '../../../components/layout/EqualRow';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useServices } from '../../../context/ServicesContext';
import { hasEarnings } from '../../../domain/payments/owedPay';
import { isTodayShoot } from '../../../domain/shoots/shootStatus';
import { useClockValue } from '../../../hooks/useClockValue';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { describeDateAndRole } from '../../../shared/shoots/describeShoot';
import { AddToCalendarButton } from '../../calendar/AddToCalendarButton';
import { DayTimesCard } from '../../clock/DayTimesCard';
import { PayClockCard } from '../../clock/PayClockCard';
import { ProductionContactsSection } from '../../contacts/ProductionContactsSection';
import { ShootFilesSection } from '../../files/ShootFilesSection';
import { AdjustmentsSection } from '../../pay/items/AdjustmentsSection';
import { ZoneCard } from '../../zone/ZoneCard';
import { WardrobeSection } from '../toolkit/WardrobeSection';
import { WeatherCard } from '../toolkit/WeatherCard';

export function ShootDetail({ row, onDelete }) {
  const { t } = useTranslation();
  const { weather } = useServices();
  const { syncNow } = useSync();
  const today = useToday();
  const { shoot, production, paycheck } = row;
  const { cancelShoot, restoreShoot } = useCancellation(row);
  const isToday = useClockValue((now) => isTodayShoot(shoot, { today, now: now }));
  const hasForecast = weather !== null && (isToday || shoot.date > today);
  const scrollRef = useRef(null);

  async function handleCancel() {
    if (await cancelShoot()) {
      scrollRef.current?.scrollTo({ y: 0 });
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
  const footer = shoot.isCanceled ? (
    <Button icon="arrow-undo-outline" label={t('shoots.detail.restore')} onPress={restoreShoot} />
  ) : (
    <EqualRow>
      <AddToCalendarButton shootId={shoot.id} />
      <Button
        label={paycheck ? t('shoots.detail.viewPay') : t('shoots.detail.calculatePay')}
        onPress={() => router.navigate(`/shoot/${shoot.id}/pay`)}
      />
    </EqualRow>
  );

  return (
    <ScrollScreen header={header} footer={footer} scrollRef={scrollRef} onRefresh={syncNow}>
      {shoot.isCanceled && (
        <Banner
          tone="plain"
          icon="close-circle"
          title={t('shoots.detail.canceledTitle')}
          message={t('shoots.detail.canceledMessage')}
        />
      )}
      {isToday && <PayClockCard shootId={shoot.id} />}
      <DayTimesCard shootId={shoot.id} />
      {hasEarnings(row) && <PaycheckLink row={row} />}
      <EqualRow>
        {hasForecast && <WeatherCard shootId={shoot.id} />}
        <ZoneCard shootId={shoot.id} />
      </EqualRow>
      {isToday && shoot.wrapTime === null && <AdjustmentsSection shoot={shoot} />}
      <WardrobeSection shootId={shoot.id} />
      <ShootFilesSection shootId={shoot.id} />
      <ProductionContactsSection productionId={production.id} />
      <BookingSection row={row} />
      <EqualRow>
        {!shoot.isCanceled && (
          <Button variant="secondary" label={t('shoots.detail.cancel')} onPress={handleCancel} />
        )}
        <DeleteShootButton row={row} onDelete={onDelete} />
      </EqualRow>
    </ScrollScreen>
  );
}
