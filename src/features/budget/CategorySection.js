import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet } from './CategorySheet';
import { CopyCategoriesButton } from './CopyCategoriesButton';
import { useProAccess } from '../../common/subscription/useProAccess';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { formatMonth } from '../../domain/dateFormat';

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
