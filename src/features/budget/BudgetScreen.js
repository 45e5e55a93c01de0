import { useTranslation } from 'react-i18next';

import { selectBudgetCategories } from './budgetSelectors';
import { MonthBudget } from './MonthBudget';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { ReadOnlyBanner } from '../../common/subscription/ReadOnlyBanner';
import { useProAccess } from '../../common/subscription/useProAccess';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';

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
