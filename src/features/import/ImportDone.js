import { useTranslation } from 'react-i18next';

import { describeContent } from './describeImport';
import { ImportStep } from './ImportStep';
import { openDestination } from '../../common/navigation/openDestination';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function ImportDone({ pastImport, onChooseFile, onUndo }) {
  const { t } = useTranslation();
  const [label, href] =
    pastImport.dayCount > 0 ? ['seeShoots', '/shoots'] : ['seePayments', '/payments'];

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
