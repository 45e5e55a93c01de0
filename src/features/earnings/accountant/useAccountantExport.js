import { useEffect, useRef, useState } from 'react';

import { writeArchive } from './writeArchive';
import { buildYearReport } from './yearReport';
import { useServices } from '../../../context/ServicesContext';
import { getClock } from '../../../hooks/useClockValue';
import { useSession } from '../../../hooks/useSession';
import { useSync } from '../../../hooks/useSync';

const ZIP_MIME_TYPE = 'application/zip';

/**
 * Runs the long tasks of the accountant's sheet, and stops them when it closes. `progress` is
 * `{ stage: 'downloading' | 'preparing' | 'adding', index, count }` during one, else null.
 */
export function useAccountantExport(year) {
  const { fileSystem, printer, sharing, getTimeZone } = useServices();
  const { getLocalUri, downloadFile } = useSync();
  const store = useSession((session) => session.userScope.store);
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves with 'done', 'failed' or 'aborted'. */
  async function runTask(task) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const outcome = await task(signal).then(
      () => 'done',
      () => 'failed',
    );
    if (signal.aborted) {
      return 'aborted';
    }
    setProgress(null);
    return outcome;
  }

  function shareArchive(includesReceipts) {
    return runTask(async (signal) => {
      setProgress({ stage: 'preparing', index: 0, count: 1 });
      const report = buildYearReport(store.getState(), getClock(getTimeZone), year);
      const onProgress = ({ index, count }) => setProgress({ stage: 'adding', index, count });
      const uri = await writeArchive(report, {
        includesReceipts,
        fileSystem,
        printer,
        getLocalUri,
        signal,
        onProgress,
      });
      if (!signal.aborted) {
        await sharing.shareExportFile(uri, ZIP_MIME_TYPE);
      }
    });
  }

  function downloadReceipts(files) {
    return runTask(async (signal) => {
      const uris = [];
      for (const [index, { attachment }] of files.entries()) {
        if (signal.aborted) {
          return;
        }
        setProgress({ stage: 'downloading', index, count: files.length });
        uris.push(await downloadFile(attachment.id));
      }
      if (uris.includes(null)) {
        throw new Error('The server does not have every requested receipt');
      }
    });
  }

  return { progress, shareArchive, downloadReceipts };
}
