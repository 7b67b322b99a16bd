import type { Chapter, Part } from '../types';
import { schedule, signage } from './schedule';
import { troubleshooting } from './troubleshooting';

const data: Chapter = {
  id: 'data',
  figures: ['phone-data', 'phone-resets', 'phone-reset'],
  ja: {
    title: 'データの書き出しとリセット',
    lead: '[common:tabs.More]タブの[more:data.title]で、生徒、連絡先、予定、ポイント、入退室の記録を別々に扱えます。',
    captions: ['取り込みと書き出し', 'リセットの一覧', 'リセットの確認'],
    sections: [
      {
        heading: 'パソコンとやり取りする',
        steps: [
          'データの種類ごとにある[data:export]を押し、メールやファイルへの保存など、送り先を選びます。',
          'パソコンのExcelで開いて編集し、CSV形式で保存します。',
          '[data:import]で読み込みます。手順は名簿と同じです（[page roster]）。取り込みでデータが削除されたり、メールが送られたりすることはありません。',
        ],
      },
      {
        heading: 'リセットする',
        steps: [
          '[data:points.reset]など、消したいデータを選びます。',
          '[data:reset.deleted]を確かめ、[data:reset.exportFirst]で控えを残します。',
          '大文字で <b>RESET</b> と入力し、暗証番号を入力します。',
          '[data:reset.submit]を押します。元には戻せません。',
        ],
      },
    ],
    tip: 'リセットで消えるのは、選んだデータだけです。ただし[data:students.reset]では、連絡先、ポイント、入退室の記録も消えます。書き出したファイルには個人情報が含まれるので、保管場所にご注意ください。',
  },
  en: {
    title: 'Export and reset data',
    lead: '[more:data.title], on the [common:tabs.More] tab, handles students, contacts, the schedule, points and attendance separately.',
    captions: ['Import and export', 'The resets', 'Confirming a reset'],
    sections: [
      {
        heading: 'Work with a computer',
        steps: [
          'Tap [data:export] beside the data you want, and choose where the file goes, such as mail or your files.',
          'Edit it in Excel and save it as CSV.',
          'Bring it back with [data:import], as you did the roster ([page roster]). An import never deletes a record and never sends mail.',
        ],
      },
      {
        heading: 'Reset',
        steps: [
          'Choose what to clear, such as [data:points.reset].',
          'Read [data:reset.deleted], and keep a copy with [data:reset.exportFirst].',
          'Type <b>RESET</b> in capitals, and enter the PIN.',
          'Tap [data:reset.submit]. This cannot be undone.',
        ],
      },
    ],
    tip: 'A reset clears only the data that you chose, except that [data:students.reset] also clears contacts, points and attendance. Exported files contain personal details, so keep them somewhere safe.',
  },
};

const settings: Chapter = {
  id: 'settings',
  figures: ['tablet-settings'],
  ja: {
    title: '設定を変える',
    lead: '[common:tabs.More]タブの[more:settings.title]を開きます。[settings:sections.device]の項目以外は、すべての端末に反映されます。',
    captions: ['設定'],
    sections: [
      {
        heading: 'おもな項目',
        rows: [
          ['[settings:profile.title]', '教室名、天気の地域、メールの差出人名と返信先などです。'],
          ['[settings:pointsPerArrival]', '入室のたびに付くポイントです。使わないときは0にします。'],
          ['[settings:dupWindowMin]', 'この時間内の2回目のタッチは記録しません。はじめは2分です。'],
          ['[settings:lateAlertMinutes]', '開始時刻の何分後に先生に知らせるかを決めます。はじめは15分です。'],
          ['[settings:sections.mail]', '入室と退室のメールを別々に止められます。止めても記録は残ります。'],
          ['[settings:oneTapCheckIn]', '確認のボタンを押さなくても、3秒後に記録します。'],
          ['[settings:language]', '画面とこのガイドの言語です。保護者へのメールは変わりません。'],
        ],
      },
    ],
    tip: '[settings:password.change]を行うと、ほかの端末はログアウトされます。受付のタブレットでもログインし直してください。',
  },
  en: {
    title: 'Settings',
    lead: 'Open [more:settings.title] on the [common:tabs.More] tab. Everything outside [settings:sections.device] applies to all your devices.',
    captions: ['Settings'],
    sections: [
      {
        heading: 'The main settings',
        rows: [
          [
            '[settings:profile.title]',
            'The school’s name, the forecast area, and the mail’s sender and reply address.',
          ],
          ['[settings:pointsPerArrival]', 'Given at each arrival. Set it to 0 if you do not use points.'],
          ['[settings:dupWindowMin]', 'A second tap within this time is ignored. It starts at 2 minutes.'],
          [
            '[settings:lateAlertMinutes]',
            'How long after the start time you are told. It starts at 15 minutes.',
          ],
          [
            '[settings:sections.mail]',
            'Turn arrival and departure mail off separately. Taps are still recorded.',
          ],
          ['[settings:oneTapCheckIn]', 'Records a tap after 3 seconds, with no button to confirm.'],
          [
            '[settings:language]',
            'The language of the screens and this guide. Mail to guardians does not change.',
          ],
        ],
      },
    ],
    tip: '[settings:password.change] signs out your other devices. Sign in again on the reception tablet too.',
  },
};

export const office: Part = {
  title: { ja: '教室の運営', en: 'Running the school' },
  icon: 'school',
  chapters: [schedule, signage, data, settings, troubleshooting],
};
