import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useRetainedRecords } from '../../context/ScreenStoreContext';
import { Sheet } from '../overlay/Sheet';
import { useSave } from '../overlay/useSave';

/**
 * A short form in a sheet. It closes after a successful save, stays open with its input after a
 * failed one, and asks before discarding changes.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => Promise<unknown>} props.onSave Receives the schema's output.
 * @param {React.ReactNode} [props.secondaryAction] Shown under Save, such as a delete button.
 */
export function FormSheet({
  title,
  subtitle,
  form,
  saveLabel,
  secondaryAction,
  onSave,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useRetainedRecords();

  async function saveValues(values) {
    if (await saveChange(() => onSave(values))) {
      onClose();
    }
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={title} subtitle={subtitle} isDraggable={!isDirty} onClose={requestClose}>
      {children}
      <Button
        label={saveLabel ?? t('common.save')}
        isDisabled={isSubmitting}
        onPress={form.handleSubmit(saveValues)}
      />
      {secondaryAction}
    </Sheet>
  );
}
