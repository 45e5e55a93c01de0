import { useDiscardGuard } from './useDiscardGuard';
import { useSave } from '../overlay/useSave';

/**
 * Guards an editor screen while it `hasChanges`, and leaves it through `onSaved` after a save.
 * `saveAndLeave` takes the parameters of `useSave`'s function. `isSaved` is true while the screen
 * closes, when its Save button must stay disabled.
 */
export function useEditorSave({ hasChanges, onSaved }) {
  const saveChange = useSave();
  const { isLeaving, leaveScreen } = useDiscardGuard(hasChanges);

  async function saveAndLeave(writeChange, successMessage) {
    if (await saveChange(writeChange, successMessage)) {
      leaveScreen(onSaved);
    }
  }

  return { isSaved: isLeaving, saveAndLeave };
}
