import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { OrbitIllustration } from '../../../components/states/OrbitIllustration';
import { StateMessage } from '../../../components/states/StateMessage';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useEmptyMonthLayout } from '../hooks/useEmptyMonthLayout';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { ILLUSTRATION_ICONS } from './categoryIcons';

const TITLE = 'No expenses this month';

interface EmptyMonthProps {
  overview: LedgerOverview;
  onAddExpense: () => void;
}

export function EmptyMonth({ overview, onAddExpense }: EmptyMonthProps) {
  const navigation = useNavigation();
  const { isStacked, illustrationSize } = useEmptyMonthLayout(overview);

  const illustration = (
    <OrbitIllustration icon={ReceiptText} smallIcons={ILLUSTRATION_ICONS} size={illustrationSize} />
  );
  const addButton = (
    <Button
      label="Add expense"
      icon={Plus}
      size={isStacked ? 'regular' : 'small'}
      onPress={onAddExpense}
    />
  );
  const importButton = !overview.hasEverHadExpense && (
    <Button
      label="Import from a CSV file"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('CsvImport')}
    />
  );

  return isStacked ? (
    <StateMessage
      illustration={illustration}
      title={TITLE}
      message="Add what you spend and your charts will fill in as you go."
    >
      {addButton}
      {importButton}
    </StateMessage>
  ) : (
    <View style={styles.container}>
      <View style={styles.row}>
        {illustration}
        <View style={styles.column}>
          <View style={styles.texts}>
            <ThemedText role="heading" weight="semibold">
              {TITLE}
            </ThemedText>
            <ThemedText variant="secondary" color="secondaryText">
              Your charts fill in as you go.
            </ThemedText>
          </View>
          {addButton}
        </View>
      </View>
      {importButton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xl, paddingTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
  },
  column: { flexShrink: 1, gap: SPACING.md },
  texts: { gap: SPACING.xxs },
});
