/** Returns the fields of `current` that differ from `original`, compared by their JSON form. */
export function pickChangedFields<Fields extends object>(original: Fields, current: Fields): Partial<Fields> {
  const changedEntries = Object.entries(current).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
