import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckRow } from './CheckRow';
import { describeWorkDates, getCheckHref } from './describeCheck';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { formatShortDate } from '../../domain/dateFormat';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectCheckFollowUps } from '../../store/selectors';

export function ExpectedCheckRow({ check, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { production, days, status } = check;
  const followUpCount = useStore((state) => selectCheckFollowUps(state, check).length);
  const { isCompact } = useBreakpoints();
  const dateLabel =
    status === 'expected' &&
    t('payments.expectedOn', { date: formatShortDate(check.expectedDate) });
  const captions = [
    describeWorkDates(days, today),
    check.isEstimate && t('payments.estimated'),
    isCompact && dateLabel,
    followUpCount > 0 && t('payments.list.followUpCount', { count: followUpCount }),
  ];

  return (
    <CheckRow
      status={status}
      badgeLabel={!isCompact && dateLabel}
      title={production.title}
      captions={captions}
      amountCents={check.grossCents}
      onPress={onPress ?? (() => router.navigate(getCheckHref(check)))}
    />
  );
}
