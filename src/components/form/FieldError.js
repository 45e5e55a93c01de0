import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="onErrorContainer">
      {message}
    </AppText>
  );
}
