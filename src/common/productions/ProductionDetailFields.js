import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { LabeledChips } from '../../components/form/ChipField';
import { TextField } from '../../components/form/TextField';
import { groupBy } from '../../domain/collections';
import { DEFAULT_NET_DAYS, isPaidByInvoice } from '../../domain/payments/invoices';
import { normalizeText } from '../../domain/text';
import { useStore } from '../../hooks/useStore';
import { selectPastProductions } from '../../store/selectors';
import { spacing } from '../../theme';

const MAX_SUGGESTION_COUNT = 4;

/**
 * The way of paying, payer, studio and year of a form that has `productionSchema` at `production`.
 * @param {{ onChange?: (fieldName: string) => void }} props
 */
export function ProductionDetailFields({ control, payrollHint, onChange }) {
  const { t } = useTranslation();
  const { field: netDaysField } = useController({ control, name: 'production.invoiceNetDays' });
  const isInvoice = netDaysField.value !== null;

  function selectMethod(selectsInvoice) {
    netDaysField.onChange(selectsInvoice ? (netDaysField.value ?? String(DEFAULT_NET_DAYS)) : null);
    onChange?.(netDaysField.name);
  }

  return (
    <>
      <LabeledChips
        label={t('production.paidBy.label')}
        options={[
          { value: false, label: t('production.paidBy.payroll') },
          { value: true, label: t('production.paidBy.invoice') },
        ]}
        value={isInvoice}
        onChange={selectMethod}
      />
      {isInvoice && (
        <TextField
          control={control}
          name={netDaysField.name}
          label={t('production.paidBy.netDays')}
          hint={t('production.paidBy.netDaysHint')}
          onChangeText={() => onChange?.(netDaysField.name)}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <TextField
        control={control}
        name="production.payrollCompany"
        label={t(isInvoice ? 'production.paidBy.billTo' : 'editor.production.payrollCompany')}
        onChangeText={() => onChange?.('production.payrollCompany')}
        hint={
          payrollHint ??
          t(isInvoice ? 'production.paidBy.billToHint' : 'editor.production.payrollCompanyHint')
        }
        autoCapitalize="words"
      />
      <PayrollSuggestions control={control} isInvoice={isInvoice} onChange={onChange} />
      <View style={styles.row}>
        <View style={styles.studio}>
          <TextField
            control={control}
            name="production.studio"
            label={t('editor.production.studio')}
            onChangeText={() => onChange?.('production.studio')}
            autoCapitalize="words"
          />
        </View>
        <View style={styles.year}>
          <TextField
            control={control}
            name="production.year"
            label={t('editor.production.year')}
            onChangeText={() => onChange?.('production.year')}
            inputMode="numeric"
          />
        </View>
      </View>
    </>
  );
}

/** The payers that contain the typed text, of the latest productions that pay in the same way. */
function PayrollSuggestions({ control, isInvoice, onChange }) {
  const { field } = useController({ control, name: 'production.payrollCompany' });
  const query = normalizeText(field.value);
  const usedNames = useStore(selectPastProductions)
    .filter(({ production }) => isPaidByInvoice(production) === isInvoice)
    .map(({ production }) => production.payrollCompany)
    .filter(Boolean);
  const names = [...groupBy(usedNames, normalizeText)]
    .filter(([key]) => key !== query && key.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, [latestName]]) => latestName);

  function selectName(name) {
    field.onChange(name);
    onChange?.(field.name);
  }

  if (names.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip key={name} label={name} tone="primary" onPress={() => selectName(name)} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  studio: { flex: 2 },
  year: { flex: 1 },
});
