import { AppText } from '../AppText';

export function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="onErrorContainer">
      {message}
    </AppText>
  );
}
