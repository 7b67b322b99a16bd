import type { CsvField, ImportColumn } from '../../services/api/schema';

/** The server joins these fields' columns, such as a family and a given name, or a date and a time. */
const MULTI_COLUMN_FIELDS: CsvField[] = ['name', 'reading', 'start', 'end', 'at', 'notes'];

/** Returns every column's field after `field` is given to the column at `index`. */
export function assignField(
  columns: ImportColumn[],
  index: number,
  field: CsvField | null,
): (CsvField | null)[] {
  return columns.map((column, columnIndex) => {
    if (columnIndex === index) return field;
    return field !== null && column.field === field && !MULTI_COLUMN_FIELDS.includes(field)
      ? null
      : column.field;
  });
}
