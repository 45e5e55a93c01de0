import { Button } from '../../components/Button';
import { useSave } from '../../components/overlay/useSave';

/** A sheet's secondary button: it changes the draft and closes the sheet. */
export function DraftActionButton({ variant = 'secondary', label, onAction, onClose }) {
  const saveChange = useSave();

  async function runAction() {
    if (await saveChange(onAction)) {
      onClose();
    }
  }

  return <Button variant={variant} label={label} onPress={runAction} />;
}
