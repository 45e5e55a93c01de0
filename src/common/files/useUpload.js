import { useTranslation } from 'react-i18next';

import { useSave } from '../../components/overlay/useSave';
import { PERCENT } from '../../domain/arithmetic';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { selectLocalFiles, selectUploadState } from '../../store/selectors';
import { UPLOAD_CANCELED_CODE } from '../../sync/createUploadQueue';

/**
 * Follows one file's upload. `uploadState` is that of `selectUploadState`, or 'canceled'.
 * `errorCode` is that of the last attempt. `failureReason` is set when automatic retries have ended.
 */
export function useUpload(fileId) {
  const { t } = useTranslation();
  const { cancelUpload, retryUpload } = useSync();
  const saveChange = useSave();
  const uploadState = useStore((state) => selectUploadState(state, fileId));
  const errorCode = useStore((state) => selectLocalFiles(state)[fileId]?.errorCode);
  const percent = useStore((state) => Math.floor((state.uploadProgress[fileId] ?? 0) * PERCENT));
  const reasonKeys = [`files.errors.${errorCode}`, 'files.errors.uploadFailed'];

  return {
    uploadState: errorCode === UPLOAD_CANCELED_CODE ? 'canceled' : uploadState,
    percent,
    errorCode,
    failureReason: uploadState === 'failed' ? t(reasonKeys) : null,
    cancelUpload: () => saveChange(() => cancelUpload(fileId)),
    retryUpload: () => saveChange(() => retryUpload(fileId)),
  };
}
