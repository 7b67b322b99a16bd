/** A half-open interval, in minutes from midnight. */
export interface MinuteInterval {
  startMinute: number;
  endMinute: number;
}

export interface ColumnPosition {
  columnIndex: number;
  /** Number of adjacent columns, from `columnIndex`, that the interval may occupy. */
  columnSpan: number;
  columnCount: number;
}

function intersects(first: MinuteInterval, second: MinuteInterval): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Splits intervals into groups that are connected by overlaps, each sorted by start. */
function groupOverlapping<T extends MinuteInterval>(intervals: readonly T[]): T[][] {
  const sorted = [...intervals].sort((a, b) => a.startMinute - b.startMinute || b.endMinute - a.endMinute);
  const groups: T[][] = [];
  let groupEndMinute = -Infinity;
  for (const interval of sorted) {
    if (interval.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1)?.push(interval);
    groupEndMinute = Math.max(groupEndMinute, interval.endMinute);
  }
  return groups;
}

function assignGroupColumns<T extends MinuteInterval>(group: readonly T[]): (T & ColumnPosition)[] {
  const columns: T[][] = [];
  for (const interval of group) {
    const freeColumn = columns.find((column) => !column.some((other) => intersects(other, interval)));
    if (freeColumn) freeColumn.push(interval);
    else columns.push([interval]);
  }
  const columnCount = columns.length;
  return columns.flatMap((column, columnIndex) =>
    column.map((interval) => {
      const blockedIndex = columns.findIndex(
        (others, index) => index > columnIndex && others.some((other) => intersects(other, interval)),
      );
      const columnSpan = (blockedIndex === -1 ? columnCount : blockedIndex) - columnIndex;
      return { ...interval, columnIndex, columnSpan, columnCount };
    }),
  );
}

/** Positions overlapping intervals side by side, each as wide as its neighbours allow. */
export function assignColumns<T extends MinuteInterval>(intervals: readonly T[]): (T & ColumnPosition)[] {
  return groupOverlapping(intervals)
    .flatMap(assignGroupColumns)
    .sort((a, b) => a.startMinute - b.startMinute || a.columnIndex - b.columnIndex);
}
