import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { listMissingFields } from '../../domain/import/file/columns';
import { getSheetConfig } from '../../domain/import/planImport';
import { joinDetails } from '../../i18n/joinDetails';

/** Lists every sheet of a workbook, and lets the actor include it or leave it out. */
export function SheetsSection({ tables, sheets, onChange }) {
  const { t } = useTranslation();
  const includedCount = sheets.filter(({ isIncluded }) => isIncluded).length;

  function renderSheet({ name, rows, isHidden }, index) {
    const sheet = sheets[index];
    const setIncluded = (isIncluded) =>
      sheets.map((other) => (other === sheet ? { ...sheet, isIncluded } : other));
    return (
      <SwitchRow
        key={index}
        label={name}
        hint={joinDetails([
          t('importer.sheets.rows', { count: rows.length }),
          isHidden && t('importer.sheets.hidden'),
          listMissingFields(sheet.columns).length > 0 && t('importer.sheets.incomplete'),
        ])}
        value={sheet.isIncluded}
        onChange={(isIncluded) => onChange(getSheetConfig(tables, setIncluded(isIncluded)))}
      />
    );
  }

  return (
    <Section
      title={t('importer.sheets.title')}
      caption={t('importer.sheets.included', { includedCount, sheetCount: sheets.length })}
    >
      <Card>{tables.map(renderSheet)}</Card>
    </Section>
  );
}
