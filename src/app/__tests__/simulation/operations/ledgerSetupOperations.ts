import { saveBudget } from '../../../../features/ledger/service/budgetOperations';
import {
  removeCategory,
  saveCategory,
} from '../../../../features/ledger/service/categoryOperations';
import { getMonth, getToday } from '../model/calendar';
import { DEFAULT_CATEGORY_NAMES, listActiveCategoryNames } from '../model/ledgerModel';
import type { OperationKinds } from '../types';
import { pickActiveCategory } from './randomInputs';

const CATEGORY_NAMES = [...DEFAULT_CATEGORY_NAMES, 'Café', '旅行', "Pets' 100%"];

export const LEDGER_SETUP_OPERATIONS: OperationKinds = {
  addCategory: {
    weight: 20,
    createOperation({ model, random, services }) {
      const { categories } = model.data.ledger;
      const name = random.pickElement(CATEGORY_NAMES);
      if (categories[name] === 'active') return null;
      return {
        runInApp: () => saveCategory(services, { name, color: '#336699', icon: 'house' }),
        updateModel() {
          categories[name] = 'active';
        },
      };
    },
  },

  deleteCategory: {
    weight: 10,
    async createOperation(simulation) {
      const { ledger } = simulation.model.data;
      if (listActiveCategoryNames(ledger).length === 1) return null;
      const category = await pickActiveCategory(simulation);
      const isInUse = [...ledger.expenses, ...ledger.recurringExpenses].some(
        expense => expense.categoryName === category.name,
      );
      return {
        runInApp: () => removeCategory(simulation.services, category),
        updateModel() {
          ledger.categories[category.name] = isInUse ? 'archived' : 'deleted';
        },
      };
    },
  },

  saveBudget: {
    weight: 12,
    createOperation({ model, random, services }) {
      const budget = {
        scope: random.pickElement(['month', 'default'] as const),
        month: getMonth(getToday()),
        limitCents: 5_000 * random.getInteger(0, 8),
        alertPercent: random.getInteger(50, 100),
      };
      return {
        runInApp: () => saveBudget(services, budget),
        updateModel: () => model.data.ledger.budgets.push(budget),
      };
    },
  },
};
