import type { RandomSource } from '../../../../../dev/sampleData/createRandomSource';
import { queryRequiredRow } from '../../../../database/queries';
import type { Category } from '../../../../features/ledger/types';
import { addDays, getToday } from '../model/calendar';
import { listActiveCategoryNames } from '../model/ledgerModel';
import type { Simulation } from '../types';

/** Returns `null` if `elements` is empty. */
export function pickOptionalElement<Element>(
  random: RandomSource,
  elements: readonly Element[],
): Element | null {
  return elements.length > 0 ? random.pickElement(elements) : null;
}

/** Returns today in half of the calls, and otherwise one of the previous 45 days. */
export function pickRecentDate(random: RandomSource): string {
  return random.getFraction() < 0.5 ? getToday() : addDays(getToday(), -random.getInteger(1, 45));
}

export function pickActiveCategory({ model, random, services }: Simulation): Promise<Category> {
  const name = random.pickElement(listActiveCategoryNames(model.data.ledger));
  return queryRequiredRow(services.database, 'SELECT * FROM categories WHERE name = ?', [name]);
}
