import type { Chapter } from '../types';

export const trends: Chapter = {
  id: 'trends',
  figures: ['phone-declining', 'phone-declining-student', 'phone-report'],
  ja: {
    title: '出席の変化と月間の出席表',
    lead: '足が遠のいている生徒に早めに気づけます。1か月分の出席は、Excelで開ける表になります。',
    captions: ['出席が減った生徒', '週ごとの出席', '月間の出席表'],
    sections: [
      {
        heading: '出席が減った生徒を見つける',
        steps: [
          '[frontDesk:segments.roster]で、絞り込みの[icon filter]を押します。',
          '[students:filter.declining]を選びます。直近2週間の出席が、ふだんの半分未満の生徒が表示されます。',
          '生徒を選ぶと、[studentDetail:attendanceChart.title]で12週間の変化がわかります。',
        ],
      },
      {
        heading: '出席表を書き出す',
        steps: [
          '[common:tabs.Students]タブの[icon tasks]を押し、[frontDesk:report.title]を選びます。',
          '矢印で月を選び、[frontDesk:report.export]を押します。',
          'メールやファイルへの保存など、送り先を選びます。',
        ],
      },
    ],
    tip: '出席表は生徒1人が1行で、日ごとの入退室時刻、出席日数、在室時間の合計が入ります。退室の記録がない日は在室時間に入らないので、先に記録を直しておきましょう（[page corrections]）。',
  },
  en: {
    title: 'Trends and the monthly report',
    lead: 'Notice early when a student starts to stay away, and get a month’s attendance as a table for Excel.',
    captions: ['Students attending less', 'Attendance by week', 'The monthly report'],
    sections: [
      {
        heading: 'Find who is attending less',
        steps: [
          'In the [frontDesk:segments.roster], tap the filter, [icon filter].',
          'Choose [students:filter.declining]. It lists those who came less than half as often as usual in the last two weeks.',
          'Choose a student to see 12 weeks under [studentDetail:attendanceChart.title].',
        ],
      },
      {
        heading: 'Export the report',
        steps: [
          'On the [common:tabs.Students] tab, tap [icon tasks] and choose [frontDesk:report.title].',
          'Choose the month with the arrows, and tap [frontDesk:report.export].',
          'Choose where the file goes, such as mail or your files.',
        ],
      },
    ],
    tip: 'The report has a row for each student, with each day’s times, the days attended and the total minutes. A visit with no check-out adds no minutes, so correct those first ([page corrections]).',
  },
};

export const schoolYear: Chapter = {
  id: 'schoolYear',
  figures: ['phone-tools', 'phone-promotion', 'phone-promotion-confirm'],
  ja: {
    title: '新年度の進級',
    lead: '小6は中1へ、中3は高1へ。全員の学年を、内容を確かめてからまとめて上げられます。',
    captions: ['名簿の管理', '学年ごとの扱い', '最後の確認'],
    sections: [
      {
        heading: '進級の手順',
        steps: [
          '[common:tabs.Students]タブの[icon tasks]を押し、[frontDesk:promotion.title]を選びます。',
          '学年ごとに、[frontDesk:promotion.outcomes.promote]、[frontDesk:promotion.outcomes.keep]、[frontDesk:promotion.outcomes.graduate]のどれにするか確かめます。[frontDesk:promotion.undecided]と出ている学年は、ご自分で決めます。',
          '[frontDesk:promotion.withdrawals]がいれば選びます。',
          '人数を確かめて、[frontDesk:promotion.apply]を押します。',
        ],
      },
      {
        heading: '進級のあとで',
        notes: [
          '卒業・退会した生徒は[students:inactive]になります。記録は残り、[studentEdit:active]をオンにすれば戻せます。',
          '新しい時間割に合わせて、通塾曜日を設定し直します（[page lateAlerts]）。',
          '新入生を取り込みます（[page roster]）。生徒番号を使い回すときは、先に前の生徒の番号を変えてください。',
        ],
      },
    ],
    tip: '進級をまとめて取り消す機能はありません。念のため、先に生徒のデータを書き出しておきましょう（[page data]）。',
  },
  en: {
    title: 'The new school year',
    lead: 'Move everyone up a grade at once, 小6 to 中1 and 中3 to 高1, after checking what will happen.',
    captions: ['Roster tools', 'What happens to each grade', 'The final check'],
    sections: [
      {
        heading: 'Move the grades up',
        steps: [
          'On the [common:tabs.Students] tab, tap [icon tasks] and choose [frontDesk:promotion.title].',
          'Check each grade: [frontDesk:promotion.outcomes.promote], [frontDesk:promotion.outcomes.keep] or [frontDesk:promotion.outcomes.graduate]. Where you see [frontDesk:promotion.undecided], the decision is yours.',
          'Choose any [frontDesk:promotion.withdrawals].',
          'Check the totals and tap [frontDesk:promotion.apply].',
        ],
      },
      {
        heading: 'Afterwards',
        notes: [
          'Students who graduate or withdraw become [students:inactive] and keep their history. Turn on [studentEdit:active] to bring one back.',
          'Set expected days for the new timetable ([page lateAlerts]).',
          'Import the new students ([page roster]). To reuse a number, change the previous student’s number first.',
        ],
      },
    ],
    tip: 'There is no button that undoes the whole move, so export your students first ([page data]).',
  },
};
