import { useEffect, useRef, useState } from 'react';

import { getImportAccount } from './getImportAccount';
import { waitForFrame } from './waitForFrame';
import { useServices } from '../../context/ServicesContext';
import { assertFileSize, readImportFile } from '../../domain/import/file/readImportFile';
import { ImportError } from '../../domain/import/ImportError';
import { getDefaultAnswers, planImport } from '../../domain/import/planImport';
import { getClock } from '../../hooks/useClockValue';
import { useSession } from '../../hooks/useSession';

const EMPTY_PREVIEW = {
  fileName: null,
  sizeBytes: 0,
  file: null,
  answers: null,
  plan: null,
  error: null,
  progress: null,
};

/**
 * Reads a picked file and plans its import, again after each change of the answers. `progress` is a
 * fraction while it works, during which `plan` is the previous one.
 */
export function useImportPreview() {
  const { filePicker, fileSystem, getTimeZone } = useServices();
  const store = useSession((session) => session.userScope.store);
  const [preview, setPreview] = useState(EMPTY_PREVIEW);
  const currentTaskRef = useRef(null);
  const tables = preview.file?.tables;

  useEffect(
    () => () => {
      currentTaskRef.current = null;
    },
    [],
  );

  const getAccount = () => getImportAccount(store, getTimeZone());

  /** Runs `task(updatePreview)`. A later task or leaving the screen ends it at its next update. */
  function startTask(task) {
    currentTaskRef.current = task;
    const mergeChanges = (changes) => setPreview((current) => ({ ...current, ...changes }));
    function updatePreview(changes) {
      if (currentTaskRef.current !== task) {
        throw new ImportError('superseded');
      }
      mergeChanges(changes);
      return waitForFrame();
    }
    task(updatePreview).catch((error) => {
      if (currentTaskRef.current === task) {
        mergeChanges({ error, plan: null, progress: null });
      }
    });
  }

  async function planFile(file, answers, updatePreview) {
    await updatePreview({ file, answers, progress: 0 });
    const plan = await planImport(file, answers, {
      account: getAccount(),
      clock: getClock(getTimeZone),
      reportProgress: (progress) => updatePreview({ progress }),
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
      const file = await readImportFile(await fileSystem.readBytes(uri), waitForFrame);
      await planFile(file, getDefaultAnswers(file.tables, getAccount()), updatePreview);
    });
  }

  function changeAnswers(changes) {
    startTask((updatePreview) =>
      planFile(preview.file, { ...preview.answers, ...changes }, updatePreview),
    );
  }

  return {
    ...preview,
    chooseFile,
    changeAnswers,
    selectTable: (index) => changeAnswers(getDefaultAnswers(tables, getAccount(), index)),
    clearFile: () => setPreview(EMPTY_PREVIEW),
  };
}
