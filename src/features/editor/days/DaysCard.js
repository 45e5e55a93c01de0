import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatesField } from './DatesField';
import { PassedCallBanner } from './PassedCallBanner';
import { TimeZoneNotice } from './TimeZoneFields';
import { ShootTimeFields } from '../../../common/times/ShootTimeFields';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { hasFirstCallOnly } from '../../../domain/shoots/booking';
import { spacing } from '../../../theme';

export function DaysCard({ form, autofill, shoot, isNew, message }) {
  const { t } = useTranslation();
  const dates = useWatch({ control: form.control, name: 'dates' });
  return (
    <Card style={styles.card}>
      {/* A new key shows the week of a newly pasted message. */}
      <DatesField
        key={message?.text}
        form={form}
        autofill={autofill}
        shoot={shoot}
        allowsMultiple={isNew}
      />
      {hasFirstCallOnly({ ...shoot, dates }, message) && (
        <Caption>{t('editor.paste.firstCallOnly')}</Caption>
      )}
      <ShootTimeFields form={form} shoot={shoot} />
      {shoot.callTime !== null && <PassedCallBanner form={form} autofill={autofill} />}
      <TimeZoneNotice form={form} autofill={autofill} shoot={shoot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The top padding is reduced because the first row is a padded touch target.
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
