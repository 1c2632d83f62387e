export function isIncomeLabel(cell: string): boolean {
  return /^(income|credit|cr?|crdt|deposit|refund|in|einnahmen?|haben|bij)$/i.test(cell);
}

/** Matches "Transfer", "Transfer-Out", "Transfer : Savings" and "Transfer to savings". */
export function isTransferLabel(cell: string): boolean {
  return /^transfers?($|\s*:|[ -](to|from|in|out)\b)/i.test(cell);
}
