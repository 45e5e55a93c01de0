import { describeUploadError } from './fileErrors';
import { useSave } from '../../components/overlay/useSave';
import { PERCENT } from '../../domain/arithmetic';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { selectLocalFiles, selectUploadState } from '../../store/selectors';

/** Follows one file's upload. `failureReason` is null unless `uploadState` is 'failed'. */
export function useUpload(fileId) {
  const { retryUpload } = useSync();
  const saveChange = useSave();
  const uploadState = useStore((state) => selectUploadState(state, fileId));
  const localFile = useStore((state) => selectLocalFiles(state)[fileId]);
  const percent = useStore((state) => Math.floor((state.uploadProgress[fileId] ?? 0) * PERCENT));

  return {
    uploadState,
    percent,
    failureReason: uploadState === 'failed' ? describeUploadError(localFile) : null,
    retryUpload: () => saveChange(() => retryUpload(fileId)),
  };
}
