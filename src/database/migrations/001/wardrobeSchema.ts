export const WARDROBE_SCHEMA = [
  // seasons is a JSON array. photoPath is a file name, so that the app's directory may move.
  `CREATE TABLE clothingItems (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
    type TEXT NOT NULL CHECK (type IN ('top', 'bottom', 'outer', 'shoes', 'dress', 'accessory')),
    seasons TEXT NOT NULL CHECK (json_array_length(seasons) > 0),
    color TEXT NOT NULL,
    warmth INTEGER NOT NULL CHECK (warmth BETWEEN 1 AND 5),
    formality TEXT NOT NULL CHECK (formality IN ('casual', 'smart', 'formal')),
    notes TEXT NOT NULL CHECK (length(notes) <= 200),
    photoPath TEXT NOT NULL UNIQUE,
    lastWornAt TEXT CHECK (lastWornAt IS date(lastWornAt)),
    createdAt TEXT NOT NULL
  ) STRICT`,
];
