import { queryRequiredRow } from '../../../../database/queries';
import { addExpense, editExpense } from '../../../../features/ledger/service/expenseOperations';
import { removeExpense, restoreExpense } from '../../../../features/ledger/service/expenseRemoval';
import {
  editRecurringExpense,
  stopRecurringExpense,
} from '../../../../features/ledger/service/recurringExpenseOperations';
import type { Expense, RecurringExpense } from '../../../../features/ledger/types';
import { postRecurringExpenses } from '../model/ledgerModel';
import type { OperationKinds, Simulation } from '../types';
import { pickActiveCategory, pickOptionalElement, pickRecentDate } from './randomInputs';

/** Returns one random expense, both for the model and as the form's output. */
async function createRandomExpense(simulation: Simulation) {
  const { operationIndex, random } = simulation;
  const category = await pickActiveCategory(simulation);
  const fields = {
    note: String(operationIndex),
    date: pickRecentDate(random),
    amountCents: random.getInteger(1, 9_999),
  };
  return {
    expense: { ...fields, categoryName: category.name },
    input: { ...fields, categoryId: category.id, frequency: null },
  };
}

async function pickExpense({ model, random, services }: Simulation) {
  const expense = pickOptionalElement(random, model.data.ledger.expenses);
  if (!expense) return null;
  const row = await queryRequiredRow<Expense>(
    services.database,
    'SELECT * FROM expenses WHERE note = ? AND date = ?',
    [expense.note, expense.date],
  );
  return { expense, row };
}

async function pickRecurringExpense({ model, random, services }: Simulation) {
  const expense = pickOptionalElement(random, model.data.ledger.recurringExpenses);
  if (!expense) return null;
  const row = await queryRequiredRow<RecurringExpense>(
    services.database,
    'SELECT * FROM recurringExpenses WHERE note = ?',
    [expense.note],
  );
  return { expense, row };
}

export const EXPENSE_OPERATIONS: OperationKinds = {
  addExpense: {
    weight: 40,
    async createOperation(simulation) {
      const { expense, input } = await createRandomExpense(simulation);
      return {
        runInApp: () => addExpense(simulation.services, input),
        updateModel: () => simulation.model.data.ledger.expenses.push(expense),
      };
    },
  },

  editExpense: {
    weight: 15,
    async createOperation(simulation) {
      const target = await pickExpense(simulation);
      if (!target) return null;
      const { expense, input } = await createRandomExpense(simulation);
      return {
        runInApp: () => editExpense(simulation.services, { ...input, id: target.row.id }),
        updateModel: () => Object.assign(target.expense, expense),
      };
    },
  },

  deleteExpense: {
    weight: 25,
    async createOperation(simulation) {
      const { model, services } = simulation;
      const { expenses, categories } = model.data.ledger;
      const target = await pickExpense(simulation);
      if (!target) return null;
      const { expense, row } = target;

      function undoInModel() {
        expenses.push(expense);
        if (categories[expense.categoryName] === 'deleted') {
          categories[expense.categoryName] = 'archived';
        }
      }
      return {
        async runInApp() {
          const snapshot = await removeExpense(services, row.id);
          simulation.undoOperation = {
            runInApp: () => restoreExpense(services, snapshot),
            updateModel: undoInModel,
          };
        },
        updateModel: () => expenses.splice(expenses.indexOf(expense), 1),
      };
    },
  },

  addRecurringExpense: {
    weight: 4,
    async createOperation(simulation) {
      const { ledger } = simulation.model.data;
      const { expense, input } = await createRandomExpense(simulation);
      const frequency = simulation.random.pickElement(['weekly', 'monthly'] as const);
      return {
        runInApp: () => addExpense(simulation.services, { ...input, frequency }),
        updateModel() {
          ledger.recurringExpenses.push({ ...expense, frequency, postedCount: 0 });
          postRecurringExpenses(ledger);
        },
      };
    },
  },

  editRecurringExpense: {
    weight: 4,
    async createOperation(simulation) {
      const target = await pickRecurringExpense(simulation);
      if (!target) return null;
      const amountCents = simulation.random.getInteger(1, 9_999);
      const changes = { ...target.row, amountCents, nextDueDate: null };
      return {
        runInApp: () => editRecurringExpense(simulation.services, changes),
        updateModel: () => Object.assign(target.expense, { amountCents }),
      };
    },
  },

  stopRecurringExpense: {
    weight: 3,
    async createOperation(simulation) {
      const { recurringExpenses } = simulation.model.data.ledger;
      const target = await pickRecurringExpense(simulation);
      if (!target) return null;
      return {
        runInApp: () => stopRecurringExpense(simulation.services, target.row.id),
        updateModel: () => recurringExpenses.splice(recurringExpenses.indexOf(target.expense), 1),
      };
    },
  },
};
