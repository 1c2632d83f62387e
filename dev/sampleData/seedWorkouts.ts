export async function seedWorkouts(): Promise<void> {}
