import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';
import { Button } from '../../../components/Button';

type MarkWornButtonProps = Pick<ComponentProps<typeof Button>, 'onPress' | 'size' | 'variant'> & {
  isWornToday: boolean;
};

/** It stays enabled once worn: a second press counts nothing, and offers Undo again. */
export function MarkWornButton({ isWornToday, ...buttonProps }: MarkWornButtonProps) {
  return isWornToday ? (
    <Button {...buttonProps} label="Worn today" icon={CircleCheck} variant="neutral" />
  ) : (
    <Button {...buttonProps} label="Mark worn" icon={Check} />
  );
}
