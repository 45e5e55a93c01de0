import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeContent } from './describeImport';
import { yieldToEventLoop } from './yieldToEventLoop';
import { useConfirm } from '../../components/overlay/ConfirmProvider';
import { useSave } from '../../components/overlay/useSave';
import { useActions } from '../../hooks/useActions';

/** Writes and undoes imports batch by batch. `task` is `{ label, progress }` while either runs. */
export function useImportWriter() {
  const { t } = useTranslation();
  const actions = useActions();
  const requestConfirmation = useConfirm();
  const saveChange = useSave();
  const [task, setTask] = useState(null);

  async function writeBatches({ label, batches, writeBatch, successMessage }) {
    const isSaved = await saveChange(async () => {
      for (const [index, batch] of batches.entries()) {
        setTask({ label, progress: index / batches.length });
        await yieldToEventLoop();
        await writeBatch(batch);
      }
    }, successMessage);
    setTask(null);
    return isSaved;
  }

  function runImport(source, batches) {
    const writeBatch = (batch) => actions.importBatch(source, batch);
    return writeBatches({ label: t('importer.importing'), batches, writeBatch });
  }

  /** Undoes a result of `selectImports` after confirmation. Resolves with true on success. */
  async function undoImport(pastImport) {
    const messageKey = pastImport.updateCount > 0 ? 'updateMessage' : 'message';
    const isConfirmed = await requestConfirmation({
      title: t('importer.undo.title'),
      message: t(`importer.undo.${messageKey}`, {
        fileName: pastImport.fileName,
        content: describeContent(pastImport).toLowerCase(),
      }),
      confirmLabel: t(
        pastImport.updateCount > 0 ? 'importer.undo.updateConfirm' : 'importer.undo.confirm',
      ),
    });
    return (
      isConfirmed &&
      writeBatches({
        label: t('importer.undoing'),
        batches: pastImport.batchIds,
        writeBatch: actions.undoImportBatch,
        successMessage: t('importer.undo.done'),
      })
    );
  }

  return { task, runImport, undoImport };
}
