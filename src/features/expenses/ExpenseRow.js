import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from './CategoryIcon';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { formatShortDate } from '../../domain/dateFormat';
import { requiresReceipt } from '../../domain/earnings/expenses';
import { useStore } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/joinDetails';
import { selectExpenseProductionTitle, selectReceipts } from '../../store/selectors';

const MAX_SUBTITLE_LINES = 2;

export function ExpenseRow({ expense, showsProduction = true, editorParams }) {
  const { t } = useTranslation();
  const hasReceipt = useStore((state) => selectReceipts(state, expense.id).length > 0);
  const productionTitle = useStore((state) => selectExpenseProductionTitle(state, expense));
  const needsReceipt = !hasReceipt && requiresReceipt(expense);
  return (
    <ListRow
      leading={<CategoryIcon category={expense.category} />}
      title={expense.note || t(`expenses.categories.${expense.category}`)}
      subtitle={joinDetails([
        formatShortDate(expense.date),
        showsProduction && productionTitle,
        hasReceipt && t('expenses.receiptAttached'),
      ])}
      maxSubtitleLines={MAX_SUBTITLE_LINES}
      trailing={
        <RowAmount amountCents={expense.amountCents}>
          {needsReceipt && (
            <AppText variant="badge" color="onPrimaryContainer">
              {t('expenses.addReceipt')}
            </AppText>
          )}
        </RowAmount>
      }
      onPress={() =>
        router.navigate({ pathname: `/expense/${expense.id}/edit`, params: editorParams })
      }
    />
  );
}
