import { unparse } from 'papaparse';

import { i18n } from '../../i18n';
import type { CsvField, ImportColumn, ImportResult, ImportRowError } from '../../services/api/schema';
import { formatStudentNo } from '../../utils/studentLabels';

/** What a spreadsheet would evaluate. The server removes the apostrophe that papaparse puts before it. */
const FORMULA_PATTERN = /^(?:[=@\t\r]|[+-](?!\d+$))/;
const BYTE_ORDER_MARK = '\uFEFF';

export function getRowErrorMessage({ code, column }: ImportRowError): string {
  const field = column ? i18n.t(`${column}.label`, { ns: 'csvFields' }) : '';
  return i18n.t(code, { ns: 'rowErrors', field });
}

export function readCell(error: ImportRowError, columns: ImportColumn[], field: CsvField | null): string {
  return error.cells
    .filter((_, index) => field !== null && columns[index]?.field === field)
    .map((cell) => cell.trim())
    .join(' ')
    .trim();
}

/** Returns the text by which the operator recognises the row. */
export function getRowTitle(error: ImportRowError, columns: ImportColumn[]): string {
  const studentNo = readCell(error, columns, 'studentNo');
  return (
    readCell(error, columns, 'name') ||
    readCell(error, columns, 'title') ||
    (studentNo && formatStudentNo(studentNo)) ||
    (error.cells.find((cell) => cell.trim()) ?? '')
  );
}

/** Returns the skipped rows under the file's own headers, so that the corrected file imports as it is. */
export function formatSkippedRows({ columns, errors }: Pick<ImportResult, 'columns' | 'errors'>): string {
  const header = [
    i18n.t('skippedRowHeader', { ns: 'csvImport' }),
    i18n.t('skippedCauseHeader', { ns: 'csvImport' }),
    ...columns.map((column) => column.header),
  ];
  const rows = errors.map((error) => [String(error.row), getRowErrorMessage(error), ...error.cells]);
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
