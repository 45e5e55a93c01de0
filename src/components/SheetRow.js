import { useState } from 'react';

import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

/**
 * A `ListRow` with an icon that opens a sheet.
 * @param {{ renderSheet: (closeSheet: () => void) => React.ReactNode }} props
 */
export function SheetRow({ icon, tone, renderSheet, ...rowProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} tone={tone} />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
