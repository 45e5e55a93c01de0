import { useTranslation } from 'react-i18next';

import { ClockHeader } from './ClockHeader';
import { DayTotal } from './DayTotal';
import { RunningClock } from './RunningClock';
import { KeyCard } from '../../components/KeyCard';
import { hasActualWrap } from '../../domain/times/plannedTimes';
import { useStore } from '../../hooks/useStore';
import { selectDay } from '../../store/selectors';

/**
 * The live pay of one of today's shoots.
 * @param {{ hasTitle?: boolean }} props For use outside the shoot's own screen: the card then names
 *   the production and links to the shoot.
 */
export function PayClockCard({ shootId, hasTitle = false }) {
  const { t } = useTranslation();
  const day = useStore((state) => selectDay(state, shootId));
  if (!day) {
    return null;
  }
  const { shoot, production } = day;
  return (
    <KeyCard role="group" aria-label={t('payClock.label')}>
      <ClockHeader shoot={shoot} title={hasTitle ? production.title : null} />
      {hasActualWrap(shoot) || shoot.workType === 'idle' ? (
        <DayTotal day={day} />
      ) : (
        <RunningClock day={day} />
      )}
    </KeyCard>
  );
}
