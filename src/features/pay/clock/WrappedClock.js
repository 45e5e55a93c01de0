import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearWrapButton } from './ClearWrapButton';
import { ClockReading } from './ClockReading';
import { DayTimesSheet } from './DayTimesSheet';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EqualRow } from '../../../components/layout/EqualRow';
import { formatClockTime } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { calculatePay } from '../../../domain/pay/calculatePay';
import { formatDuration } from '../formatDuration';

export function WrappedClock({ shoot, paycheck, hasActions }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { grossCents, workedMinutes } = paycheck ?? calculatePay(shoot);
  return (
    <>
      <ClockReading
        value={formatMoney(grossCents)}
        caption={t('payClock.wrappedTotal', { duration: formatDuration(workedMinutes) })}
      >
        <Badge
          tone="inverse"
          icon="flag"
          label={t('payClock.wrapTime', { time: formatClockTime(shoot.wrapTime) })}
        />
      </ClockReading>
      <ClearWrapButton shoot={shoot} />
      {hasActions && (
        <EqualRow>
          <Button
            variant="inverse"
            label={t('payClock.times.edit')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            label={paycheck ? t('shoots.detail.viewPay') : t('shoots.detail.calculatePay')}
            onPress={() => router.navigate(`/shoot/${shoot.id}/pay`)}
          />
        </EqualRow>
      )}
      {isSheetOpen && <DayTimesSheet shoot={shoot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
