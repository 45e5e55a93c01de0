import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckHref, getCheckTitle } from '../../common/payments/describeCheck';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { formatMoney } from '../../domain/money';
import { isWages } from '../../domain/payments/incomeKinds';

const PAGE_SIZE = 5;

/** Lists a year's per diem and reimbursements, the latest first. */
export function ReimbursementSection({ earnings: { reimbursedChecks, reimbursedCents } }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  if (reimbursedChecks.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('earnings.reimbursements.title')}
      caption={t('earnings.reimbursements.total', { amount: formatMoney(reimbursedCents) })}
    >
      <RowGroup>
        {reimbursedChecks
          .slice(-rowCount)
          .reverse()
          .map((check) => (
            <ListRow
              key={check.payment.id}
              leading={<DateTile date={check.payment.receivedDate} />}
              title={getCheckTitle(check)}
              subtitle={t(
                isWages(check.payment)
                  ? 'earnings.reimbursements.withWages'
                  : 'earnings.reimbursements.alone',
              )}
              trailing={<RowAmount amountCents={check.reimbursedCents} />}
              onPress={() => router.navigate(getCheckHref(check))}
            />
          ))}
        {reimbursedChecks.length > rowCount && (
          <TextButton
            label={t('earnings.reimbursements.more')}
            onPress={() => setRowCount(rowCount * 2)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
