import type { TemplateContent } from '../services/api/schema';
import type { Language } from './index';

// The first arrival and departure templates are the ones in use. Three or more underscores mark a blank that
// the operator fills in; the preview warns about any that remain.

const ja: TemplateContent[] = [
  {
    category: 'arrival',
    title: '{student}さんが入室しました',
    body: '{student}さんの保護者様\n\n{student}さんが {time} に入室しました。\n\n{school}',
  },
  {
    category: 'arrival',
    title: '{student}さんが入室しました（{points}ポイント）',
    body: '{student}さんの保護者様\n\n{student}さんが {time} に入室しました。\n現在のポイントは {points} ポイントです。\n\n{school}',
  },
  {
    category: 'departure',
    title: '{student}さんが退室しました',
    body: '{student}さんの保護者様\n\n{student}さんが {time} に退室しました。\n\n{school}',
  },
  {
    category: 'broadcast',
    title: '【{school}】休講のお知らせ',
    body: '{student}さんの保護者様\n\nいつもお世話になっております。{school}です。\n\n＿＿＿（日付）の授業は、＿＿＿（理由）のため休講といたします。\n振替の日程は、あらためてご連絡いたします。\n\nご迷惑をおかけしますが、よろしくお願いいたします。',
  },
  {
    category: 'broadcast',
    title: '【{school}】悪天候による本日の休講について',
    body: '{student}さんの保護者様\n\n{school}です。\n\n悪天候が予想されるため、お子様の安全を考え、本日の授業はすべて休講といたします。\n振替の日程は、あらためてご連絡いたします。\n\nどうぞ安全にお過ごしください。',
  },
  {
    category: 'broadcast',
    title: '【{school}】保護者面談のご案内',
    body: '{student}さんの保護者様\n\nいつもお世話になっております。{school}です。\n\n日ごろの学習の様子と今後の進め方について、面談を行います。\n\n期間：＿＿＿\n\nご都合のよい日時を、このメールへの返信でお知らせください。',
  },
  {
    category: 'broadcast',
    title: '【{school}】季節講習のご案内',
    body: '{student}さんの保護者様\n\nいつもお世話になっております。{school}です。\n\n次の日程で講習を行います。\n\n日程：＿＿＿\n申込締切：＿＿＿\n\nご不明な点は、お気軽にお問い合わせください。',
  },
  {
    category: 'praise',
    title: '{student}さん、よくがんばりました！',
    body: '{student}さんの保護者様\n\n{school}です。\n\n{student}さんは、とても集中して授業に取り組んでいました。\nご家庭でも、ぜひほめてあげてください。',
  },
  {
    category: 'praise',
    title: '{student}さんのテストの結果をお知らせします',
    body: '{student}さんの保護者様\n\n{school}です。\n\n{student}さんが＿＿＿（テスト名）で、すばらしい結果を出しました。\n日ごろの積み重ねの成果です。ご家庭でも、ぜひほめてあげてください。',
  },
  {
    category: 'praise',
    title: '{student}さんのポイントが {points} になりました',
    body: '{student}さんの保護者様\n\n{school}です。\n\n{student}さんのポイントが {points} ポイントになりました。\nこつこつ続けてきた証です。これからも応援しています。',
  },
  { category: 'schedule', title: '通常授業', body: '持ち物：テキスト、ノート、筆記用具、宿題' },
  { category: 'schedule', title: '確認テスト', body: '範囲：\n持ち物：筆記用具\n開始の10分前までに着席' },
  { category: 'schedule', title: '保護者面談', body: '生徒：\n内容：学習の様子、今後の目標' },
  { category: 'schedule', title: '自習室 開放', body: '担当：\n予約は不要です。' },
];

const en: TemplateContent[] = [
  {
    category: 'arrival',
    title: '{student} has arrived',
    body: 'Hello,\n\n{student} arrived on {time}.\n\n{school}',
  },
  {
    category: 'arrival',
    title: '{student} has arrived (points: {points})',
    body: 'Hello,\n\n{student} arrived on {time}.\nPoints so far: {points}\n\n{school}',
  },
  {
    category: 'departure',
    title: '{student} has left',
    body: 'Hello,\n\n{student} left on {time}.\n\n{school}',
  },
  {
    category: 'broadcast',
    title: '{school}: class cancelled',
    body: 'Dear family of {student},\n\nClass on ___ (date) is cancelled because of ___ (reason). We will write again with a make-up date.\n\nWe are sorry for the inconvenience.\n\n{school}',
  },
  {
    category: 'broadcast',
    title: '{school}: closed today for bad weather',
    body: "Dear family of {student},\n\nSevere weather is expected, so all of today's classes are cancelled. We will write again with a make-up date.\n\nPlease stay safe.\n\n{school}",
  },
  {
    category: 'broadcast',
    title: '{school}: parent meetings',
    body: 'Dear family of {student},\n\nWe would like to meet you to talk about progress and next steps.\n\nDates: ___\n\nPlease reply with the times that suit you.\n\n{school}',
  },
  {
    category: 'broadcast',
    title: '{school}: holiday course',
    body: 'Dear family of {student},\n\nWe are running a holiday course.\n\nDates: ___\nSign up by: ___\n\nPlease reply if you have any questions.\n\n{school}',
  },
  {
    category: 'praise',
    title: 'Well done, {student}!',
    body: 'Dear family of {student},\n\n{student} worked with real focus in class. A word of praise at home would mean a lot.\n\n{school}',
  },
  {
    category: 'praise',
    title: 'A great test result for {student}',
    body: 'Dear family of {student},\n\n{student} did wonderfully in ___ (test). The steady work is paying off.\n\n{school}',
  },
  {
    category: 'praise',
    title: '{student} has reached {points} points',
    body: 'Dear family of {student},\n\nWeek by week, {student} has reached {points} points. We are proud of the effort.\n\n{school}',
  },
  { category: 'schedule', title: 'Regular class', body: 'Bring: textbook, notebook, pencils, homework' },
  {
    category: 'schedule',
    title: 'Review test',
    body: 'Covers:\nBring: pencils\nBe seated 10 minutes early.',
  },
  { category: 'schedule', title: 'Parent meeting', body: 'Student:\nTopics: progress, next goals' },
  { category: 'schedule', title: 'Study room open', body: 'Supervisor:\nNo booking needed.' },
];

export const builtInTemplates: Record<Language, TemplateContent[]> = { ja, en };
