import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { spacing } from '../../theme';

export function ProductionDetailFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.studio}>
          <TextField
            control={control}
            name="production.studio"
            label={t('shoots.production.studio')}
            autoCapitalize="words"
          />
        </View>
        <View style={styles.year}>
          <TextField
            control={control}
            name="production.year"
            label={t('shoots.production.year')}
            inputMode="numeric"
          />
        </View>
      </View>
      <TextField
        control={control}
        name="production.payrollCompany"
        label={t('shoots.production.payrollCompany')}
        hint={t('shoots.production.payrollCompanyHint')}
        autoCapitalize="words"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  studio: { flex: 2 },
  year: { flex: 1 },
});
