import { useEffect, useRef, useState } from 'react';

import { buildPreview } from './buildPreview';
import { getImportAccount } from './getImportAccount';
import { throttleYield, yieldToEventLoop } from './yieldToEventLoop';
import { useServices } from '../../context/ServicesContext';
import { assertFileSize, readImportFile } from '../../domain/import/file/readImportFile';
import { ImportError } from '../../domain/import/ImportError';
import { getDefaultImportConfig } from '../../domain/import/planImport';
import { getClock } from '../../hooks/useClockValue';
import { useSession } from '../../hooks/useSession';

// The part of the progress bar that reading a file fills. Planning fills the rest.
const READING_FRACTION = 0.3;

const EMPTY_PREVIEW = {
  fileName: null,
  sizeBytes: 0,
  file: null,
  config: null,
  plan: null,
  error: null,
  progress: null,
};

/**
 * Reads a picked file and plans its import, again after each change of the config. `progress` is a
 * fraction during that work and null otherwise. `plan` keeps its previous value until the work ends.
 */
export function useImportPreview() {
  const { filePicker, fileSystem, getTimeZone } = useServices();
  const store = useSession((session) => session.userScope.store);
  const [preview, setPreview] = useState(EMPTY_PREVIEW);
  const currentTaskRef = useRef(null);

  useEffect(
    () => () => {
      currentTaskRef.current = null;
    },
    [],
  );

  const getAccount = () => getImportAccount(store, getTimeZone());

  /** Runs `task(updatePreview)`. `updatePreview` throws after a newer task or an unmount. */
  function startTask(task) {
    currentTaskRef.current = task;
    const mergeChanges = (changes) => setPreview((current) => ({ ...current, ...changes }));
    function updatePreview(changes) {
      if (currentTaskRef.current !== task) {
        throw new ImportError('superseded');
      }
      mergeChanges(changes);
      return yieldToEventLoop();
    }
    task(updatePreview).catch((error) => {
      if (currentTaskRef.current === task) {
        mergeChanges({ error, plan: null, progress: null });
      }
    });
  }

  async function planFile(file, config, updatePreview) {
    await updatePreview({ file, config, progress: READING_FRACTION });
    const plan = await buildPreview(file, config, {
      account: getAccount(),
      clock: getClock(getTimeZone),
      reportProgress: (fraction) =>
        updatePreview({ progress: READING_FRACTION + fraction * (1 - READING_FRACTION) }),
    });
    updatePreview({ plan, error: null, progress: null });
  }

  function chooseFile() {
    startTask(async (updatePreview) => {
      const [pickedFile] = await filePicker.pickImportFile();
      if (!pickedFile) {
        return;
      }
      const { name: fileName, sizeBytes, uri } = pickedFile;
      await updatePreview({ ...EMPTY_PREVIEW, fileName, sizeBytes, progress: 0 });
      assertFileSize(sizeBytes);
      const reportReading = throttleYield((fraction = 1) =>
        updatePreview({ progress: fraction * READING_FRACTION }),
      );
      const file = await readImportFile(await fileSystem.readBytes(uri), reportReading);
      await planFile(file, getDefaultImportConfig(file.tables, getAccount()), updatePreview);
    });
  }

  function updateConfig(changes) {
    startTask((updatePreview) =>
      planFile(preview.file, { ...preview.config, ...changes }, updatePreview),
    );
  }

  return {
    ...preview,
    chooseFile,
    updateConfig,
    clearFile: () => setPreview(EMPTY_PREVIEW),
  };
}
