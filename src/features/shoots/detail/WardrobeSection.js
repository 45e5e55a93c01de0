import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WardrobeItemSheet } from './WardrobeItemSheet';
import { Badge } from '../../../components/Badge';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowSection } from '../../../components/RowSection';
import { useStore } from '../../../hooks/useStore';
import { selectShootWardrobeItems } from '../../../store/selectors';
import { createSelector } from '../../../store/selectors/createSelector';

const selectSortedItems = createSelector([selectShootWardrobeItems], (items) =>
  [...items].sort(
    (first, second) =>
      Number(second.fitting) - Number(first.fitting) || first.name.localeCompare(second.name),
  ),
);

export function WardrobeSection({ shootId }) {
  const { t } = useTranslation();
  const items = useStore((state) => selectSortedItems(state, shootId));
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const fittingCount = items.filter((item) => item.fitting).length;

  return (
    <>
      <RowSection
        title={t('shoots.wardrobe.title')}
        buttonProps={{ 'aria-label': t('shoots.wardrobe.add') }}
        onAdd={() => setIsAdding(true)}
      >
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={
              <IconCircle icon="shirt-outline" tone={item.fitting ? 'primary' : 'neutral'} />
            }
            title={item.name}
            subtitle={t(`shoots.wardrobe.sources.${item.source}`)}
            trailing={item.fitting && <Badge tone="primary" label={t('shoots.wardrobe.fitting')} />}
            onPress={() => setEditedItem(item)}
          />
        ))}
      </RowSection>
      {isAdding && <WardrobeItemSheet shootId={shootId} onClose={() => setIsAdding(false)} />}
      {editedItem && (
        <WardrobeItemSheet
          shootId={shootId}
          item={editedItem}
          isOnlyFitting={editedItem.fitting && fittingCount === 1}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
