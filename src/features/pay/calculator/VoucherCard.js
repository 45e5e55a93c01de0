import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listVoucherFigures, listVoucherNotes } from './describeVoucher';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { EditButton } from '../../../components/EditButton';
import { FigureGrid } from '../../../components/FigureGrid';
import { hasFixedPay } from '../../../domain/pay/contracts';
import { spacing } from '../../../theme';

/** Shows the times, hours and penalty count to compare with a voucher. It ignores line overrides. */
export function VoucherCard({ day, onEdit }) {
  const { t } = useTranslation();
  const { shoot } = day;
  const canEnterTimes = Boolean(onEdit) && !hasFixedPay(shoot);
  if (shoot.isCanceled || (shoot.callTime === null && !canEnterTimes)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {t('pay.voucher.title')}
          </AppText>
          <Caption>{listVoucherNotes(shoot).join('\n')}</Caption>
        </View>
        {onEdit && <EditButton aria-label={t('payClock.times.edit')} onPress={onEdit} />}
      </View>
      <Divider />
      <FigureGrid figures={listVoucherFigures(day)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
});
