export async function seedReadings(): Promise<void> {}
