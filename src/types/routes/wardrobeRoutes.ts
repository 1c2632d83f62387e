export type WardrobeRoutes = {
  ItemDetail: { itemId: string };
  SavedOutfits: undefined;
  SuggestedOutfit: { pinnedItemId: string } | undefined;
};
