import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckTotalRow, NextCheckRow } from './CheckRows';
import { ReviewRow, useDeferredReviewItems } from './ReviewRow';
import { SummaryRow } from './SummaryRow';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectDueHold, selectExpectedChecks, selectShortChecks } from '../../store/selectors';

/**
 * Lists overdue, short, delayed and expected checks, review items, the due hold and `children`. The
 * checks come first so that the next one is visible under a running pay clock.
 */
export function SummaryCard({ children }) {
  const { t } = useTranslation();
  const checks = useClockSelector(selectExpectedChecks);
  const shortChecks = useClockSelector(selectShortChecks);
  const hold = useClockSelector(selectDueHold);
  const reviewItems = useDeferredReviewItems();

  const overdueChecks = checks.filter(({ status }) => status === 'overdue');
  const delayedChecks = checks.filter(({ isDelayed }) => isDelayed);
  const [nextCheck, ...laterChecks] = checks.filter(
    ({ status, isDelayed }) => status === 'expected' && !isDelayed,
  );

  return (
    <RowGroup role="group" aria-label={t('home.summary.label')}>
      {overdueChecks.length > 0 && <CheckTotalRow status="overdue" checks={overdueChecks} />}
      {shortChecks.length > 0 && <CheckTotalRow status="short" checks={shortChecks} />}
      {delayedChecks.length > 0 && <CheckTotalRow status="delayed" checks={delayedChecks} />}
      {nextCheck && <NextCheckRow check={nextCheck} />}
      {laterChecks.length > 0 && <CheckTotalRow status="expected" checks={laterChecks} />}
      {checks.length === 0 && shortChecks.length === 0 && !hold && (
        <ListRow
          leading={<IconCircle icon="wallet-outline" tone="plain" />}
          title={t('home.summary.emptyTitle')}
          subtitle={t('home.summary.emptyMessage')}
        />
      )}
      {reviewItems.length > 0 && <ReviewRow items={reviewItems} />}
      {hold && (
        <SummaryRow
          icon="bookmark-outline"
          title={t('home.summary.nearHold')}
          days={hold.days}
          onPress={() => router.navigate(`/shoot/${hold.id}`)}
        />
      )}
      {children}
    </RowGroup>
  );
}
