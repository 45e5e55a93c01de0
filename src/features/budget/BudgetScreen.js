import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BudgetCard } from './BudgetCard';
import { selectBudget, selectBudgetCategories } from './budgetSelectors';
import { CategorySection } from './CategorySection';
import { ExpectedSection } from './ExpectedSection';
import { IncomeSection } from './IncomeSection';
import { MonthStepper } from './MonthStepper';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { ReadOnlyBanner } from '../../common/subscription/ReadOnlyBanner';
import { useProAccess } from '../../common/subscription/useProAccess';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { getMonth } from '../../domain/dates';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';

export function BudgetScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const hasBudgets = useStore((state) => selectBudgetCategories(state).length > 0);
  const { hasPro } = useProAccess({ promptsOnOpen: !hasBudgets });

  return (
    <ScrollScreen header={<DestinationHeader title={t('budget.title')} />} onRefresh={syncNow}>
      {!hasPro && hasBudgets && <ReadOnlyBanner message={t('budget.locked.readOnly')} />}
      {hasPro || hasBudgets ? (
        <MonthBudget />
      ) : (
        <ProLockedState title={t('budget.locked.title')} message={t('budget.locked.message')} />
      )}
    </ScrollScreen>
  );
}

function MonthBudget() {
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const budget = useStore((state) => selectBudget(state, month));
  return (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      <BudgetCard budget={budget} isPastMonth={month < currentMonth} />
      <CategorySection month={month} categories={budget.categories} />
      <ExpectedSection month={month} />
      <IncomeSection currentMonth={currentMonth} selectedMonth={month} onSelectMonth={setMonth} />
    </>
  );
}
