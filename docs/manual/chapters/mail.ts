import type { Chapter, Part } from '../types';
import { bounces, outbox } from './delivery';

const compose: Chapter = {
  id: 'compose',
  figures: ['tablet-compose'],
  ja: {
    title: 'お知らせを送る',
    lead: '保護者全員にも、学年ごとにも、1人だけにも送れます。ほかの家庭のアドレスが見えることはありません。',
    captions: ['タブレットでは、届くメールを見ながら書けます'],
    sections: [
      {
        heading: 'メールを書いて送る',
        steps: [
          '[common:tabs.Mail]タブの[mail:segments.compose]を開きます。',
          '[mail:recipients]を[mail:audiences.all]、[mail:audiences.grade]、[mail:audiences.guardians]から選びます。',
          '[mail:subject]と[mail:body]を入力します。[mail:template]から選ぶこともできます。',
          '[mail:preview]で件数と文面を確かめて、[common:send]を押します。',
        ],
      },
      {
        heading: '名前などを差し込む',
        notes: [
          '本文の下のボタンで入れた記号は、宛先ごとに置き換わります。',
          '<b>{student}</b> は生徒名、<b>{school}</b> は教室名、<b>{time}</b> は日時、<b>{points}</b> はポイントです。',
          'きょうだいで同じアドレスの家庭には、名前を並べて1通だけ届きます。',
        ],
      },
    ],
    tip: 'テンプレートの空欄（＿＿＿）が残っていると、プレビューでお知らせします。送信済みのメールは取り消せません。',
  },
  en: {
    title: 'Send a notice',
    lead: 'Write to every family, one grade or one guardian. Nobody sees another family’s address.',
    captions: ['On a tablet, you see the finished mail as you write'],
    sections: [
      {
        heading: 'Write and send',
        steps: [
          'On the [common:tabs.Mail] tab, open [mail:segments.compose].',
          'Choose [mail:audiences.all], [mail:audiences.grade] or [mail:audiences.guardians].',
          'Type the [mail:subject] and [mail:body], or start from a [mail:template].',
          'Tap [mail:preview], check the text and the number of recipients, and tap [common:send].',
        ],
      },
      {
        heading: 'Fill in names automatically',
        notes: [
          'The buttons under the body insert words that are replaced for each recipient.',
          '<b>{student}</b> is the student, <b>{school}</b> your school, <b>{time}</b> the date and time, and <b>{points}</b> the balance.',
          'Siblings who share an address get one mail that names them all.',
        ],
      },
    ],
    tip: 'The preview warns you if a template’s blank (___) is still unfilled. Mail that has been sent cannot be recalled.',
  },
};

const templates: Chapter = {
  id: 'templates',
  figures: ['tablet-templates'],
  ja: {
    title: 'テンプレートで文面を決める',
    lead: '入退室メールの文面も、よく送るお知らせも、[common:tabs.Mail]タブの[mail:segments.templates]で管理します。',
    captions: ['入室・退室・お知らせ・ほめメール・予定の5種類があります'],
    sections: [
      {
        heading: '入退室メールの文面を変える',
        steps: [
          '[templates:categories.arrival]か[templates:categories.departure]の、[templates:inUse]のテンプレートを選びます。',
          'タブレットでは[common:edit]を押します。件名と本文を直して[common:save]を押します。',
          '別のテンプレートに切り替えるには、その編集画面で[templates:useThis]をオンにします。',
        ],
      },
      {
        heading: '自分のテンプレートを作る',
        steps: [
          '[icon plus]を押して、[templates:category]を選びます。',
          '件名と本文を入力します。{student} などの差し込みも使えます（[page compose]）。',
          '[common:save]を押します。書きかけのメールからは、[mail:saveAsTemplate]で作れます。',
        ],
      },
    ],
    tip: '[templates:builtIn]のテンプレートは、編集はできますが削除はできません。ご自分のテンプレートは、いくつでも作れます。',
  },
  en: {
    title: 'Templates',
    lead: '[mail:segments.templates], on the [common:tabs.Mail] tab, holds the check-in mail and the notices that you send often.',
    captions: ['There are five kinds: arrival, departure, broadcast, praise and schedule'],
    sections: [
      {
        heading: 'Reword the check-in mail',
        steps: [
          'Under [templates:categories.arrival] or [templates:categories.departure], choose the template marked [templates:inUse].',
          'On a tablet, tap [common:edit]. Change the subject and body, and tap [common:save].',
          'To switch to another template, edit that one and turn on [templates:useThis].',
        ],
      },
      {
        heading: 'Make your own',
        steps: [
          'Tap [icon plus] and choose the [templates:category].',
          'Type the subject and body. Words such as {student} work here too ([page compose]).',
          'Tap [common:save]. While writing a mail, you can also tap [mail:saveAsTemplate].',
        ],
      },
    ],
    tip: '[templates:builtIn] templates can be edited but not deleted. You can keep any number of your own.',
  },
};

export const mail: Part = {
  title: { ja: 'メール', en: 'Mail' },
  icon: 'envelope',
  chapters: [compose, templates, outbox, bounces],
};
