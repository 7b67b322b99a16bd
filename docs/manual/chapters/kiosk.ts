import type { Chapter, Part } from '../types';

const checkIn: Chapter = {
  id: 'kiosk',
  figures: ['tablet-kiosk'],
  ja: {
    title: '受付で入退室を記録する',
    lead: '[common:tabs.Kiosk]タブを押すと画面がロックされ、生徒が自分でタッチできるようになります。',
    captions: ['緑色は、いま教室にいる生徒です'],
    sections: [
      {
        heading: '生徒がすること',
        steps: [
          '自分の名前をタッチします。上の「あ・か・さ…」で絞り込めます。',
          '3秒以内に、来たときは[kiosk:confirm.arrive]、帰るときは[kiosk:confirm.leave]を押します。名前を間違えたら[kiosk:cancel]です。',
          '名前と時刻が表示されたら完了です。保護者にメールが送られ、入室ならポイントも付きます。',
        ],
      },
      {
        heading: 'こんなときは',
        notes: [
          '3秒たっても押さなかったときは、記録されません。',
          '2分以内に続けてタッチしても、二重には記録されません。',
          '来たときにタッチし忘れた生徒は、帰りに[kiosk:switchTo.leave]で退室に切り替えます。',
          '帰りにタッチし忘れても、午前4時に[kiosk:absent]に戻ります。メールは送られません。',
        ],
      },
    ],
    tip: '[settings:oneTapCheckIn]をオンにすると、名前をタッチして3秒待つだけで記録されます（[page settings]）。',
  },
  en: {
    title: 'Check in at the kiosk',
    lead: 'Opening the [common:tabs.Kiosk] tab locks the app, so that students can use it on their own.',
    captions: ['Green tiles are the students who are here now'],
    sections: [
      {
        heading: 'What a student does',
        steps: [
          'Tap your name. The letters at the top shorten the list.',
          'Within 3 seconds, tap [kiosk:confirm.arrive] when you come or [kiosk:confirm.leave] when you go. For a wrong name, tap [kiosk:cancel].',
          'Your name and the time appear. Your guardians get a mail, and an arrival earns points.',
        ],
      },
      {
        heading: 'Good to know',
        notes: [
          'If the 3 seconds run out, nothing is recorded.',
          'A second tap within 2 minutes is ignored.',
          'A student who forgot to check in can switch to [kiosk:switchTo.leave] on the way out.',
          'A student who forgot to check out goes back to [kiosk:absent] at 04:00, and no mail is sent.',
        ],
      },
    ],
    tip: 'With [settings:oneTapCheckIn] on, a student only taps the name and waits 3 seconds ([page settings]).',
  },
};

const lock: Chapter = {
  id: 'lock',
  figures: ['phone-kiosk', 'phone-pin'],
  ja: {
    title: '暗証番号と端末の固定',
    lead: 'ロック中は、生徒が名簿やメールを開くことはできません。アプリを開き直してもロックされたままです。',
    captions: ['右上の鍵のボタン', '4桁を入力'],
    sections: [
      {
        heading: 'ロックを解除する',
        steps: [
          '受付の右上にある[icon lock]を押します。',
          '4桁の暗証番号を入力します。',
          '用事が済んだら、[common:tabs.Kiosk]タブを押してロックします。',
        ],
      },
      {
        heading: '暗証番号がわからないとき',
        notes: [
          '5回間違えると、1分間入力できません。続けて間違えると、待ち時間が延びます。',
          '[kiosk:pin.forgot]を押すと、アカウントのパスワードで解除できます（通信が必要です）。',
        ],
      },
      {
        heading: 'iPad・iPhone：アクセスガイド',
        steps: [
          '端末の「設定」→「アクセシビリティ」→「アクセスガイド」をオンにし、パスコードを設定します。',
          'Kitayoを開き、トップボタン（またはサイドボタン、ホームボタン）を3回押して開始します。',
          'やめるときも3回押し、パスコードを入力します。',
        ],
      },
      {
        heading: 'Android：アプリ固定',
        steps: [
          '端末の「設定」で「固定」を検索し、「アプリ固定」（画面の固定）と、解除時のPIN入力をオンにします。',
          '最近使ったアプリの一覧で、Kitayoのアイコンを押して「固定」を選びます。',
          'やめるときは、上にスワイプして長押しします。',
        ],
      },
    ],
    tip: 'Kitayoのロックだけでは、ホーム画面に戻る操作は止められません。受付に置く端末では、アクセスガイドかアプリ固定もお使いください。メニューの名前や操作は、機種によって少し異なります。',
  },
  en: {
    title: 'The PIN, and locking the tablet',
    lead: 'While Kitayo is locked, students cannot open the roster or mail. It is still locked after a restart.',
    captions: ['The padlock, top right', 'Enter the 4 digits'],
    sections: [
      {
        heading: 'Unlock',
        steps: [
          'Tap [icon lock] at the top right of the kiosk.',
          'Enter the 4-digit PIN.',
          'When you have finished, tap the [common:tabs.Kiosk] tab to lock the app again.',
        ],
      },
      {
        heading: 'If you do not know the PIN',
        notes: [
          'Five wrong tries block the keypad for a minute. More wrong tries make the wait longer.',
          '[kiosk:pin.forgot] unlocks with your account password. It needs a connection.',
        ],
      },
      {
        heading: 'iPad and iPhone: Guided Access',
        steps: [
          'In the device’s Settings, open Accessibility, turn on Guided Access and set a passcode.',
          'Open Kitayo, triple-click the top, side or Home button, and start Guided Access.',
          'To end it, triple-click and enter the passcode.',
        ],
      },
      {
        heading: 'Android: screen pinning',
        steps: [
          'Search the device’s Settings for “pinning”. Turn it on, with the option to ask for a PIN.',
          'In the recent apps, tap Kitayo’s icon and choose Pin.',
          'To end it, swipe up and hold.',
        ],
      },
    ],
    tip: 'Kitayo’s lock cannot stop a student from going to the home screen, so use Guided Access or screen pinning on the reception tablet too. Menu names and gestures vary a little by device.',
  },
};

const offline: Chapter = {
  id: 'offline',
  figures: ['phone-offline', 'phone-offline-staff', 'phone-unsent'],
  ja: {
    title: 'インターネットが切れたとき',
    lead: '受付はそのまま使えます。記録は端末に保存され、つながり次第、自動で送られます。',
    captions: ['オフラインでも記録できます', 'ロックを解除したところ', '送信待ちの一覧'],
    sections: [
      {
        heading: 'オフラインの間',
        notes: [
          '画面の上に[sync:offline]のように表示されます。',
          '生徒・ポイント・予定の変更も、送信待ちになります。',
          'メールには、タッチした時刻が入ります。10分を超えて遅れたメールには、その旨が添えられます。',
          'ログイン、暗証番号の変更、取り込み、書き出し、リセットには通信が必要です。',
        ],
      },
      {
        heading: '送れなかった記録を確認する',
        steps: [
          'ロックを解除し、画面の上の[sync:review]を押します。',
          '[sync:unsent.waitingSection]の記録は、そのままで大丈夫です。',
          '[sync:unsent.failedSection]の記録は、理由を読んで、[sync:unsent.resend]、[sync:unsent.reassign]、[sync:unsent.discard]から選びます。',
        ],
      },
    ],
    tip: '端末で30分以上待ったお知らせメールは、自動では送られず[sync:unsent.failedSection]に入ります。「本日休校」が翌日に届くのを防ぐためです。送信待ちがある間は、アプリを削除しないでください。',
  },
  en: {
    title: 'When the internet is down',
    lead: 'The kiosk keeps working. Taps are saved on the device and sent as soon as the connection returns.',
    captions: ['Checking in offline', 'After unlocking', 'What is waiting'],
    sections: [
      {
        heading: 'While you are offline',
        notes: [
          'A bar at the top reads, for example, [sync:offline].',
          'Changes to students, points and the schedule wait in the same way.',
          'A mail gives the time of the tap. If it goes more than 10 minutes later, it says that it is late.',
          'Signing in, changing the PIN, import, export and reset need a connection.',
        ],
      },
      {
        heading: 'Check what was not sent',
        steps: [
          'Unlock the app and tap [sync:review] in the bar at the top.',
          'Leave the entries under [sync:unsent.waitingSection] alone. They go by themselves.',
          'For an entry under [sync:unsent.failedSection], read the reason and choose [sync:unsent.resend], [sync:unsent.reassign] or [sync:unsent.discard].',
        ],
      },
    ],
    tip: 'A broadcast that has waited 30 minutes on the device is held under [sync:unsent.failedSection], so that “closed today” never arrives tomorrow. Do not delete the app while entries are waiting.',
  },
};

export const kiosk: Part = {
  title: { ja: '受付', en: 'The kiosk' },
  icon: 'door-open',
  chapters: [checkIn, lock, offline],
};
