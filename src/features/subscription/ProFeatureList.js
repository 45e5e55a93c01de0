import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';

const FEATURES = ['planning', 'zoneMap', 'spreadsheets', 'calendar'];

export function ProFeatureList() {
  const { t } = useTranslation();
  const { credits } = useServices();
  const features = credits ? [...FEATURES, 'credits'] : FEATURES;
  return (
    <View style={styles.list}>
      {features.map((feature) => (
        <View key={feature} style={styles.row}>
          <Icon name="checkmark-circle" color="primary" />
          <AppText style={styles.label}>{t(`subscription.features.${feature}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
