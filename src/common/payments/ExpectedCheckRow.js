import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckRow } from './CheckRow';
import { describeWorkDates, getCheckHref, getDisplayStatus } from './describeCheck';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { formatShortDate } from '../../domain/dateFormat';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectCheckFollowUps } from '../../store/selectors';

export function ExpectedCheckRow({ check, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { production, days, isDelayed } = check;
  const status = getDisplayStatus(check);
  const followUpCount = useStore((state) => selectCheckFollowUps(state, check).length);
  const { isCompact } = useBreakpoints();
  const date = formatShortDate(check.expectedDate);
  const dateLabel = status === 'expected' && t('payments.expectedOn', { date });
  const captions = [
    describeWorkDates(days, today),
    status !== 'expected' && production.payrollCompany,
    isDelayed && t('payments.wasExpectedOn', { date }),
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
