import type { Chapter, Part } from '../types';
import { schoolYear, trends } from './reports';

const editing: Chapter = {
  id: 'students',
  figures: ['tablet-students'],
  ja: {
    title: '生徒と保護者を登録する',
    lead: '[common:tabs.Students]タブの[frontDesk:segments.roster]で生徒を選ぶと、グラフと履歴が表示されます。名前や生徒番号で検索できます。',
    captions: ['名簿と生徒の詳細'],
    sections: [
      {
        heading: '生徒を追加する',
        steps: [
          '[students:add]（スマートフォンでは[icon plus]）を押します。',
          '[studentEdit:name]と[studentEdit:reading]を入力します。受付には、この読みの順に並びます。',
          '[studentEdit:guardians.add]を押して、名前とメールアドレスを入力します。何人でも登録できます。',
          '[common:save]を押します。',
        ],
      },
      {
        heading: '登録内容を変える',
        notes: [
          '生徒を選んで[icon pen]を押します。',
          '[studentEdit:guardians.notify]をオフにした保護者にも、お知らせメールとほめメールは届きます。',
          '休会・退会する生徒は、[studentEdit:active]をオフにします。受付とお知らせメールから外れ、記録は残ります。',
        ],
      },
    ],
    tip: '[studentEdit:remove.action]を押すと、保護者、入退室の履歴、ポイントも消え、元に戻せません。',
  },
  en: {
    title: 'Students and guardians',
    lead: 'Choose a student in the [frontDesk:segments.roster] to see their graphs and history. Search by name or number.',
    captions: ['The roster and one student'],
    sections: [
      {
        heading: 'Add a student',
        steps: [
          'Tap [students:add], or [icon plus] on a phone.',
          'Enter the [studentEdit:name] and the [studentEdit:reading], which sets the order on the kiosk.',
          'Tap [studentEdit:guardians.add] and enter a name and email. Add as many as you need.',
          'Tap [common:save].',
        ],
      },
      {
        heading: 'Change a student',
        notes: [
          'Choose the student and tap [icon pen].',
          'A guardian with [studentEdit:guardians.notify] turned off still gets broadcasts and praise.',
          'When a student leaves or takes a break, turn off [studentEdit:active]. They leave the kiosk and broadcasts, and keep their history.',
        ],
      },
    ],
    tip: '[studentEdit:remove.action] also deletes their guardians, attendance and points, and cannot be undone.',
  },
};

const points: Chapter = {
  id: 'points',
  figures: ['phone-student', 'phone-add-points', 'phone-points-chart'],
  ja: {
    title: 'ポイントとほめメール',
    lead: 'ポイントは、入室のたびに自動でたまります。がんばった生徒には、先生からも追加できます。',
    captions: ['生徒の詳細', 'ポイントをあげる', '累計のグラフと履歴'],
    sections: [
      {
        heading: 'ポイントをあげる・つかう',
        steps: [
          '生徒を選んで、[studentDetail:addPoints]を押します。',
          '[studentDetail:points.award]を選びます。景品と交換するときは[studentDetail:points.spend]です。',
          '[studentDetail:points.amount]（1〜1000）と[studentDetail:points.reason]を入力して保存します。',
          '間違えたときは、[studentDetail:history.title]の行をタップして、直すか削除します。',
        ],
      },
      {
        heading: 'ほめメールを送る',
        steps: [
          '生徒を選んで、[studentDetail:sendPraise]を押します。その生徒の保護者が宛先に入ります。',
          'テンプレートを選び、ひとこと書き足します。',
          '[mail:preview]で確かめて、[common:send]を押します。',
        ],
      },
    ],
    tip: '入室1回あたりのポイントは、はじめは1です。設定の[settings:pointsPerArrival]で変えられます。メールの本文に {points} と入れると、その生徒の現在のポイントに置き換わります。',
  },
  en: {
    title: 'Points and praise',
    lead: 'Students earn points each time they arrive. You can give more for good work.',
    captions: ['A student', 'Giving points', 'The graph and history'],
    sections: [
      {
        heading: 'Give or spend points',
        steps: [
          'Choose the student and tap [studentDetail:addPoints].',
          'Choose [studentDetail:points.award], or [studentDetail:points.spend] for a prize.',
          'Enter the [studentDetail:points.amount] (1 to 1,000) and the [studentDetail:points.reason], and save.',
          'To fix a mistake, tap the entry under [studentDetail:history.title] and change or delete it.',
        ],
      },
      {
        heading: 'Send praise',
        steps: [
          'Choose the student and tap [studentDetail:sendPraise]. Their guardians are already the recipients.',
          'Choose a template and add a few words of your own.',
          'Check it with [mail:preview], and tap [common:send].',
        ],
      },
    ],
    tip: 'An arrival earns 1 point until you change [settings:pointsPerArrival] in Settings. In any mail, {points} becomes the student’s current balance.',
  },
};

export const students: Part = {
  title: { ja: '生徒', en: 'Students' },
  icon: 'user-graduate',
  chapters: [editing, points, trends, schoolYear],
};
