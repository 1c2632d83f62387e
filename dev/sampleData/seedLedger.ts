export async function seedLedger(): Promise<void> {}
