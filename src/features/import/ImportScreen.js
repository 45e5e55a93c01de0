import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeContent, describeFileError, describeMainContent } from './describeImport';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { ProgressCard } from './ProgressCard';
import { useImportPreview } from './useImportPreview';
import { useImportWriter } from './useImportWriter';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { deriveId } from '../../domain/derivedId';
import { splitPlan } from '../../domain/import/splitPlan';
import { useStore } from '../../hooks/useStore';
import { openDestination } from '../../shared/navigation/openDestination';
import { selectImports } from '../../store/selectors';

export function ImportScreen() {
  const { t } = useTranslation();
  const preview = useImportPreview();
  const { task, runImport, undoImport } = useImportWriter();
  const imports = useStore(selectImports);
  const [outcome, setOutcome] = useState(null);
  const { pickedFile, file, plan, error, progress } = preview;
  const lastImport = imports.find(({ importId }) => importId === outcome?.importId);
  const batches = plan ? splitPlan(plan) : [];

  function chooseFile() {
    setOutcome(null);
    preview.chooseFile();
  }

  async function confirmImport() {
    // A second run of an interrupted import gets the same id, so that one undo removes both.
    const importId = deriveId(pickedFile.name, pickedFile.sizeBytes, preview.answers?.tableIndex);
    const isComplete = await runImport({ importId, fileName: pickedFile.name }, batches);
    setOutcome({ importId, isComplete });
    if (isComplete) {
      preview.clearFile();
    } else {
      preview.changeAnswers({});
    }
  }

  function renderStep(key, footer, content) {
    const header = <ScreenHeader isModal title={t('importer.title')} subtitle={pickedFile?.name} />;
    return (
      <ScrollScreen key={key} header={header} footer={footer}>
        {content}
      </ScrollScreen>
    );
  }

  const chooseButton = (
    <Button
      icon="document-outline"
      label={t(pickedFile ? 'importer.chooseAnother' : 'importer.choose')}
      isDisabled={progress !== null}
      onPress={chooseFile}
    />
  );

  if (task || (pickedFile && !plan && !error)) {
    return renderStep(
      'progress',
      null,
      <ProgressCard label={t('importer.reading')} progress={progress} {...task} />,
    );
  }
  if (outcome?.isComplete && lastImport) {
    const [label, href] =
      lastImport.dayCount > 0 ? ['seeShoots', '/shoots'] : ['seePayments', '/payments'];
    return renderStep(
      'done',
      <Button label={t(`importer.done.${label}`)} onPress={() => openDestination(href)} />,
      <>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('importer.done.title', { content: describeContent(lastImport) })}
          message={t('importer.done.message')}
        />
        <Button variant="secondary" label={t('importer.chooseAnother')} onPress={chooseFile} />
        <Button
          variant="danger"
          label={t('importer.undo.label')}
          onPress={() => undoImport(lastImport)}
        />
      </>,
    );
  }
  if (file) {
    const confirmButton = batches.length > 0 && (
      <Button
        label={t('importer.preview.confirm', { content: describeMainContent(plan).toLowerCase() })}
        isLoading={progress !== null}
        onPress={confirmImport}
      />
    );
    return renderStep(
      'preview',
      confirmButton || chooseButton,
      <>
        {outcome && <Banner tone="error" icon="alert-circle" message={t('importer.interrupted')} />}
        <ImportPreview preview={preview} isEmpty={batches.length === 0} />
        {confirmButton && (
          <Button
            variant="secondary"
            label={t('importer.chooseAnother')}
            isDisabled={progress !== null}
            onPress={chooseFile}
          />
        )}
      </>,
    );
  }
  if (error) {
    return renderStep(
      'error',
      chooseButton,
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('importer.fileErrorTitle')}
        message={describeFileError(error)}
      />,
    );
  }
  return renderStep('start', chooseButton, <ImportStart imports={imports} onUndo={undoImport} />);
}
