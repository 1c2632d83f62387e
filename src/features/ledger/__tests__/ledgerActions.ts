import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { launchApp } from '../../../../dev/testing/renderApp';
import { enterText, openTab, pressButton } from '../../../../dev/testing/userActions';

export async function launchLedger(services: FakeServices): Promise<void> {
  await launchApp(services);
  await openTab('Ledger');
}

export async function startExpense(amountText: string): Promise<void> {
  await pressButton('Add expense');
  await enterText('Amount', amountText);
}

export async function submitExpense(amountText: string): Promise<void> {
  await startExpense(amountText);
  await pressButton('Save');
}
