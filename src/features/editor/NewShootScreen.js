import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectHistory } from './editorSelectors';
import { UpdateBookingSheet } from './paste/UpdateBookingSheet';
import { useMessagePaste } from './paste/useMessagePaste';
import { ShootEditor } from './ShootEditor';
import { createBookingSchema, getFormValues } from './shootForm';
import { useAutofill } from './useAutofill';
import { zShoot } from '../../api/schemas';
import { buildDayListHref } from '../../common/shoots/buildDayListHref';
import { goBack } from '../../components/layout/goBack';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { pickChangedFields } from '../../domain/collections';
import { RECORD_DEFAULTS } from '../../domain/recordDefaults';
import { hasFirstCallOnly, needsTimesPerDay } from '../../domain/shoots/booking';
import { buildDraftShoot } from '../../domain/shoots/buildDraftShoot';
import { useActions } from '../../hooks/useActions';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

/** `productionId` and `date` come from the route: each is ignored when missing or invalid. */
export function NewShootScreen({ productionId, date }) {
  const { t } = useTranslation();
  const { createId, getTimeZone } = useServices();
  const { bookDays } = useActions();
  const store = useSession((session) => session.userScope.store);
  const today = useToday();
  const showToast = useToast();
  const hasDate = zShoot.shape.date.safeParse(date).success;

  function buildShoot(entries, state, production) {
    const context = { today, deviceTimeZone: getTimeZone(), initialDate: hasDate ? date : null };
    return buildDraftShoot(entries, selectHistory(state, production), context);
  }

  const [bookingId] = useState(() => createId());
  const [initialProduction] = useState(() => store.getState().productions[productionId] ?? null);
  const [initialShoot] = useState(() => buildShoot({}, store.getState(), initialProduction));
  const form = useForm({
    resolver: (...parameters) => zodResolver(createBookingSchema(today))(...parameters),
    defaultValues: getFormValues(initialShoot, initialProduction),
    shouldFocusError: false,
  });
  const autofill = useAutofill(form, {
    initialShoot,
    initialProduction,
    hasInitialDate: hasDate,
    buildShoot,
  });
  const paste = useMessagePaste(form, autofill);

  function showSavedShoots(shoots) {
    const [firstShoot] = shoots;
    if (shoots.length === 1) {
      router.replace(`/shoot/${firstShoot.id}`);
    } else if (needsTimesPerDay(shoots, today)) {
      router.replace(buildDayListHref(shoots));
    } else {
      const count = shoots.length;
      showToast(t(firstShoot.isTentative ? 'editor.daysHeld' : 'editor.daysSaved', { count }));
      goBack();
    }
  }

  function saveBooking({ production, ...booking }) {
    const details = pickChangedFields(
      production,
      autofill.production ?? RECORD_DEFAULTS.productions,
    );
    return bookDays(bookingId, {
      ...booking,
      isFirstCallOnly: hasFirstCallOnly(booking, paste.message),
      production: { ...details, title: production.title },
    });
  }

  return (
    <>
      <ShootEditor
        title={t('editor.newTitle')}
        form={form}
        autofill={autofill}
        paste={paste}
        savedDay={null}
        onSave={saveBooking}
        onSaved={showSavedShoots}
      />
      {paste.updateMessage && (
        <UpdateBookingSheet
          message={paste.updateMessage}
          bookingId={bookingId}
          onDecline={paste.declineUpdate}
          onClose={paste.closeUpdate}
        />
      )}
    </>
  );
}
