import { useTranslation } from 'react-i18next';

import { formatShortDateRange } from '../../common/payments/describeCheck';
import { Caption } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { compareDays } from '../../domain/times/shootOrder';
import { joinDetails } from '../../i18n/joinDetails';

/** "Night Desk · Jan 4–8" for the Days of one check or hold. */
export function describeDays(days, today) {
  const dates = formatShortDateRange([...days].sort(compareDays), today);
  return joinDetails([days[0].production.title, dates]);
}

/** One of Home's rows. An amount replaces the chevron, and a compact row has no icon. */
export function SummaryRow({
  icon,
  tone = 'plain',
  title,
  subtitle,
  amountCents,
  isEstimate = false,
  onPress,
}) {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoints();

  const amount = amountCents !== undefined && (
    <RowAmount amountCents={amountCents}>
      {isEstimate && <Caption>{t('shoots.row.estimated')}</Caption>}
    </RowAmount>
  );

  return (
    <ListRow
      leading={!isCompact && <IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      maxSubtitleLines={isCompact ? 2 : 1}
      trailing={amount}
      hasChevron={!amount}
      onPress={onPress}
    />
  );
}
