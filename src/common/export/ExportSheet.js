import { useDeferredValue } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CSV_LABELS } from './csvLabels';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/form/ChipField';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../context/ServicesContext';
import {
  buildEarningsCsv,
  listExportRows,
  listTaxYears,
  sumExportGrossCents,
} from '../../domain/export/earningsCsv';
import { useClockSelector } from '../../hooks/useClockSelector';
import { translateOptions } from '../../i18n/translateOptions';
import { selectExportSource } from '../../store/selectors';
import { useProAccess } from '../subscription/useProAccess';

const YEAR_BASES = ['worked', 'paid'];

export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { requirePro } = useProAccess();
  const showToast = useToast();
  const source = useClockSelector(selectExportSource);
  const { control, handleSubmit } = useForm({ defaultValues: { year: null, yearBasis: 'worked' } });
  const { isSubmitting } = useFormState({ control });
  const { year, yearBasis } = useWatch({ control });
  const rows = listExportRows(source, { year, yearBasis });
  // The total calculates the pay of every exported day, so it is deferred until the sheet is open.
  const showsTotal = useDeferredValue(true, false);

  async function shareCsv() {
    if (!requirePro()) {
      return;
    }
    const name =
      year === null
        ? t('csvExport.allTimeFileName')
        : t('csvExport.yearFileName', { year, yearBasis });
    try {
      await sharing.shareFile({
        name,
        mimeType: 'text/csv',
        content: buildEarningsCsv(rows, source, CSV_LABELS),
      });
      onClose();
    } catch {
      showToast(t('csvExport.failed'), 'error');
    }
  }

  return (
    <Sheet title={t('csvExport.title')} subtitle={t('csvExport.subtitle')} onClose={onClose}>
      <ChipField
        control={control}
        name="year"
        label={t('csvExport.period')}
        options={[
          { value: null, label: t('csvExport.allTime') },
          ...listTaxYears(source).map((value) => ({ value, label: String(value) })),
        ]}
      />
      {year !== null && (
        <ChipField
          control={control}
          name="yearBasis"
          label={t('csvExport.yearBasis')}
          hint={t(`csvExport.yearBasisHints.${yearBasis}`, { year })}
          options={translateOptions('csvExport.yearBases', YEAR_BASES)}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="grid-outline" tone="success" />}
          title={t('csvExport.rowCount', { count: rows.length })}
          subtitle={t('csvExport.totalGross')}
          trailing={showsTotal && <RowAmount amountCents={sumExportGrossCents(rows, source)} />}
        />
      </RowGroup>
      <Button
        icon="share-outline"
        label={t('csvExport.share')}
        isDisabled={rows.length === 0 || isSubmitting}
        onPress={handleSubmit(shareCsv)}
      />
    </Sheet>
  );
}
