import { useEffect, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { selectLocalFiles } from '../../store/selectors';
import { FILE_MISSING_CODE } from '../../sync/attemptUpload';
import { getBackoffDelayMs } from '../../sync/backoff';

const UNREAD_FILE = { status: 'reading', uri: null };

/**
 * Returns this device's copy of a file, after downloading it if it is missing.
 * @returns {{ uri: ?string, retryDownload: () => void, status: 'reading' | 'ready' | 'downloading'
 *   | 'not_uploaded' | 'offline' | 'skipped' | 'failed' | 'missing' }} 'missing' means that the
 *   copy disappeared from this device before its upload.
 */
export function useLocalFile(fileId, { shouldDownload = true } = {}) {
  const { getLocalUri, downloadFile } = useSync();
  const isOnline = useSession((session) => session.isOnline);
  // Changes when another screen downloads the file.
  const isStored = useStore((state) => fileId in selectLocalFiles(state));
  const errorCode = useStore((state) => selectLocalFiles(state)[fileId]?.errorCode);
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let timeoutId;

    function publishStatus(status, uri = null) {
      if (isCurrent) {
        setResult({ fileId, status, uri });
      }
    }

    // Polls, because no synced record changes when another device finishes uploading the file.
    async function pollServer(attemptCount) {
      const download = await downloadFile(fileId).then(
        (uri) => ({ status: uri ? 'ready' : 'not_uploaded', uri }),
        () => ({ status: 'failed', uri: null }),
      );
      publishStatus(download.status, download.uri);
      if (download.uri === null && isCurrent) {
        timeoutId = setTimeout(() => pollServer(attemptCount + 1), getBackoffDelayMs(attemptCount));
      }
    }

    async function loadFile() {
      const uri = await getLocalUri(fileId);
      if (uri) {
        return publishStatus('ready', uri);
      }
      if (!shouldDownload) {
        return publishStatus('skipped');
      }
      if (!isOnline) {
        return publishStatus('offline');
      }
      publishStatus('downloading');
      return pollServer(1);
    }

    loadFile().catch(() => publishStatus('failed'));
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [fileId, shouldDownload, isOnline, isStored, retryCount, getLocalUri, downloadFile]);

  // A recycled list row still holds the result of its previous file.
  const { status, uri } = result?.fileId === fileId ? result : UNREAD_FILE;
  return {
    status: uri === null && errorCode === FILE_MISSING_CODE ? 'missing' : status,
    uri,
    retryDownload: () => setRetryCount(retryCount + 1),
  };
}
