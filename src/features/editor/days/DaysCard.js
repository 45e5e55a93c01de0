import { StyleSheet } from 'react-native';

import { DatesField } from './DatesField';
import { TimeZoneNotice } from './TimeZoneFields';
import { ShootTimeFields } from '../../../common/times/ShootTimeFields';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';

export function DaysCard({ form, autofill, shoot, isNew }) {
  return (
    <Card style={styles.card}>
      <DatesField form={form} autofill={autofill} shoot={shoot} allowsMultiple={isNew} />
      <ShootTimeFields form={form} shoot={shoot} />
      <TimeZoneNotice form={form} autofill={autofill} shoot={shoot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The top padding is reduced because the first row is a padded touch target.
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
