import { createStudent } from '../../../dev/testing/apiRecords';
import { applyRosterView, type DeclinesById, DEFAULT_ROSTER_VIEW, type RosterView } from './rosterView';

const bouncedGuardian = {
  id: 'g',
  name: '',
  email: 'a@example.jp',
  relation: null,
  notify: true,
  bouncedAt: '2027-01-08T09:00:00Z',
};
const abe = createStudent({
  name: '阿部 結衣',
  reading: 'あべ ゆい',
  grade: '小1',
  pointsTotal: 99,
  active: false,
});
const goto = createStudent({
  name: '後藤 蓮',
  reading: 'ごとう れん',
  grade: '中1',
  pointsTotal: -3,
  studentNo: 'A012',
});
const ueda = createStudent({
  name: '上田 湊',
  reading: 'ウエダ ミナト',
  grade: '小6',
  guardians: [bouncedGuardian],
});

function applyView(view: Partial<RosterView>, declinesById?: DeclinesById) {
  return applyRosterView([abe, goto, ueda], { ...DEFAULT_ROSTER_VIEW, ...view }, declinesById);
}

test.each([
  ['ｺﾞﾄｳﾚﾝ', goto],
  ['後藤　蓮', goto],
  ['ａ０１２', goto],
  ['うえだみ', ueda],
])('the query %s ignores kana type, width, case and spaces', (query, expected) => {
  expect(applyView({ query })).toEqual([expected]);
});

test('a query does not match across the name and the reading', () => {
  expect(applyView({ query: '蓮ご' })).toEqual([]);
});

test.each([
  ['reading', [goto, ueda, abe]],
  ['grade', [ueda, goto, abe]],
  ['points', [ueda, goto, abe]],
] as const)('sorting by %s leaves inactive students last', (sort, expected) => {
  expect(applyView({ sort })).toEqual(expected);
});

test('a student without a grade follows those who have one', () => {
  const ungraded = createStudent();
  expect(applyRosterView([ungraded, goto], { ...DEFAULT_ROSTER_VIEW, sort: 'grade' })).toEqual([
    goto,
    ungraded,
  ]);
});

test.each([
  ['inactive', abe],
  ['declining', goto],
  ['bounced', ueda],
] as const)('the %s filter keeps only its students', (filter, expected) => {
  const declinesById = new Map([[goto.id, { studentId: goto.id, recentDayCount: 0, usualDayCount: 4 }]]);
  expect(applyView({ filter }, declinesById)).toEqual([expected]);
});
