/**
 * Lets many calls share one `run`. Runs never overlap: a batch stays open until the one before it
 * has ended and `gather` has resolved.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result>,
  gather?: () => Promise<void>
) {
  let open: { items: Item[]; result: Promise<Result> } | null = null;
  let previous: Promise<unknown> = Promise.resolve();

  function begin() {
    const items: Item[] = [];
    const result = previous.then(gather).then(() => {
      open = null;
      return run(items);
    });
    previous = result.catch(() => {});
    return { items, result };
  }

  return (item: Item) => {
    open ??= begin();
    open.items.push(item);
    return open.result;
  };
}
