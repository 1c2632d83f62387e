import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ItemAttributes } from '../types';

/** Binds a field that needs no typing. A choice closes the keyboard, which covers later fields. */
export function useChoiceField<Name extends keyof ItemAttributes>(
  control: Control<ItemAttributes>,
  name: Name,
) {
  return useController({ control, name, rules: { onChange: () => Keyboard.dismiss() } }).field;
}
