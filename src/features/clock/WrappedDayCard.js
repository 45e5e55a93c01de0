import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TodayBadge } from './TodayBadge';
import { describePayTotal } from '../../common/pay/describePayTotal';
import { useUndoWrap } from '../../common/times/useClockTransition';
import { WrapSheet } from '../../common/wrap/WrapSheet';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { ListRow } from '../../components/ListRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { TextButton } from '../../components/TextButton';
import { formatClockTime } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { getDayPay } from '../../domain/pay/dayPay';
import { hasOpenMealQuestion } from '../../domain/pay/mealQuestion';
import { isPaidDay } from '../../domain/payments/checkStatus';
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
      <FinishDayButton day={day} />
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

/** Reopens the wrap sheet of a wrapped Day that is not saved yet or has an open meal question. */
function FinishDayButton({ day }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const hasQuestion = hasOpenMealQuestion(day.shoot);
  if (!hasQuestion && (day.paycheck !== null || isPaidDay(day))) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      label={hasQuestion ? t('wrap.meal.question') : t('wrap.finish')}
      onPress={() => openSheet(WrapSheet, { shootId: day.shoot.id })}
      style={styles.finishButton}
    />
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
