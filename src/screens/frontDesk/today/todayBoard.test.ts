import { createStudent } from '../../../../dev/testing/apiRecords';
import type { Today } from '../../../services/api/schema';
import { buildBoard } from './todayBoard';

const students = [createStudent({ id: 'a', presence: 'in' }), createStudent({ id: 'b' })];

function createToday(expectedIds: string[]): Today {
  const expected = expectedIds.map((studentId) => ({ studentId }));
  return { present: [], left: [], absent: [], missedCheckOuts: [], expected } as unknown as Today;
}

test('lists those present without the server', () => {
  const board = buildBoard(students, undefined);

  expect(board.present.map(({ student }) => student.id)).toEqual(['a']);
});

test('does not expect a student whose arrival still waits on this device', () => {
  const board = buildBoard(students, createToday(['a', 'b']));

  expect(board.expected.map(({ student }) => student.id)).toEqual(['b']);
});

test('omits a student who is no longer in the roster', () => {
  expect(buildBoard([], createToday(['a'])).expected).toEqual([]);
});
