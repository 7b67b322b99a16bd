import type { Chapter, Part } from '../types';

const setup: Chapter = {
  id: 'setup',
  figures: ['phone-sign-in', 'phone-setup', 'phone-empty-kiosk'],
  ja: {
    title: 'ログインして教室を設定する',
    lead: '用意するのは、インターネットにつながるタブレットかスマートフォン1台と、アカウントだけです。',
    captions: ['ログイン', '教室の設定', '保存すると受付が開きます'],
    sections: [
      {
        heading: 'はじめての設定',
        steps: [
          '[auth:email]と[auth:password]を入力して、[auth:signIn]を押します。',
          '[settings:profile.name]を入力し、4桁の[settings:pin.label]を決めます。受付の画面を閉じるときに使います。',
          '天気を表示するには、[feeds:location.prefecture]を選びます。',
          '[auth:setup.submit]を押します。',
          '[kiosk:emptyAction]を押して暗証番号を入力し、名簿の登録に進みます。',
        ],
      },
      {
        heading: 'アカウントについて',
        notes: [
          'アカウントは、Kitayoの管理者から受け取ります。[auth:createAccount]が表示されていれば、ご自分でも作れます。',
          'パスワードを忘れたら、[auth:forgotPassword]を押します。メールで届く6桁のコードで再設定できます。',
          '同じアカウントで何台でもログインできます。受付はタブレット、先生はスマートフォン、という使い方が便利です。',
        ],
      },
    ],
    tip: '保護者からの返信は[settings:profile.replyTo]に届きます。空欄なら、ログインに使うアドレスに届きます。どの項目も、あとから変更できます（[page settings]）。',
  },
  en: {
    title: 'Sign in and set up your school',
    lead: 'All you need is one tablet or phone with an internet connection, and an account.',
    captions: ['Sign-in', 'School Setup', 'Saving opens the kiosk'],
    sections: [
      {
        heading: 'First steps',
        steps: [
          'Enter your [auth:email] and [auth:password], and tap [auth:signIn].',
          'Enter the [settings:profile.name] and choose a 4-digit [settings:pin.label]. Staff use it to leave the kiosk.',
          'Choose your [feeds:location.prefecture] if you want the weather.',
          'Tap [auth:setup.submit].',
          'Tap [kiosk:emptyAction] and enter the PIN to go on to your roster.',
        ],
      },
      {
        heading: 'About your account',
        notes: [
          'Your Kitayo administrator gives you an account. If you see [auth:createAccount], you can make one yourself.',
          'If you lose the password, tap [auth:forgotPassword] and reset it with the 6-digit code that is mailed to you.',
          'One account works on any number of devices: a tablet at reception, say, and a phone in your pocket.',
        ],
      },
    ],
    tip: 'Replies from guardians go to the [settings:profile.replyTo], or to your sign-in address if you leave it empty. You can change everything later ([page settings]).',
  },
};

const roster: Chapter = {
  id: 'roster',
  figures: ['phone-empty-roster', 'phone-import-guide', 'phone-import-preview'],
  ja: {
    title: 'Excelの名簿を取り込む',
    lead: 'お手元の名簿をCSV形式で保存すれば、生徒と保護者をまとめて登録できます。',
    captions: ['名簿が空のとき', '使える列の一覧', '取り込む前の確認'],
    sections: [
      {
        heading: '取り込みの手順',
        steps: [
          'Excelの「名前を付けて保存」で「CSV UTF-8」を選び、メールなどで端末に送ります。',
          '[common:tabs.Students]タブで[students:importCsv]を押します。2回目からは[common:tabs.More]の[more:data.title]で取り込みます。',
          '[csvImport:pick]を押します。',
          '[csvImport:columnsTitle]を見て、違う列があればタップして選び直します。',
          '画面下の取り込みボタンを押します。それまでは、何も登録されません。',
        ],
      },
      {
        heading: '名簿の作り方',
        notes: [
          '1行目は見出しです。「生徒番号、名前、ふりがな、学年、保護者名、メール」など、列の順番は自由です。[csvImport:template]で見出しだけのファイルも作れます。',
          '保護者が2人いる生徒は、2行に分けます。',
          '同姓同名の生徒には、生徒番号が必要です。',
          '誤りのある行は、理由と一緒に[csvImport:errorsTitle]に表示され、ほかの行だけが登録されます。',
        ],
      },
    ],
    tip: '同じファイルをもう一度取り込んでも、二重には登録されません。誤りを直したら、ファイルごと取り込み直せます。1人ずつ登録する方法は[page students]をご覧ください。',
  },
  en: {
    title: 'Import your roster from Excel',
    lead: 'Save the roster that you already have as a CSV file, and add every student and guardian at once.',
    captions: ['An empty roster', 'The columns you can use', 'The check before importing'],
    sections: [
      {
        heading: 'Import the file',
        steps: [
          'In Excel, choose Save As and the type “CSV UTF-8”. Send the file to your device.',
          'On the [common:tabs.Students] tab, tap [students:importCsv]. Later imports start from [more:data.title] under [common:tabs.More].',
          'Tap [csvImport:pick].',
          'Under [csvImport:columnsTitle], tap any column that was misread and correct it.',
          'Tap the import button at the bottom. Nothing is saved until you do.',
        ],
      },
      {
        heading: 'Prepare the roster',
        notes: [
          'Put headings in the first row, in any order: number, name, reading, grade, guardian and email. [csvImport:template] gives you a file to fill in.',
          'Use two rows for a student with two guardians.',
          'Students who share a name each need a number.',
          'A row with a mistake is listed with the reason and skipped. The other rows are imported.',
        ],
      },
    ],
    tip: 'Importing a file twice adds no duplicates, so you can fix a mistake and import the whole file again. To add students one at a time, see [page students].',
  },
};

const testMail: Chapter = {
  id: 'testMail',
  figures: ['phone-roster', 'phone-new-student', 'phone-test-mail'],
  ja: {
    title: 'テストメールで確かめる',
    lead: '使い始める前に、保護者にメールが届くことを確かめておくと安心です。',
    captions: ['名簿から生徒を選ぶ', '鉛筆のボタンを押す', 'テストメールを送る'],
    sections: [
      {
        heading: 'テストメールを送る',
        steps: [
          '[common:tabs.Students]タブで生徒を選びます。',
          '[icon pen]を押して、編集画面を開きます。',
          '保護者の欄で[studentEdit:guardians.sendTest]を押します。アドレスを入力したばかりのときは、先に保存してください。',
          '届いたかどうかを保護者に確認します。届かないときは[page bounces]をご覧ください。',
        ],
      },
      {
        heading: '受付を始める前に',
        notes: [
          '入退室メールの文面を確認します（[page templates]）。',
          'docomoやauのアドレスをお使いの保護者に、受信設定をお願いします（[page bounces]）。',
          'タブレットを充電器につなぎ、ほかのアプリを開けないようにします（[page lock]）。',
          '通塾曜日を登録しておくと、来ていない生徒に気づけます（[page lateAlerts]）。',
        ],
      },
    ],
    tip: 'まず練習用の生徒を1人作り、保護者の欄にご自分のアドレスを入れて、受付でタッチしてみましょう。保護者に届くメールをそのまま確認できます。',
  },
  en: {
    title: 'Check with a test mail',
    lead: 'Before the first lesson, make sure that mail reaches each family.',
    captions: ['Choose a student', 'Tap the pencil', 'Send the test mail'],
    sections: [
      {
        heading: 'Send a test mail',
        steps: [
          'Choose a student on the [common:tabs.Students] tab.',
          'Tap [icon pen] to edit the student.',
          'Under the guardian, tap [studentEdit:guardians.sendTest]. If you have just typed the address, save it first.',
          'Ask the guardian whether it came. If it did not, see [page bounces].',
        ],
      },
      {
        heading: 'Before you open the kiosk',
        notes: [
          'Read the arrival and departure mail ([page templates]).',
          'Ask families with a docomo or au address to allow your mail ([page bounces]).',
          'Plug the tablet in, and keep it from opening other apps ([page lock]).',
          'Set expected days, so that you hear about a student who has not come ([page lateAlerts]).',
        ],
      },
    ],
    tip: 'Add a practice student with your own address as the guardian, and tap the name on the kiosk. You will get exactly the mail that families get.',
  },
};

export const firstDay: Part = {
  title: { ja: 'はじめの一日', en: 'The first day' },
  icon: 'flag',
  chapters: [setup, roster, testMail],
};
