import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { DateTimeField } from '../../components/form/DateTimeField';
import { Field } from '../../components/form/Field';
import { EqualRow } from '../../components/layout/EqualRow';
import { useSave } from '../../components/overlay/useSave';
import { getIntervalMealId } from '../../domain/clock/mealOffer';
import { formatClockRange, formatClockTime } from '../../domain/dateFormat';
import { addClockMinutes, countClockMinutes } from '../../domain/dates';
import { MAX_MEAL_COUNT } from '../../domain/limits';
import { MEAL_BREAK_DEFAULTS } from '../../domain/recordDefaults';
import { DEFAULT_MEAL_MINUTES, getLocalTimeAtMinute } from '../../domain/times/shootTimes';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { describeTimeError } from '../times/shootTimesSchema';

/** One MealQuestion of `wrapTimes`, the result of `useWrapTimes`. */
export function MealQuestion({ shoot, question, wrapTimes }) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const { interval, offer, choice } = question;
  const [start, end] = [interval.startMinute, interval.endMinute].map((minute) =>
    formatClockTime(getLocalTimeAtMinute(shoot, minute).clockTime),
  );
  const otherMealCount = wrapTimes.listOtherMeals(question).length;
  const label =
    otherMealCount === 0
      ? t('wrap.meal.question')
      : t('wrap.meal.intervalQuestion', { start, end });
  const canAddMeal = otherMealCount < MAX_MEAL_COUNT;
  const options = [
    canAddMeal && offer && { value: 'offer', label: formatClockRange(offer.start, offer.end) },
    canAddMeal && { value: 'other', label: t('wrap.meal.other') },
    { value: 'none', label: t('wrap.meal.none') },
  ].filter(Boolean);

  function saveChoice(newChoice) {
    if (newChoice !== choice) {
      const mealBreak = newChoice === 'offer' ? offer : null;
      saveChange(() => wrapTimes.saveAnswer(question, newChoice, mealBreak));
    }
  }

  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={choice} onChange={saveChoice} />
      {choice === 'other' && (
        <OtherMealFields shoot={shoot} question={question} wrapTimes={wrapTimes} />
      )}
    </Field>
  );
}

/** Saves the meal as soon as its times are valid. The end follows the start, keeping the length. */
function OtherMealFields({ shoot, question, wrapTimes }) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const { interval, offer } = question;
  const savedMeal = shoot.mealBreaks.find(({ id }) => id === question.mealId);
  const form = useForm({
    values: { start: savedMeal?.start ?? null, end: savedMeal?.end ?? null },
  });
  const initialTime = offer?.start ?? getLocalTimeAtMinute(shoot, interval.startMinute).clockTime;

  function saveMeal() {
    const id = getIntervalMealId(shoot, interval);
    const mealBreak = { ...MEAL_BREAK_DEFAULTS, ...form.getValues(), id };
    if (mealBreak.start === null) {
      return;
    }
    form.clearErrors();
    const mealBreaks = [...wrapTimes.listOtherMeals(question), mealBreak];
    const [error] = validateShootTimes({ ...shoot, mealBreaks });
    if (error) {
      const name = error.path.at(-1) === 'end' ? 'end' : 'start';
      form.setError(name, { message: describeTimeError(error.code) });
    } else {
      saveChange(() => wrapTimes.saveAnswer(question, 'other', mealBreak));
    }
  }

  function handleStartChange(start) {
    const meal = savedMeal ?? offer;
    const mealMinutes = meal ? countClockMinutes(meal.start, meal.end) : DEFAULT_MEAL_MINUTES;
    const isEndEnteredFirst = !savedMeal && form.getFieldState('end').isDirty;
    if (!isEndEnteredFirst) {
      form.setValue('end', addClockMinutes(start, mealMinutes));
    }
    saveMeal();
  }

  return (
    <EqualRow>
      <DateTimeField
        control={form.control}
        name="start"
        mode="time"
        label={t('wrap.meal.start')}
        initialPickerValue={initialTime}
        onChange={handleStartChange}
      />
      <DateTimeField
        control={form.control}
        name="end"
        mode="time"
        label={t('wrap.meal.end')}
        initialPickerValue={offer?.end ?? initialTime}
        onChange={saveMeal}
      />
    </EqualRow>
  );
}
