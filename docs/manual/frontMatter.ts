import { pathToFileURL } from 'node:url';

import type { App } from '../../e2e/support/app';
import { rootDirectory } from '../../e2e/support/config';
import { getPageNumber, parts } from './chapters';
import { renderIcon, renderMarkup } from './markup';

export const frontMatter = {
  ja: {
    title: 'Kitayo 使い方ガイド',
    subtitle: '使い方ガイド',
    audience: 'はじめての設定から、毎日の受付、保護者へのメール、新年度の準備まで。',
    contents: 'もくじ',
    introduction:
      '生徒が名前をタッチすると、保護者にメールが届きます。はじめての方は[page setup]から[page kiosk]までを順にお読みください。',
    legend:
      '[common:save]のような色付きの文字は、画面のボタンや項目の名前です。写真のオレンジの枠は、押す場所を示します。写真の教室と生徒は架空のものです。',
    tabsHeading: '画面の下の5つのタブ',
    tabs: {
      Kiosk: '生徒がタッチする画面',
      Mail: '作成と送信の確認',
      Schedule: '授業・行事・休校日',
      Students: '名簿と今日の様子',
      More: 'データと設定',
    },
  },
  en: {
    title: 'Kitayo User Guide',
    subtitle: 'User Guide',
    audience: 'From the first day to the daily front desk, mail to families and the new school year.',
    contents: 'Contents',
    introduction:
      'A student taps their name, and their guardians get a mail. If you are new, read from [page setup] to [page kiosk] in order.',
    legend:
      'Coloured words such as [common:save] are the names of buttons and fields. An orange outline in a picture shows where to tap. The school and students in the pictures are fictional.',
    tabsHeading: 'The five tabs at the bottom of the screen',
    tabs: {
      Kiosk: 'Where students tap',
      Mail: 'Write and check mail',
      Schedule: 'Lessons and events',
      Students: 'Roster and Today',
      More: 'Data and settings',
    },
  },
};

const TAB_ICONS = {
  Kiosk: 'door-open',
  Mail: 'envelope',
  Schedule: 'calendar-alt',
  Students: 'user-graduate',
  More: 'ellipsis-h',
};

export function renderCover(app: App): string {
  const text = frontMatter[app.language];
  return `<article class="page cover">
    <img class="logo" src="${pathToFileURL(`${rootDirectory}/assets/images/splash.png`)}" alt="">
    <p class="name">${app.t('auth:appName')}</p>
    <p class="subtitle">${text.subtitle}</p>
    <p class="tagline">${app.t('auth:tagline')}</p>
    <div class="devices"><img src="tablet-kiosk.jpg" alt=""><img src="phone-confirm.jpg" alt=""></div>
    <p class="audience">${text.audience}</p>
  </article>`;
}

export function renderContents(app: App): string {
  const text = frontMatter[app.language];
  const partLists = parts.map(({ title, icon, chapters }) => {
    const links = chapters.map(
      (chapter) =>
        `<a href="#${chapter.id}">${chapter[app.language].title}<b>${getPageNumber(chapter.id)}</b></a>`,
    );
    return `<section><h2>${renderIcon(icon)}${title[app.language]}</h2>${links.join('')}</section>`;
  });
  const tabs = (Object.keys(TAB_ICONS) as (keyof typeof TAB_ICONS)[]).map(
    (tab) => `<div>${renderIcon(TAB_ICONS[tab])}<b>${app.t(`common:tabs.${tab}`)}</b>${text.tabs[tab]}</div>`,
  );
  return `<article class="page" id="contents">
    <header><h1>${text.contents}</h1><p class="lead">${renderMarkup(app, text.introduction)}</p></header>
    <nav>${partLists.join('')}</nav>
    <section><h2>${text.tabsHeading}</h2><div class="tabs">${tabs.join('')}</div></section>
    ${renderTip(app, text.legend)}
    ${renderFooter(app, 2)}
  </article>`;
}

export function renderTip(app: App, text: string): string {
  return `<aside>${renderIcon('lightbulb')}<p>${renderMarkup(app, text)}</p></aside>`;
}

export function renderFooter(app: App, pageNumber: number): string {
  const { title, contents } = frontMatter[app.language];
  return `<footer><span>${title}</span><a href="#contents">${contents}</a><b>${pageNumber}</b></footer>`;
}
