import { useState } from 'react';

/**
 * Tracks a screen's deletion of its own record, so that the screen does not report the record as
 * missing while it closes. `isDeleting` stays true unless `deleteRecord` rejects.
 */
export function useDeletion(deleteRecord) {
  const [isDeleting, setIsDeleting] = useState(false);

  function runDeletion(options) {
    setIsDeleting(true);
    return deleteRecord(options).catch((error) => {
      setIsDeleting(false);
      throw error;
    });
  }

  return { isDeleting, runDeletion };
}
