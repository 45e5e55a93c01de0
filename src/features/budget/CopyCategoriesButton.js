import { useTranslation } from 'react-i18next';

import { selectCopyableCategories } from './budgetSelectors';
import { Button } from '../../components/Button';
import { useSave } from '../../components/overlay/useSave';
import { formatMonth } from '../../domain/dateFormat';
import { addMonths } from '../../domain/dates';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { useProAccess } from '../../shared/subscription/useProAccess';

// Reads the transaction's own state, so a second tap finds nothing left to copy.
function saveCopiedCategories(transaction, month) {
  for (const fields of selectCopyableCategories(transaction.state, month)) {
    transaction.saveRecord('budgetCategories', fields);
  }
}

/** Copies the previous month's categories that `month` lacks. Hidden when there are none. */
export function CopyCategoriesButton({ month }) {
  const { t } = useTranslation();
  const { runTransaction } = useActions();
  const { requirePro } = useProAccess();
  const saveChange = useSave();
  const count = useStore((state) => selectCopyableCategories(state, month).length);

  function copyCategories() {
    if (requirePro()) {
      saveChange(
        () => runTransaction((transaction) => saveCopiedCategories(transaction, month)),
        t('budget.categories.copied', { count }),
      );
    }
  }

  if (count === 0) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="copy-outline"
      label={t('budget.categories.copy', { month: formatMonth(addMonths(month, -1)) })}
      onPress={copyCategories}
    />
  );
}
