export type WardrobeRoutes = {
  SavedOutfits: undefined;
};
