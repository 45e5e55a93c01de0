import { useTranslation } from 'react-i18next';

import { STATUS_STYLES } from './paymentStatus';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';

/** A check in a list. Each truthy item of `captions` is a line; `badgeLabel` replaces the status. */
export function CheckRow({ status, badgeLabel, captions, amountCents, ...rowProps }) {
  const { t } = useTranslation();
  const label = badgeLabel || t(`payments.status.${status}`);

  return (
    <ListRow
      leading={<IconCircle {...STATUS_STYLES[status]} />}
      subtitle={captions.filter(Boolean).join('\n')}
      trailing={
        <RowAmount amountCents={amountCents}>
          <Badge tone={STATUS_STYLES[status].tone} label={label} />
        </RowAmount>
      }
      {...rowProps}
    />
  );
}
