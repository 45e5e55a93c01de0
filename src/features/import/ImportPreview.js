import { useTranslation } from 'react-i18next';

import { ColumnsSection } from './ColumnsSection';
import { describeFileError } from './describeImport';
import { PlanCard } from './PlanCard';
import { PlanNotices } from './PlanNotices';
import { SampleChecks } from './SampleChecks';
import { zRoleType } from '../../api/schemas';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { Select } from '../../components/form/Select';
import { Section } from '../../components/Section';
import { hasPaymentColumn } from '../../domain/import/file/columns';

function Question({ label, ...chipGroupProps }) {
  return (
    <Section title={label}>
      <ChipGroup label={label} {...chipGroupProps} />
    </Section>
  );
}

/** @param {{ preview: object, isEmpty: boolean }} props `preview` is from `useImportPreview`. */
export function ImportPreview({ preview, isEmpty }) {
  const { t } = useTranslation();
  const { file, answers, plan, error, changeAnswers } = preview;
  const table = file.tables[answers?.tableIndex];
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
          value={answers.tableIndex}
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
        <Question
          label={t('importer.questions.deleted', { count: plan.deletedCount })}
          options={[
            { value: false, label: t('importer.questions.leaveOut') },
            { value: true, label: t('importer.questions.addAgain') },
          ]}
          value={answers.restoresDeleted}
          onChange={(restoresDeleted) => changeAnswers({ restoresDeleted })}
        />
      )}
      {isJobList && !isEmpty && !hasPaymentColumn(answers.columns) && (
        <Question
          label={t('importer.questions.arePaid')}
          options={[
            { value: true, label: t('importer.questions.paid') },
            { value: false, label: t('importer.questions.unpaid') },
          ]}
          value={answers.arePaid}
          onChange={(arePaid) => changeAnswers({ arePaid })}
        />
      )}
      {isJobList && <ColumnsSection table={table} answers={answers} onChange={changeAnswers} />}
      {table?.format === 'residuals' && !isEmpty && <SampleChecks records={plan.records} />}
      {plan?.defaultRoleCount > 0 && (
        <Question
          label={t('importer.questions.role')}
          options={zRoleType.options.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={answers.roleType}
          onChange={(roleType) => changeAnswers({ roleType })}
        />
      )}
      {answers?.hasNumericDates && (
        <Question
          label={t('importer.questions.dateOrder')}
          options={[
            { value: false, label: t('importer.questions.monthFirst') },
            { value: true, label: t('importer.questions.dayFirst') },
          ]}
          value={answers.isDayFirst}
          onChange={(isDayFirst) => changeAnswers({ isDayFirst })}
        />
      )}
    </>
  );
}
