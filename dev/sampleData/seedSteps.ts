export async function seedSteps(): Promise<void> {}
