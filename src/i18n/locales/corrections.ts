import { defineLocale } from '../defineLocale';

export const corrections = defineLocale({
  ja: {
    types: { arrive: '入室', leave: '退室' },
    time: '日時',
    futureTime: 'これからの時刻は記録できません',
    record: {
      title: '入退室を記録',
      sendMail: '保護者にメールを送る',
      sendMailHint: 'メールには上の日時が入ります。',
      noRecipients: '入退室メールを受け取る保護者がいません。',
      mailDisabled: 'このメールは設定でオフになっています。',
      saved: { arrive: '{{name}}さんの入室を記録しました', leave: '{{name}}さんの退室を記録しました' },
    },
    edit: {
      title: { arrive: '入室の記録を修正', leave: '退室の記録を修正' },
      hint: '送信済みのメールは送り直しません。',
      noCheckOut: '退室の記録がありません。',
      addDeparture: '退室を記録',
    },
    remove: {
      action: 'この記録を削除',
      title: 'この記録を削除しますか？',
      message: {
        arrive:
          '{{name}}さんの {{time}} の入室と、その入室ポイントを削除します。未送信のメールは送られません。',
        leave: '{{name}}さんの {{time}} の退室を削除します。未送信のメールは送られません。',
      },
      done: '記録を削除しました',
    },
    correctionMail: {
      title: '訂正メールを送りますか？',
      sentMessage: 'この記録のメールは保護者に送信済みです。誤りだったことをお知らせできます。',
      unknownMessage:
        'この記録のメールが保護者に送信済みだった場合、接続が戻ったときに訂正をお知らせします。',
      send: '訂正メールを送る',
      skip: '送らない',
      queued: '記録を削除しました。訂正メールを送ります',
    },
  },
  en: {
    types: { arrive: 'Arrival', leave: 'Departure' },
    time: 'When',
    futureTime: "Choose a time that isn't in the future",
    record: {
      title: 'Record attendance',
      sendMail: 'Mail the guardians',
      sendMailHint: 'The mail gives the date and time above.',
      noRecipients: 'No guardian gets arrival and departure mail.',
      mailDisabled: 'This mail is turned off in Settings.',
      saved: { arrive: 'Recorded an arrival for {{name}}', leave: 'Recorded a departure for {{name}}' },
    },
    edit: {
      title: { arrive: 'Correct an arrival', leave: 'Correct a departure' },
      hint: "Mail that has already gone isn't sent again.",
      noCheckOut: 'This visit has no check-out.',
      addDeparture: 'Add departure',
    },
    remove: {
      action: 'Delete this record',
      title: 'Delete this record?',
      message: {
        arrive: "{{name}}'s arrival on {{time}} and its points are deleted. Unsent mail is stopped.",
        leave: "{{name}}'s departure on {{time}} is deleted. Unsent mail is stopped.",
      },
      done: 'Record deleted',
    },
    correctionMail: {
      title: 'Send a correction email?',
      sentMessage: 'The guardians were already mailed about this record. You can tell them it was a mistake.',
      unknownMessage:
        "If the guardians were mailed about this record, they'll be told it was a mistake once you're back online.",
      send: 'Send correction',
      skip: "Don't send",
      queued: 'Record deleted. Sending the correction email',
    },
  },
});
