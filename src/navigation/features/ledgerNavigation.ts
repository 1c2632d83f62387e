import Wallet from 'lucide-react-native/icons/wallet';
import { CategoriesScreen } from '../../features/ledger/screens/CategoriesScreen';
import { ExpenseSearchScreen } from '../../features/ledger/screens/ExpenseSearchScreen';
import { LedgerScreen } from '../../features/ledger/screens/LedgerScreen';
import { RecurringExpensesScreen } from '../../features/ledger/screens/RecurringExpensesScreen';
import type { FeatureNavigation } from '../types';

export const ledgerNavigation: FeatureNavigation = {
  tab: { name: 'Ledger', icon: Wallet, getComponent: () => LedgerScreen },
  stackScreens: [
    { name: 'Categories', getComponent: () => CategoriesScreen },
    { name: 'ExpenseSearch', getComponent: () => ExpenseSearchScreen },
    { name: 'RecurringExpenses', getComponent: () => RecurringExpensesScreen },
  ],
};
