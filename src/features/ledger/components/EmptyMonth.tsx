import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { ILLUSTRATION_ICONS } from './categoryIcons';

interface EmptyMonthProps {
  offersImport: boolean;
  onAddExpense: () => void;
}

export function EmptyMonth({ offersImport, onAddExpense }: EmptyMonthProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ReceiptText}
      smallIcons={ILLUSTRATION_ICONS}
      title="No expenses this month"
      message="Add what you spend and your charts will fill in as you go."
    >
      <Button label="Add expense" icon={Plus} onPress={onAddExpense} />
      {offersImport && (
        <Button
          label="Import from a CSV file"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('CsvImport')}
        />
      )}
    </EmptyState>
  );
}
