import { useTranslation } from 'react-i18next';

import { formatShortDateRange } from '../../common/payments/describeCheck';
import { Caption } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { compareDays } from '../../domain/times/shootOrder';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

/** "Night Desk · Jan 4–8" for one production's Days, else "Night Desk +1". */
function describeDays(days, today) {
  const titles = [...new Set(days.map(({ production }) => production.title))];
  if (titles.length > 1) {
    return i18n.t('home.summary.otherTitles', { title: titles[0], count: titles.length - 1 });
  }
  return joinDetails([titles[0], formatShortDateRange([...days].sort(compareDays), today)]);
}

/** A row of `SummaryCard` with an optional amount. Without `subtitle` it describes `days`. */
export function SummaryRow({
  icon,
  tone = 'plain',
  title,
  days,
  subtitle,
  amountCents,
  isEstimate = false,
  onPress,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const { isCompact } = useBreakpoints();

  const amount = amountCents !== undefined && (
    <RowAmount amountCents={amountCents}>
      {isEstimate && <Caption>{t('shoots.row.estimated')}</Caption>}
    </RowAmount>
  );

  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle ?? describeDays(days, today)}
      maxSubtitleLines={isCompact ? 2 : 1}
      trailing={amount}
      hasChevron={!isCompact}
      onPress={onPress}
    />
  );
}
