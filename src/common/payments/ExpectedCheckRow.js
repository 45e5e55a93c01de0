import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeWorkDates, getCheckHref } from './describeCheck';
import { STATUS_STYLES } from './paymentStatus';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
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
  const statusLabel = dateLabel && !isCompact ? dateLabel : t(`payments.status.${status}`);
  const captions = [
    describeWorkDates(days, today),
    check.isEstimate && t('payments.estimated'),
    isCompact && dateLabel,
    followUpCount > 0 && t('payments.list.followUpCount', { count: followUpCount }),
  ];

  return (
    <ListRow
      leading={<IconCircle {...STATUS_STYLES[status]} />}
      title={production.title}
      subtitle={captions.filter(Boolean).join('\n')}
      trailing={
        <RowAmount amountCents={check.grossCents}>
          <Badge tone={STATUS_STYLES[status].tone} label={statusLabel} />
        </RowAmount>
      }
      onPress={onPress ?? (() => router.navigate(getCheckHref(check)))}
    />
  );
}
