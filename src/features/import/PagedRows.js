import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';

/** A `RowGroup` that renders `pageSize` more of `items` with each press of its button. */
export function PagedRows({ items, pageSize, renderItem }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(pageSize);
  return (
    <>
      <RowGroup>{items.slice(0, shownCount).map(renderItem)}</RowGroup>
      {shownCount < items.length && (
        <Button
          variant="secondary"
          label={t('importer.preview.showMore')}
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </>
  );
}
