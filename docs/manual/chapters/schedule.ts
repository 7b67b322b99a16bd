import type { Chapter } from '../types';

export const schedule: Chapter = {
  id: 'schedule',
  figures: ['tablet-schedule'],
  ja: {
    title: '予定を管理する',
    lead: '[common:tabs.Schedule]タブでは、[schedule:views.month]、[schedule:views.week]、[schedule:views.hour]、[schedule:views.upcoming]（90日分）の4つの表示を切り替えられます。',
    captions: ['月の表示。日付を選ぶと、その日の予定が並びます'],
    sections: [
      {
        heading: '予定を追加する',
        steps: [
          '[schedule:add]（スマートフォンでは[icon plus]）を押します。',
          '[schedule:editor.title]、[schedule:editor.start]、[schedule:editor.end]を入力します。[schedule:editor.insertTemplate]も使えます。',
          '[schedule:editor.category]を選ぶと、色分けされます。',
          '毎週の授業は、[schedule:editor.repeat]をオンにして[schedule:editor.repeatUntil]を選びます。',
          '[common:save]を押します。',
        ],
      },
      {
        heading: '変更・休校・CSV',
        notes: [
          '予定をタップすると、変更や削除ができます。毎週の予定では、[schedule:scope.this]か[schedule:scope.following]かを選びます。',
          '休みの日は、予定を作って[schedule:editor.closed]をオンにします。未入室の通知が止まります。',
          '画面の上の[icon file-import]でCSVを取り込み、[icon file-export]で書き出せます。',
        ],
      },
    ],
    tip: '今日と明日の予定のタイトルは、受付の案内表示に出ます（[page signage]）。面談する生徒の名前など、見せたくないことは[schedule:editor.notes]に書いてください。祝日は自動で表示されますが、休校にはなりません。',
  },
  en: {
    title: 'The schedule',
    lead: 'The [common:tabs.Schedule] tab has four views: [schedule:views.month], [schedule:views.week], [schedule:views.hour] and [schedule:views.upcoming], which lists 90 days.',
    captions: ['The month. Choose a date to list its items'],
    sections: [
      {
        heading: 'Add an item',
        steps: [
          'Tap [schedule:add], or [icon plus] on a phone.',
          'Enter the [schedule:editor.title], [schedule:editor.start] and [schedule:editor.end]. [schedule:editor.insertTemplate] saves typing.',
          'Choose a [schedule:editor.category] to give it a colour.',
          'For a regular lesson, turn on [schedule:editor.repeat] and set [schedule:editor.repeatUntil].',
          'Tap [common:save].',
        ],
      },
      {
        heading: 'Changes, closed days and CSV',
        notes: [
          'Tap an item to change or delete it. For a weekly item, choose [schedule:scope.this] or [schedule:scope.following].',
          'For a day off, add an item and turn on [schedule:editor.closed]. It stops that day’s late alerts.',
          'At the top, [icon file-import] imports a CSV file and [icon file-export] exports one.',
        ],
      },
    ],
    tip: 'Visitors see today’s and tomorrow’s titles on Signage ([page signage]), so keep names and anything private in [schedule:editor.notes]. Japanese public holidays appear by themselves, but do not close the school.',
  },
};

export const signage: Chapter = {
  id: 'signage',
  figures: ['tablet-signage'],
  ja: {
    title: '案内表示と、天気・ニュース',
    lead: '受付のタブレットを、時計、天気、今日と明日の予定、教育ニュースの案内板にできます。',
    captions: ['案内表示は、縦向きでもスマートフォンでも使えます'],
    sections: [
      {
        heading: '案内表示を使う',
        steps: [
          '受付の右上にある[icon desktop]を押します。表示中は画面が消えず、内容は30分ごとに更新されます。',
          '生徒は[signage:checkIn]を押してから、名前をタッチします。終わると案内表示に戻ります。',
          'やめるときは、[icon lock]を押して暗証番号を入力します。',
        ],
      },
      {
        heading: '天気とニュースを見る',
        steps: [
          '[common:tabs.More]タブで[more:weatherNews.title]を開くと、5日間の予報が見られます。',
          'ニュースの見出しをタップすると、記事が開きます。',
          '地域を変えるには、設定の[settings:profile.title]で[feeds:location.prefecture]と[feeds:location.area]を選びます。',
        ],
      },
    ],
    tip: '[feeds:weather.noAddress]と出るときは、都道府県が未設定です。オフラインの間は、最後に取得した天気とニュースを、いつの情報かを添えて表示します。',
  },
  en: {
    title: 'Signage, weather and news',
    lead: 'Turn the reception tablet into a board with a clock, the weather, two days’ schedule and education news.',
    captions: ['Signage also works upright and on a phone'],
    sections: [
      {
        heading: 'Use Signage',
        steps: [
          'Tap [icon desktop] at the top right of the kiosk. The screen stays on, and refreshes every 30 minutes.',
          'Students tap [signage:checkIn] and then their name. Signage comes back afterwards.',
          'To leave it, tap [icon lock] and enter the PIN.',
        ],
      },
      {
        heading: 'Read the weather and news',
        steps: [
          'On the [common:tabs.More] tab, open [more:weatherNews.title] for a 5-day forecast.',
          'Tap a headline to read the article.',
          'To change the place, open [settings:profile.title] in Settings and choose the [feeds:location.prefecture] and [feeds:location.area].',
        ],
      },
    ],
    tip: '[feeds:weather.noAddress] means that no prefecture is chosen yet. While you are offline, Kitayo shows the last weather and news that it fetched, and says how old they are.',
  },
};
