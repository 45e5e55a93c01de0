import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFileError, describeMainContent } from './describeImport';
import { ImportDone } from './ImportDone';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { ImportStep } from './ImportStep';
import { ProgressCard } from './ProgressCard';
import { useImportPreview } from './useImportPreview';
import { useImportWriter } from './useImportWriter';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { deriveId } from '../../domain/derivedId';
import { splitPlan } from '../../domain/import/splitPlan';
import { useStore } from '../../hooks/useStore';
import { selectImports } from '../../store/selectors';

export function ImportScreen() {
  const { t } = useTranslation();
  const preview = useImportPreview();
  const { task, runImport, undoImport } = useImportWriter();
  const imports = useStore(selectImports);
  const [outcome, setOutcome] = useState(null);
  const { fileName, sizeBytes, file, plan, error, progress } = preview;
  const tableIndex = preview.answers?.tableIndex;
  const lastImport = imports.find(({ importId }) => importId === outcome?.importId);
  const batches = plan ? splitPlan(plan) : [];
  const canImport = batches.length > 0;
  const isMissingColumn = Boolean(file) && !plan;

  function chooseFile() {
    setOutcome(null);
    preview.chooseFile();
  }

  async function confirmImport() {
    // A second run of an interrupted import gets the same id, so that one undo removes both.
    const importId = deriveId(fileName, sizeBytes, tableIndex);
    const isComplete = await runImport({ importId, fileName }, batches);
    setOutcome({ importId, isComplete });
    if (isComplete) {
      preview.clearFile();
    } else {
      preview.changeAnswers({});
    }
  }

  const chooseButton = (
    <Button
      variant={canImport || isMissingColumn ? 'secondary' : 'primary'}
      icon="document-outline"
      label={t(fileName ? 'importer.chooseAnother' : 'importer.choose')}
      isDisabled={progress !== null}
      onPress={chooseFile}
    />
  );

  if (task || (fileName && !plan && !error)) {
    return (
      <ImportStep key="progress" fileName={fileName}>
        <ProgressCard {...(task ?? { label: t('importer.reading'), progress })} />
      </ImportStep>
    );
  }
  if (outcome?.isComplete && lastImport) {
    return <ImportDone pastImport={lastImport} onChooseFile={chooseFile} onUndo={undoImport} />;
  }
  if (file) {
    const confirmButton = canImport && (
      <Button
        label={t('importer.preview.confirm', { content: describeMainContent(plan).toLowerCase() })}
        isLoading={progress !== null}
        onPress={confirmImport}
      />
    );
    return (
      <ImportStep key="preview" fileName={fileName} footer={confirmButton || chooseButton}>
        {outcome && <Banner tone="error" icon="alert-circle" message={t('importer.interrupted')} />}
        <ImportPreview preview={preview} isEmpty={!canImport} />
        {canImport && chooseButton}
      </ImportStep>
    );
  }
  return (
    <ImportStep key="start" fileName={fileName} footer={chooseButton}>
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('importer.fileErrorTitle')}
          message={describeFileError(error)}
        />
      ) : (
        <ImportStart imports={imports} onUndo={undoImport} />
      )}
    </ImportStep>
  );
}
