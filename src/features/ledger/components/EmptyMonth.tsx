import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { StateMessage } from '../../../components/states/StateMessage';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { ILLUSTRATION_ICONS } from './categoryIcons';

const TITLE = 'No expenses this month';

interface EmptyMonthProps {
  offersImport: boolean;
  onAddExpense: () => void;
}

export function EmptyMonth({ offersImport, onAddExpense }: EmptyMonthProps) {
  const navigation = useNavigation();
  const { isShort } = useResponsiveLayout();
  const buttons = (
    <>
      <Button
        label="Add expense"
        icon={Plus}
        size={isShort ? 'small' : 'regular'}
        onPress={onAddExpense}
      />
      {offersImport && (
        <Button
          label="Import from a CSV file"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('CsvImport')}
        />
      )}
    </>
  );

  // On a short screen, the illustration would push the buttons under the tab bar.
  if (isShort)
    return (
      <StateMessage title={TITLE} message="Your charts will fill in as you go." illustration={null}>
        {buttons}
      </StateMessage>
    );
  return (
    <EmptyState
      title={TITLE}
      message="Add what you spend and your charts will fill in as you go."
      icon={ReceiptText}
      smallIcons={ILLUSTRATION_ICONS}
    >
      {buttons}
    </EmptyState>
  );
}
