import { listGrades } from './grades';

test('grades are listed once each, in school order, with unknown labels last', () => {
  const grades = ['中1', 'Level 10', '高3', '小6', null, '年長', '小1', 'Level 2', '年少', '小6'];
  expect(listGrades(grades.map((grade) => ({ grade })))).toEqual([
    '年少',
    '年長',
    '小1',
    '小6',
    '中1',
    '高3',
    'Level 2',
    'Level 10',
  ]);
});
