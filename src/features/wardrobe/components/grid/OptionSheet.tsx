import { ChoiceList } from '../../../../components/lists/ChoiceList';
import { Sheet } from '../../../../components/overlays/Sheet';
import type { Choice } from '../../../../types/choice';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also follows `onChange`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceList
        label={title}
        choices={options}
        selectedValue={value}
        onSelect={selectedValue => {
          onChange(selectedValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
