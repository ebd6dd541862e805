import type { ReactElement } from 'react';
import { useAnnouncement } from '../states/useAnnouncement';
import { Text } from '../typography/Text';

export function FieldError({
  id,
  message,
}: {
  id?: string;
  message?: string;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text
      id={id}
      role="alert"
      aria-live="assertive"
      variant="small"
      color="danger">
      {message}
    </Text>
  );
}
