import type { Chapter } from '../types';

export const outbox: Chapter = {
  id: 'outbox',
  figures: ['tablet-outbox'],
  ja: {
    title: '送ったメールを確認する',
    lead: '[common:tabs.Mail]タブの[mail:segments.outbox]でメールを選ぶと、宛先ごとの状態がわかります。',
    captions: ['送信履歴と、宛先ごとの状態'],
    sections: [
      {
        heading: '状態の意味と、すること',
        rows: [
          ['[outbox:statuses.queued]', '順番に送っています。止めるには[outbox:cancelUnsent]を押します。'],
          ['[outbox:statuses.sent]', 'メールサーバーが受け付けました。読まれたかどうかは、わかりません。'],
          [
            '[outbox:statuses.failed]',
            '1分、5分、15分の間隔で自動的に送り直します。それでも送れなければ、[outbox:retry]か[outbox:retryAll]を押します。',
          ],
          ['[outbox:statuses.bounced]', 'アドレスの誤りや受信拒否で、戻ってきました（[page bounces]）。'],
          [
            '[outbox:statuses.cancelled]',
            '送る前に止めたメールです。連絡先や記録を削除したときも、こうなります。',
          ],
        ],
      },
    ],
    tip: '送れないメールがあると、[common:tabs.Mail]タブに赤い数字が付きます。ロック中の受付には、件数だけが表示されます。',
  },
  en: {
    title: 'Check what was sent',
    lead: 'Choose a mail in the [mail:segments.outbox], on the [common:tabs.Mail] tab, to see what became of it for each recipient.',
    captions: ['The outbox and each recipient’s status'],
    sections: [
      {
        heading: 'What each status means',
        rows: [
          ['[outbox:statuses.queued]', 'It is going out in turn. [outbox:cancelUnsent] stops the rest.'],
          ['[outbox:statuses.sent]', 'The mail server accepted it. Kitayo cannot tell whether it was read.'],
          [
            '[outbox:statuses.failed]',
            'Kitayo tries again after 1, 5 and 15 minutes. If it still fails, tap [outbox:retry] or [outbox:retryAll].',
          ],
          [
            '[outbox:statuses.bounced]',
            'It came back, because the address is wrong or a filter refused it ([page bounces]).',
          ],
          [
            '[outbox:statuses.cancelled]',
            'It was stopped before it went, by you or because the contact or record was deleted.',
          ],
        ],
      },
    ],
    tip: 'When mail needs your attention, the [common:tabs.Mail] tab shows a red number. The locked kiosk shows only a count, never a name.',
  },
};

export const bounces: Chapter = {
  id: 'bounces',
  figures: ['phone-outbox', 'phone-bounced-roster', 'phone-bounced-student'],
  ja: {
    title: 'メールが届かないとき',
    lead: 'よくある原因は、アドレスの入力ミスと、携帯電話会社の迷惑メールフィルターです。',
    captions: ['送信履歴の不達', '名簿の絞り込み', '生徒の詳細'],
    sections: [
      {
        heading: '不達になったとき',
        steps: [
          '[mail:segments.outbox]で[outbox:fixAddress]を押し、アドレスを直して保存します。',
          '[mail:segments.outbox]に戻って再送します。直したアドレスに送られます。',
        ],
      },
      {
        heading: '送信済みなのに届かないとき',
        steps: [
          '保護者に、迷惑メールフォルダの確認と、下の受信設定をお願いします。',
          'テストメールを送って、届くことを確かめます（[page testMail]）。',
        ],
      },
      {
        heading: '保護者にお願いする受信設定',
        rows: [
          ['docomo', '「メール設定」の「受信リスト」に、送信元のアドレスを追加します。'],
          [
            'au（au.com、ezweb）',
            '「迷惑メールフィルター」の「受信リスト」に、送信元のアドレスを追加します。',
          ],
          ['そのほか', '送信元のアドレスを、受信許可リストや連絡先に追加します。'],
        ],
      },
    ],
    tip: '送信元のアドレスは、教室の返信先アドレスとは別のものです。ご自分あてにテストメールを送り、差出人の欄で確かめてください。設定画面の名前は変わることがあるので、詳しくは各社の案内をご覧ください。',
  },
  en: {
    title: 'When mail does not arrive',
    lead: 'The usual causes are a mistyped address and a mobile carrier’s spam filter.',
    captions: ['A bounce in the outbox', 'The roster, filtered', 'The student'],
    sections: [
      {
        heading: 'If it bounced',
        steps: [
          'In the [mail:segments.outbox], tap [outbox:fixAddress]. Correct the address and save.',
          'Go back to the mail and retry it. It goes to the corrected address.',
        ],
      },
      {
        heading: 'If it was sent but never came',
        steps: [
          'Ask the guardian to look in their spam folder and to allow your mail, as below.',
          'Send a test mail to check ([page testMail]).',
        ],
      },
      {
        heading: 'What to ask guardians to do',
        rows: [
          [
            'docomo',
            'In the mail settings (メール設定), add the sending address to the allow list (受信リスト).',
          ],
          [
            'au (au.com, ezweb)',
            'In the spam filter (迷惑メールフィルター), add it to the allow list (受信リスト).',
          ],
          ['Others', 'Add the sending address to their allowed senders or contacts.'],
        ],
      },
    ],
    tip: 'The sending address is not your school’s reply-to address. To find it, send yourself a test mail and look at the sender. Carriers rename their menus, so see their own help for the details.',
  },
};
