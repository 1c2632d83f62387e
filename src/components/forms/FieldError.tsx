import { useEffect } from 'react';
import { announceAlert } from '../announceAlert';
import { ThemedText } from '../ThemedText';

interface FieldErrorProps {
  message: string | undefined;
  align?: 'left' | 'center';
}

export function FieldError({ message, align }: FieldErrorProps) {
  useEffect(() => {
    if (message) announceAlert(message);
  }, [message]);

  if (!message) return null;
  return (
    <ThemedText role="alert" variant="secondary" weight="medium" color="danger" align={align}>
      {message}
    </ThemedText>
  );
}
