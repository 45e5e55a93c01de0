import { useState } from 'react';

import { BudgetCard } from './BudgetCard';
import { selectBudget } from './budgetSelectors';
import { CategorySection } from './CategorySection';
import { ExpectedSection } from './ExpectedSection';
import { IncomeSection } from './IncomeSection';
import { MonthStepper } from './MonthStepper';
import { getMonth } from '../../domain/dates';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';

export function MonthBudget() {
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
