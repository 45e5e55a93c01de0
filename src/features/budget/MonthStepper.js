import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { formatMonthAndYear } from '../../domain/dateFormat';
import { addMonths } from '../../domain/dates';
import { radius, spacing } from '../../theme';

export function MonthStepper({ month, onChange }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.row}>
      <IconButton
        tone="primary"
        icon="chevron-back"
        label={t('common.previousMonth')}
        isRepeatable
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        style={styles.month}
      >
        {formatMonthAndYear(month)}
      </AppText>
      <IconButton
        tone="primary"
        icon="chevron-forward"
        label={t('common.nextMonth')}
        isRepeatable
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.full,
  },
  month: { flex: 1 },
});
