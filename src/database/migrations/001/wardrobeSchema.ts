export const WARDROBE_SCHEMA = [
  // seasons is a JSON array. photoPath is a file name, so that the app's directory may move.
  // lastWornAt and wearCount summarize the item's rows in wears.
  `CREATE TABLE clothingItems (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
    type TEXT NOT NULL CHECK (type IN ('top', 'bottom', 'outer', 'shoes', 'dress', 'accessory')),
    seasons TEXT NOT NULL CHECK (json_valid(seasons) AND json_array_length(seasons) > 0),
    color TEXT NOT NULL CHECK (color IN (
      'black', 'white', 'grey', 'beige', 'brown', 'green', 'navy', 'blue',
      'red', 'pink', 'purple', 'orange', 'yellow', 'patterned'
    )),
    warmth INTEGER NOT NULL CHECK (warmth BETWEEN 1 AND 5),
    formality TEXT NOT NULL CHECK (formality IN ('casual', 'smart', 'formal')),
    notes TEXT NOT NULL CHECK (length(notes) <= 200),
    photoPath TEXT NOT NULL UNIQUE
      CHECK (photoPath GLOB '?*.jpg' AND photoPath NOT GLOB '*[^0-9A-Za-z.-]*'),
    lastWornAt TEXT CHECK (lastWornAt IS date(lastWornAt)),
    wearCount INTEGER NOT NULL DEFAULT 0 CHECK (wearCount >= 0),
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX clothingItemsByCreation ON clothingItems (createdAt)',
  'CREATE INDEX clothingItemsByWear ON clothingItems (wearCount, lastWornAt)',

  // itemIds is a sorted JSON array, so each combination has one row. It keeps deleted items' ids.
  `CREATE TABLE outfits (
    id TEXT PRIMARY KEY,
    itemIds TEXT NOT NULL UNIQUE
      CHECK (json_valid(itemIds) AND json_array_length(itemIds) BETWEEN 2 AND 4),
    season TEXT NOT NULL CHECK (season IN ('spring', 'summer', 'autumn', 'winter')),
    saved INTEGER NOT NULL CHECK (saved IN (0, 1)),
    savedAt TEXT,
    wornOn TEXT CHECK (wornOn IS date(wornOn))
  ) STRICT`,
  'CREATE INDEX savedOutfitsByTime ON outfits (savedAt) WHERE saved = 1',

  // outfitId is NULL for an item that was marked worn on its own.
  `CREATE TABLE wears (
    itemId TEXT NOT NULL REFERENCES clothingItems (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    outfitId TEXT REFERENCES outfits (id),
    UNIQUE (itemId, date, outfitId)
  ) STRICT`,
  'CREATE INDEX wearsByOutfit ON wears (outfitId, date)',
];
