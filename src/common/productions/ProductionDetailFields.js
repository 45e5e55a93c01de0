import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/form/TextField';
import { spacing } from '../../theme';

/**
 * The payroll company, studio and year of a form that has `productionSchema` at `production`.
 * @param {{ onChange?: (fieldName: string) => void }} props
 */
export function ProductionDetailFields({ control, payrollHint, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="production.payrollCompany"
        label={t('editor.production.payrollCompany')}
        onChangeText={() => onChange?.('production.payrollCompany')}
        hint={payrollHint ?? t('editor.production.payrollCompanyHint')}
        autoCapitalize="words"
      />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  studio: { flex: 2 },
  year: { flex: 1 },
});
