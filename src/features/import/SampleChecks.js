import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatMediumDate } from '../../domain/dateFormat';

const SAMPLE_COUNT = 5;

/** Shows how the first checks of a residuals file were read, since it has no columns to check. */
export function SampleChecks({ payments }) {
  const { t } = useTranslation();
  return (
    <Section title={t('importer.preview.firstChecks')} caption={t('importer.columns.fields.gross')}>
      <RowGroup>
        {payments.slice(0, SAMPLE_COUNT).map((payment) => (
          <ListRow
            key={payment.id}
            title={payment.payerName ?? t('importer.preview.untitled')}
            subtitle={formatMediumDate(payment.receivedDate)}
            trailing={<RowAmount amountCents={payment.payStubGrossCents} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
