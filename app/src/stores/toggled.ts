/** A choice of stores, with one of them switched on or off. */
export function toggled(storeIds: readonly string[], storeId: string): string[] {
  return storeIds.includes(storeId)
    ? storeIds.filter((id) => id !== storeId)
    : [...storeIds, storeId];
}
