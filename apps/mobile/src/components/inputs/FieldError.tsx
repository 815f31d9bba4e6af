import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="error">
      {message}
    </Text>
  );
}
