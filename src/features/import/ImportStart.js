import { useTranslation } from 'react-i18next';

import { describeContent } from './describeImport';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { formatMediumDate } from '../../domain/dateFormat';
import { getDateInZone } from '../../domain/dates';
import { joinDetails } from '../../i18n/joinDetails';

const FORMAT_ICONS = {
  jobs: 'grid-outline',
  residuals: 'repeat-outline',
  backup: 'download-outline',
};

export function ImportStart({ imports, onUndo }) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();

  function renderImport(pastImport) {
    const { importId, fileName, importedAt } = pastImport;
    const date = formatMediumDate(getDateInZone(importedAt, getTimeZone()));
    return (
      <ListRow
        key={importId}
        title={fileName}
        subtitle={joinDetails([describeContent(pastImport), date])}
        actions={
          <TextButton
            label={t('importer.undo.action')}
            aria-label={t('importer.undo.fileLabel', { fileName })}
            onPress={() => onUndo(pastImport)}
          />
        }
      />
    );
  }

  return (
    <>
      <EmptyState
        icon="albums-outline"
        title={t('importer.start.title')}
        message={t('importer.start.message')}
      />
      {imports.length > 0 && (
        <Section title={t('importer.undo.listTitle')}>
          <RowGroup>{imports.map(renderImport)}</RowGroup>
        </Section>
      )}
      <Section title={t('importer.start.formatsTitle')}>
        <RowGroup>
          {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
            <ListRow
              key={format}
              leading={<IconCircle icon={icon} />}
              title={t(`importer.start.formats.${format}.title`)}
              subtitle={t(`importer.start.formats.${format}.caption`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
