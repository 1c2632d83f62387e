import type { Services } from '../../../services/Services';
import { getCurrentDate, getCurrentTimestamp } from '../../../utils/dates';
import type { Outfit } from '../types';
import {
  clearOutfitSaved,
  deleteUnusedOutfit,
  findOrInsertOutfit,
  setOutfitSaved,
} from './outfitRepository';
import { deleteWears, insertWears, type WearRecord } from './wearRepository';

export function saveOutfit({ database, clock, generateId }: Services, outfit: Outfit) {
  return database.runTransaction(async transaction => {
    const id = await findOrInsertOutfit(transaction, outfit, generateId());
    const savedAt = getCurrentTimestamp(clock);
    await setOutfitSaved(transaction, { id, season: outfit.season, savedAt });
  });
}

/** The items keep their wear history. */
export function deleteSavedOutfit({ database }: Services, outfitId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    await clearOutfitSaved(transaction, outfitId);
    await deleteUnusedOutfit(transaction, outfitId);
  });
}

export function markOutfitWorn(
  { database, clock, generateId }: Services,
  outfit: Outfit,
): Promise<WearRecord> {
  return database.runTransaction(async transaction => {
    const outfitId = await findOrInsertOutfit(transaction, outfit, generateId());
    const record = { date: getCurrentDate(clock), itemIds: outfit.itemIds, outfitId };
    await insertWears(transaction, record);
    return record;
  });
}

export function markItemWorn({ database, clock }: Services, itemId: string): Promise<WearRecord> {
  return database.runTransaction(async transaction => {
    const record = { date: getCurrentDate(clock), itemIds: [itemId], outfitId: null };
    await insertWears(transaction, record);
    return record;
  });
}

export function undoWear({ database }: Services, record: WearRecord): Promise<void> {
  return database.runTransaction(async transaction => {
    await deleteWears(transaction, record);
    if (record.outfitId !== null) await deleteUnusedOutfit(transaction, record.outfitId);
  });
}
