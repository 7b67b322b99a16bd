/** Removes `toggledIds` if all of them are selected, and adds them otherwise. */
export function toggleIds(selectedIds: string[], toggledIds: string[]): string[] {
  const toggled = new Set(toggledIds);
  const otherIds = selectedIds.filter((id) => !toggled.has(id));
  return getSelectionState(selectedIds, toggledIds) === true ? otherIds : [...otherIds, ...toggledIds];
}

/** Returns whether all, some or none of `ids` are selected. */
export function getSelectionState(selectedIds: string[], ids: string[]): boolean | 'mixed' {
  const selected = new Set(selectedIds);
  const selectedCount = ids.filter((id) => selected.has(id)).length;
  if (selectedCount === 0) return false;
  return selectedCount === ids.length || 'mixed';
}
