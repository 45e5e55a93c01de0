import { useTranslation } from 'react-i18next';

import { selectBudgetCategories } from './budgetSelectors';
import { MonthBudget } from './MonthBudget';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { ProLockedState } from '../../shared/subscription/ProLockedState';
import { ReadOnlyBanner } from '../../shared/subscription/ReadOnlyBanner';
import { useProAccess } from '../../shared/subscription/useProAccess';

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
