import { router, useLocalSearchParams } from 'expo-router';

import { ReviewEntryContent } from './ReviewEntryContent';
import { useReviewEntries } from './useReviewEntries';
import { RowGroup } from '../../components/RowGroup';
import { useClockSelector } from '../../hooks/useClockSelector';
import { listRecordReviewItems, selectReviewContext } from '../../store/selectors';

// Hidden on a day's screens, where the times banner and the hold card ask the same questions.
const SCHEDULE_RULE_IDS = ['missing_times', 'passed_hold'];

/** Returns the ReviewItems of an ExpectedCheck or a ReceivedCheck, and of its days. */
export function useCheckReviewItems({ days, payment }) {
  const context = useClockSelector(selectReviewContext);
  const shootIds = days.map(({ shoot }) => shoot.id);
  return listRecordReviewItems(context, { shootIds, paymentId: payment?.id });
}

/** Renders the result of `useReviewEntries`. A list that grows without bound uses `CardList`. */
export function ReviewCards({ entries, handlers, screenDays }) {
  return entries.map((entry) => (
    <RowGroup key={entry.item.id}>
      <ReviewEntryContent entry={entry} screenDays={screenDays} {...handlers} />
    </RowGroup>
  ));
}

export function CheckReviewItems({ check }) {
  return <ReviewCards {...useReviewEntries(useCheckReviewItems(check))} screenDays={check.days} />;
}

export function DayReviewItems({ day, hiddenRuleIds = [] }) {
  const context = useClockSelector(selectReviewContext);
  const items = listRecordReviewItems(context, { shootIds: [day.shoot.id] }).filter(
    ({ ruleId }) => !SCHEDULE_RULE_IDS.includes(ruleId) && !hiddenRuleIds.includes(ruleId),
  );
  const { entries, handlers } = useReviewEntries(items);
  const { id: routeShootId } = useLocalSearchParams();

  // If a merge removes the day of the current route, the route switches to the day that stays.
  function onAnswer(item, answerLabel, fixIndex) {
    if (
      fixIndex !== undefined &&
      item.duplicateDay &&
      item.duplicateDay.shoot.id === routeShootId
    ) {
      router.setParams({ id: item.keptDay.shoot.id });
    }
    return handlers.onAnswer(item, answerLabel, fixIndex);
  }

  return <ReviewCards entries={entries} handlers={{ ...handlers, onAnswer }} screenDays={[day]} />;
}
