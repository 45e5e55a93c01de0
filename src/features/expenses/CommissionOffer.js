import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryIcon } from './CategoryIcon';
import { expenseAmountSchema } from './expenseAmountSchema';
import { ExpenseRow } from './ExpenseRow';
import { useRecordForm } from '../../common/forms/useRecordForm';
import { useProAccess } from '../../common/subscription/useProAccess';
import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { listUnsavedCommissions } from '../../domain/earnings/commissions';
import { COMMISSION_CATEGORY } from '../../domain/earnings/expenses';
import { formatMoney, formatMoneyInput } from '../../domain/money';
import { useStore } from '../../hooks/useStore';
import { selectExpenses, selectLedger, selectProfile } from '../../store/selectors';

const commissionSchema = z.object({ amountCents: expenseAmountSchema });

/** Lists a check's commissions: the saved expenses, and an offer for each one that is still due. */
export function CommissionOffer({ paymentId }) {
  const profile = useStore(selectProfile);
  const ledger = useStore(selectLedger);
  const payment = useStore((state) => state.payments[paymentId]);
  const savedExpenses = useStore(selectExpenses).filter(
    (expense) => expense.paymentId === paymentId,
  );
  const offers = payment?.receivedDate
    ? listUnsavedCommissions(ledger.getCheck(payment), profile, savedExpenses)
    : [];

  if (offers.length === 0 && savedExpenses.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {savedExpenses.map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} showsProduction={false} />
      ))}
      {offers.map((commission) => (
        <OfferRow key={commission.expenseId} commission={commission} payment={payment} />
      ))}
    </RowGroup>
  );
}

function OfferRow({ commission, payment }) {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { expenseId, representative, percent, wageCents, amountCents } = commission;
  const note = t(`expenses.commissions.notes.${representative}`, { percent });
  const expense = {
    id: expenseId,
    date: payment.receivedDate,
    category: COMMISSION_CATEGORY,
    amountCents,
    note,
    paymentId: payment.id,
  };
  return (
    <>
      <ListRow
        leading={<CategoryIcon category={COMMISSION_CATEGORY} />}
        title={note}
        subtitle={t('expenses.commissions.basis', { wages: formatMoney(wageCents) })}
        trailing={
          <RowAmount amountCents={amountCents} color="onSurfaceVariant">
            <AppText variant="badge" color="onPrimaryContainer">
              {t('expenses.commissions.add')}
            </AppText>
          </RowAmount>
        }
        onPress={() => setIsSheetOpen(requirePro())}
      />
      {isSheetOpen && <CommissionSheet expense={expense} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CommissionSheet({ expense, onClose }) {
  const { t } = useTranslation();
  const { form, saveEdit } = useRecordForm('expenses', expense, {
    schema: commissionSchema,
    getValues: ({ amountCents }) => ({ amountCents: formatMoneyInput(amountCents) }),
  });
  return (
    <FormSheet
      title={expense.note}
      form={form}
      saveLabel={t('expenses.editor.save')}
      onSave={saveEdit}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amountCents"
        label={t('expenses.editor.amount')}
        hint={t('expenses.commissions.amountHint')}
      />
    </FormSheet>
  );
}
