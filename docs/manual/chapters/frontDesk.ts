import type { Chapter, Part } from '../types';

const today: Chapter = {
  id: 'today',
  figures: ['tablet-today', 'phone-roll-call'],
  ja: {
    title: '今日の様子と点呼',
    lead: '[common:tabs.Students]タブの[frontDesk:segments.today]で、いる生徒と来ていない生徒がわかります。表示は自動で更新されます。',
    captions: ['今日の様子', '点呼'],
    sections: [
      {
        heading: '一覧の見方',
        rows: [
          ['[frontDesk:sections.present]', 'いま教室にいる生徒と、入室した時刻です。'],
          [
            '[frontDesk:sections.expected]',
            '今日が通塾曜日で、まだ入室していない生徒です（[page lateAlerts]）。',
          ],
          ['[frontDesk:sections.left]', '今日来て、すでに帰った生徒です。'],
          [
            '[frontDesk:sections.missedCheckOuts]',
            '帰りにタッチし忘れた生徒です。退室をあとから記録できます（[page corrections]）。',
          ],
        ],
      },
      {
        heading: '避難のときに点呼をとる',
        steps: [
          '[frontDesk:sections.present]の横の[frontDesk:rollCall.title]を押します。',
          '顔を確認した生徒をタップします。',
          '画面の下の人数で、全員そろったか確かめます。',
        ],
      },
      {
        heading: '点呼について',
        notes: [
          'オフラインでも使えます。その場合は、この端末が把握している在室者が表示されます。',
          '点呼では、記録の変更やメールの送信はしません。',
        ],
      },
    ],
    tip: '避難のときは、受付の端末を持ち出してください。通信が切れたあとのタッチは、その端末にしか残っていません。',
  },
  en: {
    title: 'Today and the roll call',
    lead: '[frontDesk:segments.today], on the [common:tabs.Students] tab, shows who is here and who is missing. It updates by itself.',
    captions: ['Today', 'Roll call'],
    sections: [
      {
        heading: 'Read the lists',
        rows: [
          ['[frontDesk:sections.present]', 'Students who are in, and since when.'],
          [
            '[frontDesk:sections.expected]',
            'Students who are expected today and have not checked in ([page lateAlerts]).',
          ],
          ['[frontDesk:sections.left]', 'Students who came today and have gone home.'],
          [
            '[frontDesk:sections.missedCheckOuts]',
            'Students who forgot to tap. You can add the departure ([page corrections]).',
          ],
        ],
      },
      {
        heading: 'Call the roll in an evacuation',
        steps: [
          'Tap [frontDesk:rollCall.title] beside [frontDesk:sections.present].',
          'Tap each student as you see them.',
          'The count at the bottom tells you when everyone is accounted for.',
        ],
      },
      {
        heading: 'About the roll call',
        notes: [
          'It works offline, and then lists the students that this device knows are here.',
          'It changes no record and sends no mail.',
        ],
      },
    ],
    tip: 'Take the reception tablet with you in an evacuation. Taps made after the connection was lost are only on that device.',
  },
};

const corrections: Chapter = {
  id: 'corrections',
  figures: ['phone-entry-actions', 'phone-record-event', 'phone-correct-event'],
  ja: {
    title: '入退室の記録を直す',
    lead: 'タッチし忘れや押し間違いは、先生があとから直せます。在室の状態と入室ポイントも一緒に直ります。',
    captions: ['生徒をタップしたところ', 'あとから記録する', '時刻の修正と削除'],
    sections: [
      {
        heading: 'タッチし忘れを記録する',
        steps: [
          '[frontDesk:segments.today]で生徒をタップし、[frontDesk:actions.recordArrival]か[frontDesk:actions.recordDeparture]を選びます。',
          '[corrections:time]を合わせます。',
          '[corrections:record.sendMail]のオン・オフを選んで、[common:save]を押します。',
        ],
      },
      {
        heading: '間違った記録を直す・消す',
        steps: [
          '[frontDesk:segments.today]で生徒をタップし、[frontDesk:actions.correctArrival]か[frontDesk:actions.correctDeparture]を選びます。',
          '時刻を直して[common:save]を押します。別の生徒がタッチした記録なら、[corrections:remove.action]を押します。',
          '削除した記録のメールが送信済みなら、[corrections:correctionMail.send]で保護者に知らせられます。未送信のメールは止まります。',
        ],
      },
    ],
    tip: '過去の記録は、生徒の詳細の[studentDetail:history.title]でタップして直します。[frontDesk:segments.today]に出ていない生徒の入退室は、そこにある[studentDetail:history.record]で追加できます。記録を削除したあとは、どちらの生徒もすぐに受付でタッチできます。',
  },
  en: {
    title: 'Correct a record',
    lead: 'Staff can fix a forgotten or mistaken tap. The student’s state and arrival points follow.',
    captions: ['After tapping a student', 'Record it afterwards', 'Change or delete it'],
    sections: [
      {
        heading: 'Add a forgotten tap',
        steps: [
          'In [frontDesk:segments.today], tap the student and choose [frontDesk:actions.recordArrival] or [frontDesk:actions.recordDeparture].',
          'Set the date and time.',
          'Turn [corrections:record.sendMail] on or off, and tap [common:save].',
        ],
      },
      {
        heading: 'Change or delete a wrong tap',
        steps: [
          'In [frontDesk:segments.today], tap the student and choose [frontDesk:actions.correctArrival] or [frontDesk:actions.correctDeparture].',
          'Change the time and tap [common:save]. If another child tapped this name, tap [corrections:remove.action].',
          'Deleting stops unsent mail. If the mail has gone, [corrections:correctionMail.send] tells the guardians.',
        ],
      },
    ],
    tip: 'For an earlier day, open the student and tap the record under [studentDetail:history.title]. [studentDetail:history.record], in the same place, works for a student who is not listed in [frontDesk:segments.today]. After you delete a wrong tap, both children can use the kiosk straight away.',
  },
};

const lateAlerts: Chapter = {
  id: 'lateAlerts',
  figures: ['phone-tools', 'phone-expected-days', 'phone-today'],
  ja: {
    title: '通塾曜日と、未入室の通知',
    lead: '開始時刻を15分過ぎても来ない生徒を、アプリとメールで先生にお知らせします。',
    captions: ['名簿の管理', '曜日と生徒を選ぶ', '遅れている生徒'],
    sections: [
      {
        heading: '通塾曜日を登録する',
        steps: [
          '[common:tabs.Students]タブの[icon tasks]を押し、[frontDesk:expectedDays.title]を選びます。',
          '曜日と開始時刻を決めます。',
          '生徒を選びます。学年ごとにも選べます。',
          '[frontDesk:expectedDays.apply]を押します。それまでの曜日は置き換わります。1人ずつなら、生徒の編集画面でも設定できます。',
        ],
      },
      {
        heading: '通知が来たら',
        steps: [
          '[frontDesk:segments.today]の[frontDesk:sections.expected]を見て、本当に来ていないか教室を確かめます。',
          '来ていなければ、[frontDesk:mailGuardians]を押します。',
          '欠席の連絡があった生徒は、タップして[frontDesk:actions.markAbsent]を選びます。先に選んでおけば、通知は出ません。',
        ],
      },
    ],
    tip: 'この連絡が、保護者に自動で送られることはありません。受付の端末がオフラインだと入室がまだ届いていないことがあるので、[frontDesk:segments.today]に出る最終通信の時刻もご確認ください。予定で[schedule:editor.closed]をオンにした日は、通知しません。',
  },
  en: {
    title: 'Expected days and late alerts',
    lead: 'When a student is 15 minutes late on one of their days, Kitayo tells you in the app and by mail.',
    captions: ['Roster tools', 'Choose days and students', 'Students who are late'],
    sections: [
      {
        heading: 'Set the days',
        steps: [
          'On the [common:tabs.Students] tab, tap [icon tasks] and choose [frontDesk:expectedDays.title].',
          'Choose the days and their start times.',
          'Choose the students, or a whole grade.',
          'Tap [frontDesk:expectedDays.apply]. This replaces their earlier days. You can also set one student’s days when you edit the student.',
        ],
      },
      {
        heading: 'When an alert comes',
        steps: [
          'Look at [frontDesk:sections.expected] in [frontDesk:segments.today], and check the room for the student.',
          'If they are not there, tap [frontDesk:mailGuardians].',
          'If the family has called, tap the student and choose [frontDesk:actions.markAbsent]. Do it beforehand, and there is no alert.',
        ],
      },
    ],
    tip: 'Guardians never get this mail automatically, because an offline kiosk may still hold the arrival. [frontDesk:segments.today] shows when a kiosk was last in contact. There are no alerts on a day with a schedule item marked [schedule:editor.closed].',
  },
};

export const frontDesk: Part = {
  title: { ja: '毎日の見守り', en: 'The front desk' },
  icon: 'clipboard-check',
  chapters: [today, corrections, lateAlerts],
};
