import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectBudgetCopy } from './budgetSelectors';
import { CategorySheet } from './CategorySheet';
import { useProAccess } from '../../common/subscription/useProAccess';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useSave } from '../../components/overlay/useSave';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { formatMonth, formatMonthAndYear } from '../../domain/dateFormat';
import { addMonths, MONTHS_PER_YEAR } from '../../domain/dates';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';

export function CategorySection({ month, categories }) {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const [editedCategory, setEditedCategory] = useState(null);
  const hasCategories = categories.length > 0;

  function openEditor(category) {
    if (requirePro()) {
      setEditedCategory(category);
    }
  }

  const addButton = (
    <TextButton
      icon="add"
      label={t('common.add')}
      aria-label={t('budget.categories.add')}
      onPress={() => openEditor({ month })}
    />
  );
  return (
    <Section title={t('budget.categories.title')} action={hasCategories && addButton}>
      {hasCategories ? (
        <RowGroup>
          {categories.map((category) => (
            <ListRow
              key={category.id}
              title={category.name}
              trailing={<RowAmount amountCents={category.plannedCents} />}
              hasChevron
              onPress={() => openEditor(category)}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <EmptyState
            icon="pie-chart-outline"
            title={t('budget.categories.emptyTitle', { month: formatMonth(month) })}
            message={t('budget.categories.emptyMessage')}
            actionLabel={t('budget.categories.add')}
            onAction={() => openEditor({ month })}
          />
        </Card>
      )}
      <CopyCategoriesButton month={month} />
      {editedCategory && (
        <CategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />
      )}
    </Section>
  );
}

/** Copies the latest earlier plan's categories that `month` lacks. Hidden when there are none. */
function CopyCategoriesButton({ month }) {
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
