import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTheme } from '../../../hooks/useTheme';
import type { ExpenseFormControl } from '../hooks/useExpenseForm';
import { RepeatDialog } from './RepeatDialog';

/** An icon-sized field, so that the entry form stays as short as it is without it. */
export function RepeatField({ control }: { control: ExpenseFormControl }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'frequency' });
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Touchable
        label={`Repeat: ${field.value ?? 'never'}`}
        onPress={() => setIsDialogOpen(true)}
        style={[styles.field, field.value && styles.activeField]}
      >
        <Repeat size={18} color={field.value ? colors.action : colors.text} />
      </Touchable>
      {isDialogOpen && (
        <RepeatDialog
          frequency={field.value}
          onChange={field.onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.fill,
  },
  activeField: { borderWidth: 1, borderColor: colors.action, backgroundColor: colors.actionTint },
}));
