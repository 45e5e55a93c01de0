import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExpenseRow } from './ExpenseRow';
import { useProAccess } from '../../common/subscription/useProAccess';
import { AddChip } from '../../components/AddChip';
import { RowSection } from '../../components/RowSection';
import { useStore } from '../../hooks/useStore';
import { selectShootExpenses } from '../../store/selectors';

function openNewExpense(shootId) {
  router.navigate(`/expense/new?shootId=${shootId}`);
}

/** Adds a shoot's first expense. It renders nothing without Pro. */
export function AddExpenseChip({ shootId }) {
  const { t } = useTranslation();
  const { hasPro } = useProAccess();
  const hasExpenses = useStore((state) => selectShootExpenses(state, shootId).length > 0);

  if (!hasPro || hasExpenses) {
    return null;
  }
  return (
    <AddChip
      icon="receipt-outline"
      label={t('expenses.chip')}
      aria-label={t('expenses.add')}
      onPress={() => openNewExpense(shootId)}
    />
  );
}

export function ShootExpensesSection({ shootId }) {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const expenses = useStore((state) => selectShootExpenses(state, shootId));

  return (
    <RowSection
      title={t('expenses.title')}
      buttonProps={{ 'aria-label': t('expenses.add') }}
      onAdd={() => requirePro() && openNewExpense(shootId)}
    >
      {expenses.map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} showsProduction={false} />
      ))}
    </RowSection>
  );
}
