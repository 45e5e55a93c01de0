import { useTranslation } from 'react-i18next';

import { LateChecksRow, NextChecksRow } from './CheckRows';
import { ReviewRow, useDeferredReviewItems } from './ReviewRow';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectExpectedChecks, selectShortChecks } from '../../store/selectors';

/** At most three rows: the checks to chase, the next checks, and the review items. */
export function SummaryCard() {
  const { t } = useTranslation();
  const checks = useClockSelector(selectExpectedChecks);
  const shortChecks = useClockSelector(selectShortChecks);
  const reviewItems = useDeferredReviewItems();

  const lateGroups = [
    { status: 'overdue', checks: checks.filter(({ status }) => status === 'overdue') },
    { status: 'short', checks: shortChecks },
    { status: 'delayed', checks: checks.filter(({ isDelayed }) => isDelayed) },
  ].filter((group) => group.checks.length > 0);
  const nextChecks = checks.filter(({ status, isDelayed }) => status === 'expected' && !isDelayed);

  return (
    <RowGroup role="group" aria-label={t('home.summary.label')}>
      {lateGroups.length > 0 && <LateChecksRow groups={lateGroups} />}
      {nextChecks.length > 0 && <NextChecksRow checks={nextChecks} />}
      {checks.length === 0 && shortChecks.length === 0 && (
        <ListRow
          leading={<IconCircle icon="wallet-outline" tone="plain" />}
          title={t('home.summary.emptyTitle')}
          subtitle={t('home.summary.emptyMessage')}
        />
      )}
      {reviewItems.length > 0 && <ReviewRow items={reviewItems} />}
    </RowGroup>
  );
}
