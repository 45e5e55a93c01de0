import { ReviewCards } from '../../common/review/ReviewItems';
import { useReviewEntries } from '../../common/review/useReviewEntries';
import { listReviewItems } from '../../domain/review/reviewItems';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectReviewContext } from '../../store/selectors';

export function ProductionReviewItems({ production }) {
  const context = useClockSelector(selectReviewContext);
  const items = listReviewItems({ productions: [production] }, context);
  return <ReviewCards {...useReviewEntries(items)} />;
}
