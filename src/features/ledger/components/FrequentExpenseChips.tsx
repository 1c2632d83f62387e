import History from 'lucide-react-native/icons/history';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { truncateWithEllipsis } from '../../../utils/truncateWithEllipsis';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { FrequentExpense } from '../types';

const MAX_VISIBLE_NOTE_LENGTH = 20;

interface FrequentExpenseChipsProps {
  frequentExpenses: readonly FrequentExpense[];
  onSelect: (frequentExpense: FrequentExpense) => void;
}

export function FrequentExpenseChips({ frequentExpenses, onSelect }: FrequentExpenseChipsProps) {
  const formatMoney = useMoneyFormatter();
  if (frequentExpenses.length === 0) return null;

  function formatLabel({ note, amountCents }: FrequentExpense): string {
    const noteText = truncateWithEllipsis(note, MAX_VISIBLE_NOTE_LENGTH);
    return amountCents === null ? noteText : `${noteText} ${formatMoney(amountCents)}`;
  }

  return (
    <ChipRow overflow="scroll">
      {frequentExpenses.map(frequentExpense => (
        <Chip
          key={frequentExpense.categoryId + frequentExpense.note}
          label={formatLabel(frequentExpense)}
          icon={History}
          variant="outlined"
          onPress={() => onSelect(frequentExpense)}
        />
      ))}
    </ChipRow>
  );
}
