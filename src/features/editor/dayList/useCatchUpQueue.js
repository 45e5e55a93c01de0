import { useState } from 'react';

import { useClockSelector } from '../../../hooks/useClockSelector';
import {
  listRecordReviewItems,
  selectDaysNeedingTimes,
  selectReviewContext,
} from '../../../store/selectors';

/**
 * Returns the shoot ids of the `firstDays` that need times, then of the other days whose request
 * for times the actor has not dismissed. Empty if none of `firstDays` needs times.
 */
function listQueuedIds(firstDays, context) {
  const getId = ({ shoot }) => shoot.id;
  const firstIds = firstDays.filter((day) => context.daysNeedingTimes.has(day)).map(getId);
  if (firstIds.length === 0) {
    return [];
  }
  const shootIds = [...context.daysNeedingTimes].map(getId);
  const openIds = new Set(
    listRecordReviewItems(context, { shootIds })
      .filter(({ ruleId }) => ruleId === 'missing_times')
      .flatMap(({ days }) => days.map(getId)),
  );
  return [...new Set([...firstIds, ...shootIds.filter((id) => openIds.has(id))])];
}

/**
 * Steps through the days that needed times when the screen opened. A day leaves the queue when it
 * gets its times, on any device, or is skipped.
 * @returns `step` has the props of `CatchUpStep`, or is null at the end. `finishedIds` are the
 *   queued shoots that no longer need times.
 */
export function useCatchUpQueue(firstDays) {
  const context = useClockSelector(selectReviewContext);
  const daysNeedingTimes = useClockSelector(selectDaysNeedingTimes);
  const [queuedIds] = useState(() => listQueuedIds(firstDays, context));
  const [skippedIds, setSkippedIds] = useState([]);

  const daysById = new Map(daysNeedingTimes.map((day) => [day.shoot.id, day]));
  const index = queuedIds.findIndex((id) => daysById.has(id) && !skippedIds.includes(id));
  const step = index >= 0 && {
    day: daysById.get(queuedIds[index]),
    dayNumber: index + 1,
    dayCount: queuedIds.length,
    opensPicker: index > 0 && !skippedIds.includes(queuedIds[index - 1]),
    onSkip: () => setSkippedIds([...skippedIds, queuedIds[index]]),
  };
  return { step: step || null, finishedIds: new Set(queuedIds.filter((id) => !daysById.has(id))) };
}
