import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeContent, describeFileError } from './describeImport';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { useImportPreview } from './useImportPreview';
import { useImportWriter } from './useImportWriter';
import { openDestination } from '../../common/navigation/openDestination';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InverseCaption, KeyAmount, KeyCard } from '../../components/KeyCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { PERCENT } from '../../domain/arithmetic';
import { deriveImportId, splitPlan } from '../../domain/import/planImport';
import { useStore } from '../../hooks/useStore';
import { selectImports } from '../../store/selectors';

export function ImportScreen() {
  const { t } = useTranslation();
  const preview = useImportPreview();
  const { task, runImport, undoImport } = useImportWriter();
  const imports = useStore(selectImports);
  const [outcome, setOutcome] = useState(null);
  const { fileName, file, plan, error, progress } = preview;
  const lastImport = imports.find(({ importId }) => importId === outcome?.importId);
  const batches = plan ? splitPlan(plan) : [];
  const canImport = batches.length > 0;
  const isMissingColumn = Boolean(file) && !plan;

  function chooseFile() {
    setOutcome(null);
    preview.chooseFile();
  }

  async function confirmImport() {
    const importId = deriveImportId(preview);
    const isComplete = await runImport({ importId, fileName }, batches);
    setOutcome({ importId, isComplete });
    if (isComplete) {
      preview.clearFile();
    } else {
      preview.updateConfig({});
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
        label={t('importer.preview.confirm', {
          content: describeContent({
            ...plan,
            paymentCount: plan.dayCount > 0 ? 0 : plan.paymentCount,
          }).toLowerCase(),
        })}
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

function ImportDone({ pastImport, onChooseFile, onUndo }) {
  const { t } = useTranslation();
  const [label, href] =
    pastImport.dayCount === 0 && pastImport.paymentCount > 0
      ? ['seePayments', '/payments']
      : ['seeShoots', '/shoots'];

  return (
    <ImportStep
      fileName={pastImport.fileName}
      footer={<Button label={t(`importer.done.${label}`)} onPress={() => openDestination(href)} />}
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('importer.done.title', { content: describeContent(pastImport) })}
        message={t('importer.done.message')}
      />
      <Button variant="secondary" label={t('importer.chooseAnother')} onPress={onChooseFile} />
      <Button
        variant="danger"
        label={t('importer.undo.label')}
        onPress={() => onUndo(pastImport)}
      />
    </ImportStep>
  );
}

function ImportStep({ fileName, footer, children }) {
  const { t } = useTranslation();
  const header = <ScreenHeader isModal title={t('importer.title')} subtitle={fileName} />;
  return (
    <ScrollScreen header={header} footer={footer}>
      {children}
    </ScrollScreen>
  );
}

function ProgressCard({ label, progress }) {
  const { t } = useTranslation();
  const percent = Math.floor(progress * PERCENT);
  return (
    <KeyCard>
      <View>
        <InverseCaption>{label}</InverseCaption>
        <KeyAmount>{t('importer.percent', { percent })}</KeyAmount>
      </View>
      <ProgressBar label={label} percent={percent} trackColor="inverseContainer" />
    </KeyCard>
  );
}
