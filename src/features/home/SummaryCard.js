import { useTranslation } from 'react-i18next';

import { LateChecksRow, NextChecksRow } from './CheckRows';
import { ReviewRow, useDeferredReviewItems } from './ReviewRow';
import { getDisplayStatus } from '../../common/payments/describeCheck';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectExpectedChecks, selectShortChecks } from '../../store/selectors';

/** At most three rows: the late and short checks, the next checks, and the review items. */
export function SummaryCard() {
  const { t } = useTranslation();
  const checks = useClockSelector(selectExpectedChecks);
  const shortChecks = useClockSelector(selectShortChecks);
  const reviewItems = useDeferredReviewItems();

  const listChecks = (status) => checks.filter((check) => getDisplayStatus(check) === status);
  const lateGroups = [
    { status: 'overdue', checks: listChecks('overdue') },
    { status: 'short', checks: shortChecks },
    { status: 'delayed', checks: listChecks('delayed') },
  ].filter((group) => group.checks.length > 0);
  const nextChecks = listChecks('expected');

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
