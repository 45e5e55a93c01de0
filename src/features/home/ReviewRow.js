import { router, useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryRow } from './SummaryRow';
import { DESTINATIONS } from '../../common/navigation/destinations';
import { describeReviewItem } from '../../common/review/describeReviewItem';
import { formatShortMoney } from '../../domain/money';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { listCurrentReviewItems, selectReviewContext } from '../../store/selectors';

/**
 * Returns the ReviewItems, derived after the render that changed them. While another screen has
 * the focus it keeps its last result, so that an edit there does not run every rule.
 */
export function useDeferredReviewItems() {
  const isFocused = useIsFocused();
  const context = useClockSelector((state, clock) =>
    isFocused ? selectReviewContext(state, clock) : null,
  );
  const [focusedContext, setFocusedContext] = useState(context);
  if (context !== null && context !== focusedContext) {
    setFocusedContext(context);
  }
  const deferredContext = useDeferredValue(focusedContext);
  return deferredContext ? listCurrentReviewItems(deferredContext) : [];
}

/** Names the largest amount that a fix adds, else the largest that one removes, else a question. */
function describeItems(items, today) {
  const amounts = items.map(({ amountCents, fixes }) => (fixes.length > 0 && amountCents) || 0);
  const cents = Math.max(0, ...amounts) || Math.min(...amounts);
  if (cents === 0) {
    return describeReviewItem(items[0], today).title;
  }
  const values = { count: items.length, amount: formatShortMoney(Math.abs(cents)) };
  return i18n.t(cents > 0 ? 'home.review.gain' : 'home.review.loss', values);
}

/** The row of `SummaryCard` for one or more ReviewItems. */
export function ReviewRow({ items }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <SummaryRow
      icon="help"
      tone="primary"
      title={t('home.review.title', { count: items.length })}
      subtitle={describeItems(items, today)}
      onPress={() => router.navigate(DESTINATIONS.review.href)}
    />
  );
}
