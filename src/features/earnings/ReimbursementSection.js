import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckHref, getCheckTitle } from '../../common/payments/describeCheck';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { formatShortDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { isWages } from '../../domain/payments/incomeKinds';
import { joinDetails } from '../../i18n/joinDetails';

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
              title={getCheckTitle(check)}
              subtitle={joinDetails([
                formatShortDate(check.payment.receivedDate),
                t(
                  isWages(check.payment)
                    ? 'earnings.reimbursements.withWages'
                    : 'earnings.reimbursements.alone',
                ),
              ])}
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
