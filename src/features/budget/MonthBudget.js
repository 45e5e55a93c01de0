import { useState } from 'react';

import { BudgetCard } from './BudgetCard';
import { selectBudget } from './budgetSelectors';
import { CategorySection } from './CategorySection';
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
      <BudgetCard budget={budget} />
      <CategorySection month={month} categories={budget.categories} />
      <IncomeSection currentMonth={currentMonth} selectedMonth={month} onSelectMonth={setMonth} />
    </>
  );
}
