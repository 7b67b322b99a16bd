import type { StudentResponse, Today } from '../../../services/api/schema';
import { buildBoard } from './todayBoard';

const createStudent = (id: string, presence: 'in' | 'out') => ({ id, presence }) as StudentResponse;

function createToday(expectedIds: string[]): Today {
  const expected = expectedIds.map((studentId) => ({ studentId }));
  return { present: [], left: [], absent: [], missedCheckOuts: [], expected } as unknown as Today;
}

it('lists those present without the server', () => {
  const board = buildBoard([createStudent('a', 'in'), createStudent('b', 'out')], undefined);

  expect(board.present.map(({ student }) => student.id)).toEqual(['a']);
});

it('does not expect a student whose arrival still waits on this device', () => {
  const board = buildBoard([createStudent('a', 'in'), createStudent('b', 'out')], createToday(['a', 'b']));

  expect(board.expected.map(({ student }) => student.id)).toEqual(['b']);
});

it('omits a student who is no longer in the roster', () => {
  expect(buildBoard([], createToday(['a'])).expected).toEqual([]);
});
