/**
 * Gathers the items that come together, or while an earlier batch is running, and runs them as one batch. An item's
 * promise ends as its batch does.
 */
export function createBatches<Item>(run: (items: Item[]) => Promise<void>): (item: Item) => Promise<void> {
  let gathering: { items: Item[]; done: Promise<void> } | null = null;
  let last = Promise.resolve();
  return (item) => {
    if (!gathering) {
      const items: Item[] = [];
      const done = last.then(() => ((gathering = null), run(items)));
      gathering = { items, done };
      last = done.catch(() => undefined);
    }
    gathering.items.push(item);
    return gathering.done;
  };
}
