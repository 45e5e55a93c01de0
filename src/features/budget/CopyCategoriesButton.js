import { useTranslation } from 'react-i18next';

import { selectBudgetCopy } from './budgetSelectors';
import { useProAccess } from '../../common/subscription/useProAccess';
import { Button } from '../../components/Button';
import { useSave } from '../../components/overlay/useSave';
import { formatMonth, formatMonthAndYear } from '../../domain/dateFormat';
import { addMonths, MONTHS_PER_YEAR } from '../../domain/dates';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';

/** Copies the latest earlier plan's categories that `month` lacks. Hidden when there are none. */
export function CopyCategoriesButton({ month }) {
  const { t } = useTranslation();
  const { copyBudget } = useActions();
  const { requirePro } = useProAccess();
  const saveChange = useSave();
  const { sourceMonth, copies } = useStore((state) => selectBudgetCopy(state, month));

  function copyCategories() {
    if (requirePro()) {
      saveChange(() => copyBudget(month), t('budget.categories.copied', { count: copies.length }));
    }
  }

  if (copies.length === 0) {
    return null;
  }
  const isWithinYear = sourceMonth > addMonths(month, -MONTHS_PER_YEAR);
  const monthName = isWithinYear ? formatMonth(sourceMonth) : formatMonthAndYear(sourceMonth);
  return (
    <Button
      variant="secondary"
      icon="copy-outline"
      label={t('budget.categories.copy', { month: monthName })}
      onPress={copyCategories}
    />
  );
}
