import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { listReimbursements } from '../../domain/payments/reimbursements';

/** A Day's per diem and reimbursements. With `onPressItem` the rows are buttons. */
export function ReimbursementList({ day, onPressItem }) {
  const { t } = useTranslation();
  const items = listReimbursements(day);

  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('payments.reimbursements')} caption={t('payments.outsideGross')}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.label || t('payments.kinds.reimbursement')}
            trailing={<RowAmount amountCents={item.amountCents} />}
            hasChevron={Boolean(onPressItem)}
            onPress={onPressItem && (() => onPressItem(item))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
