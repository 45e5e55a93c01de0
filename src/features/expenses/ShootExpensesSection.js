import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExpenseRow } from './ExpenseRow';
import { useProAccess } from '../../common/subscription/useProAccess';
import { RowSection } from '../../components/RowSection';
import { useStore } from '../../hooks/useStore';
import { selectShootExpenses } from '../../store/selectors';

export function ShootExpensesSection({ shootId }) {
  const { t } = useTranslation();
  const { hasPro, requirePro } = useProAccess();
  const expenses = useStore((state) => selectShootExpenses(state, shootId));

  function addExpense() {
    if (requirePro()) {
      router.navigate(`/expense/new?shootId=${shootId}`);
    }
  }

  if (!hasPro && expenses.length === 0) {
    return null;
  }
  return (
    <RowSection
      title={t('expenses.title')}
      buttonProps={{ 'aria-label': t('expenses.add') }}
      emptyRow={{
        icon: 'receipt-outline',
        title: t('expenses.shoot.emptyTitle'),
        subtitle: t('expenses.shoot.emptyMessage'),
      }}
      onAdd={addExpense}
    >
      {expenses.map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} showsProduction={false} />
      ))}
    </RowSection>
  );
}
