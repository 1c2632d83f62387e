import { ThemedText } from '../../../components/ThemedText';

/** Explains what saving the form will do. */
export function FormHint({ text }: { text: string }) {
  return (
    <ThemedText variant="secondary" color="secondaryText" align="center">
      {text}
    </ThemedText>
  );
}
