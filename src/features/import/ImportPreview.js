import { useTranslation } from 'react-i18next';

import { ColumnsSection } from './ColumnsSection';
import { describeFileError } from './describeImport';
import { PlanCard } from './PlanCard';
import { PlanNotices } from './PlanNotices';
import { SamplePayments } from './SamplePayments';
import { zRoleType } from '../../api/schemas';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { Select } from '../../components/form/Select';
import { Section } from '../../components/Section';
import { hasPaymentColumn } from '../../domain/import/file/columns';

function ChoiceSection({ label, ...chipGroupProps }) {
  return (
    <Section title={label}>
      <ChipGroup label={label} {...chipGroupProps} />
    </Section>
  );
}

/** @param {{ preview: object, isEmpty: boolean }} props `preview` is from `useImportPreview`. */
export function ImportPreview({ preview, isEmpty }) {
  const { t } = useTranslation();
  const { file, config, plan, error, updateConfig } = preview;
  const table = file.tables[config?.tableIndex];
  const isJobList = table?.format === 'jobs';

  return (
    <>
      {plan ? (
        <PlanCard plan={plan} isEmpty={isEmpty} />
      ) : (
        <Banner tone="primary" message={describeFileError(error)} />
      )}
      {file.tables.length > 1 && (
        <Select
          label={t('importer.questions.sheet')}
          value={config.tableIndex}
          options={file.tables.map(({ name, rows }, index) => ({
            value: index,
            label: name,
            hint: t('importer.questions.sheetRows', { count: rows.length }),
          }))}
          onChange={preview.selectTable}
        />
      )}
      {plan && <PlanNotices plan={plan} />}
      {plan?.deletedCount > 0 && (
        <ChoiceSection
          label={t('importer.questions.deleted', { count: plan.deletedCount })}
          options={[
            { value: false, label: t('importer.questions.leaveOut') },
            { value: true, label: t('importer.questions.addAgain') },
          ]}
          value={config.restoresDeleted}
          onChange={(restoresDeleted) => updateConfig({ restoresDeleted })}
        />
      )}
      {isJobList && !isEmpty && !hasPaymentColumn(config.columns) && (
        <ChoiceSection
          label={t('importer.questions.arePaid')}
          options={[
            { value: true, label: t('importer.questions.paid') },
            { value: false, label: t('importer.questions.unpaid') },
          ]}
          value={config.arePaid}
          onChange={(arePaid) => updateConfig({ arePaid })}
        />
      )}
      {isJobList && <ColumnsSection table={table} config={config} onChange={updateConfig} />}
      {table?.format === 'residuals' && !isEmpty && <SamplePayments records={plan.records} />}
      {plan?.defaultRoleCount > 0 && (
        <ChoiceSection
          label={t('importer.questions.role')}
          options={zRoleType.options.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={config.roleType}
          onChange={(roleType) => updateConfig({ roleType })}
        />
      )}
      {config?.hasNumericDates && (
        <ChoiceSection
          label={t('importer.questions.dateOrder')}
          options={[
            { value: false, label: t('importer.questions.monthFirst') },
            { value: true, label: t('importer.questions.dayFirst') },
          ]}
          value={config.isDayFirst}
          onChange={(isDayFirst) => updateConfig({ isDayFirst })}
        />
      )}
    </>
  );
}
