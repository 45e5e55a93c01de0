import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { RowAmount } from '../../components/RowAmount';

/** The trailing gross of a row, marked when it includes an estimate. */
export function GrossAmount({ grossCents, isEstimate }) {
  const { t } = useTranslation();
  return (
    <RowAmount amountCents={grossCents}>
      {isEstimate && <Badge label={t('earnings.estimated')} />}
    </RowAmount>
  );
}
