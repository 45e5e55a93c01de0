import { useTranslation } from 'react-i18next';

import { LabeledValue } from './LabeledValue';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatMoney } from '../../../domain/money';
import { sumGrossCents } from '../../../domain/pay/dayPay';

function formatNullableMoney(cents) {
  return cents === null ? null : formatMoney(cents);
}

export function ReceivedCheckFigures({ check: { payment, days, dueCents, payerName }, onEdit }) {
  const { t } = useTranslation();
  const dueKey = dueCents === sumGrossCents(days) ? 'calculatedGross' : 'remainingGross';
  const details = [
    { label: t('payments.form.payer'), value: payerName },
    {
      label: t('payments.form.taxForm'),
      value: payment.taxForm && t(`payments.taxForms.${payment.taxForm}`),
    },
    { label: t('payments.form.checkNumber'), value: payment.checkNumber },
  ];

  return (
    <RowGroup>
      {days.length > 0 && (
        <LabeledValue label={t(`payments.check.${dueKey}`)} value={formatMoney(dueCents)} />
      )}
      <LabeledValue
        label={t('payments.check.stubGross')}
        value={formatNullableMoney(payment.payStubGrossCents)}
        onPress={onEdit}
      />
      <LabeledValue
        label={t('payments.check.received')}
        value={formatNullableMoney(payment.receivedCents)}
        onPress={onEdit}
      />
      {details
        .filter(({ value }) => value)
        .map((detail) => (
          <LabeledValue key={detail.label} {...detail} />
        ))}
      {payment.note ? <ListRow title={t('payments.form.note')} subtitle={payment.note} /> : null}
    </RowGroup>
  );
}
