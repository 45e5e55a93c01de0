import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MealAnswers } from './MealAnswers';
import { DayTimesSheet } from '../../../common/times/DayTimesSheet';
import { DEFAULT_CALL_TIME } from '../../../common/times/ShootTimeFields';
import { useTimeZoneLabel } from '../../../common/times/useTimeZoneLabel';
import { Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { InputFrame } from '../../../components/form/InputFrame';
import { PickerButton } from '../../../components/form/PickerButton';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { InverseCaption, KeyCard, KeyHeading } from '../../../components/KeyCard';
import { EqualRow } from '../../../components/layout/EqualRow';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { useSave } from '../../../components/overlay/useSave';
import { useServices } from '../../../context/ServicesContext';
import { findMealQuestion, suggestTimes } from '../../../domain/clock/catchUp';
import { formatClockTime, formatWeekdayDate } from '../../../domain/dateFormat';
import { planTimeEdit } from '../../../domain/shoots/shootEdit';
import { hasCallAndWrap } from '../../../domain/times/shootTimes';
import { useActions } from '../../../hooks/useActions';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectProductionShoots } from '../../../store/selectors';

const TIME_LABEL_KEYS = { callTime: 'times.call', wrapTime: 'times.wrap' };
const TIME_NAMES = Object.keys(TIME_LABEL_KEYS);
const NO_MEAL_ANSWERS = { mealBreaks: null, answeredMinutes: [] };

function findMissingTimeName(shoot) {
  return TIME_NAMES.find((name) => shoot[name] === null) ?? null;
}

/**
 * Asks for one Day's call, wrap and meals. Each picked time opens the picker of the next missing
 * one, and the last meal answer saves the day.
 * @param {{ opensPicker: boolean }} props Starts with the picker of the first missing time open.
 */
export function CatchUpStep({ day, dayNumber, dayCount, opensPicker, onSkip }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { confirmShootTimes } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const now = useCurrentMinute();
  const { shoot, production } = day;
  const timeZoneLabel = useTimeZoneLabel(shoot);
  const productionShoots = useStore((state) => selectProductionShoots(state, production.id));
  const [times, setTimes] = useState({});
  const [mealAnswers, setMealAnswers] = useState(NO_MEAL_ANSWERS);
  const [pickerName, setPickerName] = useState(opensPicker ? findMissingTimeName(shoot) : null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useDiscardGuard(Object.keys(times).length > 0);

  const { changes, needsConfirmation } = planTimeEdit(shoot, times);
  const mealBreaks = mealAnswers.mealBreaks ?? shoot.mealBreaks;
  const draftShoot = { ...shoot, ...changes, mealBreaks, isWrapPlanned: false };
  const draft = { shoot: draftShoot, answeredMinutes: mealAnswers.answeredMinutes };
  const isComplete = hasCallAndWrap(draftShoot);
  const canSave = isComplete && !needsConfirmation;
  const findQuestion = (otherDraft) => findMealQuestion(otherDraft, productionShoots, now);
  const question = canSave ? findQuestion(draft) : null;
  const missingTimeName = findMissingTimeName(draftShoot);
  const promptName = pickerName ?? missingTimeName ?? 'confirm';

  function pickTime(clockTime) {
    setTimes({ ...times, [pickerName]: clockTime });
    setMealAnswers(NO_MEAL_ANSWERS);
    setPickerName(findMissingTimeName({ ...draftShoot, [pickerName]: clockTime }));
  }

  function applyAnswer(answeredDraft) {
    const meals = { mealBreaks: answeredDraft.shoot.mealBreaks };
    return findQuestion(answeredDraft)
      ? setMealAnswers({ ...meals, answeredMinutes: answeredDraft.answeredMinutes })
      : saveChange(() => confirmShootTimes(shoot.id, { ...changes, ...meals }));
  }

  const footer = (
    <EqualRow>
      <Button variant="secondary" label={t('shoots.catchUp.skip')} onPress={onSkip} />
      {missingTimeName && (
        <Button
          label={t(`shoots.catchUp.pick.${missingTimeName}`)}
          onPress={() => setPickerName(missingTimeName)}
        />
      )}
      {canSave && !question && (
        <Button label={t('shoots.catchUp.save')} onPress={() => applyAnswer(draft)} />
      )}
      {isComplete && needsConfirmation && (
        <Button label={t('shoots.catchUp.check')} onPress={() => setIsSheetOpen(true)} />
      )}
    </EqualRow>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('shoots.catchUp.title')} />} footer={footer}>
      <KeyCard>
        <SpreadRow>
          <Badge tone="solid" label={formatWeekdayDate(shoot.date, today)} />
          <InverseCaption>
            {dayCount > 1 && t('shoots.call.dayNumber', { dayNumber, dayCount })}
          </InverseCaption>
        </SpreadRow>
        <KeyHeading
          title={t(`shoots.catchUp.prompts.${promptName}`)}
          caption={joinDetails([production.title, shoot.locationLabel, timeZoneLabel])}
        />
      </KeyCard>
      <Card>
        <EqualRow>
          {TIME_NAMES.map((name) => (
            <TimeButton
              key={name}
              label={t(TIME_LABEL_KEYS[name])}
              clockTime={draftShoot[name]}
              isFocused={pickerName === name}
              onPress={() => setPickerName(name)}
            />
          ))}
        </EqualRow>
        {shoot.isWrapPlanned && !times.wrapTime && (
          <Caption>{t('shoots.catchUp.plannedWrap')}</Caption>
        )}
        {changes.wrapsNextDay && <Caption>{t('shoots.catchUp.nextDay')}</Caption>}
      </Card>
      {question && (
        <MealAnswers
          day={day}
          question={question}
          isLastAnswer={(answeredDraft) => findQuestion(answeredDraft) === null}
          onAnswer={applyAnswer}
          onOtherTimes={() => setIsSheetOpen(true)}
        />
      )}
      {pickerName && (
        <DateTimePicker
          key={pickerName}
          mode="time"
          label={t(TIME_LABEL_KEYS[pickerName])}
          value={suggestTimes(draftShoot, productionShoots, DEFAULT_CALL_TIME)[pickerName]}
          onConfirm={pickTime}
          onDismiss={() => setPickerName(null)}
        />
      )}
      {isSheetOpen && (
        <DayTimesSheet
          shoot={shoot}
          draftTimes={{ ...changes, mealBreaks }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}

function TimeButton({ label, clockTime, isFocused, onPress }) {
  return (
    <Field label={label}>
      <InputFrame isFocused={isFocused}>
        <PickerButton
          label={label}
          valueText={clockTime && formatClockTime(clockTime)}
          onPress={onPress}
        />
      </InputFrame>
    </Field>
  );
}
