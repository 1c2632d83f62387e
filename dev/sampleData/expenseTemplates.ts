/** `weight` is the relative frequency of the purchase. */
// prettier-ignore
export const PURCHASE_TEMPLATES = [
  { note: 'Groceries', categoryName: 'Food', minCents: 1_400, maxCents: 6_200, weight: 9 },
  { note: 'Coffee', categoryName: 'Food', minCents: 420, maxCents: 420, weight: 7 },
  { note: 'Lunch', categoryName: 'Food', minCents: 1_150, maxCents: 1_150, weight: 5 },
  { note: 'Café and cake', categoryName: 'Food', minCents: 780, maxCents: 1_640, weight: 2 },
  { note: 'Bus fare', categoryName: 'Transport', minCents: 280, maxCents: 280, weight: 4 },
  { note: 'Fuel', categoryName: 'Transport', minCents: 3_400, maxCents: 5_600, weight: 2 },
  { note: 'Cleaning supplies', categoryName: 'Housing', minCents: 600, maxCents: 2_200, weight: 1 },
  { note: 'Clothes', categoryName: 'Shopping', minCents: 2_400, maxCents: 8_900, weight: 2 },
  { note: 'Books', categoryName: 'Shopping', minCents: 990, maxCents: 3_200, weight: 1 },
  { note: 'Pharmacy', categoryName: 'Health', minCents: 550, maxCents: 2_800, weight: 1 },
  { note: 'School supplies', categoryName: 'Kids', minCents: 450, maxCents: 2_400, weight: 1 },
  { note: '', categoryName: 'Other', minCents: 300, maxCents: 2_000, weight: 1 },
];

/** Each bill starts on `startDay` of the first full month of the history. */
// prettier-ignore
export const BILL_TEMPLATES = [
  { note: 'Rent', categoryName: 'Housing', amountCents: 13_000, frequency: 'weekly', startDay: 6 },
  { note: 'Electricity', categoryName: 'Utilities', amountCents: 9_500, frequency: 'monthly', startDay: 12 },
  { note: 'Phone plan', categoryName: 'Utilities', amountCents: 2_500, frequency: 'monthly', startDay: 27 },
  { note: 'Home insurance', categoryName: 'Housing', amountCents: 18_400, frequency: 'yearly', startDay: 18 },
] as const;
