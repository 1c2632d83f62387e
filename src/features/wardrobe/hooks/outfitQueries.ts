import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePagedDatabaseQuery } from '../../../hooks/usePagedDatabaseQuery';
import { findOutfitRow, listSavedOutfits } from '../service/outfitRepository';

export function useSavedOutfits() {
  return usePagedDatabaseQuery(['savedOutfits'], listSavedOutfits);
}

export function useOutfitStatus(itemIds: readonly string[]) {
  const today = useCurrentDate();
  const { data: row } = useDatabaseQuery(['outfit', itemIds], database =>
    findOutfitRow(database, itemIds),
  );
  return { isSaved: row?.saved === 1, isWornToday: row?.wornOn === today };
}
