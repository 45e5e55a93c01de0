import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildExportFile } from './buildExportFile';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/form/ChipField';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../context/ServicesContext';
import { getYear } from '../../domain/dates';
import { listExportRows, listTaxYears } from '../../domain/payments/earningsCsv';
import { sumGrossCents } from '../../domain/payments/owedPay';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { translateOptions } from '../../i18n/translateOptions';
import { useProAccess } from '../../shared/subscription/useProAccess';
import { selectDays } from '../../store/selectors';
import { createSelector } from '../../store/selectors/createSelector';
import { useUncalculatedRows } from '../payments/useUncalculatedRows';

const YEAR_BASES = ['worked', 'paid'];

// The years of both bases, so that changing the basis never removes the selected year.
const selectTaxYears = createSelector([selectDays], (rows) => {
  const years = new Set(YEAR_BASES.flatMap((yearBasis) => listTaxYears(rows, yearBasis)));
  return [...years].sort((first, second) => second - first);
});

export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { requirePro } = useProAccess();
  const showToast = useToast();
  const today = useToday();
  const years = useStore(selectTaxYears);
  const { control, handleSubmit } = useForm({ defaultValues: { year: null, yearBasis: 'worked' } });
  const { isSubmitting } = useFormState({ control });
  const { year, yearBasis } = useWatch({ control });
  const rows = listExportRows(useStore(selectDays), { year, yearBasis });
  const uncalculatedCount = useUncalculatedRows().filter(
    ({ shoot }) => year === null || getYear(shoot.date) === year,
  ).length;

  async function shareCsv() {
    if (!requirePro()) {
      return;
    }
    try {
      await sharing.shareFile(buildExportFile(rows, { year, yearBasis, today }));
      onClose();
    } catch {
      showToast(t('payments.export.failed'), 'error');
    }
  }

  return (
    <Sheet
      title={t('payments.export.title')}
      subtitle={t('payments.export.subtitle')}
      onClose={onClose}
    >
      <ChipField
        control={control}
        name="year"
        label={t('payments.export.period')}
        options={[
          { value: null, label: t('payments.export.allTime') },
          ...years.map((value) => ({ value, label: String(value) })),
        ]}
      />
      {year !== null && (
        <ChipField
          control={control}
          name="yearBasis"
          label={t('payments.export.yearBasis')}
          hint={t(`payments.export.yearBasisHints.${yearBasis}`, { year })}
          options={translateOptions('payments.export.yearBases', YEAR_BASES)}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="grid-outline" tone="success" />}
          title={t('payments.export.checkCount', { count: rows.length })}
          subtitle={t('payments.export.totalGross')}
          trailing={<RowAmount amountCents={sumGrossCents(rows)} />}
        />
      </RowGroup>
      {uncalculatedCount > 0 && (
        <Banner message={t('payments.export.uncalculated', { count: uncalculatedCount })} />
      )}
      <Button
        icon="share-outline"
        label={t('payments.export.share')}
        isDisabled={rows.length === 0 || isSubmitting}
        onPress={handleSubmit(shareCsv)}
      />
    </Sheet>
  );
}
