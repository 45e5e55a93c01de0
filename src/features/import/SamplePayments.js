import { useTranslation } from 'react-i18next';

import { getCheckTitle } from '../../common/payments/describeCheck';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatMediumDate } from '../../domain/dateFormat';
import { useStore } from '../../hooks/useStore';

const SAMPLE_COUNT = 5;

/** Previews the first payments of a residuals file, which has no column mapping to review. */
export function SamplePayments({ records: { payments, productions } }) {
  const { t } = useTranslation();
  const savedProductions = useStore((state) => state.productions);
  const titleKey = payments.length > SAMPLE_COUNT ? 'firstChecks' : 'allChecks';

  function renderPayment(payment) {
    const { productionId, payerName } = payment;
    const production =
      productions.find(({ id }) => id === productionId) ?? savedProductions[productionId];
    const captions = [production && payerName, formatMediumDate(payment.receivedDate)];
    return (
      <ListRow
        key={payment.id}
        title={getCheckTitle({ production, payerName, payment })}
        subtitle={captions.filter(Boolean).join('\n')}
        trailing={<RowAmount amountCents={payment.payStubGrossCents} />}
      />
    );
  }

  return (
    <Section title={t(`importer.preview.${titleKey}`)} caption={t('importer.columns.fields.gross')}>
      <RowGroup>{payments.slice(0, SAMPLE_COUNT).map(renderPayment)}</RowGroup>
    </Section>
  );
}
