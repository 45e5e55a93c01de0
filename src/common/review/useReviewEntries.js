import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import { useSave } from '../../components/overlay/useSave';
import { useActions } from '../../hooks/useActions';
import { useToday } from '../../hooks/useToday';

/**
 * @typedef {object} ReviewEntry An open ReviewItem, or one that was answered on this screen.
 * @property {object} item
 * @property {string} [answerLabel] The button that answered it.
 * @property {object[]} [changes] The RecordChanges of the answer.
 * @property {number} [index] Its position in the list when it was answered.
 */

function mergeEntries(items, answeredEntries) {
  const entries = items.map((item) => ({ item }));
  answeredEntries
    .filter((entry) => !items.some(({ id }) => id === entry.item.id))
    .sort((first, second) => first.index - second.index)
    .forEach((entry) => entries.splice(entry.index, 0, entry));
  return entries;
}

/**
 * Returns the ReviewEntries of the open `items`, and the handlers that `ReviewEntryContent` takes.
 * An answered item keeps its position, with Undo, until the caller unmounts.
 */
export function useReviewEntries(items) {
  const { t } = useTranslation();
  const { answerReviewItem, undoReviewAnswer } = useActions();
  const saveChange = useSave();
  const showToast = useToast();
  const openSheet = useOpenSheet();
  const today = useToday();
  const [answeredEntries, setAnsweredEntries] = useState([]);
  const entries = mergeEntries(items, answeredEntries);

  function replaceEntry(item, newEntries) {
    setAnsweredEntries((previousEntries) => [
      ...previousEntries.filter((entry) => entry.item.id !== item.id),
      ...newEntries,
    ]);
  }

  function onAnswer(item, answerLabel, fixIndex) {
    const index = entries.findIndex((entry) => entry.item.id === item.id);
    return saveChange(async () => {
      const changes = await answerReviewItem(item, { today, fixIndex });
      if (changes) {
        replaceEntry(item, [{ item, answerLabel, changes, index }]);
      }
    });
  }

  function onUndo({ item, changes }) {
    return saveChange(async () => {
      if (!(await undoReviewAnswer(changes))) {
        showToast(t('review.undoRefused'), 'error');
      }
      replaceEntry(item, []);
    });
  }

  function onOpenLink({ href, Sheet, sheetProps }) {
    if (Sheet) {
      openSheet(Sheet, sheetProps);
    } else {
      router.navigate(href);
    }
  }

  return { entries, handlers: { onAnswer, onUndo, onOpenLink } };
}
