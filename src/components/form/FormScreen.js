import { useFormState } from 'react-hook-form';

import { Button } from '../Button';
import { DeleteButton } from '../DeleteButton';
import { useDiscardGuard } from './useDiscardGuard';
import { goBack } from '../layout/goBack';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { useSave } from '../overlay/useSave';

// React Compiler skips a component whose default parameters are inline functions.
const confirmAlways = () => true;
const renderSaveButton = (saveButtonProps) => <Button {...saveButtonProps} />;

/**
 * A full-screen editor. It leaves after a successful save, stays open with its input after a failed
 * one, and asks before any navigation discards changes. Other props go to `ScreenHeader`.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {boolean} [props.hasOtherChanges] True for unsaved changes that `form` does not hold.
 * @param {(values: object) => unknown} [props.confirmSave] Runs before the save, and may be async.
 *   A falsy result cancels the save. Any other result is the second argument of `onSave`.
 * @param {(values: object, confirmation: unknown) => Promise<unknown>} props.onSave
 * @param {(result: unknown) => void} [props.onSaved] Leaves the screen, given `onSave`'s result.
 * @param {(values: object) => string} [props.getSuccessMessage] The text of the toast after a save.
 * @param {(saveButtonProps: object) => React.ReactNode} [props.renderFooter]
 * @param {object} [props.deleteButtonProps] Adds a `DeleteButton` that leaves the screen.
 */
export function FormScreen({
  form,
  hasOtherChanges = false,
  saveLabel,
  confirmSave = confirmAlways,
  onSave,
  onSaved = goBack,
  onInvalid,
  getSuccessMessage,
  renderFooter = renderSaveButton,
  deleteButtonProps,
  scrollRef,
  children,
  ...headerProps
}) {
  const saveChange = useSave();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { isLeaving, leaveScreen } = useDiscardGuard(isDirty || hasOtherChanges);

  async function saveValues(values) {
    const confirmation = await confirmSave(values);
    if (confirmation) {
      await saveChange(async () => {
        const result = await onSave(values, confirmation);
        leaveScreen(() => onSaved(result));
      }, getSuccessMessage?.(values));
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader isModal {...headerProps} />}
      footer={renderFooter({
        label: saveLabel,
        isDisabled: isSubmitting || isLeaving,
        onPress: form.handleSubmit(saveValues, onInvalid),
      })}
      scrollRef={scrollRef}
    >
      {children}
      {deleteButtonProps && (
        <DeleteButton onDeleted={() => leaveScreen(goBack)} {...deleteButtonProps} />
      )}
    </ScrollScreen>
  );
}
