import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MealQuestion } from './MealQuestion';
import { NextCallRow } from './NextCallRow';
import { useWrapTimes } from './useWrapTimes';
import { VoucherRow } from './VoucherRow';
import { WrapTotal } from './WrapTotal';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetProvider, useOpenSheet } from '../../components/overlay/SheetProvider';
import { useSave } from '../../components/overlay/useSave';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { listNextCallDates } from '../../domain/clock/nextCall';
import { formatClockTime, formatWeekdayDate } from '../../domain/dateFormat';
import { planTimeEdit } from '../../domain/shoots/shootEdit';
import { hasActualWrap, hasWrapPassed } from '../../domain/times/plannedTimes';
import { hasCallAndWrap } from '../../domain/times/shootTimes';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectDay, selectProductionShoots } from '../../store/selectors';
import { AddAdjustmentSheet } from '../payItems/AddAdjustmentSheet';
import { LongMealBanner } from '../times/LongMealBanner';
import { TimesSheet } from '../times/TimesSheet';
import { useUndoWrap } from '../times/useClockTransition';
import { useTimeZoneLabel } from '../times/useTimeZoneLabel';

/**
 * Finishes a wrapped day. Each entry is saved when it is made, so closing the sheet or the app loses
 * nothing. It closes itself when the wrap is undone or the shoot is deleted, on any device.
 */
export function WrapSheet({ shootId, onClose }) {
  const day = useStore((state) => selectDay(state, shootId));
  const isWrapped = day !== null && hasCallAndWrap(day.shoot) && hasActualWrap(day.shoot);

  useEffect(() => {
    if (!isWrapped) {
      onClose();
    }
  }, [isWrapped, onClose]);

  // A provider of its own opens further sheets above this one instead of replacing it.
  return (
    isWrapped && (
      <SheetProvider>
        <WrappedDaySheet day={day} onClose={onClose} />
      </SheetProvider>
    )
  );
}

function WrappedDaySheet({ day, onClose }) {
  const { t } = useTranslation();
  const { savePaycheck } = useActions();
  const saveChange = useSave();
  const openSheet = useOpenSheet();
  const today = useToday();
  const { shoot, production } = day;
  const productionShoots = useStore((state) => selectProductionShoots(state, production.id));
  const wrapTimes = useWrapTimes(day, productionShoots);
  const undoWrap = useUndoWrap(day);
  const zoneLabel = useTimeZoneLabel(shoot);
  const [initialShootIds] = useState(() => productionShoots.map(({ id }) => id));
  const subtitle = joinDetails([
    production.title,
    shoot.date !== today && formatWeekdayDate(shoot.date, today),
    t('wrap.call', { time: formatClockTime(shoot.callTime) }),
    zoneLabel,
  ]);

  function editTimes(draftTimes) {
    openSheet(TimesSheet, {
      shoot: { ...shoot, ...draftTimes },
      isWrapRequired: true,
      onSave: (changes) => wrapTimes.saveTimes({ ...draftTimes, ...changes }),
    });
  }

  async function saveDay() {
    if (await saveChange(() => savePaycheck(shoot.id), t('wrap.saved'))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('wrap.title')}
      subtitle={subtitle}
      footer={<Button label={t('wrap.save')} onPress={saveDay} />}
      onClose={onClose}
    >
      <WrapTimeField shoot={shoot} onSave={wrapTimes.saveTimes} onEditTimes={editTimes} />
      <LongMealBanner day={day} onEdit={() => editTimes({})} />
      {wrapTimes.questions.map((question) => (
        <MealQuestion
          key={question.interval.startMinute}
          shoot={shoot}
          question={question}
          wrapTimes={wrapTimes}
        />
      ))}
      <WrapTotal day={day} onAddBump={() => openSheet(AddAdjustmentSheet, { shootId: shoot.id })} />
      <RowGroup>
        <VoucherRow shootId={shoot.id} openSheet={openSheet} />
        {listNextCallDates(shoot, productionShoots, today).map((date) => (
          <NextCallRow
            key={date}
            shoot={shoot}
            date={date}
            productionShoots={productionShoots}
            initialShootIds={initialShootIds}
            openSheet={openSheet}
          />
        ))}
      </RowGroup>
      {undoWrap && (
        <TextButton
          color="onSurfaceVariant"
          label={t('payClock.actions.undoWrap')}
          onPress={undoWrap}
        />
      )}
    </Sheet>
  );
}

/** Saves a changed wrap at once. Passes one that is ambiguous or contradicts a meal to `onEditTimes`. */
function WrapTimeField({ shoot, onSave, onEditTimes }) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const savedValues = { wrapTime: shoot.wrapTime };
  const form = useForm({ values: savedValues });

  function changeWrap(wrapTime) {
    const { changes, needsConfirmation } = planTimeEdit(shoot, { wrapTime });
    form.reset(savedValues);
    if (!hasWrapPassed({ ...shoot, ...changes }, Date.now())) {
      form.setError('wrapTime', { message: t('wrap.inFuture') });
    } else if (needsConfirmation) {
      onEditTimes(changes);
    } else {
      saveChange(() => onSave(changes));
    }
  }

  return (
    <DateTimeField
      control={form.control}
      name="wrapTime"
      mode="time"
      label={t('times.wrap')}
      onChange={changeWrap}
    />
  );
}
