import type { LocalDate, Timestamp } from '../../types/calendar';

export const ITEM_TYPES = ['top', 'bottom', 'outer', 'shoes', 'dress', 'accessory'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const SEASON_TAGS = [...SEASONS, 'all-season'] as const;
export type SeasonTag = (typeof SEASON_TAGS)[number];

/** In ascending order. */
export const FORMALITIES = ['casual', 'smart', 'formal'] as const;
export type Formality = (typeof FORMALITIES)[number];

export const ITEM_COLORS = [
  'black',
  'white',
  'grey',
  'beige',
  'brown',
  'green',
  'navy',
  'blue',
  'red',
  'pink',
  'purple',
  'orange',
  'yellow',
  'patterned',
] as const;
export type ItemColor = (typeof ITEM_COLORS)[number];

/** The values that the user enters in the item form. */
export interface ItemAttributes {
  name: string;
  type: ItemType;
  seasons: SeasonTag[];
  color: ItemColor;
  /** From 1 to 5. */
  warmth: number;
  formality: Formality;
  notes: string;
}

export interface ClothingItem extends ItemAttributes {
  id: string;
  /** A file name in the photo directory. */
  photoPath: string;
  lastWornAt: LocalDate | null;
  /** The number of distinct dates on which the item was worn. */
  wearCount: number;
  createdAt: Timestamp;
}

export type ItemSortOrder = 'newest' | 'leastWorn';

/** `null` matches every item. */
export interface ItemFilter {
  season: SeasonTag | null;
  type: ItemType | null;
  sortOrder: ItemSortOrder;
}

/** Two outfits with the same `itemIds`, in any order, are the same outfit. */
export interface Outfit {
  itemIds: string[];
  season: Season;
}

export interface SavedOutfit extends Outfit {
  id: string;
  wornOn: LocalDate | null;
  /** The members of `itemIds` that have not been deleted. */
  items: ClothingItem[];
}

interface ShownOutfit {
  itemIds: readonly string[];
  /** The members of `itemIds` that form its base: a top and a bottom, in that order, or a dress. */
  baseIds: readonly string[];
}

/** What has been suggested today, since the app started. */
export interface SuggestionHistory {
  shownOutfits: readonly ShownOutfit[];
  shownCountsByItemId: ReadonlyMap<string, number>;
}

export interface SuggestionRequest {
  items: readonly ClothingItem[];
  season: Season;
  today: LocalDate;
  pinnedItemIds: readonly string[];
  history: SuggestionHistory;
}

export interface SuggestedOutfit {
  status: 'found';
  items: ClothingItem[];
  /** Every base had been shown, so this one is a repeat. */
  hasRestarted: boolean;
  /** The history for the next request. */
  nextHistory: SuggestionHistory;
}

export type RequiredItemType = 'top' | 'bottom' | 'shoes';

export type SuggestionFailure =
  { status: 'missingType'; missingType: RequiredItemType } | { status: 'formalityClash' };

export type Suggestion = SuggestedOutfit | SuggestionFailure;
