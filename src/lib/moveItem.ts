/** Returns a copy of `items` with one item moved. `toIndex` is clamped to the array. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  const removedItems = movedItems.splice(fromIndex, 1);
  movedItems.splice(Math.max(0, toIndex), 0, ...removedItems);
  return movedItems;
}
