import isEqual from 'lodash.isequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '../../../components/overlay/ToastProvider';
import { useServices } from '../../../context/ServicesContext';
import { isUnionContract } from '../../../domain/pay/contracts';
import { appendMessageToNotes } from '../../../domain/shoots/booking';
import { planBookingUpdate } from '../../../domain/shoots/bookingUpdate';
import { getMessageRate } from '../../../domain/shoots/messageTerms';
import { isRateAllowed } from '../../../domain/shoots/payTerms';
import { normalizeText } from '../../../domain/text';
import { useSession } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { selectDays, selectPastProductions, selectRates } from '../../../store/selectors';
import { rateSchema } from '../shootForm';

// Text that is inserted into the title at once is a title if it is shorter than the first length,
// and a message if it is longer than the second. In between, its content decides.
const MIN_MESSAGE_LENGTH = 12;
const MAX_PASTED_TITLE_LENGTH = 100;

/** Loads the parser on the first paste, because building its patterns would delay the editor. */
function loadParser() {
  return require('../../../domain/shoots/bookingMessage');
}

/** Returns, for each form field, whether the message states another value than `values` has. */
function compareWithMessage(values, message) {
  const rate = getMessageRate(message);
  const differs = (stated, value) => stated !== null && !isEqual(stated, value);
  return {
    'production.title': differs(
      message.title && normalizeText(message.title),
      normalizeText(values.production.title),
    ),
    dates: message.dates.length > 0 && differs(message.dates, values.dates),
    rate: differs(rate, rateSchema.safeParse(values).data),
    callTime: differs(message.callTime, values.callTime),
    roleType: differs(message.roleType, values.roleType),
    locationLabel: differs(message.address, values.locationLabel),
    isTentative: differs(message.isTentative, values.isTentative),
    contractType:
      differs(message.isUnion, isUnionContract(values.contractType)) ||
      (rate !== null && !isRateAllowed(rate, values)),
  };
}

/** Returns the fields that a message can fill without losing input. */
function listBlankNames(values, message) {
  const isBlank = {
    'production.title': normalizeText(message.title).startsWith(
      normalizeText(values.production.title),
    ),
    dates: values.dates.length === 0,
    rate: values.rate === '',
    callTime: values.callTime === null,
    locationLabel: values.locationLabel === '' && values.coordinates === '',
  };
  return Object.keys(isBlank).filter((name) => isBlank[name]);
}

/**
 * Fills a new shoot's form from a pasted message. Values that the actor entered are kept.
 * @returns The handlers, the `message` that filled the form, whether it `isTruncated` in the notes,
 *   the `conflictingNames` of the entered fields that differ from it, and an `updateMessage` about
 *   days that are already booked.
 */
export function useMessagePaste(form, autofill) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const store = useSession((session) => session.userScope.store);
  const today = useToday();
  const showToast = useToast();
  const [filled, setFilled] = useState({ message: null, conflictingNames: [], addedText: '' });
  const { message, conflictingNames } = filled;
  const [updateMessage, setUpdateMessage] = useState(null);

  function parseMessage(text) {
    const knownTitles = selectPastProductions(store.getState()).map(
      ({ production }) => production.title,
    );
    return loadParser().parseBookingMessage(text, { today, knownTitles });
  }

  function fillForm(newMessage, replacedNames = []) {
    const blankNames = listBlankNames(form.getValues(), newMessage);
    // A pin belongs to its address, so both are replaced together.
    const names = [...blankNames, ...replacedNames].map((name) =>
      name === 'locationLabel' ? 'coordinates' : name,
    );
    autofill.fillFromMessage(newMessage, names);
    const enteredNotes = form.getValues('notes').replace(filled.addedText, '');
    const { notes, addedText } = appendMessageToNotes(enteredNotes, newMessage.text);
    form.setValue('notes', notes, { shouldDirty: true });
    const differences = compareWithMessage(form.getValues(), newMessage);
    setFilled({
      message: newMessage,
      addedText,
      isTruncated: !notes.includes(newMessage.text),
      conflictingNames: Object.keys(differences).filter(
        (name) => differences[name] && autofill.isEntered(name),
      ),
    });
    setUpdateMessage(null);
  }

  function showError(name) {
    showToast(
      t(`editor.paste.errors.${name}`, { count: loadParser().MAX_BOOKING_MESSAGE_LENGTH }),
      'error',
    );
  }

  function pasteMessage(pastedText) {
    // The server rejects NUL characters in notes.
    const text = pastedText.replaceAll('\0', '').trim();
    Keyboard.dismiss();
    if (text === '' || loadParser().isBookingMessageTooLong(text)) {
      showError(text === '' ? 'empty' : 'tooLong');
      return;
    }
    const booking = parseMessage(text);
    const newMessage = { ...booking, text };
    const state = store.getState();
    const context = { days: selectDays(state), rates: selectRates(state), today };
    if (loadParser().isEmptyBooking(booking)) {
      showError('noBooking');
    } else if (planBookingUpdate(newMessage, context)) {
      setUpdateMessage(newMessage);
    } else {
      fillForm(newMessage);
    }
  }

  /** Returns true if `text`, which was inserted into the title at once, is a message. */
  function isMessage(text) {
    if (text.length < MIN_MESSAGE_LENGTH) {
      return false;
    }
    const isTitleShaped = text.length <= MAX_PASTED_TITLE_LENGTH && !text.includes('\n');
    return !isTitleShaped || !loadParser().isEmptyBooking(parseMessage(text));
  }

  return {
    message,
    conflictingNames,
    isTruncated: filled.isTruncated,
    updateMessage,
    isMessage,
    pasteMessage,
    pasteClipboard: () => clipboard.readText().then(pasteMessage, () => showError('empty')),
    replaceConflicts: () => fillForm(message, conflictingNames),
    declineUpdate: () => fillForm(updateMessage),
    closeUpdate: () => setUpdateMessage(null),
  };
}
