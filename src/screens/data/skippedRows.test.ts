import { i18n } from '../../i18n';
import type { ImportColumn, ImportRowError } from '../../services/api/schema';
import { formatSkippedRows, getRowTitle } from './skippedRows';

const columns: ImportColumn[] = [
  { header: '番号', field: 'studentNo', sample: '' },
  { header: '点数', field: 'amount', sample: '' },
  { header: '理由', field: 'reason', sample: '' },
];
const error: ImportRowError = {
  row: 18,
  column: 'studentNo',
  code: 'required',
  cells: ['', '-5', '=1+1, or 2'],
};

beforeEach(() => i18n.changeLanguage('en'));

test('the file of skipped rows has the cause, the original cells and no live formula', () => {
  expect(formatSkippedRows({ columns, errors: [error] })).toBe(
    `\uFEFFOriginal row,Problem,番号,点数,理由\r\n18,Number is empty,,-5,"'=1+1, or 2"`,
  );
});

test('a row without a name is titled by its student number', () => {
  expect(getRowTitle({ ...error, cells: ['0071', '5'] }, columns)).toBe('No. 0071');
});
