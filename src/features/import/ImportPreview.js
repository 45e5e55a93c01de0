import { useTranslation } from 'react-i18next';

import { ColumnsSection } from './ColumnsSection';
import { describeFileError } from './describeImport';
import { PlanCard } from './PlanCard';
import { PlanDifferences } from './PlanDifferences';
import { PlanNotices } from './PlanNotices';
import { PlanQuestions } from './PlanQuestions';
import { SamplePayments } from './SamplePayments';
import { SheetsSection } from './SheetsSection';
import { zRoleType } from '../../api/schemas';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';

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
  const { tables } = file;
  const formats = tables.flatMap(({ format }, index) =>
    config.sheets[index].isIncluded ? format : [],
  );
  // Whether the days were paid is not asked of a file that adds nothing.
  const questions =
    plan?.questions.filter(
      ({ id, name }) => !isEmpty || name !== 'arePaid' || id in config.answers,
    ) ?? [];

  return (
    <>
      {plan ? (
        <PlanCard plan={plan} isEmpty={isEmpty} />
      ) : (
        <Banner tone="primary" message={describeFileError(error)} />
      )}
      {questions.length > 0 && (
        <PlanQuestions questions={questions} answers={config.answers} onChange={updateConfig} />
      )}
      {plan?.differences.length > 0 && (
        <PlanDifferences
          differences={plan.differences}
          updatedIds={config.updatedIds}
          onChange={updateConfig}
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
      {tables.length > 1 && (
        <SheetsSection tables={tables} sheets={config.sheets} onChange={updateConfig} />
      )}
      {formats.includes('jobs') && (
        <ColumnsSection
          tables={tables}
          config={config}
          questions={questions}
          onChange={updateConfig}
        />
      )}
      {formats[0] === 'residuals' && plan?.paymentCount > 0 && (
        <SamplePayments records={plan.records} />
      )}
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
