export async function seedWardrobe(): Promise<void> {}
