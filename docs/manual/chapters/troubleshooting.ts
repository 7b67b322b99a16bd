import type { Chapter } from '../types';

export const troubleshooting: Chapter = {
  id: 'troubleshooting',
  figures: [],
  ja: {
    title: '困ったときは',
    lead: '受付に名前と時刻が表示された記録は、通信が切れても、アプリを閉じても消えません。',
    captions: [],
    sections: [
      {
        heading: 'よくある症状',
        rows: [
          [
            '保護者にメールが届かない',
            '[mail:segments.outbox]で状態を確認します（[page outbox]）。履歴にないときは、保護者の[studentEdit:guardians.notify]と、設定の[settings:sections.mail]がオンかを確かめます。',
          ],
          [
            '受付に名前が出ない',
            '[kiosk:initials.all]を押して絞り込みを戻します。それでも出なければ、その生徒の[studentEdit:active]がオンかを確かめます（[page students]）。',
          ],
          [
            'タッチしても記録されない',
            '3秒以内に確認のボタンを押します。[kiosk:toast.duplicate]と出たら、すでに記録されています。',
          ],
          ['別の生徒の名前を押した', '記録を削除し、必要なら訂正メールを送ります（[page corrections]）。'],
          [
            '「オフライン」が消えない',
            '端末のWi-Fiを確認します。受付はそのまま使えます（[page offline]）。ほかのアプリが通信できているなら、管理者にご連絡ください。',
          ],
          [
            '受付に「先生へ」と出ている',
            '送れなかったメールか記録があります。ロックを解除し、[mail:segments.outbox]か画面の上の[sync:review]を開きます。',
          ],
          [
            '時計がずれていると出る',
            '端末の設定で、日付と時刻を自動にします。記録とメールには、端末の時刻が使われます。',
          ],
          [
            '暗証番号を忘れた',
            '[kiosk:pin.forgot]を押してパスワードで解除し、設定の[settings:pin.change]で決め直します。',
          ],
          [
            'ファイルを取り込めない',
            'Excelのファイル（.xlsx）のままでは取り込めません。「CSV UTF-8」で保存し直します（[page roster]）。',
          ],
          [
            '端末を替える・なくした',
            '新しい端末でログインすれば、送信済みのデータはそのまま使えます。なくしたときは、[settings:password.change]で古い端末をログアウトさせます。',
          ],
        ],
      },
      {
        heading: '問い合わせる',
        steps: [
          '[common:tabs.More]タブで[more:inquiry.title]を開きます。',
          '[inquiry:category]を選び、内容を書きます。',
          '[inquiry:send]を押し、開いたメールアプリから送信します。',
        ],
      },
      {
        heading: '書いていただきたいこと',
        notes: [
          'いつ、どの画面で、何を押したか',
          '画面に表示された文',
          'メールのことなら、送信履歴に出ている状態と理由',
        ],
      },
    ],
    tip: 'パスワードと暗証番号は、お問い合わせに書かないでください。',
  },
  en: {
    title: 'When something goes wrong',
    lead: 'Once the kiosk has shown a name and a time, that record survives a lost connection or a closed app.',
    captions: [],
    sections: [
      {
        heading: 'Common problems',
        rows: [
          [
            'A family gets no mail',
            'Look in the [mail:segments.outbox] ([page outbox]). If the mail is not there, check the guardian’s [studentEdit:guardians.notify] switch, and [settings:sections.mail] in Settings.',
          ],
          [
            'A name is not on the kiosk',
            'Tap [kiosk:initials.all] to show every letter. If it is still missing, check that the student is [studentEdit:active] ([page students]).',
          ],
          [
            'A tap is not recorded',
            'Confirm within 3 seconds. [kiosk:toast.duplicate] means that the first tap counted.',
          ],
          [
            'The wrong name was tapped',
            'Delete the record, and send a correction mail if needed ([page corrections]).',
          ],
          [
            '“Offline” does not go away',
            'Check the device’s Wi-Fi, and keep using the kiosk ([page offline]). If other apps can connect, tell your administrator.',
          ],
          [
            'The kiosk shows a note for staff',
            'A mail or an entry could not be sent. Unlock, then open the [mail:segments.outbox] or tap [sync:review] in the bar.',
          ],
          [
            'The clock is said to be wrong',
            'Set the date and time to automatic in the device’s settings. Records and mail use the device’s time.',
          ],
          [
            'You forgot the PIN',
            'Tap [kiosk:pin.forgot] and enter your password. Then use [settings:pin.change] in Settings.',
          ],
          [
            'A file will not import',
            'An Excel workbook (.xlsx) cannot be imported. Save it again as “CSV UTF-8” ([page roster]).',
          ],
          [
            'A device is replaced or lost',
            'Sign in on the new one, and everything that was sent is there. [settings:password.change] signs a lost device out.',
          ],
        ],
      },
      {
        heading: 'Ask us',
        steps: [
          'On the [common:tabs.More] tab, open [more:inquiry.title].',
          'Choose a [inquiry:category] and write your message.',
          'Tap [inquiry:send], and send the mail that opens.',
        ],
      },
      {
        heading: 'What helps us',
        notes: [
          'When it happened, on which screen, and what you tapped',
          'The words that the screen showed',
          'For mail, the status and reason in the outbox',
        ],
      },
    ],
    tip: 'Never put your password or PIN in an inquiry.',
  },
};
