import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockReading } from './ClockReading';
import { DayTimesSheet } from './DayTimesSheet';
import { useWrapPhase } from './useWrapPhase';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EqualRow } from '../../components/layout/EqualRow';
import { clearWrap } from '../../domain/clock/clockTransitions';
import { formatClockTime } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { calculatePay } from '../../domain/pay/calculatePay';
import { formatDuration } from '../../shared/pay/formatDuration';

export function WrappedClock({ shoot, paycheck, hasActions, runTransition }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isEstimated, canUndo } = useWrapPhase({ shoot, paycheck });
  const { grossCents, workedMinutes } = paycheck ?? calculatePay(shoot);
  return (
    <>
      <ClockReading
        value={formatMoney(grossCents)}
        caption={t(isEstimated ? 'payClock.estimatedTotal' : 'payClock.wrappedTotal', {
          duration: formatDuration(workedMinutes),
        })}
      >
        <Badge
          tone="inverse"
          icon="flag"
          label={t('payClock.wrapTime', { time: formatClockTime(shoot.wrapTime) })}
        />
      </ClockReading>
      {isEstimated && (
        <Button
          icon="play"
          label={t('payClock.actions.startClock')}
          onPress={() => runTransition(clearWrap)}
        />
      )}
      {canUndo && (
        <Button
          variant="inverse"
          icon="arrow-undo-outline"
          label={t('payClock.actions.undoWrap')}
          onPress={() => runTransition(clearWrap)}
        />
      )}
      {hasActions && (
        <EqualRow>
          <Button
            variant="inverse"
            label={t('payClock.times.edit')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            variant={isEstimated ? 'inverse' : 'primary'}
            label={paycheck ? t('shoots.detail.viewPay') : t('shoots.detail.calculatePay')}
            onPress={() => router.navigate(`/shoot/${shoot.id}/pay`)}
          />
        </EqualRow>
      )}
      {isSheetOpen && <DayTimesSheet shoot={shoot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
