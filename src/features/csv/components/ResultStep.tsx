import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { useServices } from '../../../hooks/useServices';
import { toLocalMonth } from '../../../utils/dates';
import { ILLUSTRATION_ICONS } from '../../ledger/components/categoryIcons';
import { useLedgerView } from '../../ledger/hooks/useLedgerView';
import { formatExpenseCount } from '../../ledger/utils/spendingFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useUndoImport } from '../hooks/useUndoImport';
import type { ImportPlan } from '../types';
import { ImportPage } from './ImportPage';

export function ResultStep({ plan, onUndone }: { plan: ImportPlan; onUndone: () => void }) {
  const navigation = useNavigation();
  const { region } = useServices();
  const { showMonth } = useLedgerView();
  const formatMoney = useMoneyFormatter();
  const { confirmUndo, isUndoing } = useUndoImport(plan.expenses.length, onUndone);

  /** Shows the latest imported month, because the current month may have no expenses. */
  function openLedger() {
    if (plan.dateRange) showMonth(toLocalMonth(plan.dateRange.endDate));
    navigation.navigate('Tabs', { screen: 'Ledger' }, { pop: true });
  }

  return (
    <ImportPage
      footer={
        <>
          <Button label="Open Ledger" onPress={openLedger} />
          <Button
            label="Undo import"
            variant="text"
            size="small"
            isBusy={isUndoing}
            onPress={confirmUndo}
          />
        </>
      }
    >
      <EmptyState
        icon={Check}
        smallIcons={ILLUSTRATION_ICONS}
        title={`${formatExpenseCount(plan.expenses.length, region)} imported`}
        message={`${formatMoney(plan.totalCents)} is now in your ledger. You can come back here to undo it until your next import.`}
      />
    </ImportPage>
  );
}
