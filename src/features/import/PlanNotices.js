import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRow, describeRowProblem } from './describeImport';
import { PagedRows } from './PagedRows';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { formatMediumDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../i18n/joinDetails';

const PAGE_SIZE = 30;

/** A notice that opens a sheet of the rows that it counts. */
function RowsNotice({ icon, tone, title, subtitle, hint, items, getRowProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={hint ?? subtitle} onClose={() => setIsOpen(false)}>
          <PagedRows
            items={items}
            pageSize={PAGE_SIZE}
            renderItem={(item, index) => <ListRow key={index} {...getRowProps(item)} />}
          />
        </Sheet>
      )}
    </>
  );
}

/** Lists the row errors, warnings, duplicates and assumptions of `plan`. */
export function PlanNotices({ plan }) {
  const { t } = useTranslation();
  const problems = [...plan.rowErrors, ...plan.rowWarnings];
  const { duplicates } = plan;
  const assumptions = [
    { name: 'paidOnWorkDate', icon: 'calendar-outline', count: plan.paidOnWorkDateCount },
    { name: 'newlyPaid', icon: 'wallet-outline', count: plan.newlyPaidCount },
    { name: 'paidHolds', icon: 'checkmark', count: plan.paidHoldCount },
    { name: 'lapsed', icon: 'time-outline', count: Math.sign(plan.lapsedCents) },
    { name: 'settings', icon: 'options-outline', count: Object.keys(plan.profileChanges).length },
    { name: 'skippedFiles', icon: 'images-outline', count: plan.skippedFileCount },
  ].filter(({ count }) => count > 0);

  function getProblemProps(problem) {
    const isExcluded = plan.rowErrors.includes(problem);
    return {
      title: describeRow(problem),
      subtitle: describeRowProblem(problem),
      trailing: (
        <Badge
          tone={isExcluded ? 'error' : 'neutral'}
          label={t(isExcluded ? 'importer.preview.leftOut' : 'importer.preview.included')}
        />
      ),
    };
  }

  function getDuplicateProps({ title, date, ...row }) {
    return {
      title: title ?? t('importer.preview.untitled'),
      subtitle: joinDetails([formatMediumDate(date), describeRow(row)]),
    };
  }

  if (problems.length + duplicates.length + assumptions.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {problems.length > 0 && (
        <RowsNotice
          icon="alert"
          tone="primary"
          title={t('importer.preview.problems', {
            count: new Set(problems.map(({ sheetName, rowNumber }) => `${sheetName}/${rowNumber}`))
              .size,
          })}
          subtitle={t('importer.preview.rowProblem', {
            row: describeRow(problems[0]),
            cause: describeRowProblem(problems[0]),
          })}
          hint={t('importer.preview.problemsHint')}
          items={problems}
          getRowProps={getProblemProps}
        />
      )}
      {duplicates.length > 0 && (
        <RowsNotice
          icon="copy-outline"
          title={t('importer.preview.duplicates', { count: duplicates.length })}
          subtitle={t('importer.preview.duplicatesHint', { count: duplicates.length })}
          items={duplicates}
          getRowProps={getDuplicateProps}
        />
      )}
      {assumptions.map(({ name, icon, count }) => (
        <ListRow
          key={name}
          leading={<IconCircle icon={icon} />}
          title={t(`importer.preview.${name}`, { count, amount: formatMoney(plan.lapsedCents) })}
          subtitle={t(`importer.preview.${name}Hint`)}
        />
      ))}
    </RowGroup>
  );
}
