import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { useServices } from '../../../hooks/useServices';
import { formatMoney } from '../../../utils/money';
import { preventLineBreaks } from '../../../utils/text';
import { useSettings } from '../../preferences/hooks/useSettings';
import { useUpdateSettings } from '../../preferences/hooks/useUpdateSettings';
import { currencySchema } from '../../preferences/utils/settingsSchemas';

const COMMON_SYMBOLS = ['$', '€', '£', '¥', '₹', '₩', 'kr', 'zł', 'R$', 'CHF'];
const EXAMPLE_AMOUNT_CENTS = 128_450;

const currencyFormSchema = z.object({ currency: currencySchema });

export function CurrencySheet({ onClose }: { onClose: () => void }) {
  const { region } = useServices();
  const { currency } = useSettings();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(currencyFormSchema),
    defaultValues: { currency },
  });
  const { field } = useController({ control, name: 'currency' });
  const { runMutation: updateSettings } = useUpdateSettings({
    successMessage: 'Currency symbol saved',
    onSuccess: onClose,
  });
  const exampleSymbol = preventLineBreaks(currencySchema.safeParse(field.value).data ?? currency);

  return (
    <Sheet
      title="Currency symbol"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={handleSubmit(updateSettings)} />}
    >
      <FormTextField
        control={control}
        name="currency"
        label="Symbol"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      <ChipRow overflow="scroll">
        {COMMON_SYMBOLS.map(symbol => (
          <Chip
            key={symbol}
            role="radio"
            label={symbol}
            isSelected={symbol === field.value}
            onPress={() => field.onChange(symbol)}
          />
        ))}
      </ChipRow>
      <ThemedText variant="secondary" color="secondaryText">
        Amounts will look like {formatMoney(EXAMPLE_AMOUNT_CENTS, exampleSymbol, region)}. Only the
        symbol changes: nothing is converted.
      </ThemedText>
    </Sheet>
  );
}
