import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../../components/ProgressBar';

/** Shows what is earned and, lighter, what is booked. `summary` must have a `progress`. */
export function GoalBar({ summary }) {
  const { t } = useTranslation();
  const { progressPct, bookedPct } = summary.progress;
  return (
    <ProgressBar
      label={t('forecast.goal.percentLabel', { percent: progressPct })}
      percent={progressPct}
      pendingPercent={bookedPct}
    />
  );
}
