import { Button } from '../../../components/Button';

/** A sheet's secondary button: it changes the draft and closes the sheet. */
export function DraftActionButton({ variant = 'secondary', label, onAction, onClose }) {
  function runAction() {
    onAction();
    onClose();
  }

  return <Button variant={variant} label={label} onPress={runAction} />;
}
