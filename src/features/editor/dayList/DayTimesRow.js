import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayReviewItems } from '../../../common/review/ReviewItems';
import { DEFAULT_CALL_TIME } from '../../../common/times/ShootTimeFields';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { EqualRow } from '../../../components/layout/EqualRow';
import { ListRow } from '../../../components/ListRow';
import { useSave } from '../../../components/overlay/useSave';
import { RowAmount } from '../../../components/RowAmount';
import { formatClockRange, formatHours, formatWeekdayDate } from '../../../domain/dateFormat';
import { addClockMinutes } from '../../../domain/dates';
import { getDayPay } from '../../../domain/pay/dayPay';
import { BASE_DAY_MINUTES } from '../../../domain/pay/dayRate';
import { planTimeEdit } from '../../../domain/shoots/shootEdit';
import { useActions } from '../../../hooks/useActions';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { spacing } from '../../../theme';

// Suggestions that apply to every day of a booking. Rows hide them to avoid repetition.
const BOOKING_RULE_IDS = ['below_scale', 'short_week'];

function describeTimes({ mealBreaks, wrapsNextDay }, { workedMinutes }) {
  if (workedMinutes === 0) {
    return i18n.t('editor.dayList.needsTimes');
  }
  const meals = mealBreaks
    .filter(({ end }) => end !== null)
    .map(({ start, end }) => formatClockRange(start, end));
  return joinDetails([
    i18n.t('editor.dayList.hours', { hours: formatHours(workedMinutes) }),
    wrapsNextDay && i18n.t('editor.dayList.nextDay'),
    meals.length === 0
      ? i18n.t('editor.dayList.noMeals')
      : i18n.t('editor.dayList.meals', { count: meals.length, times: meals.join(', ') }),
  ]);
}

/** Saves a changed call or wrap immediately. Passes an invalid or ambiguous one to `onOpenSheet`. */
export function DayTimesRow({ day, hasTitle, onOpenSheet }) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const { shoot } = day;
  const pay = getDayPay(day);
  const savedTimes = { callTime: shoot.callTime, wrapTime: shoot.wrapTime };
  const form = useForm({ values: savedTimes });
  const date = formatWeekdayDate(shoot.date, today);

  async function changeTime(time) {
    const { changes, needsConfirmation } = planTimeEdit(shoot, time);
    if (needsConfirmation) {
      form.reset(savedTimes);
      onOpenSheet({ shoot, draftTimes: changes });
    } else if (!(await saveChange(() => updateShoot(shoot.id, changes)))) {
      form.reset(savedTimes);
    }
  }

  return (
    <View role="group" aria-label={date} style={styles.row}>
      <ListRow
        title={joinDetails([date, hasTitle && day.production.title])}
        subtitle={describeTimes(shoot, pay)}
        trailing={<RowAmount amountCents={pay.grossCents} />}
        hasChevron
        onPress={() => onOpenSheet({ shoot, draftTimes: {} })}
      />
      <View style={styles.fields}>
        <EqualRow>
          <DateTimeField
            control={form.control}
            name="callTime"
            mode="time"
            label={t('times.call')}
            initialPickerValue={DEFAULT_CALL_TIME}
            onChange={(callTime) => changeTime({ callTime })}
          />
          <DateTimeField
            control={form.control}
            name="wrapTime"
            mode="time"
            label={t('times.wrap')}
            initialPickerValue={addClockMinutes(
              shoot.callTime ?? DEFAULT_CALL_TIME,
              BASE_DAY_MINUTES,
            )}
            onChange={(wrapTime) => changeTime({ wrapTime })}
          />
        </EqualRow>
        <DayReviewItems day={day} hiddenRuleIds={BOOKING_RULE_IDS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.lg },
  fields: { gap: spacing.md },
});
