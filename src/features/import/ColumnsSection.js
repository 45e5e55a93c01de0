import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateCell } from './describeImport';
import { Badge } from '../../components/Badge';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { groupBy } from '../../domain/collections';
import { formatMediumDate } from '../../domain/dateFormat';
import { listMissingFields } from '../../domain/import/file/columns';
import { DATE_FIELDS, getSheetConfig } from '../../domain/import/planImport';
import { parseDateCell } from '../../domain/import/rows/dateCells';

const MAX_BADGE_LENGTH = 16;

const getLayoutKey = ({ headers }) => JSON.stringify(headers);

/**
 * Shows which column fills each field, with a sample, and lets the actor choose another. Sheets with
 * the same headers share their columns.
 */
export function ColumnsSection({ tables, config, questions, onChange }) {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState(null);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const [selectedKey, setSelectedKey] = useState(null);
  const { sheets, isDayFirst } = config;
  const jobTables = tables
    .map((item, index) => ({ ...item, ...sheets[index] }))
    .filter(({ isIncluded, format }) => isIncluded && format === 'jobs');
  const layouts = groupBy(jobTables, getLayoutKey);
  const table =
    layouts.get(selectedKey)?.[0] ??
    jobTables.find((item) => listMissingFields(item.columns).length > 0) ??
    jobTables[0];
  const { columns } = table;
  const missingFields = listMissingFields(columns);
  const options = table.headers
    .map((header, index) => ({
      value: index,
      label: truncateCell(header || t('importer.columns.unnamed', { number: index + 1 })),
      hint: truncateCell(table.rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    }))
    .filter(({ value, hint }) => hint || table.headers[value]);
  const allFields = Object.keys(columns);
  const fields = allFields.filter(
    (field) => showsAllFields || columns[field] !== null || missingFields.includes(field),
  );
  const addedHeaders = questions.flatMap(({ name, value, details }) =>
    ['isExtraPay', 'isOvertimeAdded'].includes(name) && value ? details.header : [],
  );
  const unusedNames = options
    .filter(({ value, hint }) => hint && !Object.values(columns).includes(value))
    .filter(({ value }) => !addedHeaders.includes(table.headers[value]))
    .map(({ label }) => label);

  function describeSample(field, text) {
    const date = DATE_FIELDS.includes(field) && parseDateCell(text, isDayFirst);
    const formattedDate = date ? formatMediumDate(date) : text;
    return formattedDate === text
      ? text
      : t('importer.columns.dateSample', { text, date: formattedDate });
  }

  function selectColumn(columnIndex) {
    const newSheets = sheets.map((sheet, index) =>
      getLayoutKey(tables[index]) === getLayoutKey(table)
        ? { ...sheet, columns: { ...sheet.columns, [editedField]: columnIndex } }
        : sheet,
    );
    const isDateField = DATE_FIELDS.includes(editedField);
    setSelectedKey(getLayoutKey(table));
    onChange(isDateField ? getSheetConfig(tables, newSheets) : { sheets: newSheets });
  }

  function renderField(field) {
    const option = options.find(({ value }) => value === columns[field]);
    const badgeProps = option
      ? { label: truncateCell(option.label, MAX_BADGE_LENGTH) }
      : missingFields.includes(field) && { label: t('importer.columns.choose'), tone: 'primary' };
    return (
      <ListRow
        key={field}
        title={t(`importer.columns.fields.${field}`)}
        subtitle={option ? describeSample(field, option.hint) : t('importer.columns.none')}
        trailing={badgeProps && <Badge {...badgeProps} />}
        hasChevron
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <Section title={t('importer.columns.title')} caption={t('importer.columns.hint')}>
      {layouts.size > 1 && (
        <ChipGroup
          label={t('importer.sheets.title')}
          options={[...layouts].map(([value, group]) => ({
            value,
            label: truncateCell(group.map(({ name }) => name).join(', ')),
          }))}
          value={getLayoutKey(table)}
          onChange={setSelectedKey}
        />
      )}
      <RowGroup>
        {fields.map(renderField)}
        {fields.length < allFields.length && (
          <ListRow
            title={t('importer.columns.more')}
            titleColor="onPrimaryContainer"
            subtitle={
              unusedNames.length > 0 &&
              t('importer.columns.notesHint', { names: unusedNames.join(', ') })
            }
            onPress={() => setShowsAllFields(true)}
          />
        )}
      </RowGroup>
      {editedField && (
        <OptionSheet
          title={t('importer.columns.sheetTitle', {
            field: t(`importer.columns.fields.${editedField}`),
          })}
          options={[...options, { value: null, label: t('importer.columns.none') }]}
          value={columns[editedField]}
          onChange={selectColumn}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
