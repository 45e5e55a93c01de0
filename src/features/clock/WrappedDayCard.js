import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FinishDayButton } from './FinishDayButton';
import { TodayBadge } from './TodayBadge';
import { describePayTotal } from '../../common/pay/describePayTotal';
import { useUndoWrap } from '../../common/times/useClockTransition';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { formatClockTime } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { getDayPay } from '../../domain/pay/dayPay';
import { sizes, spacing } from '../../theme';

/** Home's small card for a day that wrapped today. */
export function WrappedDayCard({ day }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t('payClock.label')} style={styles.card}>
      <WrapHeader day={day} />
      <ListRow
        title={day.production.title}
        subtitle={describePayTotal(day)}
        trailing={<AppText variant="amount">{formatMoney(getDayPay(day).grossCents)}</AppText>}
        hasChevron
        onPress={() => router.navigate(`/shoot/${day.shoot.id}`)}
      />
      <FinishDayButton day={day} style={styles.finishButton} />
    </Card>
  );
}

function WrapHeader({ day }) {
  const { t } = useTranslation();
  const { isStacked } = useBreakpoints();
  const undoWrap = useUndoWrap(day);
  return (
    <SpreadRow style={[styles.header, isStacked && styles.stackedHeader]}>
      <TodayBadge shoot={day.shoot} />
      {undoWrap ? (
        <TextButton
          icon="arrow-undo-outline"
          label={t('payClock.actions.undoWrap')}
          onPress={undoWrap}
        />
      ) : (
        <Caption>{t('payClock.wrapTime', { time: formatClockTime(day.shoot.wrapTime) })}</Caption>
      )}
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
  finishButton: { marginBottom: spacing.md },
  stackedHeader: { paddingTop: spacing.md },
});
