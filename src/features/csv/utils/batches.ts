const BATCH_SIZE = 1_000;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** Like `forEach`, but yields to the event loop between batches, so that the UI stays responsive. */
export async function visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (const [batchIndex, batch] of splitIntoBatches(items).entries()) {
    if (batchIndex > 0) await new Promise<void>(resolve => setTimeout(resolve, 0));
    batch.forEach((item, offset) => visitItem(item, batchIndex * BATCH_SIZE + offset));
  }
}
