import type { CsvField } from '../../services/api/schema';
import { assignField } from './columnAssignment';

function createColumns(...fields: (CsvField | null)[]) {
  return fields.map((field) => ({ header: '', sample: '', field }));
}

test('a field moves from its previous column', () => {
  expect(assignField(createColumns('guardianEmail', null), 1, 'guardianEmail')).toEqual([
    null,
    'guardianEmail',
  ]);
});

test('a name may span two columns', () => {
  expect(assignField(createColumns('name', null), 1, 'name')).toEqual(['name', 'name']);
});
