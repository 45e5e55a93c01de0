import { createContext, use, useCallback, useState } from 'react';

const OpenSheetContext = createContext(null);

/**
 * Returns `openSheet(Component, props)`, which mounts a sheet on the screen and gives it `onClose`.
 * The sheet keeps its input if the caller unmounts, as a card does when a sync deletes its record.
 */
export function useOpenSheet() {
  return use(OpenSheetContext);
}

export function SheetProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const openSheet = useCallback((Component, props) => setSheet({ Component, props }), []);

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {sheet && <sheet.Component {...sheet.props} onClose={() => setSheet(null)} />}
    </OpenSheetContext>
  );
}
