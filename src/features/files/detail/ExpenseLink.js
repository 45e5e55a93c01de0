import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../../common/subscription/useProAccess';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { useStore } from '../../../hooks/useStore';

/** Opens the expense that a receipt belongs to, or offers to create it. */
export function ExpenseLink({ attachment }) {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const expense = useStore((state) => state.expenses[attachment.expenseId]);
  const icon = <IconCircle icon="receipt-outline" tone="success" />;

  function addExpense() {
    if (requirePro()) {
      router.navigate(`/expense/new?attachmentId=${attachment.id}`);
    }
  }

  if (expense) {
    return (
      <ListRow
        leading={icon}
        title={t('files.expense.linked')}
        subtitle={t(`expenses.categories.${expense.category}`)}
        trailing={<RowAmount amountCents={expense.amountCents} />}
        hasChevron
        onPress={() => router.navigate(`/expense/${expense.id}/edit`)}
      />
    );
  }
  return (
    <ListRow
      leading={icon}
      title={t('files.expense.add')}
      subtitle={t('files.expense.hint')}
      hasChevron
      onPress={addExpense}
    />
  );
}
