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
import { useSave } from '../../components/overlay/useSave';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { sumBy } from '../../domain/collections';
import { buildCommissionExpense, listUnsavedCommissions } from '../../domain/earnings/commissions';
import { COMMISSION_CATEGORY } from '../../domain/earnings/expenses';
import { formatMoney, formatMoneyInput } from '../../domain/money';
import { isWages } from '../../domain/payments/incomeKinds';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { selectExpenses, selectLedger, selectProfile } from '../../store/selectors';

const commissionSchema = z.object({ amountCents: expenseAmountSchema });

function buildExpense(commission, payment) {
  const { representative, percent } = commission;
  const note = i18n.t(`expenses.commissions.notes.${representative}`, { percent });
  return buildCommissionExpense(commission, payment, note);
}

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
      {offers.length > 1 && (
        <AddBothButton expenses={offers.map((commission) => buildExpense(commission, payment))} />
      )}
    </RowGroup>
  );
}

function AddBothButton({ expenses }) {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const { addCommissions } = useActions();
  const saveChange = useSave();
  const amount = formatMoney(sumBy(expenses, (expense) => expense.amountCents));
  return (
    <TextButton
      label={t('expenses.commissions.addBoth', { amount })}
      onPress={() =>
        requirePro() &&
        saveChange(() => addCommissions(expenses), t('expenses.commissions.addedBoth'))
      }
    />
  );
}

function OfferRow({ commission, payment }) {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { basisCents, amountCents } = commission;
  const expense = buildExpense(commission, payment);
  const basisKey = isWages(payment) ? 'wages' : 'gross';
  return (
    <>
      <ListRow
        leading={<CategoryIcon category={COMMISSION_CATEGORY} />}
        title={expense.note}
        subtitle={t(`expenses.commissions.bases.${basisKey}`, { amount: formatMoney(basisCents) })}
        trailing={
          <RowAmount amountCents={amountCents} color="onSurfaceVariant">
            <AppText variant="badge" color="onPrimaryContainer">
              {t('expenses.commissions.add')}
            </AppText>
          </RowAmount>
        }
        onPress={() => setIsSheetOpen(requirePro())}
      />
      {isSheetOpen && (
        <CommissionSheet
          expense={expense}
          hint={t(`expenses.commissions.amountHints.${basisKey}`)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function CommissionSheet({ expense, hint, onClose }) {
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
        hint={hint}
      />
    </FormSheet>
  );
}
