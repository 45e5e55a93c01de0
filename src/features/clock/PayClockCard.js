import { useTranslation } from 'react-i18next';

import { ClockHeader } from './ClockHeader';
import { RunningClock } from './RunningClock';
import { useClockTransition } from './useClockTransition';
import { WrappedClock } from './WrappedClock';
import { KeyCard } from '../../components/KeyCard';
import { useStore } from '../../hooks/useStore';
import { selectDay } from '../../store/selectors';

/**
 * The live pay of one of today's shoots.
 * @param {{ hasTitle?: boolean }} props For use outside the shoot's own screen: the card then names
 *   the production and links to the shoot, its times and its pay.
 */
export function PayClockCard({ shootId, hasTitle = false }) {
  const { t } = useTranslation();
  const row = useStore((state) => selectDay(state, shootId));
  const runTransition = useClockTransition(row?.shoot);
  if (!row) {
    return null;
  }
  const { shoot, production, paycheck } = row;
  return (
    <KeyCard role="group" aria-label={t('payClock.label')}>
      <ClockHeader shoot={shoot} title={hasTitle ? production.title : null} />
      {shoot.wrapTime === null ? (
        <RunningClock shoot={shoot} runTransition={runTransition} />
      ) : (
        <WrappedClock
          shoot={shoot}
          paycheck={paycheck}
          hasActions={hasTitle}
          runTransition={runTransition}
        />
      )}
    </KeyCard>
  );
}
